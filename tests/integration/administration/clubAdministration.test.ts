import { storeSyncedEntity } from '@tests/rules/support/syncedDocuments';
import { invokeCallable } from '@tests/support/backend/invokeCallable';
import { createTestClub, createTestSite } from '@tests/support/fixtures/createTestSite';

import { AS_ADMIN, setUpAdministration } from './setUpAdministration';

async function setUpClub() {
  const { firestore, callables } = await setUpAdministration();
  await storeSyncedEntity(firestore, 'clubs', createTestClub());
  return {
    firestore,
    readDocument: async (path: string) => (await firestore.doc(path).get()).data(),
    setEditorRole: (request: object) => invokeCallable(callables.setEditorRole, request, AS_ADMIN),
    deleteClub: () => invokeCallable(callables.deleteClub, { clubId: 'club-a' }, AS_ADMIN),
  };
}

describe('every administration callable', () => {
  it.each([
    ['a guest', {}, 'unauthenticated'],
    ['an editor', { claims: { uid: 'mira' } }, 'permission-denied'],
  ])('refuses %s', async (_description, callOptions, code) => {
    const { callables } = await setUpAdministration();

    for (const callable of Object.values(callables)) {
      await expect(invokeCallable<Promise<unknown>>(callable, {}, callOptions)).rejects.toMatchObject({ code });
    }
  });
});

describe('setEditorRole', () => {
  it('grants the role and keeps the other roles', async () => {
    const { setEditorRole, readDocument } = await setUpClub();

    await setEditorRole({ memberId: 'admin', clubId: 'club-a', isEditor: true });

    expect(await readDocument('members/admin')).toMatchObject({
      roles: ['member', 'editor', 'admin'],
      editorClubIds: ['club-a'],
    });
  });

  it('revokes the role', async () => {
    const { setEditorRole, readDocument } = await setUpClub();

    await setEditorRole({ memberId: 'mira', clubId: 'club-a', isEditor: false });

    expect(await readDocument('members/mira')).toMatchObject({ roles: ['member'], editorClubIds: [] });
  });

  it.each([
    [{ memberId: 'unknown', clubId: 'club-a' }, 'not-found'],
    [{ memberId: 'mira', clubId: 'unknown' }, 'not-found'],
    [{ memberId: 'mira/licences', clubId: 'club-a' }, 'invalid-argument'],
  ])('rejects %j with %s', async (ids, code) => {
    const { setEditorRole } = await setUpClub();

    await expect(setEditorRole({ ...ids, isEditor: true })).rejects.toMatchObject({ code });
  });
});

describe('deleteClub', () => {
  it('marks a club without sites as deleted', async () => {
    const { deleteClub, readDocument } = await setUpClub();

    await deleteClub();

    expect(await readDocument('clubs/club-a')).toHaveProperty('deletedAt');
  });

  it('revokes the roles of its editors', async () => {
    const { deleteClub, readDocument } = await setUpClub();

    await deleteClub();

    expect(await readDocument('members/mira')).toMatchObject({ roles: ['member'], editorClubIds: [] });
  });

  it('succeeds when it is repeated', async () => {
    const { deleteClub } = await setUpClub();
    await deleteClub();

    await expect(deleteClub()).resolves.toBeUndefined();
  });

  it.each(['open', 'retired'] as const)('keeps a club whose site is %s', async (status) => {
    const { firestore, deleteClub, readDocument } = await setUpClub();
    await storeSyncedEntity(firestore, 'sites', createTestSite({ status }));

    await expect(deleteClub()).rejects.toMatchObject({ code: 'invalid-argument' });
    expect(await readDocument('clubs/club-a')).not.toHaveProperty('deletedAt');
  });
});
