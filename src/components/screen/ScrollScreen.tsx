import { ScrollView } from 'react-native';

import { layout } from '@/constants/layout';

import { PullToRefresh } from './PullToRefresh';
import { Screen, type ScreenProps } from './Screen';
import { useContentPadding } from './useContentPadding';

interface ScrollScreenProps extends ScreenProps {
  isRefreshable?: boolean;
}

/** A screen of stacked cards. */
export function ScrollScreen({ header, isRefreshable = false, children }: ScrollScreenProps) {
  const contentPadding = useContentPadding();
  return (
    <Screen header={header}>
      <ScrollView
        contentContainerStyle={[contentPadding, { gap: layout.cardGap }]}
        keyboardShouldPersistTaps="handled"
        refreshControl={isRefreshable ? <PullToRefresh /> : undefined}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}
