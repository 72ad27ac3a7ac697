import { ORIENTATIONS, type Orientation, type SiteInput } from '@favonio/domain';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/Row';
import { InlineError } from '@/components/states/InlineError';
import { HintText } from '@/features/Editing/components/HintText';
import { FieldAnchor } from '@/features/Editing/form/FieldAnchor';
import { FormSection } from '@/features/Editing/form/FormSection';
import { OrientationRose } from '@/features/Sites/components/OrientationRose';
import { useFormatters } from '@/hooks/useFormatters';

export function OrientationsSection() {
  const { t } = useTranslation('siteEditor');
  const { formatCompassPoint } = useFormatters();
  const siteType = useWatch<SiteInput, 'type'>({ name: 'type' });
  const { field, fieldState } = useController<SiteInput, 'orientations'>({ name: 'orientations' });
  const { value: orientations, onChange, ref } = field;

  function toggleOrientation(toggledOrientation: Orientation) {
    const isSelected = (orientation: Orientation) =>
      orientation === toggledOrientation ? !orientations.includes(orientation) : orientations.includes(orientation);
    onChange(ORIENTATIONS.filter(isSelected));
  }

  return (
    <FieldAnchor fieldRef={ref}>
      <FormSection
        title={t('fields.orientations')}
        icon="compass"
        detail={orientations.map(formatCompassPoint).join(', ')}
      >
        <HintText>{t(`orientationHints.${siteType}`)}</HintText>
        <Row justify="center">
          <OrientationRose orientations={orientations} onToggleOrientation={toggleOrientation} />
        </Row>
        {fieldState.invalid && <InlineError title={t('errors.orientations')} />}
      </FormSection>
    </FieldAnchor>
  );
}
