import type { Site } from '@favonio/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapAttribution } from '@/components/map/MapAttribution';
import { MapCaption } from '@/components/map/MapCaption';
import { Row } from '@/components/Row';
import { layout, radius, spacing } from '@/constants/layout';
import { useAirspaceOverlays } from '@/features/Airspace/hooks/useAirspaceOverlays';

import { useLinkedSites } from '../../hooks/useLinkedSites';
import { useShowOnMap } from '../../hooks/useShowOnMap';
import { StaticSiteMap } from '../StaticSiteMap';

/** Without the top inset and the part that the screen's body overlaps. */
export const BANNER_HEIGHT = 248;
const BODY_OVERLAP = radius.sheet;
/** Keeps the pins and their names clear of the buttons and captions. */
const PIN_PADDING = { top: 68, right: 48, bottom: BODY_OVERLAP + 52, left: 48 };

/** The site with its linked sites and the airspace above them. */
export function SiteBanner({ site }: { site: Site }) {
  const { t } = useTranslation(['sites', 'liveMap']);
  const insets = useSafeAreaInsets();
  const showOnMap = useShowOnMap();
  const linkedSites = useLinkedSites(site);
  const sites = useMemo(() => [site, ...linkedSites.map((link) => link.site)], [site, linkedSites]);
  const airspace = useAirspaceOverlays({ isEnabled: true, belowAltitudeM: null });
  const isAirspaceMissing = airspace.data === undefined && airspace.status !== 'loading';

  return (
    <View style={[styles.banner, { height: insets.top + BANNER_HEIGHT + BODY_OVERLAP }]}>
      <StaticSiteMap
        sites={sites}
        label={t('detail.mapLabel', { name: site.name })}
        padding={{ ...PIN_PADDING, top: Math.round(insets.top) + PIN_PADDING.top }}
        additionalOverlays={airspace.data}
        onPress={() => showOnMap(site)}
      />
      <Row justify="space-between" isWrapping gap="xs" style={styles.captions}>
        <MapAttribution />
        {isAirspaceMissing && (
          <MapCaption text={t('liveMap:status.failed', { layers: t('liveMap:layers.airspace.title') })} />
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { justifyContent: 'flex-end', marginBottom: -BODY_OVERLAP },
  captions: {
    paddingHorizontal: layout.screenPadding,
    paddingBottom: BODY_OVERLAP + spacing.sm,
    pointerEvents: 'none',
  },
});
