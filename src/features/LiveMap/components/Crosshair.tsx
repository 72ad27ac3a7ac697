import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { palette } from '@/constants/colors';

const RING_AND_TICKS_PATH = 'M16 0A16 16 0 1 0 -16 0A16 16 0 1 0 16 0M0 -25V-9M0 9V25M-25 0H-9M9 0H25';

/** Marks the centre of its parent. */
export function Crosshair() {
  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      <Svg width={56} height={56} viewBox="-28 -28 56 56" fill="none" strokeLinecap="round" aria-hidden>
        <Path d={RING_AND_TICKS_PATH} stroke={palette.white} strokeWidth={5} />
        <Path d={RING_AND_TICKS_PATH} stroke={palette.neutral900} strokeWidth={2} />
        <Circle r={3} fill={palette.red800} stroke={palette.white} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
