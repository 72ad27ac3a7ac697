import type { FavouriteTarget } from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { useFavourite } from '@/core/models/Favourite/Favourite';

import { useFavouriteActions } from '../../hooks/useFavouriteActions';

export function RemoveFavouriteButton({ name, ...target }: FavouriteTarget & { name: string }) {
  const { t } = useTranslation('favourites');
  const favourite = useFavourite(target);
  const { removeFavourite } = useFavouriteActions();
  if (!favourite) {
    return null;
  }
  return (
    <IconButton
      icon="minus-circle"
      color="error"
      label={t('removeNamed', { name })}
      onPress={() => removeFavourite(favourite)}
    />
  );
}
