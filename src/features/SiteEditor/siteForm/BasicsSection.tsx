import { SITE_LIMITS, type Member, type SiteInput } from '@favonio/domain';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ControlledTextField } from '@/components/form/ControlledTextField';
import { FormSection } from '@/features/Editing/form/FormSection';

import { ClubField } from './ClubField';
import { SiteTypeField } from './SiteTypeField';

interface BasicsSectionProps {
  member: Member;
  isNewSite: boolean;
}

export function BasicsSection({ member, isNewSite }: BasicsSectionProps) {
  const { t } = useTranslation('siteEditor');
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
      <SiteTypeField />
      <ClubField member={member} isNewSite={isNewSite} />
    </FormSection>
  );
}
