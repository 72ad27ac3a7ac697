import { DRY_LAPSE_RATE_K_PER_M, getTemperatureLayers } from '@favonio/domain';
import { range } from 'd3-array';
import { G, Path, Rect } from 'react-native-svg';

import { useThemeColors } from '@/hooks/useThemeColors';
import { useWeatherChartColors } from '@/hooks/useWeatherChartColors';

import type { EmagramScales } from './createEmagramScales';
import type { EmagramLayerProps } from './EmagramLayerProps';

const ADIABAT_SEA_LEVEL_TEMPERATURES_C = range(-40, 100, 10);
const GRID_LINE_COUNT = 5;

/** Dry adiabats and altitude lines. */
function createGridPath({ plot, xScale, yScale }: EmagramScales): string {
  const adiabats = ADIABAT_SEA_LEVEL_TEMPERATURES_C.map((seaLevelC) => {
    const getX = (y: number) => xScale(seaLevelC - yScale.invert(y) * DRY_LAPSE_RATE_K_PER_M);
    return `M${getX(plot.bottom)} ${plot.bottom}L${getX(plot.top)} ${plot.top}`;
  });
  const altitudeLines = yScale
    .ticks(GRID_LINE_COUNT)
    .map((altitudeM) => `M${plot.left} ${yScale(altitudeM)}H${plot.right}`);
  return [...adiabats, ...altitudeLines].join('');
}

/** The thermal, cloud and inversion layers, the grid and the 0 °C line. */
export function EmagramBackground({ scales, sounding, convection }: EmagramLayerProps) {
  const colors = useThemeColors();
  const chartColors = useWeatherChartColors();
  const { plot, xScale, yScale } = scales;
  const thermalTopM = convection?.thermalTopM ?? null;
  const cumulus = convection?.cumulus;
  const inversions = getTemperatureLayers(sounding).filter((layer) => layer.lapseRateClass === 'inversion');

  function renderBand(bottomY: number, topY: number, fill: string) {
    return (
      <Rect
        key={`${fill}-${bottomY}`}
        x={plot.left}
        y={topY}
        width={plot.right - plot.left}
        height={bottomY - topY}
        fill={fill}
      />
    );
  }

  return (
    <G>
      {renderBand(plot.bottom, plot.top, colors.chartSky)}
      {thermalTopM !== null && renderBand(plot.bottom, yScale(thermalTopM), colors.chartThermal)}
      {cumulus && renderBand(yScale(cumulus.baseM), yScale(cumulus.topM), colors.chartCloud)}
      {inversions.map(({ bottomM, topM }) => renderBand(yScale(bottomM), yScale(topM), chartColors.inversionBand))}
      <Path d={createGridPath(scales)} stroke={colors.textPrimary} opacity={0.08} />
      <Path d={`M${xScale(0)} ${plot.top}V${plot.bottom}`} stroke={colors.chartPrecipitation} opacity={0.4} />
      {cumulus && (
        <Path
          d={`M${plot.left} ${yScale(cumulus.baseM)}H${plot.right}`}
          stroke={chartColors.cloudOutline}
          strokeWidth={1.5}
        />
      )}
    </G>
  );
}
