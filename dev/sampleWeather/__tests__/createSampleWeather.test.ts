import { HOUR_MS, type Position } from '@favonio/domain';
import fc from 'fast-check';

import { TEST_NOW_MS } from '../../fakes/FakeClock';
import { createSampleWeather } from '../createSampleWeather';

const ZURICH = { lat: 47.48, lon: 8.54 };
const LUGANO = { lat: 46, lon: 8.96 };
const INTERLAKEN = { lat: 46.67, lon: 7.87 };

const weather = createSampleWeather(TEST_NOW_MS);

function getColumn(position: Position, dayIndex: number, hour: number) {
  return weather.getColumn(position, Date.parse('2027-04-16T00:00:00+02:00') + (24 * dayIndex + hour) * HOUR_MS);
}

describe('createSampleWeather', () => {
  it('starts with a dry day of light wind', () => {
    const column = getColumn(INTERLAKEN, 0, 14);

    expect(column.precipitationMmPerHour).toBe(0);
    expect(column.getSurface(1900).gustKmh).toBeLessThan(22);
  });

  it('caps the thermals of day 0 with an inversion', () => {
    const column = getColumn(INTERLAKEN, 0, 14);

    expect(column.getAir(3400).temperatureC).toBeGreaterThan(column.getAir(3100).temperatureC);
  });

  it('puts Lugano 9 to 10 hPa above Zürich on the evening of day 1', () => {
    expect(getColumn(LUGANO, 1, 20).seaLevelPressureHpa - getColumn(ZURICH, 1, 20).seaLevelPressureHpa).toBeCloseTo(
      9.5,
      0,
    );
  });

  it('rains only on the windward side during the Föhn', () => {
    expect(getColumn(LUGANO, 1, 20).precipitationMmPerHour).toBeGreaterThan(0.5);
    expect(getColumn(INTERLAKEN, 1, 20).precipitationMmPerHour).toBe(0);
  });

  it('brings frontal rain on day 2', () => {
    expect(getColumn(INTERLAKEN, 2, 10).precipitationMmPerHour).toBeGreaterThan(0.5);
  });

  it('stays physically plausible across Europe from yesterday to day 10', () => {
    const positions = fc.record({ lat: fc.integer({ min: 30, max: 72 }), lon: fc.integer({ min: -30, max: 45 }) });
    fc.assert(
      fc.property(positions, fc.integer({ min: -24, max: 264 }), fc.nat(4500), (position, hour, altitudeM) => {
        const column = getColumn(position, 0, hour);
        const surface = column.getSurface(altitudeM);

        expect(Math.abs(column.seaLevelPressureHpa - 1005)).toBeLessThan(30);
        expect(Math.abs(surface.temperatureC)).toBeLessThan(45);
        expect(surface.gustKmh).toBeGreaterThan(surface.windKmh);
        expect(surface.relativeHumidityPct).toBeLessThanOrEqual(100);
        expect(column.cloudCoverPct.total).toBeLessThanOrEqual(100);
      }),
    );
  });
});
