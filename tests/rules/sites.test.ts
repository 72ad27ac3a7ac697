import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  getDocs,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
} from 'firebase/firestore';

import { createTestSite } from '@tests/support/fixtures/createTestSite';

import { getAccessResult } from './support/getAccessResult';
import { setUpRulesTest, type Actor } from './support/setUpRulesTest';
import { createClientFields, storeClubsAndSites } from './support/syncedDocuments';

const { getClient, adminFirestore } = setUpRulesTest();

beforeEach(() => storeClubsAndSites(adminFirestore));

function createSite(actor: Actor, overrides: object = {}) {
  const fields = { ...createClientFields(createTestSite({ updatedBy: actor })), ...overrides };
  return getAccessResult(setDoc(doc(getClient(actor), 'sites/new-site'), fields));
}

/** Updates the site of club-a. */
function updateSite(actor: Actor, changes: object) {
  const fields = { revision: 2, updatedAt: serverTimestamp(), updatedBy: actor, ...changes };
  return getAccessResult(updateDoc(doc(getClient(actor), 'sites/niederhorn'), fields));
}

describe('access to sites', () => {
  it('lets a guest list them', async () => {
    expect(await getAccessResult(getDocs(collection(getClient('guest'), 'sites')))).toBe('allowed');
  });

  describe.each([
    ['guest', 'denied'],
    ['owner', 'denied'],
    ['otherEditor', 'denied'],
    ['editor', 'allowed'],
    ['admin', 'allowed'],
  ] as const)('as %s', (actor, expectedResult) => {
    it(`creation is ${expectedResult}`, async () => {
      expect(await createSite(actor)).toBe(expectedResult);
    });

    it(`an update is ${expectedResult}`, async () => {
      expect(await updateSite(actor, { status: 'closed' })).toBe(expectedResult);
    });
  });

  it.each(['editor', 'admin'] as const)('denies deletion to %s', async (actor) => {
    expect(await getAccessResult(deleteDoc(doc(getClient(actor), 'sites/niederhorn')))).toBe('denied');
  });

  it.each([
    ['editor', 'club-b', 'denied'],
    ['otherEditor', 'club-b', 'denied'],
    ['admin', 'unknown-club', 'denied'],
    ['admin', 'club-b', 'allowed'],
  ] as const)('a move by %s to %s is %s', async (actor, clubId, expectedResult) => {
    expect(await updateSite(actor, { clubId })).toBe(expectedResult);
  });

  it('denies a move to an editor of both clubs', async () => {
    await adminFirestore.doc('members/editor').update({ editorClubIds: ['club-a', 'club-b'] });

    expect(await updateSite('editor', { clubId: 'club-b' })).toBe('denied');
  });

  it('denies a new site for a deleted club', async () => {
    await adminFirestore.doc('clubs/club-a').update({ deletedAt: new Date() });

    expect(await createSite('admin')).toBe('denied');
  });

  it.each([
    ['editor', 'denied'],
    ['admin', 'allowed'],
  ] as const)('restoration by %s is %s', async (actor, expectedResult) => {
    await adminFirestore.doc('sites/niederhorn').update({ status: 'retired' });

    expect(await updateSite(actor, { status: 'open' })).toBe(expectedResult);
  });

  it.each([{ editorClubIds: [] }, { roles: ['member'] }])(
    'denies the next write after a revocation sets %j',
    async (revocation) => {
      expect(await updateSite('editor', { status: 'closed' })).toBe('allowed');

      await adminFirestore.doc('members/editor').update(revocation);

      expect(await updateSite('editor', { status: 'open', revision: 3 })).toBe('denied');
    },
  );
});

describe('site fields', () => {
  it.each([
    ['the status retired', { status: 'retired' }],
    ['a name of 80 accented characters', { name: 'ä'.repeat(80) }],
    ['an altitude of 190 m', { altitudeM: 190 }],
    ['an altitude of 4800 m', { altitudeM: 4800 }],
    ['a position outside the country', { lat: 44.2, lon: 12.1 }],
    ['a landing without orientations', { type: 'landing', orientations: [] }],
    ['linked landings', { landingSiteIds: ['lehn', 'hoehematte'] }],
    ['a description of 2000 characters', { description: 'é'.repeat(2000) }],
  ])('allow %s', async (_description, changes) => {
    expect(await updateSite('editor', changes)).toBe('allowed');
  });

  it.each([
    ['a forged updatedBy', { updatedBy: 'admin' }],
    ['a client time as updatedAt', { updatedAt: Timestamp.fromMillis(0) }],
    ['an unchanged revision', { revision: 1 }],
    ['a skipped revision', { revision: 3 }],
    ['a name of 2 characters after trimming', { name: ' Al ' }],
    ['a name of 81 characters', { name: 'a'.repeat(81) }],
    ['an unknown type', { type: 'winch' }],
    ['a latitude of 91°', { lat: 91 }],
    ['a longitude that is text', { lon: '7.7' }],
    ['an altitude of 189 m', { altitudeM: 189 }],
    ['an altitude of 4801 m', { altitudeM: 4801 }],
    ['a fractional altitude', { altitudeM: 1500.5 }],
    ['a take-off without orientations', { orientations: [] }],
    ['an unknown orientation', { orientations: ['NNE'] }],
    ['a repeated orientation', { orientations: ['N', 'N'] }],
    ['a description of 2001 characters', { description: 'a'.repeat(2001) }],
    ['restrictions that are null', { restrictions: null }],
    ['an unknown status', { status: 'hidden' }],
    ['a landing id that is a number', { landingSiteIds: [7] }],
    ['a landing id with a comma', { landingSiteIds: ['a,b'] }],
    ['11 linked landings', { landingSiteIds: [...'abcdefghijk'] }],
    ['a landing with linked landings', { type: 'landing', landingSiteIds: ['lehn'] }],
    ['an additional field', { isFeatured: true }],
    ['a missing field', { description: deleteField() }],
  ])('deny %s', async (_description, changes) => {
    expect(await updateSite('editor', changes)).toBe('denied');
  });

  it.each([{ updatedBy: 'admin' }, { revision: 2 }, { orientations: [] }])(
    'deny a new site with %j',
    async (overrides) => {
      expect(await createSite('editor', overrides)).toBe('denied');
    },
  );
});
