import { useWindowDimensions } from 'react-native';

import { layout, radius, shadow, size, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Row } from '../Row';
import { Touchable } from '../Touchable';

export interface ToastContent {
  message: string;
  icon?: IconName;
  /** With `isDefault`, a tap on the message also runs the action. */
  action?: { label: string; onPress: () => void; isDefault?: boolean };
}

interface ToastProps extends ToastContent {
  onClose: () => void;
}

export function Toast({ message, icon = 'check-circle', action, onClose }: ToastProps) {
  const styles = useStyles();
  const { width: windowWidth } = useWindowDimensions();

  function runAction() {
    onClose();
    action?.onPress();
  }

  return (
    <Row role="status" gap="md" style={[styles.toast, { width: windowWidth - 2 * layout.screenPadding }]}>
      <Icon name={icon} size={20} color="onSurfaceInverse" />
      <AppText
        weight="medium"
        color="onSurfaceInverse"
        style={styles.message}
        onPress={action?.isDefault ? runAction : undefined}
      >
        {message}
      </AppText>
      {action && (
        <Touchable style={styles.action} onPress={runAction}>
          <AppText weight="bold" color="onSurfaceInverse" style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    minHeight: 52,
    marginBottom: size.tabBar + spacing.xxl + spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.input,
    backgroundColor: colors.surfaceInverse,
    boxShadow: shadow.floating,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { minWidth: size.touchTarget, minHeight: size.touchTarget, alignItems: 'center', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
}));
