import { RADIANS_PER_DEGREE } from '@favonio/domain';

import { registerRobotoFont } from '../../../scripts/glyphs/registerRobotoFont';
import landforms from '../../sampleData/landforms.json';
import type { Geography } from '../geography/readGeography';
import type { Town } from '../geography/readTowns';
import { projectToGrid, type GridPoint } from '../grid';

export interface Label extends GridPoint {
  text: string;
  /** A second line below the dot. */
  caption?: string;
  font: string;
  color: string;
  /** Without a dot, the text is centred on the point. */
  dotRadiusPx?: number;
  rotationRad?: number;
  priority: number;
}

const TOWN_FONT = 'SampleMapTown';
const LANDFORM_FONT = 'SampleMapLandform';
const CAPITAL_FEATURE_CODES = ['PPLC', 'PPLA', 'PPLA2'];
const LOCAL_TOWN_NAMES: Record<string, string> = landforms.localTownNames;

/** Mountain villages rank above suburbs of the same size, because pilots navigate by them. */
function calculateTownPriority({ population, featureCode, altitudeM }: Town): number {
  const mountainFactor = altitudeM > 750 ? 6 : 1;
  return (population + 200) * (CAPITAL_FEATURE_CODES.includes(featureCode) ? 4 : mountainFactor);
}

function getTownFontSizePx(priority: number): number {
  if (priority >= 300_000) {
    return 26;
  }
  return priority >= 20_000 ? 23 : 20;
}

function createTownLabel(town: Town): Label {
  const priority = calculateTownPriority(town);
  return {
    x: town.x,
    y: town.y,
    text: LOCAL_TOWN_NAMES[town.name] ?? town.name,
    font: `${getTownFontSizePx(priority)}px ${TOWN_FONT}`,
    color: '#343a42',
    dotRadiusPx: 4,
    priority,
  };
}

/** All towns, peaks and lakes, by descending priority. */
export function createLabels({ towns, peaks }: Geography): Label[] {
  registerRobotoFont('400Regular', TOWN_FONT);
  registerRobotoFont('400Regular_Italic', LANDFORM_FONT);
  const font = `20px ${LANDFORM_FONT}`;

  const peakLabels = peaks.map(({ x, y, name, altitudeM }) => ({
    x,
    y,
    text: name,
    caption: String(altitudeM),
    font,
    color: '#57524b',
    dotRadiusPx: 2.5,
    priority: 6000 + 3 * altitudeM,
  }));
  const lakeLabels = landforms.lakeLabels.map((lake) => ({
    ...projectToGrid(lake),
    text: lake.name,
    font,
    color: '#3a7bab',
    rotationRad: lake.rotationDeg * RADIANS_PER_DEGREE,
    priority: 30_000,
  }));
  const townLabels = towns.filter(({ isSwiss }) => isSwiss).map(createTownLabel);
  return [...townLabels, ...peakLabels, ...lakeLabels].sort((first, second) => second.priority - first.priority);
}
