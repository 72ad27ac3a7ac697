import { SECOND_MS } from '@favonio/domain';
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc, type Firestore } from 'firebase/firestore';

import { getAccessResult } from './support/getAccessResult';
import { ACTOR_AUTH_TIME, setUpRulesTest } from './support/setUpRulesTest';

const { getClient, findAllowedActors, adminFirestore } = setUpRulesTest();

describe.each([
  ['members', 'members/owner'],
  ['licences', 'licences/first'],
])('%s', (collectionName, path) => {
  beforeEach(() => adminFirestore.doc('licences/first').set({ memberId: 'owner', level: 'student' }));

  it('lets only the member read their document', async () => {
    expect(await findAllowedActors((client) => getDoc(doc(client, path)))).toEqual(['owner']);
  });

  it.each<[string, (client: Firestore) => Promise<unknown>]>([
    ['list', (client) => getDocs(collection(client, collectionName))],
    ['create', (client) => setDoc(doc(client, collectionName, 'new'), { memberId: 'owner' })],
    ['update', (client) => updateDoc(doc(client, path), { validUntil: '2099-12-31' })],
    ['delete', (client) => deleteDoc(doc(client, path))],
  ])('lets nobody %s documents', async (_operation, sendRequest) => {
    expect(await findAllowedActors(sendRequest)).toEqual([]);
  });
});

describe("an actor's own member document", () => {
  it.each([
    { roles: ['member', 'editor', 'admin'] },
    { editorClubIds: ['club-a', 'club-b'] },
    { membershipStatus: 'active' },
    { sessionsValidFrom: new Date(0) },
  ])('denies the update %j', async (changes) => {
    expect(await findAllowedActors((client, actor) => updateDoc(doc(client, 'members', actor), changes))).toEqual([]);
  });
});

describe('sessions after an account deletion', () => {
  const deletionTime = ACTOR_AUTH_TIME + 1;
  const laterClaims = { auth_time: deletionTime, codeVerifiedAt: deletionTime };

  it.each([
    ['an earlier token', null, {}, 'denied'],
    ['a later token before the next sign-in', null, laterClaims, 'denied'],
    ['an earlier token after the next sign-in', 'admin', {}, 'denied'],
    ['an earlier custom token exchanged later', 'admin', { ...laterClaims, codeVerifiedAt: ACTOR_AUTH_TIME }, 'denied'],
    ['the token of the next sign-in', 'admin', laterClaims, 'allowed'],
  ])('treat %s (authSubject %s, claims %j) as %s', async (_description, authSubject, claims, expectedResult) => {
    const sessionsValidFrom = new Date(deletionTime * SECOND_MS);
    await adminFirestore.doc('members/admin').update({ authSubject, sessionsValidFrom });
    const client = getClient('admin', claims);
    const note = { memberId: 'admin', siteId: 'niesen', text: 'Note', updatedAt: new Date(0) };

    const results = await Promise.all([
      getAccessResult(getDoc(doc(client, 'members/admin'))),
      getAccessResult(setDoc(doc(client, 'siteNotes/admin_niesen'), note)),
      getAccessResult(getDocs(collection(client, 'feedback'))),
    ]);

    expect(results).toEqual([expectedResult, expectedResult, expectedResult]);
  });
});
