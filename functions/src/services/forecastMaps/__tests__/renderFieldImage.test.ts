import {
  createGrid,
  FORECAST_LAYERS,
  FORECAST_PRODUCTS,
  MISSING_CELL_COLORS,
  type Field,
  type ForecastImageLayer,
  type Position,
} from '@favonio/domain';

import { decodeFrameImage } from '@tests/support/backend/decodeFrameImage';
import { createTestField } from '@tests/support/fixtures/createTestField';

import { reprojectComposite } from '../../../providers/meteoSwissRadar/reprojectComposite';
import { VALUE_TABLES } from '../fields/valueTables';
import { renderFieldImage } from '../rendering/renderFieldImage';

const COARSE_GRID = createGrid(FORECAST_PRODUCTS.alps.bounds, 1.5);
const BERN = { lat: 46.95, lon: 7.45 };

async function renderImage(layer: ForecastImageLayer, field: Field) {
  return decodeFrameImage(await renderFieldImage(layer, field), field.grid.bounds);
}

function renderSmallImage(layer: ForecastImageLayer, field: Field) {
  return renderImage({ ...layer, imageWidthPx: 60 }, field);
}

describe('position of a cell', () => {
  it.each([
    { layerId: 'europePrecipitation', spacingDeg: 0.25, lat: 69.75, lon: 19 },
    { layerId: 'europePrecipitation', spacingDeg: 0.25, lat: 28.25, lon: -16.5 },
    { layerId: 'alpsPrecipitation', spacingDeg: 0.025, lat: 48.775, lon: 9.175 },
    { layerId: 'alpsPrecipitation', spacingDeg: 0.025, lat: 45.075, lon: 7.7 },
  ] as const)('is within one pixel at $lat, $lon on $layerId', async ({ layerId, spacingDeg, ...position }) => {
    const layer = FORECAST_LAYERS[layerId];
    const grid = createGrid(FORECAST_PRODUCTS[layer.productId].bounds, spacingDeg);
    const getRate = ({ lat, lon }: Position) => (Math.hypot(lat - position.lat, lon - position.lon) < 0.001 ? 5 : 0);

    const image = await renderImage(layer, createTestField(grid, VALUE_TABLES.precipitationMmPerHour, getRate));

    expect(image.measureCentroidDistancePx(position)).toBeLessThan(1);
  });

  // The positions of the cells' centres follow from swisstopo's approximation formulas for LV95.
  it.each([
    { column: 434, row: 196, lat: 47.696, lon: 8.6309 },
    { column: 468, row: 402, lat: 45.8379, lon: 9.0281 },
  ])('is within one pixel for the radar cell in column $column, row $row', async ({ column, row, ...position }) => {
    const compositeRates = new Float32Array(710 * 640);
    compositeRates[row * 710 + column] = 1;
    const { grid, ratesMmPerHour } = await reprojectComposite(compositeRates);
    const field = { grid, valueTable: [0, 5], codes: new Uint8Array(ratesMmPerHour) };

    const image = await renderImage(FORECAST_LAYERS.radar, field);

    expect(image.measureCentroidDistancePx(position)).toBeLessThan(1);
  });
});

describe('colour of a cell', () => {
  it.each([
    [0.1, '#A8D8FA'],
    [2, '#2544B0'],
    [120, '#C2188C'],
  ])('is for %d mm/h %s', async (rate, expectedColor) => {
    const field = createTestField(COARSE_GRID, VALUE_TABLES.precipitationMmPerHour, () => rate);

    expect((await renderSmallImage(FORECAST_LAYERS.radar, field)).hasColor(BERN, expectedColor)).toBe(true);
  });

  it.each([
    [[14, 3], '#62C46E'],
    [[14, 4], '#FFD93D'],
    [[40, 0], '#261B30'],
    [[0, -60], '#5B21B6'],
    [[-160, 0], '#F9A8D4'],
  ])('follows the rounded speed of the wind components %j', async (componentsKmh, expectedColor) => {
    const channelFunctions = componentsKmh.map((componentKmh) => () => componentKmh);
    const field = createTestField(COARSE_GRID, VALUE_TABLES.windComponentKmh, ...channelFunctions);

    expect((await renderSmallImage(FORECAST_LAYERS['wind-3000'], field)).hasColor(BERN, expectedColor)).toBe(true);
  });

  it('is hatched outside coverage, unlike a dry cell', async () => {
    const field = createTestField(COARSE_GRID, VALUE_TABLES.precipitationMmPerHour, ({ lon }) => (lon > 10 ? NaN : 0));

    const image = await renderSmallImage(FORECAST_LAYERS.radar, field);

    expect(Object.values(MISSING_CELL_COLORS).some((color) => image.hasColor({ lat: 47, lon: 11.5 }, color))).toBe(
      true,
    );
    expect(image.isTransparent(BERN)).toBe(true);
  });
});
