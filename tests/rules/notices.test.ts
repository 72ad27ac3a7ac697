import { collection, deleteDoc, doc, getDocs, serverTimestamp, setDoc, Timestamp, updateDoc } from 'firebase/firestore';

import { createTestNotice } from '@tests/support/fixtures/createTestSite';

import { getAccessResult } from './support/getAccessResult';
import { setUpRulesTest, type Actor } from './support/setUpRulesTest';
import { createClientFields, storeClubsAndSites, storeSyncedEntity } from './support/syncedDocuments';

const { getClient, adminFirestore } = setUpRulesTest();

beforeEach(() =>
  Promise.all([storeClubsAndSites(adminFirestore), storeSyncedEntity(adminFirestore, 'notices', createTestNotice())]),
);

/** Creates a notice for the site of club-a. */
function createNotice(actor: Actor, overrides: object = {}) {
  const fields = { ...createClientFields(createTestNotice({ createdBy: actor })), ...overrides };
  return getAccessResult(setDoc(doc(getClient(actor), 'notices/new-notice'), fields));
}

function updateNotice(actor: Actor, changes: object) {
  return getAccessResult(
    updateDoc(doc(getClient(actor), 'notices/notice-1'), { updatedAt: serverTimestamp(), ...changes }),
  );
}

describe('access to notices', () => {
  it('lets a guest list them', async () => {
    expect(await getAccessResult(getDocs(collection(getClient('guest'), 'notices')))).toBe('allowed');
  });

  describe.each([
    ['guest', 'denied'],
    ['owner', 'denied'],
    ['otherEditor', 'denied'],
    ['editor', 'allowed'],
    ['admin', 'allowed'],
  ] as const)('as %s', (actor, expectedResult) => {
    it(`creation is ${expectedResult}`, async () => {
      expect(await createNotice(actor)).toBe(expectedResult);
    });

    it(`an update is ${expectedResult}`, async () => {
      expect(await updateNotice(actor, { validTo: '2027-04-15' })).toBe(expectedResult);
    });
  });

  it.each(['editor', 'otherEditor', 'admin'] as const)(
    'denies %s a move to the site of another club',
    async (actor) => {
      expect(await updateNotice(actor, { siteId: 'niesen' })).toBe('denied');
    },
  );

  it('denies an editor whose role was just revoked', async () => {
    await adminFirestore.doc('members/editor').update({ roles: ['member'], editorClubIds: [] });

    expect(await createNotice('editor')).toBe('denied');
  });

  it('lets an editor set deletedAt', async () => {
    expect(await updateNotice('editor', { deletedAt: serverTimestamp() })).toBe('allowed');
  });

  it('denies the removal of the document, which phones would not notice', async () => {
    expect(await getAccessResult(deleteDoc(doc(getClient('editor'), 'notices/notice-1')))).toBe('denied');
  });
});

describe('notice fields', () => {
  it.each([
    ['a single day', { validTo: '2027-04-12' }],
    ['a leap day', { validTo: '2028-02-29' }],
    ['a day and month with leading zeros', { validTo: '2027-08-09' }],
  ])('allow %s', async (_description, overrides) => {
    expect(await createNotice('editor', overrides)).toBe('allowed');
  });

  it.each([
    ['a forged createdBy', { createdBy: 'admin' }],
    ['an unknown site', { siteId: 'unknown-site' }],
    ['blank text', { text: '     ' }],
    ['text of 1001 characters', { text: 'a'.repeat(1001) }],
    ['validTo before validFrom', { validTo: '2027-04-11' }],
    ['a date that does not exist', { validFrom: '2027-02-29' }],
    ['a date in another format', { validTo: '31.12.2027' }],
    ['a client time as updatedAt', { updatedAt: Timestamp.fromMillis(0) }],
    ['an additional field', { isPinned: true }],
  ])('deny %s', async (_description, overrides) => {
    expect(await createNotice('editor', overrides)).toBe('denied');
  });

  it('deny a change of createdBy', async () => {
    expect(await updateNotice('editor', { createdBy: 'editor' })).toBe('denied');
  });
});
