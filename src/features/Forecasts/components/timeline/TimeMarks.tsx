import { listTimelineSegments } from '@favonio/domain';
import { useMemo } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useFormatters } from '@/hooks/useFormatters';

/** A narrower segment has no room for its label. */
const MIN_LABELLED_FRACTION = { day: 0.085, hour: 0.19 };
const LABEL_WIDTH = 40;
const LABEL_PATTERNS = { day: 'weekday', hour: 'time' } as const;

interface TimeMarksProps {
  firstTime: number;
  lastTime: number;
  selectedTime: number;
  unit: 'day' | 'hour';
}

/** The days or hours under the slider's track. */
export function TimeMarks({ firstTime, lastTime, selectedTime, unit }: TimeMarksProps) {
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const segments = useMemo(
    () =>
      listTimelineSegments(firstTime, lastTime, unit).map((segment) => ({
        ...segment,
        label: segment.fraction < MIN_LABELLED_FRACTION[unit] ? '' : formatTime(segment.startMs, LABEL_PATTERNS[unit]),
      })),
    [firstTime, lastTime, unit, formatTime],
  );
  const selectedDay = unit === 'day' ? segments.findLast(({ startMs }) => startMs <= selectedTime) : undefined;

  return (
    <View aria-hidden style={styles.marks}>
      {segments.map((segment) => (
        <View
          key={segment.startMs}
          style={[styles.segment, segment.startMs > firstTime && styles.boundary, { flex: segment.fraction }]}
        >
          <AppText
            variant="caption"
            weight={segment === selectedDay ? 'bold' : 'medium'}
            color={segment === selectedDay ? 'textPrimary' : 'textSecondary'}
            maxFontSizeMultiplier={1}
            style={styles[unit]}
          >
            {segment.label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The horizontal margin is the radius of the slider's thumb.
  marks: { flexDirection: 'row', marginTop: -spacing.md, marginHorizontal: spacing.md, pointerEvents: 'none' },
  segment: { paddingTop: 2 },
  boundary: { borderLeftWidth: 1, borderColor: colors.track },
  day: { width: LABEL_WIDTH, alignSelf: 'center', textAlign: 'center' },
  hour: { width: LABEL_WIDTH, paddingLeft: spacing.xs },
}));
