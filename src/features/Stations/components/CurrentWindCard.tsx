import {
  calculateWindTrendKmh,
  getReadingAgeMs,
  getReadingState,
  HOUR_MS,
  selectReadingsSince,
  type Reading,
} from '@favonio/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Callout } from '@/components/Callout';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { spacing } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useNowMs } from '@/hooks/useNowMs';
import { useToday } from '@/hooks/useToday';

import { WindCompass } from './WindCompass';
import { WindReadout } from './WindReadout';
import { WindTrend } from './WindTrend';

interface CurrentWindCardProps {
  reading: Reading | null;
  history: Reading[];
}

function CurrentReadingFooter({ reading, nowMs }: { reading: Reading; nowMs: number }) {
  const { t } = useTranslation('stations');
  const { formatAge, formatTime } = useFormatters();
  return (
    <>
      <Divider />
      <Row justify="space-between" isWrapping>
        <Row>
          <Icon name="clock" size={16} />
          <AppText variant="bodySmall" weight="bold">
            {formatAge(getReadingAgeMs(reading, nowMs))}
            <AppText variant="bodySmall" color="textSecondary">{` · ${formatTime(reading.time)}`}</AppText>
          </AppText>
        </Row>
        {reading.dirDeg !== null && (
          <Row gap="xs" aria-hidden>
            <Icon name="circle" size={10} color="textPrimary" />
            <AppText variant="caption" color="textSecondary">
              {t('compass.legend')}
            </AppText>
          </Row>
        )}
      </Row>
    </>
  );
}

function LastSeenNotice({ reading, nowMs }: { reading: Reading | null; nowMs: number }) {
  const { t } = useTranslation('stations');
  const { formatAge, formatPastTime } = useFormatters();
  const today = useToday();
  if (reading === null) {
    return <Callout tone="warning" icon="clock" title={t('detail.noReading')} />;
  }
  return (
    <Callout
      tone="warning"
      icon="clock"
      title={t('detail.lastSeen', { time: formatPastTime(reading.time, today) })}
      message={t('detail.staleHint', { age: formatAge(getReadingAgeMs(reading, nowMs)) })}
    />
  );
}

export function CurrentWindCard({ reading, history }: CurrentWindCardProps) {
  const nowMs = useNowMs();
  const isCurrent = reading !== null && getReadingState(reading, nowMs) === 'current';
  const trendKmh = isCurrent ? calculateWindTrendKmh(history, reading) : null;
  return (
    <Card>
      <Row gap="xs" justify="center" isWrapping>
        <View style={styles.texts}>
          <WindReadout reading={reading} isStale={!isCurrent} />
          {trendKmh !== null && <WindTrend trendKmh={trendKmh} />}
        </View>
        <WindCompass
          reading={reading}
          isStale={!isCurrent}
          recentReadings={selectReadingsSince(history, nowMs - HOUR_MS)}
        />
      </Row>
      {isCurrent ? (
        <CurrentReadingFooter reading={reading} nowMs={nowMs} />
      ) : (
        <LastSeenNotice reading={reading} nowMs={nowMs} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flexGrow: 1, flexBasis: 150, gap: spacing.xs },
});
