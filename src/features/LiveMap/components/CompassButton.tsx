import { calculateAngleDifferenceDeg } from '@favonio/domain';
import { useTranslation } from 'react-i18next';
import Svg, { G, Path } from 'react-native-svg';

import { IconButton } from '@/components/IconButton';
import { useThemeColors } from '@/hooks/useThemeColors';

const MIN_VISIBLE_BEARING_DEG = 1;

/** Points to north on a rotated map, and is absent while north is up. */
export function CompassButton({ bearingDeg, onPress }: { bearingDeg: number; onPress: () => void }) {
  const { t } = useTranslation('liveMap');
  const colors = useThemeColors();
  if (calculateAngleDifferenceDeg(bearingDeg, 0) < MIN_VISIBLE_BEARING_DEG) {
    return null;
  }
  const needle = (
    <Svg width={28} height={28} viewBox="-14 -14 28 28" aria-hidden>
      <G transform={`rotate(${-bearingDeg})`}>
        <Path d="M0 -13L5 0H-5Z" fill={colors.error} />
        <Path d="M0 12L4.4 0.6H-4.4Z" fill="none" stroke={colors.textSecondary} strokeWidth={1.2} />
      </G>
    </Svg>
  );
  return <IconButton icon={needle} variant="floating" label={t('resetBearing')} onPress={onPress} />;
}
