import { createTestAirspace } from '@tests/support/fixtures/createTestAirspace';

import { getAirspaceCategory, isAirspaceValidOn } from '../airspace';

describe('isAirspaceValidOn', () => {
  it.each([
    ['2026-01-14', false],
    ['2026-01-15', true],
    ['2026-01-24', true],
    ['2026-01-25', false],
    ['2030-01-01', true],
  ])('returns for %s: %s', (date, expected) => {
    const validityPeriods = [
      { validFrom: '2026-01-15', validTo: '2026-01-24' },
      { validFrom: '2027-01-01', validTo: null },
    ];

    expect(isAirspaceValidOn(createTestAirspace({ validityPeriods }), date)).toBe(expected);
  });
});

describe('getAirspaceCategory', () => {
  it.each([
    [{ type: 'TMA' }, 'controlled'],
    [{ type: 'R' }, 'restricted'],
    [{ type: 'Q' }, 'danger'],
    [{ type: 'Heliport' }, 'aerodrome'],
    [{ type: 'W', isInformational: true }, 'informational'],
    [{ type: 'UAS' }, 'restricted'],
  ])('classifies %j as %s', (overrides, expected) => {
    expect(getAirspaceCategory(createTestAirspace(overrides))).toBe(expected);
  });
});
