import { FLYING_HOURS, type HourAssessment } from '@favonio/domain';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import { formatHour } from '../../hooks/useAssessmentTexts';
import { SuitabilityCell } from './SuitabilityCell';

interface HourStripProps {
  hours: HourAssessment[];
  selectedHour?: number;
  cellHeight?: number;
}

/** One cell for each flying hour. Hours that have ended stay blank. */
export function HourStrip({ hours, selectedHour, cellHeight = 24 }: HourStripProps) {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      {FLYING_HOURS.map((hour) => (
        <SuitabilityCell
          key={hour}
          suitability={hours.find((assessment) => assessment.hour === hour)?.suitability ?? 'past'}
          style={[styles.column, { height: cellHeight }, hour === selectedHour && styles.selected]}
        />
      ))}
    </View>
  );
}

/** The column headings of an HourStrip. */
export function HourLabels() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.strip}>
      {FLYING_HOURS.map((hour) => (
        <AppText
          key={hour}
          variant="axisLabel"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={1.3}
          style={styles.column}
        >
          {formatHour(hour)}
        </AppText>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { flexDirection: 'row', gap: 2, pointerEvents: 'none' },
  column: { flex: 1, minWidth: 0 },
  selected: { zIndex: 1, outlineWidth: 2, outlineOffset: 1, outlineStyle: 'solid', outlineColor: colors.textPrimary },
}));
