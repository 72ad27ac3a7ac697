import { SITE_LIMITS, SITE_TYPES, type Member, type SiteInput } from '@favonio/domain';
import { Controller, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ControlledTextField } from '@/components/form/ControlledTextField';
import { PickerField } from '@/components/form/PickerField';
import { FormSection } from '@/features/Editing/form/FormSection';

import { ClubField } from './ClubField';

interface BasicsSectionProps {
  member: Member;
  isNewSite: boolean;
}

export function BasicsSection({ member, isNewSite }: BasicsSectionProps) {
  const { t } = useTranslation(['siteEditor', 'sites']);
  const { control } = useFormContext<SiteInput>();
  return (
    <FormSection title={t('site.basics')} icon="flag">
      <ControlledTextField
        control={control}
        name="name"
        label={t('fields.name')}
        autoCapitalize="words"
        autoCorrect={false}
        errorMessage={t('errors.length', { min: SITE_LIMITS.minNameLength, max: SITE_LIMITS.maxNameLength })}
      />
      <Controller
        control={control}
        name="type"
        rules={{ deps: 'orientations' }}
        render={({ field }) => (
          <PickerField
            label={t('fields.type')}
            options={SITE_TYPES.map((type) => ({ value: type, label: t(`sites:type.${type}`) }))}
            selectedValue={field.value}
            onSelect={field.onChange}
          />
        )}
      />
      <ClubField member={member} isNewSite={isNewSite} />
    </FormSection>
  );
}
