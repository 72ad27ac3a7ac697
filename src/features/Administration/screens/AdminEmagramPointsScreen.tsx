import type { EmagramPoint } from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { useDerivedResource } from '@/core/cache/useDerivedResource';
import { useEmagramPoints } from '@/core/models/EmagramPoint/EmagramPoint';
import type { RootScreenProps } from '@/core/navigation/routes';
import { getEntityName } from '@/features/Editing/lists/getEntityName';
import { SearchableList } from '@/features/Editing/lists/SearchableList';
import { formatPosition } from '@/utils/formatPosition';
import { sortByName } from '@/utils/sortByName';

import { AdminListScreen } from '../components/AdminListScreen';

export function AdminEmagramPointsScreen({ navigation }: RootScreenProps<'AdminEmagramPoints'>) {
  const { t } = useTranslation('administration');
  const points = useDerivedResource(useEmagramPoints(), sortByName<EmagramPoint>);
  return (
    <AdminListScreen
      title={t('points.title')}
      addAction={{ label: t('points.new'), onPress: () => navigation.navigate('AdminEmagramPointEditor') }}
    >
      <SearchableList
        resource={points}
        errorTitle={t('points.loadFailed')}
        emptyState={{ icon: 'thermometer', ...t('points.empty', { returnObjects: true }) }}
        searchPlaceholder={t('points.search')}
        getSearchText={getEntityName}
        renderRow={(point) => (
          <ListRow
            icon="thermometer"
            title={point.name}
            subtitle={formatPosition(point)}
            onPress={() => navigation.navigate('AdminEmagramPointEditor', { pointId: point.id })}
          />
        )}
      />
    </AdminListScreen>
  );
}
