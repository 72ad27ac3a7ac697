import { collection, deleteDoc, doc, getDoc, getDocs, query, setDoc, where } from 'firebase/firestore';

import { getAccessResult } from './support/getAccessResult';
import { setUpRulesTest } from './support/setUpRulesTest';

const { getClient, findAllowedActors, adminFirestore } = setUpRulesTest();

const FAVOURITE = { memberId: 'owner', kind: 'site', targetId: 'niesen', createdAt: new Date(0) };
const FAVOURITE_PATH = 'favourites/owner_site_niesen';
const NOTE = { memberId: 'owner', siteId: 'niesen', text: 'Walk ten minutes.', updatedAt: new Date(0) };
const NOTE_PATH = 'siteNotes/owner_niesen';

describe.each([
  ['favourites', FAVOURITE_PATH, FAVOURITE],
  ['siteNotes', NOTE_PATH, NOTE],
])('%s', (collectionName, path, fields) => {
  it('lets only the owner create a document', async () => {
    expect(await findAllowedActors((client) => setDoc(doc(client, path), fields))).toEqual(['owner']);
  });

  it('lets only the owner replay a deletion', async () => {
    expect(await findAllowedActors((client) => deleteDoc(doc(client, path)))).toEqual(['owner']);
  });

  describe('with a stored document', () => {
    beforeEach(() => adminFirestore.doc(path).set(fields));

    it('lets only the owner read it', async () => {
      expect(await findAllowedActors((client) => getDoc(doc(client, path)))).toEqual(['owner']);
    });

    it('lets only the owner query by memberId', async () => {
      const allowedActors = await findAllowedActors((client) =>
        getDocs(query(collection(client, collectionName), where('memberId', '==', 'owner'))),
      );

      expect(allowedActors).toEqual(['owner']);
    });

    it('lets nobody list the whole collection', async () => {
      expect(await findAllowedActors((client) => getDocs(collection(client, collectionName)))).toEqual([]);
    });

    it('lets only the owner replace it under their own memberId', async () => {
      const allowedActors = await findAllowedActors((client, actor) =>
        setDoc(doc(client, path), { ...fields, memberId: actor }),
      );

      expect(allowedActors).toEqual(['owner']);
    });

    it('lets only the owner delete it', async () => {
      expect(await findAllowedActors((client) => deleteDoc(doc(client, path)))).toEqual(['owner']);
    });
  });
});

describe('field validation', () => {
  it.each([
    ['a favourite with a forged memberId', FAVOURITE_PATH, { ...FAVOURITE, memberId: 'admin' }],
    ['a favourite under the id of another member', 'favourites/admin_site_niesen', FAVOURITE],
    ['a favourite with an extra field', FAVOURITE_PATH, { ...FAVOURITE, isPinned: true }],
    ['a favourite of an unknown kind', 'favourites/owner_club_niesen', { ...FAVOURITE, kind: 'club' }],
    ['a favourite whose createdAt is a number', FAVOURITE_PATH, { ...FAVOURITE, createdAt: 0 }],
    ['a favourite with missing fields', FAVOURITE_PATH, { memberId: 'owner' }],
    ['a note with a forged memberId', NOTE_PATH, { ...NOTE, memberId: 'admin' }],
    ['a note under the id of another site', 'siteNotes/owner_niederhorn', NOTE],
    ['a note with an extra field', NOTE_PATH, { ...NOTE, isShared: true }],
    ['a note of 2001 characters', NOTE_PATH, { ...NOTE, text: 'a'.repeat(2001) }],
    ['a blank note', NOTE_PATH, { ...NOTE, text: '   ' }],
  ])('denies %s', async (_description, path, fields) => {
    expect(await getAccessResult(setDoc(doc(getClient('owner'), path), fields))).toBe('denied');
  });
});
