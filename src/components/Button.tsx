import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { radius, size, spacing } from '@/constants/layout';
import { useThemeColors } from '@/hooks/useThemeColors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'primary', border: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surface', border: 'primary', foreground: 'primary' },
  text: { background: null, border: null, foreground: 'primary' },
  destructive: { background: 'error', border: 'error', foreground: 'onError' },
  destructiveSecondary: { background: 'surface', border: 'error', foreground: 'error' },
} satisfies Record<string, { background: ColorToken | null; border: ColorToken | null; foreground: ColorToken }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  trailingIcon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isDisabled,
  isBusy,
  style,
}: ButtonProps) {
  const colors = useThemeColors();
  const { background, border, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        border && { borderColor: colors[border] },
        style,
      ]}
    >
      {isBusy ? <ActivityIndicator color={colors[foreground]} /> : icon && <Icon name={icon} color={foreground} />}
      <AppText weight="bold" color={foreground} align="center" style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.input,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  label: { flexShrink: 1, fontSize: 15 },
});
