import type { IsoDate } from '@favonio/domain';
import { Info } from 'luxon';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { spacing } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';

import { CalendarDay } from './CalendarDay';
import { getMonthStart, listMonthWeeks } from './calendarMonths';
import type { DateRange } from './dateRange';

interface MonthGridProps {
  monthStart: IsoDate;
  range: DateRange;
  onChangeMonth: (monthStart: IsoDate) => void;
  onPressDate: (date: IsoDate) => void;
}

export function MonthGrid({ monthStart, range, onChangeMonth, onPressDate }: MonthGridProps) {
  const { t } = useTranslation(['siteEditor', 'common']);
  const { formatDate } = useFormatters();
  const today = useToday();
  const nextMonthStart = getMonthStart(monthStart, 1);
  const weeks = useMemo(
    () =>
      listMonthWeeks(monthStart).map((week) =>
        week.map((date) => ({ date, label: formatDate(date, 'weekdayAndDate') })),
      ),
    [monthStart, formatDate],
  );

  return (
    <View style={styles.grid}>
      <Row>
        <IconButton
          icon="chevron-left"
          label={t('calendar.previousMonth')}
          onPress={() => onChangeMonth(getMonthStart(monthStart, -1))}
        />
        <AppText role="heading" aria-live="polite" variant="titleSmall" align="center" style={styles.column}>
          {formatDate(monthStart, 'monthAndYear')}
        </AppText>
        <IconButton
          icon="chevron-right"
          label={t('calendar.nextMonth')}
          onPress={() => onChangeMonth(nextMonthStart)}
        />
      </Row>
      <View aria-hidden style={styles.week}>
        {Info.weekdaysFormat('short', { locale: t('common:locale') }).map((weekday) => (
          <AppText
            key={weekday}
            variant="overline"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.weekday}
          >
            {weekday}
          </AppText>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map(({ date, label }) => (
            <View key={date} style={styles.column}>
              {monthStart <= date && date < nextMonthStart && (
                <CalendarDay date={date} label={label} today={today} range={range} onPress={onPressDate} />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Extends into the card's padding, so that a day is 44 dp wide on a 360 dp screen.
  grid: { marginHorizontal: -spacing.sm },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingVertical: spacing.xs },
  column: { flex: 1 },
});
