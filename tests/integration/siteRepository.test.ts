import { disableNetwork, enableNetwork } from 'firebase/firestore';

import { createSiteRepository } from '@/core/models/Site/createSiteRepository';
import { setUpRulesTest } from '@tests/rules/support/setUpRulesTest';
import { storeClubsAndSites } from '@tests/rules/support/syncedDocuments';
import { createTestSite } from '@tests/support/fixtures/createTestSite';

const { getClient, adminFirestore } = setUpRulesTest();

const repository = createSiteRepository(getClient('editor'));
const closedSite = createTestSite({ status: 'closed', revision: 2, updatedBy: 'editor' });

async function readSite(siteId: string) {
  return (await adminFirestore.doc(`sites/${siteId}`).get()).data();
}

beforeEach(() => storeClubsAndSites(adminFirestore));

describe('saveDocument', () => {
  it('creates a site under a generated id', async () => {
    const id = repository.createDocumentId();

    await repository.saveDocument(createTestSite({ id, name: 'Amisbühl', updatedBy: 'editor' }));

    expect(await readSite(id)).toMatchObject({ name: 'Amisbühl', revision: 1 });
  });

  it('updates a site to its next revision', async () => {
    await repository.saveDocument(closedSite);

    expect(await readSite('niederhorn')).toMatchObject({ status: 'closed', revision: 2, updatedBy: 'editor' });
  });

  it('reports a conflict and overwrites nothing after a concurrent edit', async () => {
    await adminFirestore.doc('sites/niederhorn').update({ name: 'Niederhorn Süd', revision: 2 });

    await expect(repository.saveDocument(closedSite)).rejects.toMatchObject({
      name: 'SiteConflictError',
      currentSite: { name: 'Niederhorn Süd', revision: 2 },
    });
    expect(await readSite('niederhorn')).toMatchObject({ name: 'Niederhorn Süd', status: 'open' });
  });

  it('reports a refusal, not a conflict, after the role was revoked', async () => {
    await adminFirestore.doc('members/editor').update({ editorClubIds: [] });

    await expect(repository.saveDocument(closedSite)).rejects.toMatchObject({ reason: 'permissionDenied' });
  });

  it.each([
    ['a creation', createTestSite({ id: 'amisbuehl', updatedBy: 'editor' }), 1],
    ['an update', closedSite, 2],
  ])('applies %s once when it is repeated on a hanging connection', async (_description, site, expectedRevision) => {
    await disableNetwork(getClient('editor'));
    const attempts = [repository.saveDocument(site), repository.saveDocument(site)];

    await enableNetwork(getClient('editor'));
    await Promise.all(attempts);

    expect(await readSite(site.id)).toMatchObject({ revision: expectedRevision });
  });
});
