import type { Site, SiteStatus } from '@favonio/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { saveSite } from '@/core/models/Site/Site';
import { useServices } from '@/core/services/ServicesContext';
import { ConfirmWriteDialog } from '@/features/Editing/components/ConfirmWriteDialog';
import { SiteStatusSelector } from '@/features/SiteEditor/components/SiteStatusSelector';

interface RestoreSiteDialogProps {
  site: Site;
  memberId: string;
  onClose: () => void;
}

export function RestoreSiteDialog({ site, memberId, onClose }: RestoreSiteDialogProps) {
  const { t } = useTranslation('administration');
  const services = useServices();
  // The information on a retired site may be outdated, so it returns as closed unless the admin decides otherwise.
  const [status, setStatus] = useState<SiteStatus>('closed');
  return (
    <ConfirmWriteDialog
      title={t('retiredSites.restore.title', { name: site.name })}
      message={t('retiredSites.restore.message')}
      confirmLabel={t('retiredSites.restore.confirm')}
      successMessage={t('retiredSites.restore.success')}
      sendWrite={() => saveSite(services, { ...site, status }, memberId)}
      onSuccess={onClose}
      onCancel={onClose}
    >
      <SiteStatusSelector selectedStatus={status} onSelect={setStatus} />
    </ConfirmWriteDialog>
  );
}
