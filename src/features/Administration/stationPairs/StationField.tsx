import type { StationPairInput, StationWithReading } from '@favonio/domain';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormField } from '@/components/FormField';
import { ListRow } from '@/components/ListRow';
import { radius, spacing } from '@/constants/layout';
import type { Resource } from '@/core/cache/Resource';
import { FieldAnchor } from '@/features/Editing/form/FieldAnchor';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import { describeStation } from './describeStation';
import { StationPicker } from './StationPicker';

const FIELD_ICONS = { northStationId: 'arrow-up', southStationId: 'arrow-down' } as const;

interface StationFieldProps {
  name: keyof typeof FIELD_ICONS;
  stations: Resource<StationWithReading[]>;
  /** Undefined if no station is selected, or if the selected one is unknown. */
  station: StationWithReading | undefined;
  /** Limits the choice to the stations that are compatible with this one. */
  partner?: StationWithReading;
  onSelect: (station: StationWithReading) => void;
}

export function StationField({ name, stations, station, partner, onSelect }: StationFieldProps) {
  const { t } = useTranslation('administration');
  const styles = useStyles();
  const [isPicking, setIsPicking] = useState(false);
  const { field, fieldState } = useController<StationPairInput, typeof name>({
    name,
    rules: { deps: ['northStationId', 'southStationId'] },
  });
  const { value: stationId, onChange, ref } = field;

  function selectStation(selectedStation: StationWithReading) {
    onChange(selectedStation.id);
    onSelect(selectedStation);
    setIsPicking(false);
  }

  return (
    <FieldAnchor fieldRef={ref}>
      <FormField label={t(`pairs.${name}.label`)} error={fieldState.invalid ? t(`pairs.${name}.invalid`) : undefined}>
        <View style={[styles.frame, fieldState.invalid && styles.invalid]}>
          <ListRow
            icon={FIELD_ICONS[name]}
            title={station?.name ?? (stationId || t(`pairs.${name}.choose`))}
            subtitle={station && describeStation(t, station)}
            onPress={() => setIsPicking(true)}
          />
        </View>
      </FormField>
      {isPicking && (
        <StationPicker
          title={t(`pairs.${name}.label`)}
          stations={stations}
          partner={partner}
          selectedId={stationId}
          onSelect={selectStation}
          onClose={() => setIsPicking(false)}
        />
      )}
    </FieldAnchor>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { paddingHorizontal: spacing.md, borderRadius: radius.input, borderWidth: 1, borderColor: colors.border },
  invalid: { borderColor: colors.error },
}));
