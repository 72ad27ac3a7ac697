import {
  COUNTRY_BOUNDS,
  createRoundedCoordinate,
  isInsideBounds,
  type Coordinate,
  type Obstacle,
  type ObstacleType,
} from '@favonio/domain';

import type { Placemark } from './readKmlPlacemarks';

/** The spans of one structure are named `<registration number>_0001`, `_0002` and so on. */
const SPAN_SUFFIX_PATTERN = /_\d+$/;

const TYPE_BY_CODE = new Map<string | undefined, ObstacleType>([
  ['CATENARY', 'cable'],
  ['CABLE_CAR', 'cableway'],
  ['TRANSMISSION_LINE', 'powerLine'],
  ['POLE', 'mast'],
  ['BUILDING', 'building'],
  ['CRANE', 'crane'],
  ['STACK', 'chimney'],
  ['BRIDGE', 'bridge'],
  ['WINDMILL', 'windTurbine'],
]);

/** KML separates `lon,lat,altitude` tuples with white space. */
function parsePath(coordinateText: string): Coordinate[] {
  return coordinateText.split(/\s+/).map((tupleText) => {
    const [lonText, latText] = tupleText.split(',');
    return createRoundedCoordinate(Number(lonText), Number(latText));
  });
}

function parseHeightM(text = ''): number | null {
  const heightM = Number.parseFloat(text);
  return Number.isFinite(heightM) && heightM > 0 ? Math.ceil(heightM) : null;
}

function isValidPath(path: Coordinate[]): boolean {
  return path.every(([lon, lat]) => isInsideBounds({ lat, lon }, COUNTRY_BOUNDS));
}

/** One obstacle for each line of the placemark, or else for each point. Geometries outside COUNTRY_BOUNDS are omitted. */
export function parseBazlObstacles({ name, fields, coordinateTexts }: Placemark): Obstacle[] {
  const paths = coordinateTexts.map(parsePath);
  // A cable has both a LineString and a Point.
  const lines = paths.filter((path) => path.length > 1);
  return (lines.length > 0 ? lines : paths).filter(isValidPath).map((path) => ({
    structureId: name.replace(SPAN_SUFFIX_PATTERN, '') || String(path[0]),
    type: TYPE_BY_CODE.get(fields.get('obstacleType')) ?? 'other',
    path,
    heightAboveGroundM: parseHeightM(fields.get('maxHeightAGL')),
    topAltitudeM: parseHeightM(fields.get('topElevationAMSL')),
  }));
}
