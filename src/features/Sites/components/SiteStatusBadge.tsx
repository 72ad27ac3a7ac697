import type { SiteStatus } from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';

import { siteStatusStyles } from '../siteStatusStyles';

export function SiteStatusBadge({ status }: { status: SiteStatus }) {
  const { t } = useTranslation('sites');
  return <Badge label={t(`status.${status}`)} {...siteStatusStyles[status]} />;
}
