import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';

import { ACTORS, setUpRulesTest } from './support/setUpRulesTest';

const { findAllowedActors, adminFirestore } = setUpRulesTest();

const FIELDS = { memberId: 'owner' };
const NO_ACCESS = { get: [], list: [], create: [], update: [], delete: [] };

async function findAllowedActorsByOperation(collectionPath: string) {
  const path = `${collectionPath}/owner`;
  await adminFirestore.doc(path).set(FIELDS);
  return {
    get: await findAllowedActors((client) => getDoc(doc(client, path))),
    list: await findAllowedActors((client) => getDocs(collection(client, collectionPath))),
    create: await findAllowedActors((client) => setDoc(doc(client, collectionPath, 'new'), FIELDS)),
    update: await findAllowedActors((client) => updateDoc(doc(client, path), FIELDS)),
    delete: await findAllowedActors((client) => deleteDoc(doc(client, path))),
  };
}

describe('collections that only the server writes', () => {
  it.each([
    'memberContacts',
    'signInChallenges',
    'signInRateLimits',
    'datasets',
    'datasets/airspace/versions/1/chunks',
    'pointForecasts',
    'providerCallCounts',
    'radarFrames',
    'radarWindows',
    'stationSources',
    'members/owner/unknownSubcollection',
    'unknownCollection',
  ])('%s denies every operation to every actor', async (collectionPath) => {
    expect(await findAllowedActorsByOperation(collectionPath)).toEqual(NO_ACCESS);
  });

  it('stations allows every actor to read and none to write', async () => {
    expect(await findAllowedActorsByOperation('stations')).toEqual({ ...NO_ACCESS, get: ACTORS, list: ACTORS });
  });
});
