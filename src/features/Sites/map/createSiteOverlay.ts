import type { FeatureCollection } from 'geojson';

import type { MapOverlay } from '@/components/map/MapOverlay';

import { siteImages } from './siteImages';
import { siteLayers } from './siteLayers';

const CLUSTER_OPTIONS = { cluster: true, clusterRadius: 34, clusterMaxZoom: 8 };

export function createSiteOverlay(data: FeatureCollection, { isClustered }: { isClustered: boolean }): MapOverlay {
  return {
    id: 'sites',
    source: { type: 'geojson', data, ...(isClustered && CLUSTER_OPTIONS) },
    layers: siteLayers,
    images: siteImages,
    isPressable: true,
  };
}
