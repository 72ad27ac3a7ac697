import type { Notice, Orientation, Site, SiteType } from '@favonio/domain';
import type { FeatureCollection, Point } from 'geojson';

import { createPointFeature } from '@/components/map/mapCoordinates';

import { siteStatusStyles } from '../siteStatusStyles';
import type { SiteImageName } from './siteImages';

const OPEN_IMAGES = { takeoff: 'takeoffPin', landing: 'landingPin', wedge: 'wedge' } as const;
const CLOSED_IMAGES = { takeoff: 'closedTakeoffPin', landing: 'closedLandingPin', wedge: 'closedWedge' } as const;

/** Each usable orientation is a property that names its wedge image. */
type SiteProperties = Partial<Record<Orientation | 'badge', SiteImageName>> & {
  id: string;
  name: string;
  siteType: SiteType;
  pin: SiteImageName;
};

function createProperties(site: Site, hasNotice: boolean): SiteProperties {
  const { isOutOfUse, pinBadge } = siteStatusStyles[site.status];
  const images = isOutOfUse ? CLOSED_IMAGES : OPEN_IMAGES;
  const properties: SiteProperties = { id: site.id, name: site.name, siteType: site.type, pin: images[site.type] };

  for (const orientation of site.type === 'takeoff' ? site.orientations : []) {
    properties[orientation] = images.wedge;
  }
  if (pinBadge) {
    properties.badge = pinBadge;
  } else if (hasNotice) {
    properties.badge = 'noticeBadge';
  }
  return properties;
}

/** `noticesBySiteId` is undefined until the notices have loaded. */
export function createSiteFeatures(
  sites: Site[],
  noticesBySiteId: Map<string, Notice[]> | undefined,
): FeatureCollection<Point, SiteProperties> {
  const features = sites.map((site) =>
    createPointFeature(site, createProperties(site, noticesBySiteId?.has(site.id) ?? false)),
  );
  return { type: 'FeatureCollection', features };
}
