import type { Club } from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { useClubs } from '@/core/models/Club/Club';
import type { RootScreenProps } from '@/core/navigation/routes';
import { SearchableList } from '@/features/Editing/lists/SearchableList';

import { getClubSearchText } from '../clubs/getClubSearchText';
import { useSiteCountsByClub } from '../clubs/useSiteCountsByClub';
import { AdminListScreen } from '../components/AdminListScreen';

export function AdminClubsScreen({ navigation }: RootScreenProps<'AdminClubs'>) {
  const { t } = useTranslation('administration');
  const clubs = useClubs();
  const siteCounts = useSiteCountsByClub();

  function formatSubtitle({ id, region }: Club): string {
    const siteCountText = siteCounts && t('clubs.siteCount', { count: siteCounts.get(id) ?? 0 });
    return [siteCountText, region].filter(Boolean).join(' · ');
  }

  return (
    <AdminListScreen
      title={t('clubs.title')}
      addAction={{ label: t('clubs.new'), onPress: () => navigation.navigate('AdminClubEditor') }}
    >
      <SearchableList
        resource={clubs}
        errorTitle={t('clubs.loadFailed')}
        emptyState={{ icon: 'users', ...t('clubs.empty', { returnObjects: true }) }}
        searchPlaceholder={t('clubs.search')}
        getSearchText={getClubSearchText}
        renderRow={(club) => (
          <ListRow
            icon="users"
            title={club.name}
            subtitle={formatSubtitle(club)}
            onPress={() => navigation.navigate('AdminClubEditor', { clubId: club.id })}
          />
        )}
      />
    </AdminListScreen>
  );
}
