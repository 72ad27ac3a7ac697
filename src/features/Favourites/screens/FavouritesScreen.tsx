import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { TabHeader } from '@/components/screen/TabHeader';
import { AsyncPanel } from '@/components/states/AsyncPanel';
import { EmptyState } from '@/components/states/EmptyState';
import { SkeletonRows } from '@/components/states/SkeletonRows';
import { spacing } from '@/constants/layout';
import { omitOfflineLabel } from '@/core/cache/omitOfflineLabel';
import { useFavourites } from '@/core/models/Favourite/Favourite';
import { useSessionMemberId } from '@/core/models/Member/Member';
import { useAppNavigation } from '@/core/navigation/useAppNavigation';
import { SignInPrompt } from '@/features/SignIn/components/SignInPrompt';

import { FavouriteList } from '../components/list/FavouriteList';

function EmptyFavourites() {
  const { t } = useTranslation('favourites');
  const navigation = useAppNavigation();
  const openMap = () => navigation.navigate('Tabs', { screen: 'LiveMap' });
  return (
    <Card>
      <EmptyState
        icon="star"
        title={t('empty.title')}
        message={t('empty.message')}
        action={<Button label={t('empty.action')} icon="map" onPress={openMap} />}
      />
    </Card>
  );
}

export function FavouritesScreen() {
  const { t } = useTranslation(['favourites', 'common']);
  const isSignedIn = useSessionMemberId() !== null;
  const favourites = useFavourites();
  const hasFavourites = Boolean(favourites.data?.length);
  const [isEditing, setIsEditing] = useState(false);
  if (isEditing && !hasFavourites) {
    setIsEditing(false);
  }

  const editButton = hasFavourites && (
    <Button
      label={t(isEditing ? 'common:actions.done' : 'common:actions.edit')}
      variant="text"
      style={styles.editButton}
      onPress={() => setIsEditing(!isEditing)}
    />
  );
  return (
    <ScrollScreen isRefreshable header={<TabHeader title={t('common:tabs.favourites')} actions={editButton} />}>
      {isSignedIn ? (
        <AsyncPanel
          resource={omitOfflineLabel(favourites)}
          errorTitle={t('loadFailed')}
          skeleton={
            <Card isList>
              <SkeletonRows />
            </Card>
          }
          empty={<EmptyFavourites />}
        >
          {() => <FavouriteList isEditing={isEditing} />}
        </AsyncPanel>
      ) : (
        <SignInPrompt icon="star" title={t('guest.title')} message={t('guest.message')} />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  editButton: { marginRight: -spacing.md },
});
