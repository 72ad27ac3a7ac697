import { useTranslation } from 'react-i18next';

import { stationPairsQuery } from '@/core/models/StationPair/StationPair';
import type { RootScreenProps } from '@/core/navigation/routes';

import { AdminEditorLoader } from '../components/AdminEditorLoader';
import { StationPairForm } from '../stationPairs/StationPairForm';

export function AdminStationPairEditorScreen({ route }: RootScreenProps<'AdminStationPairEditor'>) {
  const { t } = useTranslation('administration');
  const pairId = route.params?.pairId;
  const title = t(pairId === undefined ? 'pairs.new' : 'pairs.edit');
  return (
    <AdminEditorLoader screenTitle={title} query={stationPairsQuery} entityId={pairId}>
      {(pair) => <StationPairForm title={title} pair={pair} />}
    </AdminEditorLoader>
  );
}
