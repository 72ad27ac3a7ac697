import type { Member } from '@favonio/domain';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, setLogLevel, type Firestore } from 'firebase/firestore';

import { writeMemberRecord } from '@dev/seed/writeMemberRecord';
import { createTestServiceContext } from '@tests/support/backend/createTestServiceContext';
import { createTestMember } from '@tests/support/fixtures/createTestMember';

import { getAccessResult } from './getAccessResult';
import { loadSecurityRules } from './loadSecurityRules';

/** The `auth_time` of every actor's token, in seconds since the Unix epoch. */
export const ACTOR_AUTH_TIME = 1_700_000_000;

/** The owner is last, so that in findAllowedActors the others meet a document before the owner's write changes it. */
export const ACTORS = ['guest', 'otherMember', 'editor', 'otherEditor', 'admin', 'owner'] as const;
export type Actor = (typeof ACTORS)[number];

/** An actor's name is also its member id and uid. */
const ACTOR_MEMBERS: Member[] = [
  createTestMember({ id: 'owner' }),
  createTestMember({ id: 'otherMember' }),
  createTestMember({ id: 'editor', roles: ['member', 'editor'], editorClubIds: ['club-a'] }),
  createTestMember({ id: 'otherEditor', roles: ['member', 'editor'], editorClubIds: ['club-b'] }),
  createTestMember({ id: 'admin', roles: ['member', 'admin'] }),
];

/** Gives the test file an emulator project with firestore.rules. Each test starts with only the actors' records. */
export function setUpRulesTest() {
  const { projectId, firestore: adminFirestore } = createTestServiceContext();
  const emulatorUrl = new URL(`http://${process.env.FIRESTORE_EMULATOR_HOST}`);
  const environment = loadSecurityRules(projectId);
  const clientsByName = new Map<string, Firestore>();
  // The SDK logs each denied write.
  setLogLevel('silent');

  beforeEach(async () => {
    await (await environment).clearFirestore();
    await Promise.all(ACTOR_MEMBERS.map((member) => writeMemberRecord(adminFirestore, member)));
  });

  afterAll(() => Promise.all([...clientsByName.values()].map(({ app }) => deleteApp(app))));

  /** A client SDK instance under the rules. `claims` override those of the actor's token. */
  function getClient(actor: Actor, claims: object = {}): Firestore {
    const appName = `${projectId} ${actor} ${JSON.stringify(claims)}`;
    const existingClient = clientsByName.get(appName);
    if (existingClient) {
      return existingClient;
    }
    const client = getFirestore(initializeApp({ projectId }, appName));
    const mockUserToken = actor === 'guest' ? undefined : { sub: actor, auth_time: ACTOR_AUTH_TIME, ...claims };
    connectFirestoreEmulator(client, emulatorUrl.hostname, Number(emulatorUrl.port), { mockUserToken });
    clientsByName.set(appName, client);
    return client;
  }

  /** Sends a request as each actor in turn. */
  async function findAllowedActors(sendRequest: (client: Firestore, actor: Actor) => Promise<unknown>) {
    const allowedActors: Actor[] = [];
    for (const actor of ACTORS) {
      if ((await getAccessResult(sendRequest(getClient(actor), actor))) === 'allowed') {
        allowedActors.push(actor);
      }
    }
    return allowedActors;
  }

  return { adminFirestore, getClient, findAllowedActors };
}
