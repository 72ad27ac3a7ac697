import { listPairableStations, type StationWithReading } from '@favonio/domain';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/ChoiceRow';
import type { Resource } from '@/core/cache/Resource';
import { useDerivedResource } from '@/core/cache/useDerivedResource';
import { getEntityName } from '@/features/Editing/lists/getEntityName';
import { ListModal } from '@/features/Editing/lists/ListModal';
import { SearchableList } from '@/features/Editing/lists/SearchableList';
import { sortByName } from '@/utils/sortByName';

import { describeStation } from './describeStation';

interface StationPickerProps {
  title: string;
  stations: Resource<StationWithReading[]>;
  partner: StationWithReading | undefined;
  selectedId: string;
  onSelect: (station: StationWithReading) => void;
  onClose: () => void;
}

export function StationPicker({ title, stations, partner, selectedId, onSelect, onClose }: StationPickerProps) {
  const { t } = useTranslation('administration');
  const listOptions = useCallback(
    (allStations: StationWithReading[]) => sortByName(listPairableStations(allStations, partner)),
    [partner],
  );
  const options = useDerivedResource(stations, listOptions);
  return (
    <ListModal
      title={title}
      subtitle={partner ? t('pairs.picker.compatible', { name: partner.name }) : t('pairs.picker.withPressure')}
      onClose={onClose}
    >
      <SearchableList
        resource={options}
        errorTitle={t('pairs.picker.loadFailed')}
        emptyState={{ icon: 'radio', ...t('pairs.picker.empty', { returnObjects: true }) }}
        searchPlaceholder={t('pairs.picker.search')}
        getSearchText={getEntityName}
        renderRow={(station) => (
          <ChoiceRow
            role="radio"
            title={station.name}
            subtitle={describeStation(t, station)}
            isChecked={station.id === selectedId}
            onPress={() => onSelect(station)}
          />
        )}
      />
    </ListModal>
  );
}
