import type { IsoDate } from '@favonio/domain';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import type { ColorToken } from '@/constants/colors';
import { radius, size } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import type { DateRange } from './dateRange';

const DISC_DIAMETER = 40;

interface CalendarDayProps {
  date: IsoDate;
  /** The full date, for screen readers. */
  label: string;
  today: IsoDate;
  range: DateRange;
  onPress: (date: IsoDate) => void;
}

export function CalendarDay({ date, label, today, range, onPress }: CalendarDayProps) {
  const styles = useStyles();
  const isInRange = range.start <= date && date <= range.end;
  const isBound = date === range.start || date === range.end;
  const plainColor: ColorToken = date < today && !isInRange ? 'textSecondary' : 'textPrimary';
  const dayOfMonth = Number(date.slice(-2));
  return (
    <Touchable aria-label={label} aria-selected={isInRange} onPress={() => onPress(date)} style={styles.cell}>
      {isInRange && (
        <View style={[styles.band, date === range.start && styles.bandStart, date === range.end && styles.bandEnd]} />
      )}
      <View style={[styles.disc, date === today && styles.todayDisc, isBound && styles.boundDisc]}>
        <AppText
          weight={isInRange ? 'bold' : 'regular'}
          color={isBound ? 'onPrimary' : plainColor}
          maxFontSizeMultiplier={1.5}
        >
          {dayOfMonth}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { height: size.touchTarget, alignItems: 'center', justifyContent: 'center' },
  band: { position: 'absolute', left: 0, right: 0, height: DISC_DIAMETER, backgroundColor: colors.primaryContainer },
  bandStart: { left: '50%' },
  bandEnd: { right: '50%' },
  disc: {
    width: DISC_DIAMETER,
    height: DISC_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  todayDisc: { borderWidth: 1, borderColor: colors.primary },
  boundDisc: { backgroundColor: colors.primary },
}));
