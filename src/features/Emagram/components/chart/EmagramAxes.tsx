import { G } from 'react-native-svg';

import { ChartText } from '@/components/charts/ChartText';
import { formatNumber } from '@/utils/formatNumbers';

import { EMAGRAM_HEIGHT, type EmagramScales } from './createEmagramScales';

const TEMPERATURE_TICK_COUNT = 5;

export function EmagramAxes({ scales: { plot, xScale, yScale } }: { scales: EmagramScales }) {
  const altitudeLabelX = plot.left - 5;
  return (
    <G>
      <ChartText x={altitudeLabelX} y={8} textAnchor="end">
        m
      </ChartText>
      {yScale.ticks().map((altitudeM) => (
        <ChartText key={altitudeM} x={altitudeLabelX} y={yScale(altitudeM)} textAnchor="end">
          {formatNumber(altitudeM)}
        </ChartText>
      ))}
      {xScale.ticks(TEMPERATURE_TICK_COUNT).map((temperatureC) => (
        <ChartText key={temperatureC} x={xScale(temperatureC)} y={EMAGRAM_HEIGHT - 8} textAnchor="middle">
          {temperatureC === 0 ? '0 °C' : formatNumber(temperatureC)}
        </ChartText>
      ))}
    </G>
  );
}
