import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { layout } from '@/constants/layout';

const PULSE_DURATION_MS = 800;
const PULSE_MIN_OPACITY = 0.55;

/** Pulses a skeleton and announces it. Reanimated skips the animation when the system reduces motion. */
export function LoadingState({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      style={[{ gap: layout.cardGap }, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}
