import { PAIR_TYPES, STATION_PAIR_LIMITS, type StationPairInput } from '@favonio/domain';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ControlledNumberField } from '@/components/form/ControlledNumberField';
import { PickerField } from '@/components/form/PickerField';
import { FieldColumns } from '@/features/Editing/form/FieldColumns';
import { FormSection } from '@/features/Editing/form/FormSection';

import { ThresholdScale } from './ThresholdScale';

export function ThresholdsSection() {
  const { t } = useTranslation('administration');
  const { control } = useFormContext<StationPairInput>();
  const { value: pairType, onChange: setPairType } = useController({ control, name: 'pairType' }).field;
  const [possible, likely] = useWatch({ control, name: ['thresholdsHpa.possible', 'thresholdsHpa.likely'] });
  return (
    <FormSection title={t('pairs.thresholds')} icon="sliders" detail="hPa">
      <PickerField
        label={t('pairs.type')}
        options={PAIR_TYPES.map((type) => ({ value: type, label: t(`pairs.types.${type}`) }))}
        selectedValue={pairType}
        onSelect={setPairType}
        hint={t(`pairs.typeHints.${pairType}`)}
      />
      <FieldColumns>
        <ControlledNumberField
          control={control}
          name="thresholdsHpa.possible"
          dependentName="thresholdsHpa.likely"
          numberType="decimal"
          label={t('pairs.possible')}
          errorMessage={t('pairs.possibleInvalid')}
        />
        <ControlledNumberField
          control={control}
          name="thresholdsHpa.likely"
          numberType="decimal"
          label={t('pairs.likely')}
          errorMessage={t('pairs.likelyInvalid', { max: STATION_PAIR_LIMITS.maxThresholdHpa })}
        />
      </FieldColumns>
      {possible > 0 && likely > possible && <ThresholdScale thresholdsHpa={{ possible, likely }} />}
    </FormSection>
  );
}
