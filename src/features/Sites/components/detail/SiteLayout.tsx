import type { Site } from '@favonio/domain';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StatusBarScrim } from '@/components/map/StatusBarScrim';
import { PullToRefresh } from '@/components/screen/PullToRefresh';
import { useContentPadding } from '@/components/screen/useContentPadding';
import { layout, radius, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import { BANNER_HEIGHT, SiteBanner } from './SiteBanner';
import { SiteToolbar, TOOLBAR_HEIGHT } from './SiteToolbar';

const SCROLL_EVENT_INTERVAL_MS = 32;

/** A scrolling body that overlaps the site's map, below a fixed toolbar. */
export function SiteLayout({ site, children }: { site: Site; children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const contentPadding = useContentPadding();
  const [isBannerVisible, setIsBannerVisible] = useState(true);

  return (
    <View style={styles.screen}>
      <ScrollView
        refreshControl={<PullToRefresh progressViewOffset={insets.top} />}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={({ nativeEvent }) => setIsBannerVisible(nativeEvent.contentOffset.y < BANNER_HEIGHT - TOOLBAR_HEIGHT)}
      >
        <SiteBanner site={site} />
        <View style={[contentPadding, styles.body]}>{children}</View>
      </ScrollView>
      <StatusBarScrim />
      <SiteToolbar site={site} isFloating={isBannerVisible} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: {
    gap: layout.cardGap,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
}));
