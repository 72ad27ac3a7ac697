import { calculateOutlookDay, getDayWeather, type DailyForecast } from '..';

const DAY: DailyForecast = {
  date: '2027-04-16',
  precipProbPct: 20,
  sunshineSeconds: 0,
  daylightSeconds: 48_000,
  upperWind: null,
};

describe('calculateOutlookDay', () => {
  it.each([
    [32_000, 48_000, 67],
    [0, 48_000, 0],
    [49_000, 48_000, 100],
    [null, 48_000, null],
    [32_000, null, null],
    [0, 0, null],
  ])('for %p s of sunshine in %p s of daylight returns %p', (sunshineSeconds, daylightSeconds, expectedPct) => {
    expect(calculateOutlookDay({ ...DAY, sunshineSeconds, daylightSeconds }).sunshinePct).toBe(expectedPct);
  });

  it('keeps a null probability null', () => {
    expect(calculateOutlookDay({ ...DAY, precipProbPct: null }).precipProbPct).toBeNull();
  });
});

describe('getDayWeather', () => {
  it.each([
    [90, 5, 10, 'sunny'],
    [40, 5, 10, 'cloudy'],
    [90, 45, 10, 'showers'],
    [90, 5, 37, 'strongWind'],
    [10, 70, 50, 'rain'],
    [null, 70, null, 'rain'],
    [90, null, 10, 'unknown'],
    [90, 5, null, 'unknown'],
  ])('for sunshine %p, probability %p and wind %p returns %s', (sunshinePct, precipProbPct, windKmh, expected) => {
    const upperWind = windKmh === null ? null : { windKmh, dirDeg: 270 };

    expect(getDayWeather({ date: DAY.date, sunshinePct, precipProbPct, upperWind })).toBe(expected);
  });
});
