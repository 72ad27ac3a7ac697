import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { IconDisc } from '@/components/IconDisc';
import { Touchable } from '@/components/Touchable';
import { radius, size } from '@/constants/layout';
import { useThemeColors } from '@/hooks/useThemeColors';

import type { Playback } from '../../hooks/usePlayback';

const PLAY_PATH = 'M6 3.5L16 10L6 16.5Z';
const PAUSE_PATH = 'M5.5 4H7.5V16H5.5ZM12.5 4H14.5V16H12.5Z';

export function PlayButton({ playback, isDisabled }: { playback: Playback; isDisabled: boolean }) {
  const { t } = useTranslation('forecasts');
  const { onPrimary } = useThemeColors();
  const { isPlaying, setIsPlaying } = playback;
  return (
    <Touchable
      aria-label={t(isPlaying ? 'timeline.pause' : 'timeline.play')}
      disabled={isDisabled}
      onPress={() => setIsPlaying(!isPlaying)}
      style={styles.button}
    >
      <IconDisc diameter={size.touchTarget} background="primary">
        <Svg width={20} height={20} aria-hidden>
          <Path
            d={isPlaying ? PAUSE_PATH : PLAY_PATH}
            fill={onPrimary}
            stroke={onPrimary}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </Svg>
      </IconDisc>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.pill },
});
