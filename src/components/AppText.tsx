import { Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { fontFamilies, typography, type FontWeight, type TextVariant } from '@/constants/typography';
import { useThemeColors } from '@/hooks/useThemeColors';

const LARGE_FONT_SIZE = 20;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  weight?: FontWeight;
  align?: TextStyle['textAlign'];
}

export function AppText({ variant = 'body', color = 'textPrimary', weight, align, style, ...textProps }: AppTextProps) {
  const colors = useThemeColors();
  const variantStyle = typography[variant];
  return (
    <Text
      // Like the system's own text styles, large type scales less than body text.
      maxFontSizeMultiplier={variantStyle.fontSize >= LARGE_FONT_SIZE ? 1.3 : 2}
      style={[
        variantStyle,
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}
