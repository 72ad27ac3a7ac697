import type { SiteStatus } from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';

import { siteStatusStyles } from '../siteStatusStyles';

export function SiteStatusBadge({ status }: { status: SiteStatus }) {
  const { t } = useTranslation('sites');
  const { tone, icon } = siteStatusStyles[status];
  return <Badge label={t(`status.${status}`)} tone={tone} icon={icon} />;
}
