import { findLowestRestriction, type AirspaceColumn, type AirspaceVolume } from '@favonio/domain';
import { sum } from 'd3-array';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/constants/layout';

import { AxisLabel } from './AxisLabel';
import { AXIS_WIDTH, calculateBandHeights } from './columnLayout';
import { EmptyBand } from './EmptyBand';
import { GroundBlock } from './GroundBlock';
import { VolumeBlock } from './VolumeBlock';

/** AppText enlarges small text by at most this factor. */
const MAX_FONT_SCALE = 2;

interface AirspaceColumnChartProps {
  column: AirspaceColumn;
  terrainHeightM: number | null;
  /** The blocks of these volumes show their number in this list in place of text. */
  numberedVolumes: AirspaceVolume[];
}

/** Built from views, not SVG, so that its text wraps, scales with the system font and is read by screen readers. */
export function AirspaceColumnChart({ column, terrainHeightM, numberedVolumes }: AirspaceColumnChartProps) {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const [minBlockHeights, setMinBlockHeights] = useState<Record<string, number>>({});
  const { bandTops, blocks } = column;
  const axisWidth = AXIS_WIDTH * fontScale;
  const bandHeights = calculateBandHeights(column, {
    groundAltitudeM: terrainHeightM ?? 0,
    fontScale,
    minBlockHeights,
  });
  const lowest = findLowestRestriction(blocks.map((block) => block.volume))?.volume;

  function getBandFrame(firstBandIndex: number, endBandIndex: number) {
    return {
      bottom: sum(bandHeights.slice(0, firstBandIndex)),
      height: sum(bandHeights.slice(firstBandIndex, endBandIndex)),
    };
  }

  function isBandEmpty(bandIndex: number): boolean {
    return blocks.every((block) => bandIndex < block.firstBandIndex || bandIndex >= block.endBandIndex);
  }

  // Without the terrain height, a band that looks empty can lie underground or inside a zone measured from the ground.
  const emptyBandIndexes = terrainHeightM === null ? [] : [...bandTops.keys()].filter(isBandEmpty);

  return (
    <View style={[styles.chart, { paddingLeft: axisWidth }]}>
      <View style={{ height: sum(bandHeights) }}>
        <AxisLabel altitudeM={terrainHeightM} bottom={0} width={axisWidth} isEmphasised={lowest?.startsAtGround} />
        {bandTops.map(({ altitudeM, isKnown }, bandIndex) => (
          <AxisLabel
            key={altitudeM}
            altitudeM={isKnown ? altitudeM : null}
            bottom={getBandFrame(0, bandIndex + 1).height}
            width={axisWidth}
            isEmphasised={altitudeM === lowest?.floor.altitudeM}
          />
        ))}
        {emptyBandIndexes.map((bandIndex) => (
          <EmptyBand key={bandIndex} {...getBandFrame(bandIndex, bandIndex + 1)} />
        ))}
        {blocks.map((block) => (
          <VolumeBlock
            key={block.volume.airspace.id}
            block={block}
            legendNumber={numberedVolumes.includes(block.volume) ? numberedVolumes.indexOf(block.volume) + 1 : null}
            onMinHeightChange={(minHeight) =>
              setMinBlockHeights((heights) => ({ ...heights, [block.volume.airspace.id]: minHeight }))
            }
            {...getBandFrame(block.firstBandIndex, block.endBandIndex)}
          />
        ))}
      </View>
      <GroundBlock />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { paddingTop: spacing.sm },
});
