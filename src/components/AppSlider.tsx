import Slider, { type SliderProps } from '@react-native-community/slider';
import { StyleSheet } from 'react-native';

import { size } from '@/constants/layout';
import { useThemeColors } from '@/hooks/useThemeColors';

type AppSliderProps = Omit<SliderProps, 'ref'> & { accessibilityLabel: string };

export function AppSlider({ style, ...sliderProps }: AppSliderProps) {
  const colors = useThemeColors();
  return (
    <Slider
      tapToSeek
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.track}
      thumbTintColor={colors.primary}
      style={[styles.slider, style]}
      {...sliderProps}
    />
  );
}

const styles = StyleSheet.create({
  slider: { height: size.touchTarget },
});
