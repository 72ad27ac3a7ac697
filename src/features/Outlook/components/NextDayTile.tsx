import type { OutlookDay } from '@favonio/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Metric } from '@/components/Metric';
import { Row } from '@/components/Row';
import { Touchable } from '@/components/Touchable';
import type { ColorToken } from '@/constants/colors';
import { radius, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useFormatters } from '@/hooks/useFormatters';
import { useThemeColors } from '@/hooks/useThemeColors';
import { useToday } from '@/hooks/useToday';
import { formatNumber } from '@/utils/formatNumbers';

import { useDaySummary } from '../hooks/useDaySummary';
import { DayWeatherIcon } from './DayWeatherIcon';

interface PercentageGaugeProps {
  percentage: number | null;
  icon: IconName;
  iconColor: ColorToken;
  barColor: ColorToken;
}

function PercentageGauge({ percentage, icon, iconColor, barColor }: PercentageGaugeProps) {
  const styles = useStyles();
  const colors = useThemeColors();
  return (
    <View>
      <Row gap="xs" justify="space-between" isWrapping>
        <Icon name={icon} size={14} color={iconColor} />
        <Metric value={formatNumber(percentage)} unit="%" variant="titleSmall" />
      </Row>
      <View style={styles.track}>
        {percentage !== null && (
          <View style={[styles.track, { width: `${percentage}%`, backgroundColor: colors[barColor] }]} />
        )}
      </View>
    </View>
  );
}

export function NextDayTile({ day, onPress }: { day: OutlookDay; onPress: () => void }) {
  const { t } = useTranslation('outlook');
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const today = useToday();
  const summary = useDaySummary(day);
  return (
    <Touchable aria-label={summary} accessibilityHint={t('nextDays.hint')} style={styles.tile} onPress={onPress}>
      <Row gap="xs" justify="space-between" isWrapping>
        <AppText weight="bold">{day.date === today ? t('shortToday') : formatDate(day.date, 'weekday')}</AppText>
        <DayWeatherIcon day={day} />
      </Row>
      <PercentageGauge percentage={day.sunshinePct} icon="sun" iconColor="warningText" barColor="warning" />
      <PercentageGauge
        percentage={day.precipProbPct}
        icon="droplet"
        iconColor="chartPrecipitation"
        barColor="chartPrecipitation"
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flex: 1,
    gap: 6,
    padding: 10,
    paddingBottom: spacing.md,
    borderRadius: radius.input,
    backgroundColor: colors.surfaceMuted,
  },
  track: { height: spacing.xs, borderRadius: radius.pill, backgroundColor: colors.border },
}));
