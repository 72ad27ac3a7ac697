import { SUITABLE_WEATHER } from '@tests/support/fixtures/createTestSiteForecasts';

import type { TakeoffConditions, TakeoffProfile } from '../Assessment';
import { assessTakeoff } from '../assessTakeoff';
import type { SiteForecastHour } from '../siteForecasts';
import { LIMIT_PRESETS } from '../windLimits';

interface Overrides extends Partial<Omit<TakeoffConditions, 'weather' | 'takeoff'>> {
  weather?: Partial<SiteForecastHour>;
  takeoff?: Partial<TakeoffProfile>;
}

/** Assesses measured wind at a south-facing take-off for a paraglider, as "<suitability> <deciding factor>". */
function describeAssessment({ weather, takeoff, ...overrides }: Overrides): string {
  const { suitability, reasons } = assessTakeoff(
    {
      takeoff: { status: 'open', orientationsDeg: [180], foehnRegion: 'northAlps', isNearMainRidge: false, ...takeoff },
      weather: { ...SUITABLE_WEATHER, ...weather },
      windSource: 'measurement',
      landingWinds: [],
      isDaylight: true,
      southMinusNorthHpa: 0,
      ...overrides,
    },
    LIMIT_PRESETS.paraglider,
  );
  return `${suitability} ${reasons[0]?.factor ?? ''}`.trim();
}

describe('assessTakeoff', () => {
  it.each([
    [180, 12, 18, 'suitable'],
    [225, 12, 18, 'marginal crosswind'],
    [180, 12, 29, 'unsuitable gustSpread'],
    [0, 3, 6, 'suitable'],
    [0, 3, 10, 'unsuitable tailwind'],
    [0, 10, 14, 'unsuitable tailwind'],
    [180, 12, null, 'unknown missingWind'],
    [null, 12, 18, 'unknown missingWind'],
    [null, 0, 0, 'suitable'],
    [180, 20.4, 24, 'suitable'],
    [180, 25, 25, 'marginal meanWind'],
    [180, 26, 26, 'unsuitable meanWind'],
    [180, 20, 31, 'unsuitable gust'],
  ])('assesses %p° at %p/%p km/h as %s', (dirDeg, windKmh, gustKmh, expected) => {
    expect(describeAssessment({ weather: { dirDeg, windKmh, gustKmh } })).toBe(expected);
  });

  it.each([
    [0, 28, 'unsuitable lee'],
    [0, 25, 'unsuitable lee'],
    [0, 15, 'marginal lee'],
    [0, 14, 'suitable'],
    [60, 28, 'suitable'],
  ])(
    'assesses an upslope breeze under a ridge wind from %p° at %p km/h as %s',
    (ridgeDirDeg, ridgeWindKmh, expected) => {
      expect(describeAssessment({ weather: { windKmh: 8, gustKmh: 12, ridgeDirDeg, ridgeWindKmh } })).toBe(expected);
    },
  );

  it.each([
    ['northAlps', 5, 'unsuitable southFoehn'],
    ['northAlps', 3.96, 'unsuitable southFoehn'],
    ['northAlps', 2, 'marginal southFoehn'],
    ['northAlps', -5, 'suitable'],
    ['southAlps', -4, 'unsuitable northFoehn'],
    ['southAlps', 5, 'suitable'],
    ['outsideAlps', 3.9, 'suitable'],
    ['outsideAlps', 4, 'marginal southFoehn'],
    ['outsideAlps', 8, 'unsuitable southFoehn'],
  ] as const)('in %s assesses Lugano %p hPa higher as %s', (foehnRegion, southMinusNorthHpa, expected) => {
    const weather = { windKmh: 8, gustKmh: 12 };

    expect(describeAssessment({ weather, takeoff: { foehnRegion }, southMinusNorthHpa })).toBe(expected);
  });

  it.each<[string, Overrides, string]>([
    [
      'north Föhn near the main ridge',
      { takeoff: { isNearMainRidge: true }, southMinusNorthHpa: -5 },
      'unsuitable northFoehn',
    ],
    ['a closed take-off', { takeoff: { status: 'closed' } }, 'unsuitable closed'],
    ['darkness', { isDaylight: false }, 'unsuitable dark'],
    ['rain of 0.1 mm/h', { weather: { precipitationMmPerHour: 0.1 } }, 'unsuitable rain'],
    ['an upper wind of 31 km/h', { weather: { upperWindKmh: 31 } }, 'unsuitable upperWind'],
    [
      'wind into a second orientation',
      { takeoff: { orientationsDeg: [180, 270] }, weather: { dirDeg: 280 } },
      'suitable',
    ],
    ['a gust of 27 km/h at the landing', { landingWinds: [{ windKmh: 15, gustKmh: 27 }] }, 'marginal landingGust'],
    ['a mean of 26 km/h at the landing', { landingWinds: [{ windKmh: 26, gustKmh: 28 }] }, 'unsuitable landingWind'],
    [
      'a large gust spread in a forecast',
      { windSource: 'forecast', weather: { windKmh: 6, gustKmh: 24 } },
      'marginal gustSpread',
    ],
    [
      'a missing input beside a marginal factor',
      { weather: { dirDeg: 225 }, southMinusNorthHpa: null },
      'unknown missingFoehn',
    ],
    ['a missing input beside a tailwind', { weather: { dirDeg: 0 }, southMinusNorthHpa: null }, 'unsuitable tailwind'],
  ])('assesses %s', (_description, overrides, expected) => {
    expect(describeAssessment(overrides)).toBe(expected);
  });
});
