import { createGrid, FORECAST_LAYERS, type Position } from '@favonio/domain';
import { extent } from 'd3-array';

import { createTestField } from '@tests/support/fixtures/createTestField';

import { VALUE_TABLES } from '../fields/valueTables';
import { traceIsolines } from '../rendering/traceIsolines';

const GRID = createGrid({ west: -20, south: 40, east: 20, north: 60 }, 0.5);

function traceIsobars(getPressureHpa: (position: Position) => number) {
  return traceIsolines(FORECAST_LAYERS.isobars, createTestField(GRID, VALUE_TABLES.pressureHpa, getPressureHpa));
}

function calculateBellFraction({ lat, lon }: Position, center: Position): number {
  return Math.exp(-((lat - center.lat) ** 2 + (lon - center.lon) ** 2) / 30);
}

describe('traceIsolines', () => {
  it('traces one isobar every 4 hPa', () => {
    const { lines } = traceIsobars(({ lat }) => 1012 + 0.5 * (lat - 50));

    expect(lines.map((line) => line.value)).toEqual([1008, 1012, 1016]);
  });

  it('places an isobar at its latitude, and does not continue it along the edge of the grid', () => {
    const { lines } = traceIsobars(({ lat }) => 1012 + (lat - 50.25));
    const coordinates = lines.filter((line) => line.value === 1012).flatMap((line) => line.coordinates);

    expect(extent(coordinates, ([, lat]) => lat)).toEqual([50.25, 50.25]);
    expect(extent(coordinates, ([lon]) => lon)).toEqual([-20, 20]);
  });

  it('ends an isobar at missing cells', () => {
    const { lines } = traceIsobars(({ lat, lon }) => (lon > 5 ? NaN : 1012 + (lat - 50.25)));
    const longitudes = lines.flatMap((line) => line.coordinates.map(([lon]) => lon));

    expect(Math.max(...longitudes)).toBe(5);
  });

  it('marks each high and low once', () => {
    const low = { lat: 53, lon: -10 };
    const high = { lat: 47, lon: 11 };

    const { pressureCenters } = traceIsobars(
      (position) => 1013.2 - 25 * calculateBellFraction(position, low) + 12 * calculateBellFraction(position, high),
    );

    expect(pressureCenters).toEqual([
      { type: 'high', ...high },
      { type: 'low', ...low },
    ]);
  });

  it('finds nothing in a uniform field', () => {
    expect(traceIsobars(() => 1012)).toEqual({ lines: [], pressureCenters: [] });
  });
});
