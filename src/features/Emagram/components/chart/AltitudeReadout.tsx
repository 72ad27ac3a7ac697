import type { Sounding } from '@favonio/domain';
import { G, Line, Rect } from 'react-native-svg';

import { ChartText } from '@/components/charts/ChartText';
import { radius, spacing } from '@/constants/layout';
import { useThemeColors } from '@/hooks/useThemeColors';

import { useAltitudeDescriber } from '../../hooks/useAltitudeDescriber';
import type { EmagramScales } from './createEmagramScales';

const BOX = { width: 236, height: 42 };

interface AltitudeReadoutProps {
  scales: EmagramScales;
  sounding: Sounding;
  altitudeM: number;
}

/** The box is above the line where there is room, so that the finger does not cover it. */
export function AltitudeReadout({ scales: { plot, yScale }, sounding, altitudeM }: AltitudeReadoutProps) {
  const colors = useThemeColors();
  const describeAltitude = useAltitudeDescriber(sounding);
  const { air, motion } = describeAltitude(altitudeM);
  const lineY = yScale(altitudeM);
  const boxY = lineY >= BOX.height + spacing.md ? lineY - spacing.md - BOX.height : lineY + spacing.md;
  const centreX = (plot.left + plot.right) / 2;
  const textProps = { x: centreX, textAnchor: 'middle', color: 'onSurfaceInverse', fontSize: 12 } as const;
  return (
    <G>
      <Line x1={plot.left} x2={plot.right} y1={lineY} y2={lineY} stroke={colors.textPrimary} strokeWidth={1.2} />
      <Rect {...BOX} x={centreX - BOX.width / 2} y={boxY} rx={radius.button} fill={colors.surfaceInverse} />
      <ChartText {...textProps} y={boxY + 13} weight="bold">
        {air}
      </ChartText>
      <ChartText {...textProps} y={boxY + 29}>
        {motion}
      </ChartText>
    </G>
  );
}
