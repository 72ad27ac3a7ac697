import { getTemperatureLayers, type Convection, type Sounding } from '@favonio/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ClipPath, Defs, G, Rect } from 'react-native-svg';

import { ChartCanvas, type ChartTouch } from '@/components/charts/ChartCanvas';
import { GROUND_BAND_HEIGHT, GroundBand } from '@/components/charts/GroundBand';
import { radius } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';

import { useAltitudeDescriber } from '../../hooks/useAltitudeDescriber';
import { AltitudeReadout } from './AltitudeReadout';
import { createEmagramScales, EMAGRAM_HEIGHT, type EmagramExtent } from './createEmagramScales';
import { EmagramAxes } from './EmagramAxes';
import { EmagramBackground } from './EmagramBackground';
import { EmagramCurves } from './EmagramCurves';
import { EmagramLabels } from './EmagramLabels';
import { WindColumn } from './WindColumn';

const READOUT_RESOLUTION_M = 50;
const SUMMARY_ALTITUDES_M = [1000, 2000, 3000, 4000];

interface EmagramChartProps {
  sounding: Sounding;
  convection: Convection | null;
  extent: EmagramExtent;
}

function useEmagramSummary(sounding: Sounding, groundAltitudeM: number): string {
  const { t } = useTranslation('emagram');
  const { formatTime } = useFormatters();
  const describeAltitude = useAltitudeDescriber(sounding);
  const inversions = getTemperatureLayers(sounding).filter((layer) => layer.lapseRateClass === 'inversion');
  const descriptions = SUMMARY_ALTITUDES_M.filter((altitudeM) => altitudeM >= groundAltitudeM).map(describeAltitude);
  return [
    t('chart.summary', { time: formatTime(sounding.time, 'weekdayAndTime') }),
    ...inversions.map(({ bottomM, topM }) => t('chart.inversionRange', { bottom: bottomM, top: topM })),
    ...descriptions.map(({ air, motion }) => `${air}. ${motion}.`),
  ].join(' ');
}

export function EmagramChart({ sounding, convection, extent }: EmagramChartProps) {
  const { t } = useTranslation('emagram');
  const summary = useEmagramSummary(sounding, extent.groundAltitudeM);
  const [readoutAltitudeM, setReadoutAltitudeM] = useState<number | null>(null);

  /** A touch above or below the plot hides the readout. */
  function selectTouchedAltitude({ y, width }: ChartTouch) {
    const { plot, yScale } = createEmagramScales(extent, width);
    const altitudeM = Math.round(yScale.invert(y) / READOUT_RESOLUTION_M) * READOUT_RESOLUTION_M;
    setReadoutAltitudeM(y >= plot.top && y <= plot.bottom ? Math.max(altitudeM, extent.groundAltitudeM) : null);
  }

  function renderPlot(width: number) {
    const scales = createEmagramScales(extent, width);
    const { left, right, top, bottom } = scales.plot;
    const layerProps = { scales, sounding, convection };
    return (
      <G>
        <Defs>
          <ClipPath id="emagramPlot">
            <Rect
              x={left}
              y={top}
              width={right - left}
              height={bottom - top + GROUND_BAND_HEIGHT}
              rx={radius.segment}
            />
          </ClipPath>
        </Defs>
        <G clipPath="url(#emagramPlot)">
          <EmagramBackground {...layerProps} />
          <GroundBand plot={scales.plot} label={t('chart.ground', { altitude: extent.groundAltitudeM })} />
          <EmagramCurves {...layerProps} />
          <EmagramLabels {...layerProps} />
        </G>
        <EmagramAxes scales={scales} />
        <WindColumn scales={scales} sounding={sounding} right={width} />
        {readoutAltitudeM !== null && (
          <AltitudeReadout scales={scales} sounding={sounding} altitudeM={readoutAltitudeM} />
        )}
      </G>
    );
  }

  return (
    <ChartCanvas height={EMAGRAM_HEIGHT} summary={summary} testID="emagram-chart" onTouch={selectTouchedAltitude}>
      {renderPlot}
    </ChartCanvas>
  );
}
