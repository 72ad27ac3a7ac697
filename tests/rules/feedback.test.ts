import {
  addDoc,
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
  type Firestore,
} from 'firebase/firestore';

import { getAccessResult } from './support/getAccessResult';
import { ACTORS, setUpRulesTest } from './support/setUpRulesTest';

const { getClient, findAllowedActors, adminFirestore } = setUpRulesTest();

const FEEDBACK = {
  submissionId: 'submission-1',
  memberId: 'owner',
  category: 'idea',
  text: 'Please add webcams.',
  appVersion: '1.0.0',
  diagnostics: null,
  status: 'new',
};

function addFeedback(client: Firestore, overrides: object = {}) {
  return addDoc(collection(client, 'feedback'), { ...FEEDBACK, createdAt: serverTimestamp(), ...overrides });
}

describe('creating feedback', () => {
  it('is open to everyone without a memberId', async () => {
    expect(await findAllowedActors((client) => addFeedback(client, { memberId: null }))).toEqual(ACTORS);
  });

  it('accepts a memberId only from that member', async () => {
    expect(await findAllowedActors((client) => addFeedback(client))).toEqual(['owner']);
  });

  it.each([
    [9, 'denied'],
    [10, 'allowed'],
    [2000, 'allowed'],
    [2001, 'denied'],
  ])('with a text of %i characters is %s', async (length, expectedResult) => {
    expect(await getAccessResult(addFeedback(getClient('owner'), { text: 'ü'.repeat(length) }))).toBe(expectedResult);
  });

  it.each([
    ['a text padded with spaces', { text: 'Hello'.padEnd(20) }],
    ['an extra field', { priority: 'high' }],
    ['an unknown category', { category: 'praise' }],
    ['a status other than new', { status: 'done' }],
    ['a client-side createdAt', { createdAt: new Date(0) }],
    ['oversized diagnostics', { diagnostics: 'a'.repeat(1001) }],
    ['an oversized appVersion', { appVersion: '1'.repeat(41) }],
    ['an oversized submissionId', { submissionId: 'a'.repeat(65) }],
  ])('is denied with %s', async (_description, overrides) => {
    expect(await getAccessResult(addFeedback(getClient('owner'), overrides))).toBe('denied');
  });
});

describe('stored feedback', () => {
  beforeEach(async () => {
    await adminFirestore.doc('feedback/by-owner').set(FEEDBACK);
    await adminFirestore.doc('feedback/by-guest').set({ ...FEEDBACK, memberId: null });
  });

  it.each([
    ['feedback/by-owner', ['admin', 'owner']],
    ['feedback/by-guest', ['admin']],
  ])('%s is readable by %j', async (path, expectedActors) => {
    expect(await findAllowedActors((client) => getDoc(doc(client, path)))).toEqual(expectedActors);
  });

  it.each([
    ['feedback/by-owner', ['owner']],
    ['feedback/by-guest', []],
  ])('%s is deletable by %j', async (path, expectedActors) => {
    expect(await findAllowedActors((client) => deleteDoc(doc(client, path)))).toEqual(expectedActors);
  });

  it('is listed only by admins', async () => {
    expect(await findAllowedActors((client) => getDocs(collection(client, 'feedback')))).toEqual(['admin']);
  });

  it('has a status that no client changes', async () => {
    const allowedActors = await findAllowedActors((client) =>
      updateDoc(doc(client, 'feedback/by-owner'), { status: 'done' }),
    );

    expect(allowedActors).toEqual([]);
  });

  it('cannot be overwritten with valid new feedback', async () => {
    const fields = { ...FEEDBACK, memberId: null, createdAt: serverTimestamp() };

    expect(await findAllowedActors((client) => setDoc(doc(client, 'feedback/by-owner'), fields))).toEqual([]);
  });
});
