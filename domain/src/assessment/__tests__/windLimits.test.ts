import type { Licence } from '../../members';
import { adjustLimit, getDefaultLimitPreset } from '../windLimits';

function createLicence(overrides: Partial<Licence>): Licence {
  return {
    id: 'licence-1',
    memberId: 'member-1',
    category: 'paraglider',
    level: 'pilot',
    number: '1',
    issuedOn: '2020-01-01',
    validUntil: null,
    endorsements: [],
    ...overrides,
  };
}

describe('getDefaultLimitPreset', () => {
  it.each<[string, Partial<Licence>[], string]>([
    ['no licence', [], 'paraglider'],
    ['a hang-glider pilot', [{ category: 'hangGlider' }], 'paraglider'],
    ['a student', [{ level: 'student' }], 'student'],
    ['a former student', [{ level: 'student' }, { level: 'pilot' }], 'paraglider'],
    ['a student with an expired pilot licence', [{ level: 'student' }, { validUntil: '2026-12-31' }], 'student'],
    ['a student in a second category', [{ level: 'student', category: 'hangGlider' }, {}], 'student'],
  ])('selects the preset for %s', (_description, licences, expected) => {
    expect(getDefaultLimitPreset(licences.map(createLicence), '2027-04-16')).toBe(expected);
  });
});

describe('adjustLimit', () => {
  it.each([
    ['marginal', 22, { marginal: 22, unsuitable: 25 }],
    ['marginal', 26, { marginal: 26, unsuitable: 26 }],
    ['unsuitable', 19, { marginal: 19, unsuitable: 19 }],
  ] as const)('sets %s to %d without crossing the other threshold', (threshold, value, expected) => {
    expect(adjustLimit({ marginal: 20, unsuitable: 25 }, threshold, value)).toEqual(expected);
  });
});
