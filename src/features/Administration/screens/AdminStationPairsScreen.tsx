import { moveStationPair, type StationPair } from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import { saveStationPairOrder, useStationPairs } from '@/core/models/StationPair/StationPair';
import type { RootScreenProps } from '@/core/navigation/routes';
import { useServices } from '@/core/services/ServicesContext';
import { useOnlineMutation } from '@/core/writes/useOnlineMutation';
import { HintText } from '@/features/Editing/components/HintText';
import { SearchableList } from '@/features/Editing/lists/SearchableList';

import { AdminListScreen } from '../components/AdminListScreen';
import { StationPairRow } from '../stationPairs/StationPairRow';

function getPairLabel(pair: StationPair): string {
  return pair.label;
}

export function AdminStationPairsScreen({ navigation }: RootScreenProps<'AdminStationPairs'>) {
  const { t } = useTranslation('administration');
  const services = useServices();
  const pairs = useStationPairs();
  const sortedPairs = pairs.data ?? [];
  const reordering = useOnlineMutation((movedPairs: StationPair[]) => saveStationPairOrder(services, movedPairs));

  return (
    <AdminListScreen
      title={t('pairs.title')}
      addAction={{ label: t('pairs.new'), onPress: () => navigation.navigate('AdminStationPairEditor') }}
    >
      <SearchableList
        resource={pairs}
        errorTitle={t('pairs.loadFailed')}
        emptyState={{ icon: 'repeat', ...t('pairs.empty', { returnObjects: true }) }}
        searchPlaceholder={t('pairs.search')}
        getSearchText={getPairLabel}
        header={<HintText>{t('pairs.hint')}</HintText>}
        writeError={reordering.error}
        renderRow={(pair) => (
          <StationPairRow
            pair={pair}
            pairIndex={sortedPairs.indexOf(pair)}
            pairCount={sortedPairs.length}
            isMoving={reordering.isPending}
            onMove={(targetIndex) => reordering.mutate(moveStationPair(sortedPairs, pair, targetIndex))}
          />
        )}
      />
    </AdminListScreen>
  );
}
