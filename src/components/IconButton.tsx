import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { radius, shadow, size } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useThemeColors } from '@/hooks/useThemeColors';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export type IconButtonVariant = 'plain' | 'muted' | 'floating';

interface IconButtonProps {
  /** A Feather icon, or a drawing of the same size. */
  icon: IconName | ReactElement;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** `floating` is for buttons above a map. */
  variant?: IconButtonVariant;
  color?: ColorToken;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = 'primary',
  isDisabled,
  isBusy,
}: IconButtonProps) {
  const styles = useStyles();
  const colors = useThemeColors();
  const drawing = typeof icon === 'string' ? <Icon name={icon} size={22} color={color} /> : icon;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      {isBusy ? <ActivityIndicator color={colors[color]} /> : drawing}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  plain: {},
  muted: { backgroundColor: colors.surfaceMuted },
  floating: { backgroundColor: colors.surface, boxShadow: shadow.floating },
}));
