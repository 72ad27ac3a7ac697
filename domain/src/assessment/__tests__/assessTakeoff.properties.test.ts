import fc from 'fast-check';

import { SUITABILITY_SEVERITY, type TakeoffConditions } from '../Assessment';
import { assessTakeoff } from '../assessTakeoff';
import { assessDecidingFactor } from '../factors';
import { LIMIT_PRESETS, type WindLimits } from '../windLimits';

const RUN_OPTIONS = { numRuns: 2000 };

const limitsArbitrary = fc.constantFrom(...Object.values(LIMIT_PRESETS));
const increaseArbitrary = fc.double({ min: 0, max: 30, noNaN: true });

// The ranges lie around the limits, so that all results occur.
const conditionsArbitrary = fc.record({
  takeoff: fc.record({
    status: fc.constantFrom('open', 'restricted'),
    orientationsDeg: fc.subarray([0, 45, 90, 135, 180, 225, 270, 315], { minLength: 1 }),
    foehnRegion: fc.constantFrom('northAlps', 'southAlps', 'outsideAlps'),
    isNearMainRidge: fc.boolean(),
  }),
  windSource: fc.constantFrom('measurement', 'forecast'),
  weather: fc.record({
    windKmh: fc.nat(22),
    gustKmh: fc.nat(27),
    dirDeg: fc.nat(360),
    upperWindKmh: fc.nat(24),
    ridgeWindKmh: fc.nat(26),
    ridgeDirDeg: fc.nat(360),
    precipitationMmPerHour: fc.constant(0),
  }),
  landingWinds: fc.array(fc.record({ windKmh: fc.nat(22), gustKmh: fc.nat(27) }), { maxLength: 2 }),
  isDaylight: fc.constant(true),
  southMinusNorthHpa: fc.integer({ min: -30, max: 30 }).map((tenths) => tenths / 10),
});

function getSeverity(conditions: TakeoffConditions, limits: WindLimits): number {
  return SUITABILITY_SEVERITY[assessTakeoff(conditions, limits).suitability];
}

describe('assessTakeoff', () => {
  it.each(['gustKmh', 'upperWindKmh', 'ridgeWindKmh'] as const)('never improves when %s rises', (field) => {
    fc.assert(
      fc.property(conditionsArbitrary, limitsArbitrary, increaseArbitrary, (conditions, limits, increaseKmh) => {
        const weather = { ...conditions.weather, [field]: conditions.weather[field] + increaseKmh };

        expect(getSeverity({ ...conditions, weather }, limits)).toBeGreaterThanOrEqual(getSeverity(conditions, limits));
      }),
      RUN_OPTIONS,
    );
  });

  it('never improves when the Föhn difference grows', () => {
    fc.assert(
      fc.property(conditionsArbitrary, limitsArbitrary, increaseArbitrary, (conditions, limits, increase) => {
        const stronger = { ...conditions, southMinusNorthHpa: conditions.southMinusNorthHpa * (1 + increase) };

        expect(getSeverity(stronger, limits)).toBeGreaterThanOrEqual(getSeverity(conditions, limits));
      }),
      RUN_OPTIONS,
    );
  });

  const weatherFields = ['windKmh', 'gustKmh', 'upperWindKmh', 'ridgeWindKmh', 'ridgeDirDeg', 'precipitationMmPerHour'];
  type InputRemoval = [string, (conditions: TakeoffConditions) => Partial<TakeoffConditions>];

  it.each<InputRemoval>([
    ...weatherFields.map((field): InputRemoval => [
      field,
      ({ weather }) => ({ weather: { ...weather, [field]: null } }),
    ]),
    ['the direction of a 5 km/h wind', ({ weather }) => ({ weather: { ...weather, windKmh: 5, dirDeg: null } })],
    ['the Föhn difference', () => ({ southMinusNorthHpa: null })],
    ['the mean at the landing', () => ({ landingWinds: [{ windKmh: null, gustKmh: 5 }] })],
    ['the gust at the landing', () => ({ landingWinds: [{ windKmh: 5, gustKmh: null }] })],
  ])('is never suitable without %s', (_inputName, removeInput) => {
    fc.assert(
      fc.property(conditionsArbitrary, limitsArbitrary, (conditions, limits) => {
        expect(assessTakeoff({ ...conditions, ...removeInput(conditions) }, limits).suitability).not.toBe('suitable');
      }),
      RUN_OPTIONS,
    );
  });
});

describe('assessDecidingFactor', () => {
  it('agrees with assessTakeoff on the result and its first reason', () => {
    fc.assert(
      fc.property(
        conditionsArbitrary,
        limitsArbitrary,
        fc.option(fc.nat(5)),
        (conditions, limits, southMinusNorthHpa) => {
          const hour = { ...conditions, southMinusNorthHpa };
          const { suitability, reasons } = assessTakeoff(hour, limits);

          expect(assessDecidingFactor(hour, limits)).toEqual({ suitability, reasons: reasons.slice(0, 1) });
        },
      ),
      RUN_OPTIONS,
    );
  });
});
