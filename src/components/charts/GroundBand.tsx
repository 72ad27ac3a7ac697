import { G, Rect } from 'react-native-svg';

import { radius } from '@/constants/layout';
import { useThemeColors } from '@/hooks/useThemeColors';

import { ChartText } from './ChartText';
import type { PlotArea } from './PlotArea';

export const GROUND_BAND_HEIGHT = 22;

/** The terrain below an altitude chart. It needs GROUND_BAND_HEIGHT below `plot.bottom`. */
export function GroundBand({ plot, label }: { plot: PlotArea; label: string }) {
  const colors = useThemeColors();
  const band = { x: plot.left, y: plot.bottom, width: plot.right - plot.left, fill: colors.chartTerrain };
  return (
    <G>
      <Rect {...band} height={GROUND_BAND_HEIGHT} rx={radius.segment} />
      <Rect {...band} height={radius.segment} />
      <ChartText
        x={plot.left + radius.segment}
        y={plot.bottom + GROUND_BAND_HEIGHT / 2}
        color="textPrimary"
        weight="bold"
      >
        {label}
      </ChartText>
    </G>
  );
}
