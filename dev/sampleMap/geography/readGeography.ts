import landforms from '../../sampleData/landforms.json';
import { projectToGrid, type Vertex } from '../grid';
import { cutCorners, displaceVertex, resampleWithBends } from './polylines';
import { readBoundaries } from './readBoundaries';
import { readTowns, type Town } from './readTowns';

const COORDINATE_PATTERN = /^([\d.]+) ([\d.]+) (\d+) ?(.*)$/;

/** `text` is the name of a Swiss town, or "longitude latitude altitude" followed by an optional peak name. */
function parseVertex(text: string, towns: Town[]): Vertex & { name: string } {
  const match = COORDINATE_PATTERN.exec(text);
  if (match) {
    const [, lon, lat, altitudeM, name = ''] = match;
    return { ...projectToGrid({ lat: Number(lat), lon: Number(lon) }), altitudeM: Number(altitudeM), name };
  }
  const town = towns.find(({ name, isSwiss }) => isSwiss && name === text);
  if (!town) {
    throw new RangeError(`landforms.json names the unknown town "${text}"`);
  }
  return town;
}

export function readGeography() {
  const towns = readTowns();
  const parseLine = (line: string) => line.split(', ').map((text) => parseVertex(text, towns));
  const ridges = landforms.ridges.map(parseLine);
  const valleys = landforms.valleys.map(parseLine).map(cutCorners).map(resampleWithBends);

  return {
    ...readBoundaries(),
    towns,
    peaks: [...new Map(ridges.flat().map((vertex) => [vertex.name, vertex])).values()].filter(({ name }) => name),
    ridges: ridges.map(resampleWithBends),
    valleys: valleys.map((line) => line.map((vertex) => displaceVertex(vertex, 0.4, 7))),
  };
}

export type Geography = ReturnType<typeof readGeography>;
