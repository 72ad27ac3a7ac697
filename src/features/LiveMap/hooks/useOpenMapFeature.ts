import { positionSchema } from '@favonio/domain';
import { z } from 'zod';

import type { MapFeaturePress } from '@/components/map/MapViewProps';
import { useAppNavigation } from '@/core/navigation/useAppNavigation';

const emagramPropertiesSchema = positionSchema.extend({ name: z.string() });

/** Returns a function that opens the screen of a tapped pin. */
export function useOpenMapFeature(): (press: MapFeaturePress) => void {
  const navigation = useAppNavigation();
  return ({ overlayId, properties }) => {
    const id = String(properties.id);
    switch (overlayId) {
      case 'sites':
        return navigation.navigate('SiteDetail', { siteId: id });
      case 'stations':
        return navigation.navigate('StationDetail', { stationId: id });
      case 'foehnPoints':
        return navigation.navigate('Foehn', { pairId: id });
      case 'emagramPoints':
        return navigation.navigate('Emagram', emagramPropertiesSchema.parse(properties));
      default:
        throw new RangeError(`overlayId must name an overlay with a screen, received ${overlayId}`);
    }
  };
}
