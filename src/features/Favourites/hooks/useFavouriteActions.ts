import { getFavouriteId, type Favourite, type FavouriteTarget } from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/core/services/ServicesContext';
import { useSubmitMutation } from '@/features/Membership/hooks/useSubmitMutation';

export function useFavouriteActions() {
  const { t } = useTranslation(['favourites', 'common']);
  const { clock } = useServices();
  const submitMutation = useSubmitMutation();

  function saveFavourite(favourite: Favourite): void {
    void submitMutation(
      { collectionName: 'favourites', documentId: favourite.id, memberId: favourite.memberId, document: favourite },
      { icon: 'star', message: t('added') },
    );
  }

  function addFavourite(memberId: string, target: FavouriteTarget): void {
    saveFavourite({ ...target, id: getFavouriteId(memberId, target), memberId, createdAt: clock.getNowMs() });
  }

  function removeFavourite(favourite: Favourite): void {
    void submitMutation(
      { collectionName: 'favourites', documentId: favourite.id, memberId: favourite.memberId, document: null },
      { message: t('removed'), action: { label: t('common:actions.undo'), onPress: () => saveFavourite(favourite) } },
    );
  }

  return { addFavourite, removeFavourite };
}
