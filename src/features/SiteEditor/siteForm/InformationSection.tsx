import { SITE_LIMITS, type SiteInput } from '@favonio/domain';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ControlledTextField } from '@/components/form/ControlledTextField';
import { FormSection } from '@/features/Editing/form/FormSection';

const FIELD_NAMES = ['description', 'restrictions'] as const;

export function InformationSection() {
  const { t } = useTranslation('siteEditor');
  const { control } = useFormContext<SiteInput>();
  return (
    <FormSection title={t('site.information')} icon="file-text">
      {FIELD_NAMES.map((fieldName) => (
        <ControlledTextField
          key={fieldName}
          control={control}
          name={fieldName}
          label={t(`fields.${fieldName}`)}
          placeholder={t(`placeholders.${fieldName}`)}
          multiline
          characterLimit={SITE_LIMITS.maxTextLength}
          errorMessage={t('errors.maxLength', { max: SITE_LIMITS.maxTextLength })}
        />
      ))}
    </FormSection>
  );
}
