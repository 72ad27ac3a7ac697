import { calculateSiteForecastHour, type ModelColumn } from '../calculateSiteForecastHour';

/** Terrain at 1000 m with a south wind of 8 km/h, under a west wind with these speeds by altitude. */
function createColumn(speedsKmh: Record<number, number | null>, overrides: Partial<ModelColumn> = {}): ModelColumn {
  return {
    terrainM: 1000,
    surfaceWind: { eastwardKmh: 0, northwardKmh: 8 },
    gustKmh: 15,
    precipitationMmPerHour: 0,
    levels: Object.entries(speedsKmh).map(([altitudeM, eastwardKmh]) => ({
      altitudeM: Number(altitudeM),
      wind: eastwardKmh === null ? null : { eastwardKmh, northwardKmh: 0 },
    })),
    ...overrides,
  };
}

const INCREASING_SPEEDS_KMH = { 1500: 20, 2000: 30, 2500: 40, 3000: 50 };

describe('calculateSiteForecastHour', () => {
  it("uses the 10 m wind for a site at the model's terrain height", () => {
    expect(calculateSiteForecastHour(createColumn(INCREASING_SPEEDS_KMH), 1000)).toEqual({
      windKmh: 8,
      dirDeg: 180,
      gustKmh: 15,
      ridgeWindKmh: 20,
      ridgeDirDeg: 270,
      upperWindKmh: 30,
      precipitationMmPerHour: 0,
    });
  });

  it("measures the ridge wind and the upper wind from the site's real altitude", () => {
    const hour = calculateSiteForecastHour(createColumn(INCREASING_SPEEDS_KMH), 1750);

    expect(hour).toMatchObject({ ridgeWindKmh: 35, upperWindKmh: 45 });
  });

  it("gives a site far above the model's terrain the stronger free wind, and gusts to match", () => {
    const hour = calculateSiteForecastHour(createColumn(INCREASING_SPEEDS_KMH), 1500);

    expect(hour).toMatchObject({ windKmh: 20, dirDeg: 270, gustKmh: 26 });
  });

  it('keeps the 10 m wind at such a site when the free wind is weaker', () => {
    const hour = calculateSiteForecastHour(createColumn({ 1500: 5, 2000: 5, 2500: 5 }), 1500);

    expect(hour).toMatchObject({ windKmh: 8, dirDeg: 180, gustKmh: 15 });
  });

  it('finds a jet inside the layer above the site', () => {
    expect(calculateSiteForecastHour(createColumn({ 1500: 45, 2000: 10 }), 1000).upperWindKmh).toBe(45);
  });

  it('reaches the free wind above a valley that the model fills', () => {
    const column = createColumn({ 1000: null, 1500: null, 2000: 30 }, { terrainM: 1500 });

    expect(calculateSiteForecastHour(column, 500).upperWindKmh).toBe(30);
  });

  it('skips a level that is masked just above the terrain', () => {
    const column = createColumn({ 1500: null, 2000: 30, 2500: 30 }, { terrainM: 1450 });

    expect(calculateSiteForecastHour(column, 1450).upperWindKmh).toBe(30);
  });

  it.each([
    ['a level inside the layer is missing', createColumn({ 1500: null, 2000: 10, 2500: 10 })],
    ['the layer ends above the highest level', createColumn({ 1200: 10 })],
    ['the terrain is unknown', createColumn(INCREASING_SPEEDS_KMH, { terrainM: null })],
  ])('returns no wind aloft when %s', (_condition, column) => {
    expect(calculateSiteForecastHour(column, 1000)).toMatchObject({ ridgeWindKmh: null, upperWindKmh: null });
  });

  it('does not estimate a gust that the model lacks', () => {
    expect(calculateSiteForecastHour(createColumn(INCREASING_SPEEDS_KMH, { gustKmh: null }), 1500).gustKmh).toBeNull();
  });
});
