import { FirebaseError } from 'firebase/app';
import {
  collection,
  getDocsFromServer,
  onSnapshot,
  orderBy,
  query,
  Timestamp,
  where,
  type Firestore,
  type QuerySnapshot,
} from 'firebase/firestore';
import type { z } from 'zod';

import { ConnectionError } from '../services/requestErrors';
import { runWithTimeout } from '../services/requestTimeout';
import type { CollectionChanges, SyncedCollection } from './SyncedCollection';

/** Keeps the full precision of `updatedAt`, and sorts chronologically as a string. */
function formatCursor({ seconds, nanoseconds }: Timestamp): string {
  return `${String(seconds).padStart(12, '0')}.${String(nanoseconds).padStart(9, '0')}`;
}

function parseCursor(cursor = '0.0'): Timestamp {
  const [seconds, nanoseconds] = cursor.split('.');
  return new Timestamp(Number(seconds), Number(nanoseconds));
}

/** Applies the request timeout to a Firestore read or write, and reports a missing connection as a ConnectionError. */
export async function runFirestoreRequest<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
  try {
    return await runWithTimeout(sendRequest);
  } catch (error) {
    if (error instanceof FirebaseError && error.code === 'unavailable') {
      throw new ConnectionError('Firestore is unavailable', { cause: error });
    }
    throw error;
  }
}

export function createSyncedCollectionRepository<Entity>(
  firestore: Firestore,
  collectionName: string,
  schema: z.ZodType<Entity>,
): SyncedCollection<Entity> {
  function createChangeQuery(cursor: string | undefined) {
    return query(
      collection(firestore, collectionName),
      where('updatedAt', '>', parseCursor(cursor)),
      orderBy('updatedAt'),
    );
  }

  function parseChanges(snapshot: QuerySnapshot): CollectionChanges<Entity> {
    const changes: CollectionChanges<Entity> = { updated: [], deletedIds: [], cursor: undefined };
    for (const document of snapshot.docs.filter(({ metadata }) => !metadata.hasPendingWrites)) {
      const { updatedAt, deletedAt, ...fields } = document.data();
      const parsed = schema.safeParse({ ...fields, id: document.id, updatedAt: updatedAt.toMillis() });
      changes.cursor = formatCursor(updatedAt);
      if (deletedAt) {
        changes.deletedIds.push(document.id);
      } else if (parsed.success) {
        changes.updated.push(parsed.data);
      } else {
        console.warn(`Skipped the invalid document ${collectionName}/${document.id}`, parsed.error.message);
      }
    }
    // A pending local write hides the server's version of its document, so the cursor must not pass it.
    return snapshot.metadata.hasPendingWrites ? { ...changes, cursor: undefined } : changes;
  }

  return {
    async fetchChanges(cursor) {
      // Offline, getDocs would succeed with an empty result.
      return parseChanges(await runFirestoreRequest(() => getDocsFromServer(createChangeQuery(cursor))));
    },

    subscribeToChanges(cursor, listener) {
      return onSnapshot(
        createChangeQuery(cursor),
        { includeMetadataChanges: true },
        (snapshot) => {
          if (!snapshot.metadata.fromCache && !snapshot.empty) {
            listener(parseChanges(snapshot));
          }
        },
        (error) => console.warn(`The listener on ${collectionName} stopped; polling continues`, error),
      );
    },
  };
}
