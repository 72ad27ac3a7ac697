import { findFreezingLevel, getSoundingLayers, getTemperatureLayers, type SoundingLayer } from '@favonio/domain';
import { G, Path, Polyline } from 'react-native-svg';

import { ChartMarker } from '@/components/charts/ChartMarker';
import { lapseRateStrokeWidths } from '@/constants/weatherChartColors';
import { useThemeColors } from '@/hooks/useThemeColors';
import { useWeatherChartColors } from '@/hooks/useWeatherChartColors';

import type { EmagramLayerProps } from './EmagramLayerProps';

/** Dew point, temperature coloured by lapse rate, the parcel, and a ring at the freezing level. */
export function EmagramCurves({ scales: { xScale, yScale }, sounding, convection }: EmagramLayerProps) {
  const colors = useThemeColors();
  const chartColors = useWeatherChartColors();
  const dewPointLayers = getSoundingLayers(sounding, (level) => level.dewPointC);
  const freezingLevel = findFreezingLevel(sounding);

  function createLayerPath({ bottomM, topM, bottomValue, topValue }: SoundingLayer): string {
    return `M${xScale(bottomValue)} ${yScale(bottomM)}L${xScale(topValue)} ${yScale(topM)}`;
  }

  return (
    <G fill="none" strokeLinecap="round">
      <Path d={dewPointLayers.map(createLayerPath).join('')} stroke={colors.chartPrecipitation} strokeWidth={2.4} />
      {getTemperatureLayers(sounding).map((layer) => (
        <Path
          key={layer.bottomM}
          d={createLayerPath(layer)}
          stroke={chartColors.lapseRate[layer.lapseRateClass]}
          strokeWidth={lapseRateStrokeWidths[layer.lapseRateClass]}
        />
      ))}
      {convection && (
        <Polyline
          points={convection.parcelPath
            .map((point) => `${xScale(point.temperatureC)},${yScale(point.altitudeM)}`)
            .join(' ')}
          fill="none"
          stroke={colors.textPrimary}
          strokeWidth={1.3}
          strokeDasharray="4 4"
        />
      )}
      {freezingLevel.type === 'aloft' && (
        <ChartMarker x={xScale(0)} y={yScale(freezingLevel.altitudeM)} stroke={chartColors.cloudOutline} />
      )}
    </G>
  );
}
