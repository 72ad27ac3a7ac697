import { SECOND_MS } from '@favonio/domain';

import { invokeCallable } from '@tests/support/backend/invokeCallable';

import { setUpAccountTest } from './setUpAccountTest';

const OWNED_COLLECTION_NAMES = ['favourites', 'siteNotes', 'feedback', 'licences'];
const UNAUTHENTICATED_ERROR = { code: 'unauthenticated' };

/** Deletes the account of `mira`, who had one unused code and, like `jonas`, one document in each collection. */
async function setUpDeletedAccount() {
  const setup = await setUpAccountTest();
  const { auth, callables, firestore, requestCode } = setup;
  for (const collectionName of OWNED_COLLECTION_NAMES) {
    await firestore.doc(`${collectionName}/first`).set({ memberId: 'mira' });
    await firestore.doc(`${collectionName}/second`).set({ memberId: 'jonas' });
  }
  await auth.createUser({ uid: 'mira' });
  const unusedAttempt = await requestCode();
  const authTime = Math.floor(Date.now() / SECOND_MS);

  await invokeCallable(callables.deleteAccount, null, { claims: { uid: 'mira', auth_time: authTime } });

  const issueCard = (claims: object) =>
    invokeCallable(callables.issueMembershipCard, null, { claims: { uid: 'mira', ...claims } });
  return { ...setup, unusedAttempt, authTime, issueCard };
}

describe('deleteAccount', () => {
  let setup: Awaited<ReturnType<typeof setUpDeletedAccount>>;

  beforeAll(async () => {
    setup = await setUpDeletedAccount();
  });

  it.each([
    ['favourites', ['jonas']],
    ['siteNotes', ['jonas']],
    ['feedback', [null, 'jonas']],
    ['licences', ['mira', 'jonas']],
  ])('leaves %s with the owners %j', async (collectionName, expectedMemberIds) => {
    const { docs } = await setup.firestore.collection(collectionName).get();

    expect(docs.map((document) => document.get('memberId'))).toEqual(expectedMemberIds);
  });

  it('keeps the membership record without its authSubject', async () => {
    const snapshot = await setup.firestore.doc('members/mira').get();

    expect(snapshot.data()).toMatchObject({ memberNo: '48213', membershipStatus: 'active', authSubject: null });
  });

  it('removes the Auth user', async () => {
    await expect(setup.auth.getUser('mira')).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  it('invalidates an unused code', async () => {
    expect(await setup.verifyCode(setup.unusedAttempt)).toEqual({ status: 'expired' });
  });

  it('refuses even a later token until the member signs in again', async () => {
    await expect(setup.issueCard({ auth_time: setup.authTime + 600 })).rejects.toMatchObject(UNAUTHENTICATED_ERROR);
  });
});

describe('callables after a deletion and a new sign-in', () => {
  let setup: Awaited<ReturnType<typeof setUpDeletedAccount>>;

  beforeAll(async () => {
    setup = await setUpDeletedAccount();
    await setup.verifyCode(await setup.requestCode());
  });

  it('refuse an ID token from before the deletion', async () => {
    await expect(setup.issueCard({ auth_time: setup.authTime })).rejects.toMatchObject(UNAUTHENTICATED_ERROR);
  });

  it('refuse a custom token from before the deletion that was exchanged after it', async () => {
    const claims = { codeVerifiedAt: setup.authTime, auth_time: setup.authTime + 600 };

    await expect(setup.issueCard(claims)).rejects.toMatchObject(UNAUTHENTICATED_ERROR);
  });

  it('accept a token from after the deletion', async () => {
    const claims = { codeVerifiedAt: setup.authTime + 600, auth_time: setup.authTime + 600 };

    expect(await setup.issueCard(claims)).toMatchObject({ membershipStatus: 'active' });
  });
});
