import { assessComingDays, type AssessmentInputs, type HourAssessment, type IsoDate, type Site } from '@favonio/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';

import { formatHour } from '../hooks/useAssessmentTexts';
import { SelectedHour } from './SelectedHour';
import { HourLabels } from './strip/HourStrip';
import { SelectableHourStrip } from './strip/SelectableHourStrip';

const DAY_LABEL_WIDTH = 38;

/** The coming days by hour, and the reasons for the selected hour. */
export function HourGrid({ site, inputs }: { site: Site; inputs: AssessmentInputs }) {
  const { t } = useTranslation('assessment');
  const { formatDate, formatDayName } = useFormatters();
  const today = useToday();
  const [selection, setSelection] = useState<{ date: IsoDate; hour: number } | null>(null);

  const days = useMemo(() => assessComingDays(site, inputs), [site, inputs]);
  const allHours = days.flatMap(({ date, hours }) => hours.map((assessment) => ({ date, ...assessment })));
  const requestedIndex = allHours.findIndex(({ date, hour }) => date === selection?.date && hour === selection.hour);
  const selectedIndex = Math.max(requestedIndex, 0);
  const selected = allHours[selectedIndex];

  function formatTitle(date: IsoDate, { hour, suitability }: HourAssessment): string {
    return t(`hourTitle.${suitability}`, { time: `${formatDayName(date, today)} ${formatHour(hour)}:00` });
  }

  return (
    <>
      <View>
        <View style={styles.hourLabels}>
          <HourLabels />
        </View>
        {days.map(({ date, hours }) => {
          const isSelectedDay = date === selected?.date;
          return (
            <View key={date} style={styles.dayRow}>
              <AppText
                variant="bodySmall"
                weight={isSelectedDay ? 'bold' : 'medium'}
                color={isSelectedDay ? 'textPrimary' : 'textSecondary'}
                maxFontSizeMultiplier={1.3}
                style={styles.dayLabel}
              >
                {formatDate(date, 'weekday')}
              </AppText>
              <SelectableHourStrip
                hours={hours}
                selectedHour={isSelectedDay ? selected.hour : undefined}
                formatLabel={(assessment) => formatTitle(date, assessment)}
                onSelect={(hour) => setSelection({ date, hour })}
              />
            </View>
          );
        })}
      </View>
      {selected && (
        <SelectedHour
          title={formatTitle(selected.date, selected)}
          assessment={selected}
          isFirst={selectedIndex === 0}
          isLast={selectedIndex === allHours.length - 1}
          onStep={(hourCount) => setSelection(allHours[selectedIndex + hourCount] ?? null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hourLabels: { marginLeft: DAY_LABEL_WIDTH },
  dayRow: { flexDirection: 'row', alignItems: 'center' },
  dayLabel: { width: DAY_LABEL_WIDTH },
});
