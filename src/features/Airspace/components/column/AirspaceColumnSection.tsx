import { createAirspaceColumn } from '@favonio/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { spacing } from '@/constants/layout';
import type { PointAirspace } from '@/core/models/Airspace/Airspace';
import { formatNumber } from '@/utils/formatNumbers';

import { AirspaceColumnChart } from './AirspaceColumnChart';
import { isNarrowBlock } from './columnLayout';
import { LegendEntry } from './LegendEntry';

/** The column, a legend for the volumes whose text is not in it, and the assumptions behind its metres. */
export function AirspaceColumnSection({ pointAirspace }: { pointAirspace: PointAirspace }) {
  const { t } = useTranslation('airspace');
  const { fontScale } = useWindowDimensions();
  const { volumes, terrainHeightM, measuredQnhHpa } = pointAirspace;
  const column = createAirspaceColumn(volumes);
  const numberedVolumes = column.blocks
    .filter((block) => isNarrowBlock(block, fontScale))
    .map((block) => block.volume)
    .reverse();
  const volumesBelowTerrain = volumes.filter((volume) => volume.isBelowTerrain);

  return (
    <View style={styles.stack}>
      <View role="list" aria-label={t('column.label')} style={styles.stack}>
        <AirspaceColumnChart column={column} terrainHeightM={terrainHeightM} numberedVolumes={numberedVolumes} />
        {numberedVolumes.map((volume, volumeIndex) => (
          <LegendEntry key={volume.airspace.id} volume={volume} legendNumber={volumeIndex + 1} />
        ))}
        {volumesBelowTerrain.map((volume) => (
          <LegendEntry key={volume.airspace.id} volume={volume} legendNumber={null} />
        ))}
      </View>
      <AppText variant="caption" color="textSecondary" align="right">
        {measuredQnhHpa === null
          ? t('column.assumedQnh')
          : t('column.measuredQnh', { qnh: formatNumber(measuredQnhHpa) })}
        {terrainHeightM === null && ` ${t('column.unknownTerrain')}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
});
