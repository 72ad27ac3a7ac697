import { disableNetwork, enableNetwork } from 'firebase/firestore';

import { createFavouriteRepository } from '@/core/models/Favourite/createFavouriteRepository';
import { createFeedbackRepository } from '@/core/models/Feedback/createFeedbackRepository';
import { createSiteNoteRepository } from '@/core/models/SiteNote/createSiteNoteRepository';
import { ConnectionError } from '@/core/services/requestErrors';
import { createMemberContentRepository } from '@functions/repositories/accounts/createMemberContentRepository';
import { setUpRulesTest } from '@tests/rules/support/setUpRulesTest';
import { createTestFavourite, createTestFeedback, createTestSiteNote } from '@tests/support/fixtures/createTestMember';

const { getClient, adminFirestore } = setUpRulesTest();

describe('favourite repository', () => {
  const repository = createFavouriteRepository(getClient('owner'));
  const favourite = createTestFavourite('station', 'meteoswiss-INT', 'owner');

  it('stores one document when a save is replayed', async () => {
    await repository.saveDocument(favourite);
    await repository.saveDocument(favourite);

    expect(await repository.fetchDocuments('owner')).toEqual([favourite]);
  });

  it('accepts a replayed deletion', async () => {
    await repository.saveDocument(favourite);

    await repository.deleteDocument(favourite.id);
    await repository.deleteDocument(favourite.id);

    expect(await repository.fetchDocuments('owner')).toEqual([]);
  });

  it('reports a denial as a RefusedRequestError', async () => {
    const write = repository.saveDocument(createTestFavourite('site', 'niesen', 'otherMember'));

    await expect(write).rejects.toMatchObject({ name: 'RefusedRequestError', reason: 'permissionDenied' });
  });

  it('reports an invalid document id as a RefusedRequestError', async () => {
    const write = repository.saveDocument(createTestFavourite('site', 'a/b', 'owner'));

    await expect(write).rejects.toMatchObject({ name: 'RefusedRequestError', reason: 'invalidRequest' });
  });

  it('rejects an offline read instead of returning an empty list', async () => {
    const client = getClient('otherMember');
    await disableNetwork(client);

    await expect(createFavouriteRepository(client).fetchDocuments('otherMember')).rejects.toThrow(ConnectionError);
  });
});

describe('site note repository', () => {
  it.each(['ä', '🪂'])('stores a note of the maximum length made of "%s"', async (character) => {
    const repository = createSiteNoteRepository(getClient('owner'));
    const note = createTestSiteNote(character.repeat(2000 / character.length), 'niesen', 'owner');

    await repository.saveDocument(note);

    expect(await repository.fetchDocuments('owner')).toEqual([note]);
  });
});

describe('feedback repository', () => {
  const client = getClient('owner');
  const feedback = createTestFeedback({ memberId: 'owner' });

  async function listFeedbackIds(): Promise<string[]> {
    return (await createFeedbackRepository(client).fetchDocuments('owner')).map(({ id }) => id);
  }

  it('adds one document when a save is retried while the first write is pending', async () => {
    const repository = createFeedbackRepository(client);
    await disableNetwork(client);

    const writes = Promise.all([repository.saveDocument(feedback), repository.saveDocument(feedback)]);
    await enableNetwork(client);
    const [storedFeedback] = await writes;

    expect(await listFeedbackIds()).toEqual([storedFeedback.id]);
  });

  it('lets the backend remove the duplicate that a restarted app sends', async () => {
    const original = await createFeedbackRepository(client).saveDocument(feedback);
    await createFeedbackRepository(client).saveDocument(feedback);
    const unrelated = await createFeedbackRepository(client).saveDocument({ ...feedback, id: 'feedback-2' });

    await createMemberContentRepository(adminFirestore).deleteDuplicateFeedback('feedback-1');

    expect(await listFeedbackIds()).toEqual([original.id, unrelated.id].sort());
  });
});
