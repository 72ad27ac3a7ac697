import type { OutlookDay } from '@favonio/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { AppText, type AppTextProps } from '@/components/AppText';
import { ChartWindArrow } from '@/components/charts/ChartWindArrow';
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

const FULL_BAR_HEIGHT = 96;
const ARROW_SIZE = 24;
const SELECTION_BORDER_WIDTH = 1.5;

interface PercentageBarProps {
  percentage: number | null;
  barColor: ColorToken;
  textColor: ColorToken;
}

interface OutlookDayColumnProps {
  day: OutlookDay;
  isSelected: boolean;
  onPress: () => void;
}

/** Seven columns leave little room for large system text. */
function ColumnText(props: AppTextProps) {
  return <AppText variant="caption" weight="bold" align="center" maxFontSizeMultiplier={1.15} {...props} />;
}

function PercentageBar({ percentage, barColor, textColor }: PercentageBarProps) {
  const styles = useStyles();
  const colors = useThemeColors();
  return (
    <View style={styles.barColumn}>
      <ColumnText color={percentage === null ? 'textSecondary' : textColor} style={styles.barLabel}>
        {formatNumber(percentage)}
      </ColumnText>
      {percentage !== null && (
        <View
          style={[styles.bar, { height: (FULL_BAR_HEIGHT * percentage) / 100, backgroundColor: colors[barColor] }]}
        />
      )}
    </View>
  );
}

export function OutlookDayColumn({ day, isSelected, onPress }: OutlookDayColumnProps) {
  const { t } = useTranslation('outlook');
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const today = useToday();
  const summary = useDaySummary(day);
  return (
    <Touchable
      role="tab"
      aria-label={summary}
      aria-selected={isSelected}
      style={[styles.column, isSelected && styles.selected]}
      onPress={onPress}
    >
      <View>
        <ColumnText variant="bodySmall" color={isSelected ? 'primaryText' : 'textPrimary'} numberOfLines={1}>
          {day.date === today ? t('shortToday') : formatDate(day.date, 'weekday')}
        </ColumnText>
        <ColumnText weight="regular" color="textSecondary">
          {formatDate(day.date, 'day')}
        </ColumnText>
      </View>
      <DayWeatherIcon day={day} />
      <View style={styles.bars}>
        <PercentageBar percentage={day.sunshinePct} barColor="warning" textColor="warningText" />
        <PercentageBar percentage={day.precipProbPct} barColor="chartPrecipitation" textColor="infoText" />
      </View>
      <Svg width={ARROW_SIZE} height={ARROW_SIZE}>
        {day.upperWind && <ChartWindArrow x={ARROW_SIZE / 2} y={ARROW_SIZE / 2} scale={0.6} {...day.upperWind} />}
      </Svg>
      <ColumnText variant="bodySmall">{formatNumber(day.upperWind?.windKmh)}</ColumnText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  column: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 6,
    borderRadius: radius.button,
    borderWidth: SELECTION_BORDER_WIDTH,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  bars: {
    alignSelf: 'stretch',
    height: FULL_BAR_HEIGHT + spacing.xl,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.xs,
    marginHorizontal: -SELECTION_BORDER_WIDTH,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  barColumn: { width: 14, alignItems: 'center' },
  barLabel: { width: 28 },
  bar: { alignSelf: 'stretch', borderTopLeftRadius: spacing.xs, borderTopRightRadius: spacing.xs },
}));
