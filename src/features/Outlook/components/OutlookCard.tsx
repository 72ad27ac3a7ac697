import {
  listAssessedDates,
  OUTLOOK_DAY_COUNT,
  OUTLOOK_MAX_RUN_AGE_MS,
  selectOutlookDays,
  type IsoDate,
  type Position,
} from '@favonio/domain';
import { range } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { ForecastSource } from '@/components/forecast/ForecastSource';
import { Row } from '@/components/Row';
import { AsyncPanel } from '@/components/states/AsyncPanel';
import { Skeleton } from '@/components/states/Skeleton';
import { spacing } from '@/constants/layout';
import { useOutlookForecast } from '@/core/models/PointForecast/PointForecast';
import { DaySelector } from '@/features/Emagram/components/DaySelector';
import { useToday } from '@/hooks/useToday';

import { OutlookDayColumn } from './OutlookDayColumn';
import { OutlookLegend } from './OutlookLegend';

interface OutlookCardProps {
  position: Position;
  selectedDate: IsoDate;
  onSelectDate: (date: IsoDate) => void;
}

function OutlookSkeleton() {
  return (
    <>
      <Row gap="xs" justify="space-between">
        {range(OUTLOOK_DAY_COUNT).map((dayIndex) => (
          <Skeleton key={dayIndex} width="12%" height={230} />
        ))}
      </Row>
      <Skeleton width="80%" height={12} />
      <Skeleton width="60%" height={12} />
    </>
  );
}

/** The days also select the date of Where to fly, so they stay selectable when the outlook is missing. */
export function OutlookCard({ position, selectedDate, onSelectDate }: OutlookCardProps) {
  const { t } = useTranslation('outlook');
  const outlook = useOutlookForecast(position);
  const today = useToday();
  return (
    <Card>
      <AsyncPanel resource={outlook} errorTitle={t('loadFailed')} skeleton={<OutlookSkeleton />}>
        {(forecast) => (
          <>
            <View role="tablist" testID="outlook-days" style={styles.days}>
              {selectOutlookDays(forecast, today, OUTLOOK_DAY_COUNT).map((day) => (
                <OutlookDayColumn
                  key={day.date}
                  day={day}
                  isSelected={day.date === selectedDate}
                  onPress={() => onSelectDate(day.date)}
                />
              ))}
            </View>
            <OutlookLegend />
            <Divider />
            <ForecastSource run={forecast} maxRunAgeMs={OUTLOOK_MAX_RUN_AGE_MS} justify="space-between" />
          </>
        )}
      </AsyncPanel>
      {!outlook.data && outlook.status !== 'loading' && (
        <DaySelector dates={listAssessedDates(today)} selectedDate={selectedDate} onSelect={onSelectDate} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Reaches into the card's padding, so that each day is 44 dp wide on a 360 dp screen.
  days: { flexDirection: 'row', marginHorizontal: -spacing.sm, marginTop: -spacing.xs },
});
