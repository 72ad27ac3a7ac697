import type { IsoDate } from '@favonio/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { Touchable } from '@/components/Touchable';
import { radius, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useFormatters } from '@/hooks/useFormatters';

import { getMonthStart } from './calendarMonths';
import { moveRangeBound, type DateRange } from './dateRange';
import { MonthGrid } from './MonthGrid';

const BOUNDS = ['start', 'end'] as const;

interface DateRangePickerProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

/** A tap on a day sets the active bound. After the start, the end becomes active. */
export function DateRangePicker({ range, onChange }: DateRangePickerProps) {
  const { t } = useTranslation('siteEditor');
  const { formatDate } = useFormatters();
  const styles = useStyles();
  const [activeBound, setActiveBound] = useState<keyof DateRange>('start');
  const [monthStart, setMonthStart] = useState(() => getMonthStart(range.start));

  function activateBound(bound: keyof DateRange) {
    setActiveBound(bound);
    setMonthStart(getMonthStart(range[bound]));
  }

  function selectDate(date: IsoDate) {
    onChange(moveRangeBound(range, activeBound, date));
    setActiveBound('end');
  }

  return (
    <>
      <Row role="tablist" align="stretch">
        {BOUNDS.map((bound) => (
          <Touchable
            key={bound}
            role="tab"
            aria-selected={bound === activeBound}
            onPress={() => activateBound(bound)}
            style={[styles.bound, bound === activeBound && styles.activeBound]}
          >
            <AppText variant="overline" color={bound === activeBound ? 'primaryText' : 'textSecondary'}>
              {t(`calendar.${bound}`)}
            </AppText>
            <AppText variant="titleSmall">{formatDate(range[bound])}</AppText>
          </Touchable>
        ))}
      </Row>
      <MonthGrid monthStart={monthStart} range={range} onChangeMonth={setMonthStart} onPressDate={selectDate} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bound: {
    flex: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.input,
    borderWidth: 2,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  activeBound: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
