import { getZurichTimeMs, HOUR_MS } from '@favonio/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Touchable } from '@/components/Touchable';
import { radius, size, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useFormatters } from '@/hooks/useFormatters';

import type { HourSelection } from '../hooks/useHourSelection';

const SHORTCUT_HOURS = [8, 11, 14, 17, 20];

function HourShortcut({ timeMs, selection }: { timeMs: number; selection: HourSelection }) {
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const isSelected = timeMs === selection.timeMs;
  return (
    <Touchable
      role="radio"
      aria-label={formatTime(timeMs)}
      aria-checked={isSelected}
      disabled={timeMs < selection.firstTimeMs || timeMs > selection.lastTimeMs}
      style={styles.shortcut}
      onPress={() => selection.selectTime(timeMs)}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <AppText
          variant="bodySmall"
          weight="bold"
          color={isSelected ? 'onPrimary' : 'textSecondary'}
          maxFontSizeMultiplier={1.3}
        >
          {formatTime(timeMs, 'hour')}
        </AppText>
      </View>
    </Touchable>
  );
}

export function HourStepper({ selection }: { selection: HourSelection }) {
  const { t } = useTranslation('emagram');
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const { timeMs, date, firstTimeMs, lastTimeMs, selectTime } = selection;
  return (
    <Card style={styles.card}>
      <IconButton
        icon="chevron-left"
        variant="muted"
        label={t('previousHour')}
        isDisabled={timeMs === firstTimeMs}
        onPress={() => selectTime(timeMs - HOUR_MS)}
      />
      <View style={styles.centre}>
        <AppText variant="titleMedium" align="center" aria-live="polite" maxFontSizeMultiplier={1.3}>
          {formatTime(timeMs, 'weekdayDateAndTime')}
        </AppText>
        <Row style={styles.shortcuts}>
          {SHORTCUT_HOURS.map((hour) => (
            <HourShortcut key={hour} timeMs={getZurichTimeMs(date, hour)} selection={selection} />
          ))}
        </Row>
      </View>
      <IconButton
        icon="chevron-right"
        variant="muted"
        label={t('nextHour')}
        isDisabled={timeMs === lastTimeMs}
        onPress={() => selectTime(timeMs + HOUR_MS)}
      />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
  },
  centre: { flex: 1 },
  // The touch targets extend upwards over the title.
  shortcuts: { gap: 0, marginTop: -spacing.lg },
  shortcut: { flex: 1, height: size.touchTarget, alignItems: 'center', justifyContent: 'flex-end' },
  pill: { paddingHorizontal: spacing.sm, paddingVertical: 2, borderRadius: radius.pill, overflow: 'hidden' },
  selectedPill: { backgroundColor: colors.primary },
}));
