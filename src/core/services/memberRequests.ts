import { FirebaseError } from 'firebase/app';
import {
  getDocsFromServer,
  query,
  Timestamp,
  where,
  type CollectionReference,
  type DocumentSnapshot,
} from 'firebase/firestore';
import type { z } from 'zod';

import { runFirestoreRequest } from '../cache/createSyncedCollectionRepository';
import { RefusedRequestError, type RefusalReason } from './RefusedRequestError';

const REFUSAL_REASON_BY_CODE: Partial<Record<string, RefusalReason>> = {
  'permission-denied': 'permissionDenied',
  'invalid-argument': 'invalidRequest',
};

/** runFirestoreRequest that also reports a denial by the security rules, or invalid data, as a RefusedRequestError. */
export async function runMemberRequest<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
  try {
    return await runFirestoreRequest(sendRequest);
  } catch (error) {
    const reason = error instanceof FirebaseError ? REFUSAL_REASON_BY_CODE[error.code] : undefined;
    throw reason ? new RefusedRequestError(reason, { cause: error }) : error;
  }
}

/** Adds the id, and converts each timestamp to milliseconds. */
export function parseDocument<Entity>(snapshot: DocumentSnapshot, schema: z.ZodType<Entity>): Entity {
  const fields = Object.entries(snapshot.data({ serverTimestamps: 'estimate' }) ?? {}).map(([name, value]) => [
    name,
    value instanceof Timestamp ? value.toMillis() : value,
  ]);
  return schema.parse({ ...Object.fromEntries(fields), id: snapshot.id });
}

export async function fetchMemberDocuments<Entity>(
  documents: CollectionReference,
  memberId: string,
  schema: z.ZodType<Entity>,
): Promise<Entity[]> {
  // Offline, getDocs would succeed with an empty result.
  const snapshot = await runMemberRequest(() => getDocsFromServer(query(documents, where('memberId', '==', memberId))));
  return snapshot.docs.map((document) => parseDocument(document, schema));
}
