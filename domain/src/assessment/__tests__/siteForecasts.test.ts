import fc from 'fast-check';

import { SUITABLE_WEATHER } from '@tests/support/fixtures/createTestSiteForecasts';

import { decodeForecastHour, encodeForecastHours } from '../siteForecasts';

const speedArbitrary = fc.option(fc.nat(91));
const directionArbitrary = fc.option(fc.nat(71).map((stepCount) => stepCount * 5));
const hourArbitrary = fc.record({
  windKmh: speedArbitrary,
  gustKmh: speedArbitrary,
  dirDeg: directionArbitrary,
  upperWindKmh: speedArbitrary,
  ridgeWindKmh: speedArbitrary,
  ridgeDirDeg: directionArbitrary,
  precipitationMmPerHour: fc.option(fc.nat(91).map((tenths) => tenths / 10)),
});

describe('site forecast encoding', () => {
  it('decodes what it encodes', () => {
    fc.assert(
      fc.property(fc.array(hourArbitrary), (hours) => {
        const series = encodeForecastHours(hours);

        expect(hours.map((_hour, hourIndex) => decodeForecastHour(series, hourIndex))).toEqual(hours);
      }),
    );
  });

  it.each([
    [140, 91],
    [NaN, null],
  ])('decodes a gust of %p as %p', (gustKmh, expected) => {
    expect(decodeForecastHour(encodeForecastHours([{ ...SUITABLE_WEATHER, gustKmh }]), 0).gustKmh).toBe(expected);
  });

  it.each([-1, 1])('decodes only null at hourIndex %d of a one-hour series', (hourIndex) => {
    const hour = decodeForecastHour(encodeForecastHours([SUITABLE_WEATHER]), hourIndex);

    expect(new Set(Object.values(hour))).toEqual(new Set([null]));
  });
});
