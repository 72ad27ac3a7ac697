import { getAirspaceCategory, type AirspaceBlock } from '@favonio/domain';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { radius, spacing } from '@/constants/layout';

import { useAirspaceColors } from '../../hooks/useAirspaceColors';
import { LegendNumber } from './LegendNumber';
import { VolumeSummary } from './VolumeSummary';

const BLOCK_GAP = 2;
const FLOOR_LINE_WIDTH = 3;

interface VolumeBlockProps {
  block: AirspaceBlock;
  bottom: number;
  height: number;
  /** Shown in place of the text. */
  legendNumber: number | null;
  /** Reports the `height` that the content needs. */
  onMinHeightChange: (minHeight: number) => void;
}

export function VolumeBlock({ block, bottom, height, legendNumber, onMinHeightChange }: VolumeBlockProps) {
  const { lineColors, containerColors } = useAirspaceColors();
  const { volume, laneIndex, laneCount } = block;
  const category = getAirspaceCategory(volume.airspace);
  const frame: ViewStyle = {
    bottom,
    height,
    // Lanes count from the right, so that the higher floors stand next to their axis labels.
    right: `${(100 * laneIndex) / laneCount}%`,
    width: `${100 / laneCount}%`,
    paddingRight: laneIndex > 0 ? BLOCK_GAP : 0,
    paddingLeft: laneIndex < laneCount - 1 ? BLOCK_GAP : 0,
  };

  return (
    <View style={[styles.frame, frame]}>
      <View style={[styles.block, { backgroundColor: containerColors[category], borderColor: lineColors[category] }]}>
        <View
          style={[styles.content, legendNumber === null ? styles.textContent : styles.numberContent]}
          onLayout={({ nativeEvent }) => onMinHeightChange(nativeEvent.layout.height + FLOOR_LINE_WIDTH + BLOCK_GAP)}
        >
          {legendNumber === null ? <VolumeSummary volume={volume} /> : <LegendNumber value={legendNumber} />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', paddingTop: BLOCK_GAP },
  block: {
    flex: 1,
    borderTopLeftRadius: radius.segment,
    borderTopRightRadius: radius.segment,
    borderBottomWidth: FLOOR_LINE_WIDTH,
  },
  // Absolute, so that the measured height does not depend on the block's.
  content: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  textContent: { paddingHorizontal: 10, paddingVertical: spacing.sm },
  numberContent: { alignItems: 'center', paddingVertical: spacing.sm },
});
