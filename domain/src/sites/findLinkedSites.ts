import { calculateDistanceM } from '../geometry';
import type { Site } from './site';

export interface LinkedSite {
  site: Site;
  distanceM: number;
  /** Positive when the linked site lies higher. */
  heightDifferenceM: number;
  /** Distance per height lost on the straight line from take-off to landing. Null if no height is lost. */
  glideRatio: number | null;
}

function describeLink(origin: Site, site: Site): LinkedSite {
  const distanceM = calculateDistanceM(origin, site);
  const heightDifferenceM = site.altitudeM - origin.altitudeM;
  const descentM = origin.type === 'takeoff' ? -heightDifferenceM : heightDifferenceM;
  return { site, distanceM, heightDifferenceM, glideRatio: descentM > 0 ? distanceM / descentM : null };
}

/** A take-off's landings or a landing's take-offs, nearest first. */
export function findLinkedSites(origin: Site, sites: Site[]): LinkedSite[] {
  return sites
    .filter((site) => site.type !== origin.type)
    .filter((site) => origin.landingSiteIds.includes(site.id) || site.landingSiteIds.includes(origin.id))
    .map((site) => describeLink(origin, site))
    .sort((first, second) => first.distanceM - second.distanceM);
}
