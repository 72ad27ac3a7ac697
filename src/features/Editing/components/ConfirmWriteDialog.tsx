import type { ComponentProps } from 'react';

import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { useToast } from '@/components/overlays/useToast';
import { useOnlineMutation } from '@/core/writes/useOnlineMutation';

import { WriteError } from './WriteError';

interface ConfirmWriteDialogProps extends Omit<ComponentProps<typeof ConfirmDialog>, 'isBusy' | 'onConfirm'> {
  sendWrite: () => Promise<void>;
  successMessage: string;
  onSuccess: () => void;
}

/** A ConfirmDialog that runs the confirmed write, and stays open with the error if it fails. */
export function ConfirmWriteDialog(props: ConfirmWriteDialogProps) {
  const { sendWrite, successMessage, onSuccess, children, ...dialogProps } = props;
  const showToast = useToast();
  const write = useOnlineMutation(sendWrite);

  function handleSuccess() {
    showToast({ message: successMessage });
    onSuccess();
  }

  return (
    <ConfirmDialog
      {...dialogProps}
      isBusy={write.isPending}
      onConfirm={() => write.mutate(undefined, { onSuccess: handleSuccess })}
    >
      {children}
      {write.error && <WriteError error={write.error} />}
    </ConfirmDialog>
  );
}
