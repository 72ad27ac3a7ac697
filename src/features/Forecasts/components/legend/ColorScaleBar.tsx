import { getTranslucentColor, type ColorScale, type ColorStop } from '@favonio/domain';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText, type AppTextProps } from '@/components/AppText';
import { palette } from '@/constants/colors';
import { radius, size, spacing } from '@/constants/layout';
import { useThemeColors } from '@/hooks/useThemeColors';
import { formatNumber } from '@/utils/formatNumbers';

export function ColorScaleBar({ scale: { stops, legend } }: { scale: ColorScale }) {
  const colors = useThemeColors();
  if (legend.type === 'bands') {
    return <Bands stops={stops} />;
  }
  if (legend.type === 'opacity') {
    return (
      <Gradient stops={stops} style={[styles.endLabels, { backgroundColor: colors.surfaceMuted }]}>
        <ScaleLabel>{stops[0]?.minimum}</ScaleLabel>
        <ScaleLabel>{stops.at(-1)?.minimum}</ScaleLabel>
      </Gradient>
    );
  }
  return (
    <Gradient stops={stops} style={styles.lightBackground}>
      {legend.tickValues.map((value) => (
        <ScaleLabel key={value} style={[styles.tick, styles.darkText]}>
          {formatNumber(value)}
        </ScaleLabel>
      ))}
    </Gradient>
  );
}

function Bands({ stops }: { stops: readonly ColorStop[] }) {
  return (
    <View style={styles.bands}>
      {stops.map(({ minimum, color, isDark }, stopIndex) => (
        <View key={minimum} style={[styles.bar, styles.band, { backgroundColor: color }]}>
          <ScaleLabel style={isDark ? styles.lightText : styles.darkText}>
            {stopIndex === stops.length - 1 ? `${minimum}+` : minimum}
          </ScaleLabel>
        </View>
      ))}
    </View>
  );
}

interface GradientProps {
  stops: readonly ColorStop[];
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

function Gradient({ stops, style, children }: GradientProps) {
  const [firstColor = 'transparent', secondColor = firstColor, ...otherColors] = stops.map(getTranslucentColor);
  return (
    <LinearGradient
      colors={[firstColor, secondColor, ...otherColors]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={[styles.bar, style]}
    >
      {children}
    </LinearGradient>
  );
}

function ScaleLabel(props: AppTextProps) {
  return <AppText variant="caption" weight="bold" align="center" maxFontSizeMultiplier={1.2} {...props} />;
}

const styles = StyleSheet.create({
  bar: { minHeight: size.badge, flexDirection: 'row', alignItems: 'center', borderRadius: radius.cell },
  bands: { flexDirection: 'row', gap: 2 },
  band: { flex: 1, justifyContent: 'center' },
  endLabels: { justifyContent: 'space-between', paddingHorizontal: spacing.sm },
  lightBackground: { backgroundColor: palette.white },
  tick: { flex: 1 },
  darkText: { color: palette.neutral950 },
  lightText: { color: palette.white },
});
