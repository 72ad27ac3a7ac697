import { Circle } from 'react-native-svg';

import { useThemeColors } from '@/hooks/useThemeColors';

/** The ring that marks a series' value at the cursor. */
export function ChartMarker({ x, y, stroke }: { x: number; y: number; stroke: string }) {
  const colors = useThemeColors();
  return <Circle cx={x} cy={y} r={4} fill={colors.surface} stroke={stroke} strokeWidth={2} />;
}
