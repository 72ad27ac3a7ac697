import { clampNumber, getAirAtAltitude, getTemperatureLayers } from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import { ChartText, estimateTextWidth } from '@/components/charts/ChartText';
import type { PlotArea } from '@/components/charts/PlotArea';
import { typography } from '@/constants/typography';
import { useThemeColors } from '@/hooks/useThemeColors';
import { useWeatherChartColors } from '@/hooks/useWeatherChartColors';

import type { EmagramLayerProps } from './EmagramLayerProps';

const LINE_HEIGHT = 14;
const CURVE_GAP = 10;
const EDGE_INSET = 6;

interface PlotLabel {
  text: string;
  fill: string;
  /** The label lies on `side` of this point, as far as the plot allows. */
  x: number;
  y: number;
  side: 'left' | 'right';
}

/** Keeps each label inside the plot, and drops one that would overlap an earlier one. */
function layOutLabels(labels: PlotLabel[], plot: PlotArea) {
  const boxes = labels.map((label) => {
    const width = estimateTextWidth(label.text, typography.axisLabel.fontSize);
    const preferredRight = label.side === 'right' ? label.x + CURVE_GAP + width : label.x - CURVE_GAP;
    const right = clampNumber(preferredRight, plot.left + EDGE_INSET + width, plot.right - EDGE_INSET);
    return { ...label, left: right - width, right };
  });
  return boxes.filter((box, boxIndex) =>
    boxes
      .slice(0, boxIndex)
      .every((other) => Math.abs(other.y - box.y) >= LINE_HEIGHT || other.right < box.left || other.left > box.right),
  );
}

export function EmagramLabels({ scales: { plot, xScale, yScale }, sounding, convection }: EmagramLayerProps) {
  const { t } = useTranslation('emagram');
  const colors = useThemeColors();
  const chartColors = useWeatherChartColors();
  const labels: PlotLabel[] = [];
  const defaults = { fill: colors.textPrimary, x: plot.right, side: 'right' } as const;

  if (convection?.cumulus) {
    const { baseM } = convection.cumulus;
    labels.push({ ...defaults, text: `${t('metrics.cloudBase')} ${baseM} m`, y: yScale(baseM) - CURVE_GAP });
  }
  const inversion = getTemperatureLayers(sounding).findLast((layer) => layer.lapseRateClass === 'inversion');
  if (inversion) {
    const y = yScale((inversion.bottomM + inversion.topM) / 2);
    labels.push({ ...defaults, text: t('lapseRate.inversion'), y, fill: chartColors.inversionText });
  }
  const upperY = plot.top + 2 * LINE_HEIGHT;
  const { temperatureC } = getAirAtAltitude(sounding, yScale.invert(upperY));
  if (temperatureC !== null) {
    labels.push({ ...defaults, text: t('chart.temperature'), x: xScale(temperatureC), y: upperY });
  }
  const lowerY = plot.bottom - 2 * LINE_HEIGHT;
  const { dewPointC } = getAirAtAltitude(sounding, yScale.invert(lowerY));
  if (dewPointC !== null) {
    labels.push({ text: t('chart.dewPoint'), x: xScale(dewPointC), y: lowerY, side: 'left', fill: colors.infoText });
  }
  const parcelPath = convection?.thermalTopM ? convection.parcelPath : [];
  const parcelPoint = parcelPath[Math.floor(parcelPath.length / 2)];
  if (parcelPoint) {
    labels.push({
      ...defaults,
      text: t('chart.parcel'),
      x: xScale(parcelPoint.temperatureC),
      y: yScale(parcelPoint.altitudeM),
    });
  }

  return layOutLabels(labels, plot).map(({ text, fill, right, y }) => (
    <ChartText key={text} x={right} y={y} textAnchor="end" weight="bold" fill={fill}>
      {text}
    </ChartText>
  ));
}
