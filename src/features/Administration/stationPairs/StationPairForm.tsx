import {
  createStationPairFormSchema,
  DEFAULT_THRESHOLDS_HPA,
  type StationPair,
  type StationPairInput,
} from '@favonio/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useStations } from '@/core/models/Station/Station';
import { deleteStationPair, saveStationPair } from '@/core/models/StationPair/StationPair';
import { useAppNavigation } from '@/core/navigation/useAppNavigation';
import { useServices } from '@/core/services/ServicesContext';
import { EditorScreen } from '@/features/Editing/form/EditorScreen';
import { RemoveButton } from '@/features/Editing/form/RemoveButton';
import { useDocumentId } from '@/features/Editing/hooks/useDocumentId';

import { StationsSection } from './StationsSection';
import { ThresholdsSection } from './ThresholdsSection';

const NEW_PAIR_VALUES: StationPairInput = {
  northStationId: '',
  southStationId: '',
  label: '',
  pairType: 'foehn',
  thresholdsHpa: DEFAULT_THRESHOLDS_HPA,
  sortIndex: 0,
};

interface StationPairFormProps {
  title: string;
  /** Undefined for a new pair. */
  pair: StationPair | undefined;
}

export function StationPairForm({ title, pair }: StationPairFormProps) {
  const { t } = useTranslation('administration');
  const services = useServices();
  const navigation = useAppNavigation();
  const id = useDocumentId(services.repositories.stationPairs, pair);
  const stations = useStations();
  const schema = useMemo(() => createStationPairFormSchema(stations.data ?? [], pair), [stations.data, pair]);
  const form = useForm<StationPairInput>({ resolver: zodResolver(schema), defaultValues: pair ?? NEW_PAIR_VALUES });

  return (
    <EditorScreen
      title={title}
      form={form}
      saveValues={(values) => saveStationPair(services, { ...values, id })}
      successMessage={t('pairs.saved')}
      onClose={navigation.goBack}
    >
      <StationsSection stations={stations} />
      <ThresholdsSection />
      {pair && (
        <RemoveButton
          texts={t('pairs.delete', { name: pair.label, returnObjects: true })}
          sendWrite={() => deleteStationPair(services, id)}
        />
      )}
    </EditorScreen>
  );
}
