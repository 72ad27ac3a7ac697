import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';

/** Smaller changes are within the scatter of 10-minute means. */
const MIN_TREND_KMH = 3;

const TREND_STYLES = {
  rising: { icon: 'trending-up', color: 'warningText' },
  falling: { icon: 'trending-down', color: 'textSecondary' },
  steady: { icon: 'minus', color: 'textSecondary' },
} as const;

function classifyTrend(trendKmh: number): keyof typeof TREND_STYLES {
  if (Math.abs(trendKmh) < MIN_TREND_KMH) {
    return 'steady';
  }
  return trendKmh > 0 ? 'rising' : 'falling';
}

export function WindTrend({ trendKmh }: { trendKmh: number }) {
  const { t } = useTranslation('stations');
  const trend = classifyTrend(trendKmh);
  const { icon, color } = TREND_STYLES[trend];
  return (
    <Row gap="xs">
      <Icon name={icon} size={16} color={color} />
      <AppText variant="bodySmall" weight="medium" color={color} style={styles.text}>
        {t(`trend.${trend}`, { speed: Math.abs(trendKmh) })}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
