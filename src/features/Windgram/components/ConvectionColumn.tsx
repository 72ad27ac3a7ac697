import type { Convection } from '@favonio/domain';
import { G, Path, Rect } from 'react-native-svg';

import { radius } from '@/constants/layout';
import { useThemeColors } from '@/hooks/useThemeColors';
import { useWeatherChartColors } from '@/hooks/useWeatherChartColors';

import type { RowEdgeScale } from '../createRowEdgeScale';

/** Adjacent rectangles overlap by this much, or anti-aliasing leaves a seam between them. */
const SEAM_OVERLAP = 0.5;

interface CumulusShapeProps {
  x: number;
  width: number;
  baseY: number;
  topY: number;
}

interface ConvectionColumnProps {
  convection: Convection | null;
  x: number;
  width: number;
  groundY: number;
  edgeScale: RowEdgeScale;
}

/** A cloud with a rounded top and a line at its base. Draws nothing for a cloud outside the plot. */
export function CumulusShape({ x, width, baseY, topY }: CumulusShapeProps) {
  const colors = useThemeColors();
  const chartColors = useWeatherChartColors();
  if (baseY === topY) {
    return null;
  }
  const corner = Math.min(radius.segment, width / 4, baseY - topY);
  const left = x + SEAM_OVERLAP;
  const right = x + width - SEAM_OVERLAP;
  const leftSide = `M${left} ${baseY}V${topY + corner}q0 ${-corner} ${corner} ${-corner}`;
  return (
    <G>
      <Path d={`${leftSide}H${right - corner}q${corner} 0 ${corner} ${corner}V${baseY}Z`} fill={colors.chartCloud} />
      <Path d={`M${x} ${baseY}h${width}`} stroke={chartColors.cloudOutline} strokeWidth={2} />
    </G>
  );
}

/** One hour's thermal layer and cumulus. */
export function ConvectionColumn({ convection, x, width, groundY, edgeScale }: ConvectionColumnProps) {
  const colors = useThemeColors();
  if (!convection || convection.thermalTopM === null) {
    return null;
  }
  const { cumulus } = convection;
  const thermalTopY = Math.min(edgeScale.getLowerEdgeY(convection.thermalTopM), groundY);
  return (
    <G>
      <Rect
        x={x}
        y={thermalTopY}
        width={width + SEAM_OVERLAP}
        height={groundY - thermalTopY}
        fill={colors.chartThermal}
      />
      {cumulus && <CumulusShape x={x} width={width} baseY={thermalTopY} topY={edgeScale.getUpperEdgeY(cumulus.topM)} />}
    </G>
  );
}
