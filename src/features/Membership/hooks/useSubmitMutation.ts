import type { Mutation } from '@favonio/domain';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { ToastContent } from '@/components/overlays/Toast';
import { useToast } from '@/components/overlays/useToast';
import { enqueueMutation } from '@/core/models/Mutation/Mutation';

/** Returns a function that queues a mutation, shows the outcome, and resolves with whether it was stored. */
export function useSubmitMutation(): (mutation: Mutation, confirmation: ToastContent) => Promise<boolean> {
  const { t } = useTranslation('membership');
  const showToast = useToast();

  return async (mutation, confirmation) => {
    // The keyboard would cover the toast.
    Keyboard.dismiss();
    try {
      await enqueueMutation(mutation);
    } catch {
      showToast({ icon: 'alert-circle', message: t('queue.storageFull') });
      return false;
    }
    showToast(confirmation);
    return true;
  };
}
