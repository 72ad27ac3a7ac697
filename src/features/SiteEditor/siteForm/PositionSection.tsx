import { COUNTRY_BOUNDS, isInsideBounds, SITE_LIMITS, type SiteInput } from '@favonio/domain';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/Callout';
import { ControlledNumberField } from '@/components/form/ControlledNumberField';
import { FormSection } from '@/features/Editing/form/FormSection';
import { PositionFields } from '@/features/Editing/form/PositionFields';
import { useFormPosition } from '@/features/Editing/hooks/useFormPosition';

import { TerrainSuggestion } from './TerrainSuggestion';

export function PositionSection() {
  const { t } = useTranslation('siteEditor');
  const { control } = useFormContext<SiteInput>();
  const position = useFormPosition();
  return (
    <FormSection title={t('position.title')} icon="map-pin">
      <PositionFields latitudeErrorMessage={t('errors.lat')} longitudeErrorMessage={t('errors.lon')} />
      {position && !isInsideBounds(position, COUNTRY_BOUNDS) && (
        <Callout
          tone="warning"
          icon="alert-triangle"
          title={t('position.outsideTitle')}
          message={t('position.outsideMessage')}
        />
      )}
      <ControlledNumberField
        control={control}
        name="altitudeM"
        numberType="integer"
        label={t('fields.altitudeM')}
        errorMessage={t('errors.altitude', { min: SITE_LIMITS.minAltitudeM, max: SITE_LIMITS.maxAltitudeM })}
      />
      {position && <TerrainSuggestion position={position} />}
    </FormSection>
  );
}
