import { Circle, G, Path } from 'react-native-svg';

import { useThemeColors } from '@/hooks/useThemeColors';

/** The radius of the circle in which the unscaled drawing fits with a margin. */
const UNSCALED_RADIUS = 14;

/** The take-off symbol, centred on the origin of an enclosing Svg. */
export function WingShape({ radius }: { radius: number }) {
  const { primary } = useThemeColors();
  return (
    <G transform={`scale(${radius / UNSCALED_RADIUS})`} fill={primary}>
      <Path d="M-7.6 -1.6C-5.6 -7.6 5.6 -7.6 7.6 -1.6L6.2 -0.6C3.4 -3.6 -3.4 -3.6 -6.2 -0.6Z" />
      <Path d="M-6.2 -1L0 5.2L6.2 -1" fill="none" stroke={primary} strokeWidth={0.9} />
      <Circle cy={5.6} r={1.7} />
    </G>
  );
}
