import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** False while the app is in the background or the enclosing screen is hidden. Also works outside a screen. */
export function useIsScreenVisible(): boolean {
  const navigation = use(NavigationContext);

  const subscribeToVisibility = useCallback(
    (onChange: () => void) => {
      const appStateSubscription = AppState.addEventListener('change', onChange);
      const removeFocusListener = navigation?.addListener('focus', onChange);
      const removeBlurListener = navigation?.addListener('blur', onChange);
      return () => {
        appStateSubscription.remove();
        removeFocusListener?.();
        removeBlurListener?.();
      };
    },
    [navigation],
  );

  return useSyncExternalStore(
    subscribeToVisibility,
    () => AppState.currentState !== 'background' && (navigation?.isFocused() ?? true),
  );
}
