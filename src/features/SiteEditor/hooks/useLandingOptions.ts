import { calculateDistanceM, type Site } from '@favonio/domain';
import { sort } from 'd3-array';
import { useCallback } from 'react';

import type { Resource } from '@/core/cache/Resource';
import { useDerivedResource } from '@/core/cache/useDerivedResource';
import { useSites } from '@/core/models/Site/Site';
import { useFormPosition } from '@/features/Editing/hooks/useFormPosition';
import { formatDistance } from '@/utils/formatNumbers';

export interface LandingOption extends Site {
  /** Null while the edited site has no position. */
  distanceM: number | null;
}

export function formatLandingOption({ altitudeM, distanceM }: LandingOption): string {
  return distanceM === null ? `${altitudeM} m` : `${altitudeM} m · ${formatDistance(distanceM)}`;
}

/** The landings that the edited site can link, nearest first. */
export function useLandingOptions(editedSiteId: string): Resource<LandingOption[]> {
  const position = useFormPosition();
  const listOptions = useCallback(
    (sites: Site[]) => {
      const options = sites
        .filter((site) => site.type === 'landing' && site.id !== editedSiteId)
        .map((site) => ({ ...site, distanceM: position && calculateDistanceM(position, site) }));
      return sort(options, (option) => option.distanceM ?? option.name);
    },
    [position, editedSiteId],
  );
  return useDerivedResource(useSites(), listOptions);
}
