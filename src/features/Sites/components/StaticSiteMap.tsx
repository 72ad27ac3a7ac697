import type { Site } from '@favonio/domain';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapOverlay } from '@/components/map/MapOverlay';
import type { MapPadding } from '@/components/map/MapViewProps';
import { useBaseMapOverlay } from '@/components/map/useBaseMapOverlay';
import { Touchable } from '@/components/Touchable';
import { useActiveNotices } from '@/core/models/Notice/Notice';
import { useServices } from '@/core/services/ServicesContext';
import { useToday } from '@/hooks/useToday';

import { createSiteBounds } from '../map/createSiteBounds';
import { createSiteFeatures } from '../map/createSiteFeatures';
import { createSiteOverlay } from '../map/createSiteOverlay';

interface StaticSiteMapProps {
  /** Referentially stable and not empty. */
  sites: Site[];
  label: string;
  padding: MapPadding;
  isClustered?: boolean;
  additionalOverlays?: MapOverlay[];
  onPress: () => void;
}

/** A map that fills its parent and frames some sites. It does not move, and is one large button. */
export function StaticSiteMap({
  sites,
  label,
  padding,
  isClustered = false,
  additionalOverlays = [],
  onPress,
}: StaticSiteMapProps) {
  const { MapView } = useServices();
  const baseMap = useBaseMapOverlay('nationalMap');
  const notices = useActiveNotices(useToday()).data;
  const pins = useMemo(
    () => createSiteOverlay(createSiteFeatures(sites, notices), { isClustered }),
    [sites, notices, isClustered],
  );
  const bounds = createSiteBounds(sites);
  return (
    <Touchable aria-label={label} style={StyleSheet.absoluteFill} onPress={() => onPress()}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <MapView
          // The camera is only an initial one, so a site that has moved needs a new map.
          key={JSON.stringify(bounds)}
          testID="site-map"
          accessibilityLabel={label}
          overlays={[baseMap, ...additionalOverlays, pins]}
          initialCamera={{ bounds, padding }}
          isInteractive={false}
        />
      </View>
    </Touchable>
  );
}
