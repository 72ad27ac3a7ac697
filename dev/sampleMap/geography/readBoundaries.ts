import { readFileSync } from 'node:fs';

import type { Geometry } from 'geojson';
import { feature, mesh } from 'topojson-client';

import landforms from '../../sampleData/landforms.json';
import { projectToGrid, type Vertex } from '../grid';
import { cutCorners } from './polylines';

type Topology = Parameters<typeof feature>[0];
type Collection = Extract<Topology['objects'][string], { type: 'GeometryCollection' }> & Parameters<typeof mesh>[1];
type SwissTopology = Topology & { objects: Record<'country' | 'cantons' | 'lakes', Collection> };

function getCoordinateLines(geometry: Geometry): number[][][] {
  if (geometry.type === 'MultiPolygon') {
    return geometry.coordinates.flat();
  }
  if (geometry.type === 'Polygon' || geometry.type === 'MultiLineString') {
    return geometry.coordinates;
  }
  throw new TypeError(`geometry.type must be Polygon, MultiPolygon or MultiLineString, received ${geometry.type}`);
}

function projectLines(geometry: Geometry, altitudeM = 0): Vertex[][] {
  return getCoordinateLines(geometry).map((line) =>
    line.map(([lon = NaN, lat = NaN]) => ({ ...projectToGrid({ lat, lon }), altitudeM })),
  );
}

export function readBoundaries() {
  const topology: SwissTopology = JSON.parse(readFileSync(require.resolve('swiss-maps/2026/ch-combined.json'), 'utf8'));
  const { country, cantons, lakes } = topology.objects;
  const lakeFeatures = feature(topology, lakes).features;

  return {
    countryRings: feature(topology, country).features.flatMap(({ geometry }) => projectLines(geometry)),
    cantonBorders: projectLines(mesh(topology, cantons, (first, second) => first !== second)),
    lakes: landforms.lakes.map(({ id, altitudeM }) => ({
      altitudeM,
      rings: lakeFeatures
        .filter((lake) => lake.id === id)
        .flatMap(({ geometry }) => projectLines(geometry, altitudeM))
        .map((ring) => cutCorners(cutCorners(ring))),
    })),
  };
}
