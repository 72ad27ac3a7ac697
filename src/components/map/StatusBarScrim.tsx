import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useThemeColors } from '@/hooks/useThemeColors';

const HEIGHT_PER_INSET = 1.4;

/** Keeps the status bar legible above a map. */
export function StatusBarScrim() {
  const { background } = useThemeColors();
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={[`${background}F2`, `${background}BF`, `${background}00`]}
      style={[styles.scrim, { height: insets.top * HEIGHT_PER_INSET }]}
    />
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, right: 0, left: 0, pointerEvents: 'none' },
});
