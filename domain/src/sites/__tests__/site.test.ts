import { createTestSite } from '@tests/support/fixtures/createTestSite';

import { siteInputSchema } from '../site';

function listInvalidFields(overrides: object): string[] {
  const result = siteInputSchema.safeParse({ ...createTestSite(), ...overrides });
  return result.error?.issues.map((issue) => issue.path.join('.')) ?? [];
}

describe('siteInputSchema', () => {
  it.each([
    ['a name of 3 characters', { name: 'Alp' }],
    ['a name of 80 characters', { name: 'a'.repeat(80) }],
    ['an altitude of 190 m', { altitudeM: 190 }],
    ['an altitude of 4800 m', { altitudeM: 4800 }],
    ['a position outside the country', { lat: 44.2, lon: 12.1 }],
    ['a landing without orientations', { type: 'landing', orientations: [] }],
  ])('accepts %s', (_description, overrides) => {
    expect(listInvalidFields(overrides)).toEqual([]);
  });

  it.each([
    ['a name of 2 characters after trimming', { name: ' Al ' }, 'name'],
    ['a name of 81 characters', { name: 'a'.repeat(81) }, 'name'],
    ['an altitude of 189 m', { altitudeM: 189 }, 'altitudeM'],
    ['an altitude of 4801 m', { altitudeM: 4801 }, 'altitudeM'],
    ['a fractional altitude', { altitudeM: 1500.5 }, 'altitudeM'],
    ['a latitude of 91°', { lat: 91 }, 'lat'],
    ['a take-off without orientations', { orientations: [] }, 'orientations'],
    ['absent orientations', { orientations: undefined }, 'orientations'],
    ['a landing with linked landings', { type: 'landing', landingSiteIds: ['lehn'] }, 'landingSiteIds'],
    ['restrictions of 2001 characters', { restrictions: 'a'.repeat(2001) }, 'restrictions'],
  ])('rejects %s', (_description, overrides, expectedField) => {
    expect(listInvalidFields(overrides)).toEqual([expectedField]);
  });

  it('reports missing orientations together with a missing altitude', () => {
    expect(listInvalidFields({ altitudeM: NaN, orientations: [] })).toEqual(['altitudeM', 'orientations']);
  });
});
