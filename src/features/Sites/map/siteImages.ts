import closedBadge from '@/assets/map/closedBadge.png';
import clusterPin from '@/assets/map/clusterPin.png';
import closedLandingPin from '@/assets/map/landingPin-closed.png';
import landingPin from '@/assets/map/landingPin-open.png';
import noticeBadge from '@/assets/map/noticeBadge.png';
import closedWedge from '@/assets/map/orientationWedge-closed.png';
import wedge from '@/assets/map/orientationWedge-open.png';
import restrictedBadge from '@/assets/map/restrictedBadge.png';
import closedTakeoffPin from '@/assets/map/takeoffPin-closed.png';
import takeoffPin from '@/assets/map/takeoffPin-open.png';

export const siteImages = {
  takeoffPin,
  closedTakeoffPin,
  landingPin,
  closedLandingPin,
  wedge,
  closedWedge,
  closedBadge,
  restrictedBadge,
  noticeBadge,
  clusterPin,
};

export type SiteImageName = keyof typeof siteImages;
