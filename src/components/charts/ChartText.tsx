import { Text, type TextProps } from 'react-native-svg';

import type { ColorToken } from '@/constants/colors';
import { fontFamilies, typography, type FontWeight } from '@/constants/typography';
import { useThemeColors } from '@/hooks/useThemeColors';

/** Half the height of Roboto's digits, as a fraction of the font size. */
const HALF_CAP_HEIGHT = 0.35;
/** The mean width of Roboto's characters, as a fraction of the font size. */
const CHARACTER_WIDTH = 0.55;

interface ChartTextProps extends Pick<TextProps, 'textAnchor' | 'fill'> {
  x: number;
  /** The vertical centre of the text. */
  y: number;
  color?: ColorToken;
  weight?: FontWeight;
  fontSize?: number;
  children: string;
}

/** Svg text cannot be measured before it is drawn. */
export function estimateTextWidth(text: string, fontSize: number): number {
  return text.length * fontSize * CHARACTER_WIDTH;
}

export function ChartText({
  y,
  color = 'textSecondary',
  weight = 'medium',
  fontSize = typography.axisLabel.fontSize,
  ...textProps
}: ChartTextProps) {
  const colors = useThemeColors();
  return (
    <Text
      y={y + fontSize * HALF_CAP_HEIGHT}
      fill={colors[color]}
      fontFamily={fontFamilies[weight]}
      fontSize={fontSize}
      {...textProps}
    />
  );
}
