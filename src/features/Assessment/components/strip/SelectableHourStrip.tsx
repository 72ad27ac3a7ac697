import { FLYING_HOURS, type HourAssessment } from '@favonio/domain';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/Touchable';
import { size } from '@/constants/layout';

import { HourStrip } from './HourStrip';

const CELL_HEIGHT = 36;

interface SelectableHourStripProps {
  hours: HourAssessment[];
  selectedHour: number | undefined;
  formatLabel: (assessment: HourAssessment) => string;
  onSelect: (hour: number) => void;
}

/** An HourStrip under a row of gapless touch targets. */
export function SelectableHourStrip({ hours, selectedHour, formatLabel, onSelect }: SelectableHourStripProps) {
  return (
    <View style={styles.container}>
      <HourStrip hours={hours} selectedHour={selectedHour} cellHeight={CELL_HEIGHT} />
      <View style={[StyleSheet.absoluteFill, styles.targets]}>
        <View style={{ flex: FLYING_HOURS.length - hours.length }} />
        {hours.map((assessment) => (
          <Touchable
            key={assessment.hour}
            aria-label={formatLabel(assessment)}
            aria-selected={assessment.hour === selectedHour}
            onPress={() => onSelect(assessment.hour)}
            style={styles.target}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, height: size.touchTarget, justifyContent: 'center' },
  targets: { flexDirection: 'row' },
  target: { flex: 1 },
});
