import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';

import { radius, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import { AppText } from '../AppText';
import { Button } from '../Button';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Details or an error, below the message. */
  children?: ReactNode;
}

/** A modal question that is open while it is mounted. */
export function ConfirmDialog(props: ConfirmDialogProps) {
  const { title, message, confirmLabel, cancelLabel, isDestructive, isBusy, onConfirm, onCancel, children } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent animationType="fade" onRequestClose={onCancel}>
      <ScrollView style={styles.scrim} contentContainerStyle={styles.content}>
        <View role="alertdialog" aria-label={title} aria-modal style={styles.dialog}>
          <AppText role="heading" variant="titleLarge">
            {title}
          </AppText>
          <AppText color="textSecondary">{message}</AppText>
          {children}
          <View style={styles.buttons}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              isBusy={isBusy}
              onPress={onConfirm}
            />
            <Button label={cancelLabel ?? t('actions.cancel')} variant="text" onPress={onCancel} />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: spacing.md,
    padding: spacing.xxl,
    paddingBottom: spacing.md,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  buttons: { gap: spacing.xs, marginTop: spacing.sm },
}));
