import {
  FOEHN_HORIZON_HOURS,
  FOEHN_PRESSURE_LEVELS,
  HOUR_MS,
  type FoehnHour,
  type PressureThresholds,
} from '@favonio/domain';
import { scaleLinear } from 'd3-scale';
import { useTranslation } from 'react-i18next';
import { G, Line } from 'react-native-svg';

import { ChartCanvas, type ChartTouch } from '@/components/charts/ChartCanvas';
import { ChartCursor, CURSOR_PILL_HEIGHT } from '@/components/charts/ChartCursor';
import { ChartText } from '@/components/charts/ChartText';
import type { ChartScale, PlotArea } from '@/components/charts/PlotArea';
import { ThresholdBands } from '@/components/charts/ThresholdBands';
import { usePairSeries } from '@/core/models/Station/Station';
import { useNowMs } from '@/hooks/useNowMs';
import { useThemeColors } from '@/hooks/useThemeColors';

import type { NamedPairForecast } from '../../hooks/useFoehnScreen';
import { useUpcomingTimeFormatter } from '../../hooks/useUpcomingTimeFormatter';
import { formatFoehnSubtraction, formatFoehnTitle } from '../../text/foehnLabels';
import { DAY_AXIS_HEIGHT, DayAxis } from './DayAxis';
import { FoehnCurves } from './FoehnCurves';

const HEIGHT = 276;
const AXIS_WIDTH = 28;
const HALF_LABEL_OFFSET = 12;
const MEASURED_DURATION_MS = 12 * HOUR_MS;
/** The axis reaches at least this multiple of the `likely` threshold and of the largest value. */
const AXIS_FACTORS = { threshold: 1.5, value: 1.25 };
/** Nearer than this, the cursor's pill would cover the label "Now". */
const MIN_NOW_LABEL_DISTANCE = 56;

interface BandLabelsProps {
  plot: PlotArea;
  yScale: ChartScale;
  thresholdsHpa: PressureThresholds;
}

interface FoehnChartProps {
  forecast: NamedPairForecast;
  cursorHour: FoehnHour;
  onSelectTime: (timeMs: number) => void;
}

/** Names each band beside the threshold at which it starts. */
function BandLabels({ plot, yScale, thresholdsHpa }: BandLabelsProps) {
  const { t } = useTranslation('foehn');
  const labelProps = { x: plot.right - 6, textAnchor: 'end', weight: 'bold', color: 'warningText' } as const;
  return [1, -1].map((sign) => (
    <G key={sign}>
      <ChartText {...labelProps} y={yScale(sign * thresholdsHpa.possible) - sign * 9}>
        {t('level.possible')}
      </ChartText>
      <ChartText {...labelProps} y={yScale(sign * thresholdsHpa.likely) - sign * 9}>
        {t('level.likely')}
      </ChartText>
    </G>
  ));
}

/** South minus north: the measured curve, then the forecast at three levels. */
export function FoehnChart({ forecast, cursorHour, onSelectTime }: FoehnChartProps) {
  const { t } = useTranslation('foehn');
  const colors = useThemeColors();
  const formatUpcomingTime = useUpcomingTimeFormatter();
  const nowMs = useNowMs();
  const { pair, names, hours, indicator } = forecast;
  const startMs = indicator.startTime - MEASURED_DURATION_MS;
  const endMs = indicator.startTime + FOEHN_HORIZON_HOURS * HOUR_MS;

  const measuredPoints = (usePairSeries(pair).data ?? [])
    .filter(({ timeMs }) => timeMs >= startMs)
    .map(({ timeMs, differenceHpa: northMinusSouthHpa }) => ({ timeMs, value: -northMinusSouthHpa }));
  const valuesHpa = [
    ...measuredPoints.map((point) => point.value),
    ...hours.flatMap((hour) => FOEHN_PRESSURE_LEVELS.flatMap((level) => hour[level] ?? [])),
  ];
  const limitHpa = Math.max(
    AXIS_FACTORS.threshold * pair.thresholdsHpa.likely,
    ...valuesHpa.map((valueHpa) => AXIS_FACTORS.value * Math.abs(valueHpa)),
  );
  const createXScale = (width: number) => scaleLinear([startMs, endMs], [AXIS_WIDTH, width]).clamp(true);

  function selectTouchedHour({ x, width }: ChartTouch) {
    onSelectTime(Math.round(createXScale(width).invert(x) / HOUR_MS) * HOUR_MS);
  }

  function renderPlot(width: number) {
    const plot = { left: AXIS_WIDTH, right: width, top: CURSOR_PILL_HEIGHT, bottom: HEIGHT - DAY_AXIS_HEIGHT };
    const xScale = createXScale(width);
    const yScale = scaleLinear([-limitHpa, limitHpa], [plot.bottom, plot.top]);
    const bandProps = { plot, yScale, thresholdsHpa: pair.thresholdsHpa };
    const nowX = xScale(nowMs);
    const cursorX = xScale(cursorHour.time);
    return (
      <G>
        <ThresholdBands
          {...bandProps}
          halfLabelX={nowX + HALF_LABEL_OFFSET}
          upperLabel={t('direction.south')}
          lowerLabel={t('direction.north')}
        />
        <DayAxis plot={plot} xScale={xScale} startMs={startMs} endMs={endMs} />
        <BandLabels {...bandProps} />
        <Line x1={nowX} x2={nowX} y1={plot.top} y2={plot.bottom} stroke={colors.primary} strokeWidth={1.5} />
        {cursorX - nowX >= MIN_NOW_LABEL_DISTANCE && (
          <ChartText x={nowX} y={plot.top / 2} textAnchor="middle" color="primary" weight="bold">
            {t('chart.now')}
          </ChartText>
        )}
        <ChartCursor plot={plot} x={cursorX} label={formatUpcomingTime(cursorHour.time)} />
        <FoehnCurves
          measuredPoints={measuredPoints}
          hours={hours}
          cursorHour={cursorHour}
          xScale={xScale}
          yScale={yScale}
        />
      </G>
    );
  }

  const summary = t('chart.summary', { pair: formatFoehnSubtraction(names), title: formatFoehnTitle(indicator, t) });
  return (
    <ChartCanvas height={HEIGHT} summary={summary} testID="foehn-chart" onTouch={selectTouchedHour}>
      {renderPlot}
    </ChartCanvas>
  );
}
