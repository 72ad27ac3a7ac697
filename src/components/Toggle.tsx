import { View } from 'react-native';

import { palette } from '@/constants/colors';
import { radius, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ToggleProps {
  /** Read by screen readers. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Toggle({ label, isOn, onChange }: ToggleProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      hitSlop={spacing.sm}
      onPress={() => onChange(!isOn)}
      style={[styles.track, isOn && styles.activeTrack]}
    >
      <View style={styles.thumb}>{isOn && <Icon name="check" size={14} fixedColor={palette.green700} />}</View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 48, height: 28, padding: 3, borderRadius: radius.pill, backgroundColor: colors.track },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.white,
  },
}));
