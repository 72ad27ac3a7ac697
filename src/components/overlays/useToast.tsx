import { SECOND_MS } from '@favonio/domain';
import { createToastHook } from '@gluestack-ui/toast';
import { useCallback, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Toast, type ToastContent } from './Toast';

const DURATION_MS = 4 * SECOND_MS;
const DURATION_WITH_ACTION_MS = 8 * SECOND_MS;

function Passthrough({ children }: { children: ReactNode }) {
  return children;
}

// gluestack removes a toast only if it is given both an animation wrapper and a presence component.
const useGluestackToast = createToastHook(Passthrough, Passthrough);

/** Returns a function that shows a short confirmation above the tab bar, in place of the previous one. */
export function useToast(): (content: ToastContent) => void {
  const { show, close, closeAll } = useGluestackToast();
  return useCallback(
    (content) => {
      AccessibilityInfo.announceForAccessibility(content.message);
      closeAll();
      show({
        placement: 'bottom',
        duration: content.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
        render: ({ id }) => <Toast {...content} onClose={() => close(id)} />,
      });
    },
    [show, close, closeAll],
  );
}
