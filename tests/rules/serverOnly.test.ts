import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';

import { setUpRulesTest } from './support/setUpRulesTest';

const { findAllowedActors, adminFirestore } = setUpRulesTest();

const FIELDS = { memberId: 'owner' };

describe('server-only and unknown collections', () => {
  it.each(['memberContacts', 'signInChallenges', 'signInRateLimits', 'members/owner/private', 'unknownCollection'])(
    '%s denies every operation to every actor',
    async (collectionPath) => {
      const path = `${collectionPath}/owner`;
      await adminFirestore.doc(path).set(FIELDS);

      const allowedActors = {
        get: await findAllowedActors((client) => getDoc(doc(client, path))),
        list: await findAllowedActors((client) => getDocs(collection(client, collectionPath))),
        create: await findAllowedActors((client) => setDoc(doc(client, collectionPath, 'new'), FIELDS)),
        update: await findAllowedActors((client) => updateDoc(doc(client, path), FIELDS)),
        delete: await findAllowedActors((client) => deleteDoc(doc(client, path))),
      };

      expect(allowedActors).toEqual({ get: [], list: [], create: [], update: [], delete: [] });
    },
  );
});
