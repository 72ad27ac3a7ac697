import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';

export function SyncFooter({ editedAtMs, syncedAtMs }: { editedAtMs: number; syncedAtMs: number | undefined }) {
  const { t } = useTranslation('sites');
  const { formatTime, formatPastTime } = useFormatters();
  const today = useToday();
  return (
    <AppText variant="caption" color="textSecondary" align="center">
      {t('detail.editedAt', { date: formatTime(editedAtMs, 'date') })}
      {syncedAtMs !== undefined && ` · ${t('detail.syncedAt', { time: formatPastTime(syncedAtMs, today) })}`}
    </AppText>
  );
}
