import type { CollectionReference, Firestore, Query, WriteBatch } from 'firebase-admin/firestore';

import type { ColumnError, Fields, PlannedWrite } from '../ImportKind';

export async function readFieldsById(query: Query): Promise<Map<string, Fields>> {
  const { docs } = await query.get();
  return new Map(docs.map((document) => [document.id, document.data()]));
}

export async function readClubIds(firestore: Firestore): Promise<Set<string>> {
  const clubs = await readFieldsById(firestore.collection('clubs'));
  return new Set([...clubs].filter(([, club]) => !club.deletedAt).map(([id]) => id));
}

/** Checks the id, or the list of ids, that a write puts into `columnName`. */
export function findUnknownReferences(
  { changedFields }: PlannedWrite,
  columnName: string,
  target: { entityName: string; ids: { has(id: string): boolean } },
): ColumnError[] {
  return [changedFields[columnName] ?? []]
    .flat()
    .map(String)
    .filter((id) => !target.ids.has(id))
    .map((id) => ({ columnName, cause: `No ${target.entityName} has the id "${id}"` }));
}

/** `create` fails if the app has taken the id since it was read, and `update` leaves all other fields alone. */
export function addDocumentWrite(
  batch: WriteBatch,
  collection: CollectionReference,
  write: PlannedWrite,
  fields: Fields,
): void {
  const document = collection.doc(write.entity.id);
  if (write.isNew) {
    batch.create(document, fields);
  } else {
    batch.update(document, fields);
  }
}
