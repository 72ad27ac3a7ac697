import { creditSchema, DAY_MS, TILE_LAYERS } from '@favonio/domain';

import { createApiQuery } from '@/core/cache/createApiQuery';
import { useCachedQuery } from '@/core/cache/useCachedQuery';

import { MapCaption } from './MapCaption';

const mapCreditQuery = createApiQuery({
  path: '/map-credit',
  schema: creditSchema,
  retention: 'permanent',
  refreshIntervalMs: DAY_MS,
});

/** Credits the base map, followed by the sources of the layers above it. */
export function MapAttribution({ additionalCredits = [] }: { additionalCredits?: string[] }) {
  const baseMapCredit = useCachedQuery(mapCreditQuery).data ?? TILE_LAYERS.nationalMap.credit;
  const otherCredits = additionalCredits.filter((text) => !baseMapCredit.text.includes(text));
  return <MapCaption text={[baseMapCredit.text, ...otherCredits].join(' · ')} />;
}
