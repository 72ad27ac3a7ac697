import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/Callout';
import { MAX_BRIEFING_SITE_COUNT } from '@/core/models/Briefing/Briefing';

export function SiteLimitNotice() {
  const { t } = useTranslation('briefing');
  return <Callout tone="warning" icon="alert-triangle" message={t('siteLimit', { limit: MAX_BRIEFING_SITE_COUNT })} />;
}
