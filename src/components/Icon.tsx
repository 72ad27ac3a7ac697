import Feather from '@expo/vector-icons/Feather';

import type { ColorToken } from '@/constants/colors';
import { useThemeColors } from '@/hooks/useThemeColors';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
  /** Replaces `color` on a background that is the same in both themes. */
  fixedColor?: string;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 18, color = 'primary', fixedColor }: IconProps) {
  const colors = useThemeColors();
  return <Feather name={name} size={size} color={fixedColor ?? colors[color]} aria-hidden />;
}
