import { createMemberSearchTerms, type Member, type PageCursor } from '@favonio/domain';
import { range } from 'd3-array';

import { invokeCallable } from '@tests/support/backend/invokeCallable';
import { createTestMember } from '@tests/support/fixtures/createTestMember';

import { AS_ADMIN, setUpAdministration } from './setUpAdministration';

async function setUpSearch(names: Pick<Member, 'firstName' | 'lastName'>[] = []) {
  const { firestore, callables } = await setUpAdministration();
  const batch = firestore.batch();
  names.forEach((name, index) => {
    const { id, ...fields } = createTestMember({ ...name, id: `member-${index}`, memberNo: `7${index}` });
    batch.set(firestore.doc(`members/${id}`), { ...fields, searchTerms: createMemberSearchTerms(fields) });
  });
  await batch.commit();
  return (searchText: string, cursor: PageCursor | null = null) =>
    invokeCallable(callables.findMembers, { searchText, cursor }, AS_ADMIN);
}

describe('findMembers', () => {
  it.each([
    ['', ['mira']],
    ['ZÜRF', ['mira']],
    ['amstutz a', ['admin']],
    ['mira amstutz', []],
    ['48 213', ['mira']],
    ['420', ['admin']],
  ])('for "%s" finds %j', async (searchText, expectedIds) => {
    const findMembers = await setUpSearch();

    expect((await findMembers(searchText)).items.map(({ id }) => id)).toEqual(expectedIds);
  });

  it('returns neither the birth date nor the sign-in link', async () => {
    const findMembers = await setUpSearch();

    expect((await findMembers('mira')).items).toEqual([
      {
        id: 'mira',
        memberNo: '48213',
        firstName: 'Mira',
        lastName: 'Zurfluh',
        clubIds: ['club-a'],
        roles: ['member', 'editor'],
        editorClubIds: ['club-a'],
      },
    ]);
  });

  it.each(['müller', 'hans müller'])('pages through 30 namesakes for "%s"', async (searchText) => {
    const findMembers = await setUpSearch(range(30).map(() => ({ firstName: 'Hans', lastName: 'Müller' })));

    const firstPage = await findMembers(searchText);
    const secondPage = await findMembers(searchText, firstPage.nextCursor);

    expect([firstPage.items.length, secondPage.items.length, secondPage.nextCursor]).toEqual([25, 5, null]);
    expect(new Set([...firstPage.items, ...secondPage.items].map(({ id }) => id)).size).toBe(30);
  });

  it('continues on the next page when the read limit is reached before a match', async () => {
    const namesakes = range(400).map(() => ({ firstName: 'Hans', lastName: 'Müller' }));
    const findMembers = await setUpSearch([...namesakes, { firstName: 'Urs', lastName: 'Müller' }]);

    const firstPage = await findMembers('urs müller');
    const secondPage = await findMembers('urs müller', firstPage.nextCursor);

    expect([firstPage.items, secondPage.items]).toMatchObject([[], [{ firstName: 'Urs' }]]);
  });

  it('rejects a search text of 81 characters', async () => {
    const findMembers = await setUpSearch();

    await expect(findMembers('a'.repeat(81))).rejects.toMatchObject({ code: 'invalid-argument' });
  });
});
