import { canEndNotice, endNotice, type Notice } from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import { deleteNotice, saveNotice } from '@/core/models/Notice/Notice';
import { useServices } from '@/core/services/ServicesContext';
import { ConfirmWriteDialog } from '@/features/Editing/components/ConfirmWriteDialog';
import { useToday } from '@/hooks/useToday';

interface EndNoticeDialogProps {
  notice: Notice;
  onClose: () => void;
}

export function EndNoticeDialog({ notice, onClose }: EndNoticeDialogProps) {
  const { t } = useTranslation('siteEditor');
  const services = useServices();
  const today = useToday();
  const isKept = canEndNotice(notice, today);
  return (
    <ConfirmWriteDialog
      title={t('notice.end.title')}
      message={t(isKept ? 'notice.end.message' : 'notice.end.deleteMessage')}
      confirmLabel={t('notice.end.confirm')}
      successMessage={t('notice.end.success')}
      isDestructive
      sendWrite={() => (isKept ? saveNotice(services, endNotice(notice, today)) : deleteNotice(services, notice.id))}
      onSuccess={onClose}
      onCancel={onClose}
    />
  );
}
