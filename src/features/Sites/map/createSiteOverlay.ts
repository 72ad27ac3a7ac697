import type { FeatureCollection } from 'geojson';

import type { MapOverlay } from '@/components/map/MapOverlay';

import { siteImages } from './siteImages';
import { siteLayers } from './siteLayers';

/** A take-off with its landing stays legible as two pins, so a cluster starts at three. */
const CLUSTER_OPTIONS = { cluster: true, clusterRadius: 30, clusterMaxZoom: 10, clusterMinPoints: 3 };

export function createSiteOverlay(data: FeatureCollection, { isClustered }: { isClustered: boolean }): MapOverlay {
  return {
    id: 'sites',
    source: { type: 'geojson', data, ...(isClustered && CLUSTER_OPTIONS) },
    layers: siteLayers,
    images: siteImages,
    isPressable: true,
  };
}
