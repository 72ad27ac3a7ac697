import { ORIENTATIONS, type Orientation } from '@favonio/domain';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useThemeColors } from '@/hooks/useThemeColors';

import { createWedgePath, type RoseRadii } from './roseGeometry';

const MIN_WEDGE_GAP = 1.2;
const WEDGE_GAP_PER_SIZE = 1 / 70;

interface RoseCanvasProps {
  size: number;
  radii: RoseRadii;
  orientations: readonly Orientation[];
  isClosed?: boolean;
  /** Drawn above the wedges, with the origin at the centre. */
  children?: ReactNode;
}

export function RoseCanvas({ size, radii, orientations, isClosed = false, children }: RoseCanvasProps) {
  const colors = useThemeColors();
  const usableFill = isClosed ? colors.textSecondary : colors.primary;
  return (
    <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`} aria-hidden>
      {ORIENTATIONS.map((orientation) => (
        <Path
          key={orientation}
          d={createWedgePath(orientation, radii)}
          fill={orientations.includes(orientation) ? usableFill : colors.divider}
          stroke={colors.surface}
          strokeWidth={Math.max(MIN_WEDGE_GAP, size * WEDGE_GAP_PER_SIZE)}
        />
      ))}
      {children}
    </Svg>
  );
}
