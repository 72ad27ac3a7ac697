import { STATION_PAIR_LIMITS, type StationPairInput, type StationWithReading } from '@favonio/domain';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ControlledTextField } from '@/components/form/ControlledTextField';
import type { Resource } from '@/core/cache/Resource';
import { FormSection } from '@/features/Editing/form/FormSection';
import { USER_EDIT_OPTIONS } from '@/features/Editing/form/userEditOptions';

import { StationField } from './StationField';

const { minLabelLength, maxLabelLength } = STATION_PAIR_LIMITS;

function suggestLabel(north: StationWithReading | undefined, south: StationWithReading | undefined): string {
  return north && south ? `${north.name} – ${south.name}` : '';
}

export function StationsSection({ stations }: { stations: Resource<StationWithReading[]> }) {
  const { t } = useTranslation(['administration', 'siteEditor']);
  const { control, getValues, setValue } = useFormContext<StationPairInput>();
  const stationIds = useWatch({ control, name: ['northStationId', 'southStationId'] });
  const [north, south] = stationIds.map((stationId) => stations.data?.find(({ id }) => id === stationId));

  /** Replaces the previous suggestion, but never a label that the admin has written. */
  function applySuggestedLabel(label: string) {
    if (label !== '' && getValues('label') === suggestLabel(north, south)) {
      setValue('label', label, USER_EDIT_OPTIONS);
    }
  }

  return (
    <FormSection title={t('pairs.stations')} icon="radio">
      {/* Only the second choice is limited by the first, or a pair could never change to another reduction. */}
      <StationField
        name="northStationId"
        stations={stations}
        station={north}
        onSelect={(station) => applySuggestedLabel(suggestLabel(station, south))}
      />
      <StationField
        name="southStationId"
        stations={stations}
        station={south}
        partner={north}
        onSelect={(station) => applySuggestedLabel(suggestLabel(north, station))}
      />
      <ControlledTextField
        control={control}
        name="label"
        label={t('pairs.label')}
        hint={t('pairs.labelHint')}
        autoCorrect={false}
        errorMessage={t('siteEditor:errors.length', { min: minLabelLength, max: maxLabelLength })}
      />
    </FormSection>
  );
}
