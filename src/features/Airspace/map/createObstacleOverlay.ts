import type { Obstacle } from '@favonio/domain';
import type { Feature, MultiLineString, MultiPoint } from 'geojson';

import type { MapLayer, MapOverlay } from '@/components/map/MapOverlay';
import { airspaceColors } from '@/constants/airspaceColors';
import { palette } from '@/constants/colors';

/** From this zoom a span of 300 m is more than 10 dp long. */
export const MIN_OBSTACLE_ZOOM = 11;

const LAYERS: MapLayer[] = [
  {
    id: 'obstacles-span',
    type: 'line',
    slot: 'lines',
    minzoom: MIN_OBSTACLE_ZOOM,
    filter: ['==', ['get', 'id'], 'spans'],
    paint: { 'line-color': airspaceColors.cable, 'line-width': 2 },
  },
  {
    // A circle layer draws a circle at each vertex of a line.
    id: 'obstacles-span-end',
    type: 'circle',
    slot: 'lines',
    minzoom: MIN_OBSTACLE_ZOOM,
    filter: ['==', ['get', 'id'], 'spans'],
    paint: {
      'circle-color': airspaceColors.cable,
      'circle-radius': ['interpolate', ['linear'], ['zoom'], MIN_OBSTACLE_ZOOM, 2, 13, 3.5],
    },
  },
  {
    id: 'obstacles-point',
    type: 'circle',
    slot: 'lines',
    minzoom: MIN_OBSTACLE_ZOOM,
    filter: ['==', ['get', 'id'], 'points'],
    paint: {
      'circle-color': palette.white,
      'circle-radius': 2.5,
      'circle-stroke-color': airspaceColors.cable,
      'circle-stroke-width': 2,
    },
  },
];

/** Two multi-part features serialise several times faster than one feature per obstacle. */
export function createObstacleOverlay(obstacles: Obstacle[]): MapOverlay {
  const paths = obstacles.map((obstacle) => obstacle.path);
  const spans = paths.filter((path) => path.length > 1);
  const points = paths.filter((path) => path.length === 1).flat();
  const allFeatures: Feature<MultiLineString | MultiPoint>[] = [
    { type: 'Feature', properties: { id: 'spans' }, geometry: { type: 'MultiLineString', coordinates: spans } },
    { type: 'Feature', properties: { id: 'points' }, geometry: { type: 'MultiPoint', coordinates: points } },
  ];
  const features = allFeatures.filter(({ geometry }) => geometry.coordinates.length > 0);
  return {
    id: 'obstacles',
    source: { type: 'geojson', data: { type: 'FeatureCollection', features } },
    layers: LAYERS,
  };
}
