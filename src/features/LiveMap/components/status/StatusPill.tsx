import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { radius, shadow, size, spacing } from '@/constants/layout';
import type { ResourceState } from '@/core/cache/Resource';
import { createThemedStyles } from '@/hooks/createThemedStyles';

interface StatusPillProps {
  icon: IconName;
  message: string;
  /** Makes the pill an alert with a retry button. */
  failedState?: ResourceState;
}

export function StatusPill({ icon, message, failedState }: StatusPillProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = failedState ? 'error' : 'textSecondary';
  return (
    <Row role={failedState ? 'alert' : 'status'} aria-live="polite" style={[styles.pill, failedState && styles.failed]}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="bodySmall" weight="bold" color={color} maxFontSizeMultiplier={1.4} style={styles.message}>
        {message}
      </AppText>
      {failedState && (
        <IconButton
          icon={<Icon name="rotate-cw" color="error" />}
          color="error"
          label={t('actions.retry')}
          isBusy={failedState.isRefreshing}
          onPress={failedState.refetch}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    alignSelf: 'center',
    maxWidth: '100%',
    minHeight: size.chip,
    paddingLeft: spacing.lg,
    paddingRight: spacing.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadow.floating,
  },
  failed: { paddingRight: spacing.xs, backgroundColor: colors.errorContainer },
  message: { flexShrink: 1, paddingVertical: spacing.sm },
}));
