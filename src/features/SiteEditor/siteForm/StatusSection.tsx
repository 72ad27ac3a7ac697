import type { SiteInput } from '@favonio/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { HintText } from '@/features/Editing/components/HintText';
import { FormSection } from '@/features/Editing/form/FormSection';

import { SiteStatusSelector } from '../components/SiteStatusSelector';

export function StatusSection({ children }: { children?: ReactNode }) {
  const { t } = useTranslation('siteEditor');
  const { value: status, onChange } = useController<SiteInput, 'status'>({ name: 'status' }).field;
  return (
    <FormSection title={t('fields.status')} icon="activity">
      <SiteStatusSelector selectedStatus={status} onSelect={onChange} />
      <HintText>{t(`statusHints.${status}`)}</HintText>
      {children}
    </FormSection>
  );
}
