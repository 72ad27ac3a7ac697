import { createBoundsAround, type Bounds, type Site } from '@favonio/domain';

const MAP_RADIUS_M = 3000;
/** Obstacles and terrain are small, so they cover a local flight and not only the glide to the landing. */
const GEODATA_RADIUS_M = 10_000;

const TYPICAL_SHARED_BYTES = 400_000;
/** About 110 map tiles of 25 kB, and the site's forecasts, obstacles and terrain. */
const TYPICAL_BYTES_PER_SITE = 3_000_000;

/** The selected sites and their linked landings. */
export function getBriefingSites(siteIds: string[], allSites: Site[]): Site[] {
  const selectedSites = allSites.filter((site) => siteIds.includes(site.id));
  const includedIds = new Set(selectedSites.flatMap((site) => [site.id, ...site.landingSiteIds]));
  return allSites.filter((site) => includedIds.has(site.id) && site.status !== 'retired');
}

export function getMapAreas(sites: Site[]): Bounds[] {
  return sites.map((site) => createBoundsAround(site, MAP_RADIUS_M));
}

export function getGeodataAreas(sites: Site[]): Bounds[] {
  return sites.map((site) => createBoundsAround(site, GEODATA_RADIUS_M));
}

export function estimateBriefingBytes(sites: Site[]): number {
  return TYPICAL_SHARED_BYTES + sites.length * TYPICAL_BYTES_PER_SITE;
}
