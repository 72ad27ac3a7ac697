import { getAirspaceCategory, type AirspaceVolume } from '@favonio/domain';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/Row';
import { radius, spacing } from '@/constants/layout';

import { useAirspaceColors } from '../../hooks/useAirspaceColors';
import { LegendNumber } from './LegendNumber';
import { VolumeSummary } from './VolumeSummary';

interface LegendEntryProps {
  volume: AirspaceVolume;
  /** Null for a volume that has no block in the column. */
  legendNumber: number | null;
}

export function LegendEntry({ volume, legendNumber }: LegendEntryProps) {
  const backgroundColor = useAirspaceColors().containerColors[getAirspaceCategory(volume.airspace)];
  return (
    <Row align="flex-start" style={[styles.entry, { backgroundColor }]}>
      {legendNumber !== null && <LegendNumber value={legendNumber} />}
      <View style={styles.summary}>
        <VolumeSummary volume={volume} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  entry: { padding: spacing.sm, borderRadius: radius.segment },
  summary: { flex: 1 },
});
