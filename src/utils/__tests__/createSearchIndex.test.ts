import fc from 'fast-check';

import { createSearchIndex } from '../createSearchIndex';

const NAMES = [
  'Zürich / Kloten',
  'Genève',
  "Château-d'Oex",
  'Schynige Platte',
  'Niesen',
  'Niederhorn',
  'Rigi (Staffel)',
];
const searchNames = createSearchIndex(NAMES, (name) => name);

describe('createSearchIndex', () => {
  it.each([
    ['zurich', 'Zürich / Kloten'],
    ['zuerich', 'Zürich / Kloten'],
    ['ZÜRICH', 'Zürich / Kloten'],
    ['zürich/klo', 'Zürich / Kloten'],
    ['geneve', 'Genève'],
    ['oex', "Château-d'Oex"],
    ['staffel', 'Rigi (Staffel)'],
    [' platte  schy ', 'Schynige Platte'],
    ['schinige', 'Schynige Platte'],
  ])('finds %p as %p', (query, expectedName) => {
    expect(searchNames(query)).toEqual([expectedName]);
  });

  it('requires every word of the query', () => {
    expect(searchNames('niesen platte')).toEqual([]);
  });

  it('returns only indexed items for any query', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (query) => {
        expect(NAMES).toEqual(expect.arrayContaining(searchNames(query)));
      }),
      { seed: 1 },
    );
  });
});
