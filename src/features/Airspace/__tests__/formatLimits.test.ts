import type { PublishedAltitude } from '@favonio/domain';

import { createTestFlightLevel, createTestLimit } from '@tests/support/fixtures/createTestAirspace';

import { formatLevel } from '../formatLimits';

const FL85: PublishedAltitude = { value: 85, unit: 'FL', datum: 'FL' };

function createLevelInFeet(valueM: number, valueFt: number, datum: PublishedAltitude['datum']) {
  return createTestLimit(valueM, 'm', datum, { imperial: { value: valueFt, unit: 'ft', datum } });
}

describe('formatLevel', () => {
  it.each([
    ['1100 m', createTestLimit(1100, 'm', 'AMSL')],
    ['1500 m (5000 ft)', createLevelInFeet(1500, 5000, 'AMSL')],
    ['300 m (1000 ft) AGL', createLevelInFeet(300, 1000, 'AGL')],
    ['300 m AGL (100 ft AGL)', createLevelInFeet(300, 100, 'AGL')],
    ['FL195', createTestFlightLevel(195, 5950)],
    ['2600 m STD (FL75)', createTestFlightLevel(75, 2600)],
    ['2600 m (FL85)', createTestLimit(2600, 'm', 'AMSL', { imperial: FL85 })],
  ])('prints %s', (expected, level) => {
    expect(formatLevel(level).replaceAll('\u00A0', ' ')).toBe(expected);
  });
});
