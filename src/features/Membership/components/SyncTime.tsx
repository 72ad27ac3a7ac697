import { getZurichDate } from '@favonio/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';

interface SyncTimeProps {
  syncedAtMs: number | undefined;
  /** Green if the sync was today. */
  isHighlighted?: boolean;
  isCentred?: boolean;
}

export function SyncTime({ syncedAtMs, isHighlighted = false, isCentred = false }: SyncTimeProps) {
  const { t } = useTranslation('membership');
  const { formatTime } = useFormatters();
  const today = useToday();
  if (syncedAtMs === undefined) {
    return null;
  }

  const isToday = getZurichDate(syncedAtMs) === today;
  const color = isHighlighted && isToday ? 'primaryText' : 'textSecondary';
  const time = formatTime(syncedAtMs);
  return (
    <Row gap="xs" justify={isCentred ? 'center' : undefined}>
      <Icon name="refresh-cw" size={13} color={color} />
      <AppText variant="caption" weight="medium" color={color} style={styles.text}>
        {isToday ? t('syncedToday', { time }) : t('syncedEarlier', { time, date: formatTime(syncedAtMs, 'date') })}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
