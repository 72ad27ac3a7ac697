import { useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { SLOW_REQUEST_MS } from '@/core/services/requestTimeout';
import { useServices } from '@/core/services/ServicesContext';
import { useHasLasted } from '@/hooks/useHasLasted';
import { useThemeColors } from '@/hooks/useThemeColors';

/**
 * A `refreshControl` that reloads every query in use. Hidden screens are unsubscribed, so these are the visible ones.
 * It forwards its props, because on Android the scroll view becomes its child.
 */
export function PullToRefresh(props: Partial<RefreshControlProps>) {
  const { cache } = useServices();
  const colors = useThemeColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isSlow = useHasLasted(isRefreshing, SLOW_REQUEST_MS);

  async function refreshQueries() {
    setIsRefreshing(true);
    await cache.queryClient.refetchQueries({ type: 'active' });
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing && !isSlow}
      onRefresh={refreshQueries}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
