// Generates the coasts and borders of the forecast maps from world-atlas (Natural Earth, public domain).

import { readFileSync, writeFileSync } from 'node:fs';

import { FORECAST_PRODUCTS, isInsideBounds } from '@favonio/domain';
import type { Position as Coordinates } from 'geojson';
import { merge, mesh } from 'topojson-client';
import type { MultiPolygon, Polygon, Topology } from 'topojson-specification';

import { encodeLine, type LineEncoding } from './encodeLine';

const OUTPUT_FILE = 'src/assets/geography.json';
/** A closed ring needs four points of two numbers each. */
const MIN_RING_NUMBER_COUNT = 8;

interface PolygonCollection {
  type: 'GeometryCollection';
  geometries: (Polygon | MultiPolygon)[];
}
type WorldAtlas = Topology<{ countries: PolygonCollection; land: PolygonCollection }>;

function encodeLines(lines: Coordinates[][], encoding: LineEncoding): number[][] {
  return lines
    .filter((line) => line.some(([lon = NaN, lat = NaN]) => isInsideBounds({ lat, lon }, encoding.bounds)))
    .map((line) => encodeLine(line, encoding));
}

/** Eurasia crosses the antimeridian. Its far end must stay east of Europe. */
function unwrapRing(ring: Coordinates[]): Coordinates[] {
  return ring.map(([lon = NaN, lat = NaN]) => [lon < -150 ? lon + 360 : lon, lat]);
}

function createGeography(atlasFileName: string, encoding: LineEncoding) {
  const atlas: WorldAtlas = JSON.parse(readFileSync(require.resolve(`world-atlas/${atlasFileName}`), 'utf8'));
  const landRings = merge(atlas, atlas.objects.land.geometries).coordinates.flatMap((rings) => rings.slice(0, 1));
  const borderLines = mesh(atlas, atlas.objects.countries, (first, second) => first !== second).coordinates;
  return {
    resolutionDeg: encoding.resolutionDeg,
    landRings: encodeLines(landRings.map(unwrapRing), encoding).filter((ring) => ring.length >= MIN_RING_NUMBER_COUNT),
    borderLines: encodeLines(borderLines, encoding),
  };
}

const geography = {
  europe: createGeography('countries-50m.json', { bounds: FORECAST_PRODUCTS.europe.bounds, resolutionDeg: 0.03 }),
  regional: createGeography('countries-10m.json', { bounds: FORECAST_PRODUCTS.radar.bounds, resolutionDeg: 0.003 }),
};
writeFileSync(OUTPUT_FILE, `${JSON.stringify(geography)}\n`);
console.log(`Wrote ${OUTPUT_FILE}.`);
