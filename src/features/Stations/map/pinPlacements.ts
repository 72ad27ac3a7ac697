import { projectToMercator, unprojectFromMercator, type MercatorPoint, type Position } from '@favonio/domain';
import { group } from 'd3-array';

import { getCellIndex, getWorldSizeDp, NEIGHBOUR_OFFSETS } from './pinGrid';

/** The least distance between the centres of an arrow and a site pin. It must not exceed a grid cell. */
const CLEARANCE_DP = 26;
/** Below this zoom an arrow would move to another valley. */
const MIN_DISPLACEMENT_ZOOM = 9;
/** Relative to the direction from the site to the station, in order of preference. */
const ANGLE_OFFSETS_RAD = [0, 0.8, -0.8, 1.6, -1.6];
/** Above every map's highest zoom. */
const END_ZOOM = 18;

export type SiteGrid = Map<number, MercatorPoint[]>;

/** Where a pin is drawn from `minZoom` up to, but excluding, `maxZoom`. */
interface PinPlacement {
  position: Position;
  minZoom: number;
  maxZoom: number;
}

export function createSiteGrid(sitePositions: Position[]): SiteGrid {
  const points = sitePositions.map((position) => projectToMercator(position));
  return new Map(group(points, (point) => getCellIndex(point, MIN_DISPLACEMENT_ZOOM)));
}

/** The distance is infinite if the surrounding cells hold no site. */
function findNearestSite(siteGrid: SiteGrid, point: MercatorPoint) {
  const cellIndex = getCellIndex(point, MIN_DISPLACEMENT_ZOOM);
  let nearest = { site: point, distance: Infinity };
  for (const offset of NEIGHBOUR_OFFSETS) {
    for (const site of siteGrid.get(cellIndex + offset) ?? []) {
      const distance = Math.hypot(point.x - site.x, point.y - site.y);
      if (distance < nearest.distance) {
        nearest = { site, distance };
      }
    }
  }
  return nearest;
}

/** A point on the circle of CLEARANCE_DP around `site`, as far from the other sites as possible. */
function displacePoint(siteGrid: SiteGrid, point: MercatorPoint, site: MercatorPoint, zoom: number): MercatorPoint {
  const worldSizeDp = getWorldSizeDp(zoom);
  const angleRad = Math.atan2(point.y - site.y, point.x - site.x);
  let best = { point, distanceDp: 0 };
  for (const offsetRad of ANGLE_OFFSETS_RAD) {
    const candidate = {
      x: site.x + (CLEARANCE_DP * Math.cos(angleRad + offsetRad)) / worldSizeDp,
      y: site.y + (CLEARANCE_DP * Math.sin(angleRad + offsetRad)) / worldSizeDp,
    };
    const distanceDp = Math.round(findNearestSite(siteGrid, candidate).distance * worldSizeDp);
    if (distanceDp >= CLEARANCE_DP) {
      return candidate;
    }
    if (distanceDp > best.distanceDp) {
      best = { point: candidate, distanceDp };
    }
  }
  return best.point;
}

/** Many stations stand on a site. At each zoom where the two pins would overlap, the station's moves aside. */
export function listPinPlacements(position: Position, minZoom: number, siteGrid: SiteGrid): PinPlacement[] {
  const point = projectToMercator(position);
  const { site, distance } = findNearestSite(siteGrid, point);
  const placements: PinPlacement[] = [];
  let startZoom = minZoom;

  for (let zoom = Math.max(minZoom, MIN_DISPLACEMENT_ZOOM); zoom < END_ZOOM; zoom += 1) {
    if (distance * getWorldSizeDp(zoom) >= CLEARANCE_DP) {
      return [...placements, { position, minZoom: startZoom, maxZoom: END_ZOOM }];
    }
    if (startZoom < zoom) {
      placements.push({ position, minZoom: startZoom, maxZoom: zoom });
    }
    const displacedPoint = displacePoint(siteGrid, point, site, zoom);
    startZoom = zoom + 1;
    placements.push({ position: unprojectFromMercator(displacedPoint), minZoom: zoom, maxZoom: startZoom });
  }
  return placements;
}
