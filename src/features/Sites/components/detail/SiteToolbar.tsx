import type { Site } from '@favonio/domain';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { BackButton } from '@/components/screen/BackButton';
import { ShareButton } from '@/components/ShareButton';
import { layout, shadow, size, spacing } from '@/constants/layout';
import { createDeepLink } from '@/core/navigation/deepLinks';
import { FavouriteButton } from '@/features/Favourites/components/FavouriteButton';
import { EditSiteButton } from '@/features/SiteEditor/components/EditSiteButton';
import { createThemedStyles } from '@/hooks/createThemedStyles';

/** Without the top inset. */
export const TOOLBAR_HEIGHT = size.touchTarget + 2 * spacing.sm;

/** Buttons that float above the banner, and become a bar with the site's name once it has scrolled away. */
export function SiteToolbar({ site, isFloating }: { site: Site; isFloating: boolean }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const variant = isFloating ? 'floating' : 'plain';
  return (
    <Row
      style={[styles.toolbar, isFloating ? styles.floating : styles.opaque, { paddingTop: insets.top + spacing.sm }]}
    >
      <BackButton variant={variant} />
      <View style={styles.title}>
        {!isFloating && (
          <AppText variant="titleMedium" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {site.name}
          </AppText>
        )}
      </View>
      {isFloating && <EditSiteButton site={site} />}
      <ShareButton title={site.name} link={createDeepLink('sites', site.id)} variant={variant} />
      <FavouriteButton kind="site" targetId={site.id} variant={variant} />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    paddingHorizontal: layout.screenPadding,
    paddingBottom: spacing.sm,
  },
  floating: { pointerEvents: 'box-none' },
  opaque: { backgroundColor: colors.background, boxShadow: shadow.card },
  title: { flex: 1, pointerEvents: 'none' },
}));
