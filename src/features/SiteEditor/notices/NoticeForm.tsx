import { addDays, NOTICE_LIMITS, noticeInputSchema, type Notice, type NoticeInput, type Site } from '@favonio/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ControlledTextField } from '@/components/form/ControlledTextField';
import { deleteNotice, saveNotice } from '@/core/models/Notice/Notice';
import { useAppNavigation } from '@/core/navigation/useAppNavigation';
import { useServices } from '@/core/services/ServicesContext';
import { EditorScreen } from '@/features/Editing/form/EditorScreen';
import { RemoveButton } from '@/features/Editing/form/RemoveButton';
import { useDocumentId } from '@/features/Editing/hooks/useDocumentId';
import { useToday } from '@/hooks/useToday';

import { ValiditySection } from './ValiditySection';

const DEFAULT_DAY_COUNT = 7;

interface NoticeFormProps {
  site: Site;
  memberId: string;
  /** Undefined for a new notice. */
  notice?: Notice;
}

export function NoticeForm({ site, memberId, notice }: NoticeFormProps) {
  const { t } = useTranslation('siteEditor');
  const services = useServices();
  const navigation = useAppNavigation();
  const today = useToday();
  const id = useDocumentId(services.repositories.notices, notice);
  const form = useForm<NoticeInput>({
    resolver: zodResolver(noticeInputSchema),
    defaultValues: notice ?? {
      siteId: site.id,
      text: '',
      validFrom: today,
      validTo: addDays(today, DEFAULT_DAY_COUNT - 1),
    },
  });

  return (
    <EditorScreen
      title={t(notice ? 'notice.edit' : 'notice.new')}
      subtitle={site.name}
      form={form}
      saveValues={(values) => saveNotice(services, { ...values, id, createdBy: notice?.createdBy ?? memberId })}
      successMessage={t('notice.saved')}
      onClose={() => navigation.popTo('SiteNotices', { siteId: site.id })}
    >
      <Card>
        <ControlledTextField
          control={form.control}
          name="text"
          label={t('notice.text')}
          placeholder={t('notice.placeholder')}
          multiline
          characterLimit={NOTICE_LIMITS.maxTextLength}
          errorMessage={t('errors.length', { min: NOTICE_LIMITS.minTextLength, max: NOTICE_LIMITS.maxTextLength })}
        />
      </Card>
      <ValiditySection control={form.control} />
      {notice && (
        <RemoveButton
          texts={t('notice.delete', { returnObjects: true })}
          sendWrite={() => deleteNotice(services, id)}
        />
      )}
    </EditorScreen>
  );
}
