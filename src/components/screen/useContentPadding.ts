import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, spacing } from '@/constants/layout';

/** Padding for scrolling content. Inside a tab, the tab bar already covers the bottom inset. */
export function useContentPadding() {
  const insets = useSafeAreaInsets();
  const isInsideTab = use(BottomTabBarHeightContext) !== undefined;
  return {
    paddingTop: spacing.xs,
    paddingHorizontal: layout.screenPadding,
    paddingBottom: layout.screenPadding + (isInsideTab ? 0 : insets.bottom),
  };
}
