import { TEST_SOUNDING_LEVELS } from '@tests/support/fixtures/createTestPointForecasts';

import {
  calculateConvection,
  findFreezingLevel,
  getAirAtAltitude,
  getTemperatureLayers,
  getWindBarb,
  interpolateSoundingWind,
  type Sounding,
  type SoundingLevel,
} from '..';

/** The test levels, with changes by altitude. */
function createSounding(
  changesByAltitudeM: Record<number, Partial<SoundingLevel>> = {},
  levelCount = Infinity,
): Sounding {
  const levels = TEST_SOUNDING_LEVELS.map((level) => ({ ...level, ...changesByAltitudeM[level.altitudeM] }));
  return { time: 0, levels: levels.slice(0, levelCount) };
}

describe('calculateConvection', () => {
  it('finds cumulus from the condensation level up to the inversion', () => {
    expect(calculateConvection(createSounding())).toMatchObject({
      thermalTopM: 2450,
      cumulus: { baseM: 2450, topM: 3100, isTopLowerBound: false },
    });
  });

  it('finds thermals without cumulus in dry air', () => {
    expect(calculateConvection(createSounding({ 600: { dewPointC: -10 } }))).toMatchObject({
      thermalTopM: 2450,
      cumulus: null,
    });
  });

  it('finds no thermals below a ground inversion', () => {
    expect(calculateConvection(createSounding({ 600: { temperatureC: 9 } }))).toMatchObject({
      thermalTopM: null,
      cumulus: null,
    });
  });

  it('puts the cloud base near the ground in saturated air', () => {
    expect(calculateConvection(createSounding({ 600: { dewPointC: 20 } }))?.cumulus?.baseM).toBe(700);
  });

  it('marks the cloud top as a lower bound where the data ends inside the cloud', () => {
    expect(calculateConvection(createSounding({}, 4))?.cumulus).toMatchObject({ topM: 3000, isTopLowerBound: true });
  });

  it.each([
    ['levels', createSounding({}, 0)],
    ['a ground temperature', createSounding({ 600: { temperatureC: null } })],
    ['a ground dew point', createSounding({ 600: { dewPointC: null } })],
    ['data up to the top of the thermals', createSounding({}, 2)],
  ])('returns null without %s', (_name, sounding) => {
    expect(calculateConvection(sounding)).toBeNull();
  });
});

describe('getTemperatureLayers', () => {
  it.each([
    [-0.2, 'inversion'],
    [0, 'inversion'],
    [0.49, 'stable'],
    [0.5, 'weakLapse'],
    [0.6, 'moderateLapse'],
    [0.8, 'steepLapse'],
    [0.97, 'steepLapse'],
    [0.98, 'superadiabatic'],
  ])('classifies %d K per 100 m as %s', (lapseRateKPer100M, lapseRateClass) => {
    const sounding = createSounding({ 1500: { temperatureC: 20 - 9 * lapseRateKPer100M } }, 2);

    expect(getTemperatureLayers(sounding)).toMatchObject([{ lapseRateClass }]);
  });
});

describe('findFreezingLevel', () => {
  it.each([
    ['air that cools through 0 °C', createSounding(), { type: 'aloft', altitudeM: expect.closeTo(2857, 0) }],
    ['frost below an inversion', createSounding({ 600: { temperatureC: -3 } }), { type: 'aloft' }],
    [
      'frost at every level',
      createSounding({ 600: { temperatureC: -3 }, 1500: { temperatureC: -8 } }, 2),
      { type: 'ground' },
    ],
    ['data that ends above 0 °C', createSounding({}, 2), { type: 'unknown' }],
    ['no levels', createSounding({}, 0), { type: 'unknown' }],
  ])('evaluates %s', (_name, sounding, expected) => {
    expect(findFreezingLevel(sounding)).toMatchObject(expected);
  });
});

describe('interpolateSoundingWind', () => {
  it('turns through north between 350° and 30°', () => {
    const sounding = createSounding({ 2000: { windKmh: 20, dirDeg: 350 }, 3000: { windKmh: 20, dirDeg: 30 } });

    expect(interpolateSoundingWind(sounding, 2500)?.dirDeg).toBeCloseTo(10);
  });

  it('keeps the speed between opposite winds', () => {
    expect(interpolateSoundingWind(createSounding({ 2000: { dirDeg: 90 } }), 2500)?.windKmh).toBe(20);
  });

  it.each([
    ['below the ground', createSounding(), 500],
    ['above the highest level', createSounding(), 6000],
    ['in a gap of two levels', createSounding({ 2000: { windKmh: null }, 3000: { dirDeg: null } }), 2500],
  ])('returns null %s', (_name, sounding, altitudeM) => {
    expect(interpolateSoundingWind(sounding, altitudeM)).toBeNull();
  });
});

describe('getAirAtAltitude', () => {
  it('interpolates between the adjacent levels', () => {
    expect(getAirAtAltitude(createSounding(), 2500)).toMatchObject({
      temperatureC: 2.5,
      dewPointC: -0.5,
      lapseRateKPer100M: 0.7,
    });
  });
});

describe('getWindBarb', () => {
  it.each([
    [4, 0, 0, false],
    [9, 0, 0, true],
    [19, 0, 1, false],
    [46, 0, 2, true],
    [120, 1, 1, true],
  ])(
    'draws %d km/h with %d pennants, %d barbs and half barb %s',
    (windKmh, pennantCount, fullBarbCount, hasHalfBarb) => {
      expect(getWindBarb(windKmh)).toEqual({ pennantCount, fullBarbCount, hasHalfBarb });
    },
  );
});
