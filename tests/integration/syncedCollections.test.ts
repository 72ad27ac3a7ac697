import { EventEmitter, once } from 'node:events';

import { disableNetwork, enableNetwork } from 'firebase/firestore';

import { createNoticeRepository } from '@/core/models/Notice/createNoticeRepository';
import { createStationPairRepository } from '@/core/models/StationPair/createStationPairRepository';
import { ConnectionError } from '@/core/services/requestErrors';
import { setUpRulesTest } from '@tests/rules/support/setUpRulesTest';
import { storeClubsAndSites, storeSyncedEntity } from '@tests/rules/support/syncedDocuments';
import { createTestNotice } from '@tests/support/fixtures/createTestSite';
import { createTestStationPair } from '@tests/support/fixtures/createTestStation';

const { getClient, adminFirestore } = setUpRulesTest();

const editorNotices = createNoticeRepository(getClient('editor'));
const guestNotices = createNoticeRepository(getClient('guest'));
const firstNotice = createTestNotice({ id: 'first', createdBy: 'editor' });
const secondNotice = createTestNotice({ id: 'second', createdBy: 'editor' });

beforeEach(() => storeClubsAndSites(adminFirestore));

afterEach(async () => {
  jest.restoreAllMocks();
  await enableNetwork(getClient('guest'));
});

describe('fetchChanges', () => {
  beforeEach(() => editorNotices.saveDocument(firstNotice));

  it('returns every document without a cursor', async () => {
    expect(await guestNotices.fetchChanges(undefined)).toMatchObject({ updated: [firstNotice], deletedIds: [] });
  });

  it('returns nothing when no document has changed since the cursor', async () => {
    const { cursor } = await guestNotices.fetchChanges(undefined);

    expect(await guestNotices.fetchChanges(cursor)).toEqual({ updated: [], deletedIds: [], cursor: undefined });
  });

  it('returns only the documents written after the cursor', async () => {
    const { cursor } = await guestNotices.fetchChanges(undefined);
    await editorNotices.saveDocument(secondNotice);

    expect((await guestNotices.fetchChanges(cursor)).updated).toEqual([secondNotice]);
  });

  it('reports a deletion', async () => {
    const { cursor } = await guestNotices.fetchChanges(undefined);
    await editorNotices.deleteDocument('first');

    expect(await guestNotices.fetchChanges(cursor)).toMatchObject({ updated: [], deletedIds: ['first'] });
  });

  it('skips and logs an invalid document', async () => {
    const logWarning = jest.spyOn(console, 'warn').mockImplementation();
    await storeSyncedEntity(adminFirestore, 'notices', { ...secondNotice, validTo: 'tomorrow' });

    expect((await guestNotices.fetchChanges(undefined)).updated).toEqual([firstNotice]);
    expect(logWarning).toHaveBeenCalledWith(expect.stringContaining('notices/second'), expect.anything());
  });

  it('rejects offline rather than returning an empty result', async () => {
    await disableNetwork(getClient('guest'));

    await expect(guestNotices.fetchChanges(undefined)).rejects.toThrow(ConnectionError);
  });
});

describe('subscribeToChanges', () => {
  it('delivers a write by another client', async () => {
    await editorNotices.saveDocument(firstNotice);
    const deliveries = new EventEmitter();
    const unsubscribe = guestNotices.subscribeToChanges(undefined, (changes) => deliveries.emit('changes', changes));
    // The emulator can leave a listener unanswered if a write commits while it is being registered.
    await once(deliveries, 'changes');

    const [[changes]] = await Promise.all([once(deliveries, 'changes'), editorNotices.saveDocument(secondNotice)]);
    unsubscribe();

    expect(changes.updated).toEqual([firstNotice, secondNotice]);
  });
});

describe('updateSortIndexes', () => {
  it('keeps the other fields when the caller holds an outdated pair', async () => {
    const pairs = createStationPairRepository(getClient('admin'));
    await pairs.saveDocument(createTestStationPair({ label: 'Current label', sortIndex: 0 }));

    await pairs.updateSortIndexes([createTestStationPair({ label: 'Outdated label', sortIndex: 3 })]);

    expect((await pairs.fetchChanges(undefined)).updated).toMatchObject([{ label: 'Current label', sortIndex: 3 }]);
  });
});
