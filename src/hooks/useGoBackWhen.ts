import { useEffect } from 'react';

import { useAppNavigation } from '@/core/navigation/useAppNavigation';

/** Leaves the screen after the render in which `condition` becomes true, when a DiscardChangesGuard has seen it too. */
export function useGoBackWhen(condition: boolean): void {
  const navigation = useAppNavigation();
  useEffect(() => {
    if (condition) {
      navigation.goBack();
    }
  }, [condition, navigation]);
}
