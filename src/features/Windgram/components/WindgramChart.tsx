import { clampNumber, WINDGRAM_HOURS, type Windgram, type WindgramColumn } from '@favonio/domain';
import { scaleLinear } from 'd3-scale';
import { useTranslation } from 'react-i18next';
import { G, Rect } from 'react-native-svg';

import { ChartCanvas, type ChartTouch } from '@/components/charts/ChartCanvas';
import { ChartText } from '@/components/charts/ChartText';
import { GROUND_BAND_HEIGHT, GroundBand } from '@/components/charts/GroundBand';
import { radius } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useThemeColors } from '@/hooks/useThemeColors';
import { useWindFormatter } from '@/hooks/useWindFormatter';
import { formatNumber } from '@/utils/formatNumbers';

import { createRowEdgeScale } from '../createRowEdgeScale';
import { AirspaceFloorLine } from './AirspaceFloorLine';
import { ConvectionColumn } from './ConvectionColumn';
import { HourColumn } from './HourColumn';

export const WINDGRAM_HEIGHT = 330;
const HEADER_HEIGHT = 24;
const AXIS_WIDTH = 29;

interface WindgramChartProps {
  windgram: Windgram;
  selectedColumn: WindgramColumn;
  groundLabel: string;
  airspaceFloorM: number | undefined;
  onSelectHour: (hour: number) => void;
}

function useColumnSummary({ time, cells }: WindgramColumn): string {
  const { t } = useTranslation('windgram');
  const { formatTime } = useFormatters();
  const formatWind = useWindFormatter();
  const cellTexts = cells.map(({ altitudeM, wind }) => `${altitudeM} m: ${formatWind(wind)} km/h.`);
  return [t('summary', { time: formatTime(time) }), ...cellTexts].join(' ');
}

export function WindgramChart({
  windgram,
  selectedColumn,
  groundLabel,
  airspaceFloorM,
  onSelectHour,
}: WindgramChartProps) {
  const colors = useThemeColors();
  const summary = useColumnSummary(selectedColumn);
  const { columns, altitudesM, bottomM, topM, groundAltitudeM } = windgram;
  const getColumnWidth = (width: number) => (width - AXIS_WIDTH) / columns.length;

  function selectTouchedHour({ x, width }: ChartTouch) {
    const hour = WINDGRAM_HOURS.first + Math.floor((x - AXIS_WIDTH) / getColumnWidth(width));
    onSelectHour(clampNumber(hour, WINDGRAM_HOURS.first, WINDGRAM_HOURS.last));
  }

  function renderPlot(width: number) {
    const plot = { left: AXIS_WIDTH, right: width, top: HEADER_HEIGHT, bottom: WINDGRAM_HEIGHT - GROUND_BAND_HEIGHT };
    const yScale = scaleLinear([bottomM, topM], [plot.bottom, plot.top]).clamp(true);
    const edgeScale = createRowEdgeScale(windgram, yScale);
    const groundY = yScale(groundAltitudeM);
    const columnWidth = getColumnWidth(width);
    const fullWidth = { x: plot.left, width: plot.right - plot.left };
    const getColumnProps = (columnIndex: number) => ({ x: plot.left + columnIndex * columnWidth, width: columnWidth });
    return (
      <G>
        <Rect
          {...fullWidth}
          y={plot.top}
          height={WINDGRAM_HEIGHT - plot.top}
          rx={radius.segment}
          fill={colors.chartSky}
        />
        <Rect {...fullWidth} y={groundY} height={plot.bottom - groundY} fill={colors.chartTerrain} opacity={0.5} />
        {columns.map(({ hour, convection }, columnIndex) => (
          <ConvectionColumn
            key={hour}
            convection={convection}
            groundY={groundY}
            edgeScale={edgeScale}
            {...getColumnProps(columnIndex)}
          />
        ))}
        <GroundBand plot={plot} label={groundLabel} />
        {airspaceFloorM !== undefined && airspaceFloorM <= topM && (
          <AirspaceFloorLine x1={plot.left} x2={plot.right} y={edgeScale.getLowerEdgeY(airspaceFloorM)} />
        )}
        {altitudesM.map((altitudeM) => (
          <ChartText key={altitudeM} x={0} y={yScale(altitudeM)}>
            {formatNumber(altitudeM)}
          </ChartText>
        ))}
        {columns.map((column, columnIndex) => (
          <HourColumn
            key={column.hour}
            column={column}
            yScale={yScale}
            isSelected={column === selectedColumn}
            {...getColumnProps(columnIndex)}
          />
        ))}
      </G>
    );
  }

  return (
    <ChartCanvas height={WINDGRAM_HEIGHT} summary={summary} testID="windgram-chart" onTouch={selectTouchedHour}>
      {renderPlot}
    </ChartCanvas>
  );
}
