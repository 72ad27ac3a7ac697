import type { SiteStatus } from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/Callout';

import { siteStatusStyles } from '../../siteStatusStyles';

export function StatusWarning({ status }: { status: SiteStatus }) {
  const { t } = useTranslation('sites');
  if (status === 'open') {
    return null;
  }
  const { tone, icon } = siteStatusStyles[status];
  return (
    <Callout
      tone={tone}
      icon={icon}
      title={t(`statusWarning.${status}.title`)}
      message={t(`statusWarning.${status}.message`)}
    />
  );
}
