import { createTestClub } from '@tests/support/fixtures/createTestSite';

import { clubInputSchema } from '../club';

describe('clubInputSchema', () => {
  it.each([
    [null, true],
    ['https://club.example', true],
    ['http://club.example', false],
    ['club.example', false],
    ['https://club .example', false],
    ['https://', false],
  ])('for websiteUrl %s has validity %s', (websiteUrl, expectedValidity) => {
    expect(clubInputSchema.safeParse(createTestClub({ websiteUrl })).success).toBe(expectedValidity);
  });

  it('rejects a name of 2 characters', () => {
    expect(clubInputSchema.safeParse(createTestClub({ name: 'GC' })).success).toBe(false);
  });
});
