import fc from 'fast-check';

import { createMemberSearchTerms, splitSearchWords } from '../searchTerms';

describe('splitSearchWords', () => {
  it.each([
    ['  Zürcher,  Léa ', ['zurcher', 'lea']],
    ['Jean-Luc D’Amico', ['jean', 'luc', 'd', 'amico']],
    ['48 213', ['48213']],
    [' - ', []],
  ])('splits "%s"', (text, expectedWords) => {
    expect(splitSearchWords(text)).toEqual(expectedWords);
  });
});

describe('createMemberSearchTerms', () => {
  it('lists each prefix once, and the number with and without leading zeros', () => {
    const terms = createMemberSearchTerms({ firstName: 'Léa', lastName: 'Li', memberNo: '042' });

    expect(terms).toEqual(['l', 'le', 'lea', 'li', '0', '04', '042', '4', '42']);
  });

  it('contains every search word of any last name', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', maxLength: 80, size: 'max' }), (lastName) => {
        const terms = createMemberSearchTerms({ firstName: 'Mira', lastName, memberNo: '1' });

        expect(terms).toEqual(expect.arrayContaining(splitSearchWords(lastName)));
      }),
    );
  });
});
