import fc from 'fast-check';

import { createTestSiteNote } from '@tests/support/fixtures/createTestMember';

import { applyMutations, mutationSchema, type Mutation } from '../mutation';

function createNoteMutation(siteId: string, text: string | null): Mutation<'siteNotes'> {
  const document = text === null ? null : createTestSiteNote(text, siteId);
  return { collectionName: 'siteNotes', documentId: `mira_${siteId}`, memberId: 'mira', document };
}

const textArbitrary = fc.string({ unit: 'binary' }).map((text) => `"${text}"`);
const mutationArbitrary = fc
  .tuple(fc.constantFrom('niesen', 'lehn'), fc.option(textArbitrary))
  .map(([siteId, text]) => createNoteMutation(siteId, text));

describe('applyMutations', () => {
  it.each([
    ['adds', 'lehn', 'New', ['Old', 'New']],
    ['replaces', 'niesen', 'New', ['New']],
    ['deletes', 'niesen', null, []],
  ])('%s a document', (_operation, siteId, text, expectedTexts) => {
    const notes = applyMutations([createTestSiteNote('Old', 'niesen')], [createNoteMutation(siteId, text)]);

    expect(notes.map((note) => note.text)).toEqual(expectedTexts);
  });

  it('changes nothing when the last mutation is replayed', () => {
    fc.assert(
      fc.property(fc.array(mutationArbitrary), mutationArbitrary, (mutations, lastMutation) => {
        const notes = applyMutations([], [...mutations, lastMutation]);

        expect(applyMutations(notes, [lastMutation])).toEqual(notes);
      }),
    );
  });
});

describe('mutationSchema', () => {
  it('restores a note with any text from JSON', () => {
    fc.assert(
      fc.property(mutationArbitrary, (mutation) => {
        expect(mutationSchema.parse(JSON.parse(JSON.stringify(mutation)))).toEqual(mutation);
      }),
    );
  });

  it('rejects a document of another collection', () => {
    const mutation = { ...createNoteMutation('niesen', 'Text'), collectionName: 'favourites' };

    expect(mutationSchema.safeParse(mutation).success).toBe(false);
  });
});
