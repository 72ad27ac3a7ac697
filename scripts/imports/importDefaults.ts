import { emagramPointSchema, stationPairSchema } from '@favonio/domain';
import { FieldValue, type CollectionReference, type Firestore } from 'firebase-admin/firestore';

import defaults from './defaults.json';

export const DEFAULT_STATION_PAIRS = stationPairSchema.array().parse(defaults.stationPairs);
export const DEFAULT_EMAGRAM_POINTS = emagramPointSchema.array().parse(defaults.emagramPoints);

async function createMissingDocuments(collection: CollectionReference, entities: { id: string }[]): Promise<number> {
  const existingIds = new Set((await collection.select().get()).docs.map((document) => document.id));
  const missingEntities = entities.filter(({ id }) => !existingIds.has(id));
  for (const { id, ...fields } of missingEntities) {
    await collection.doc(id).create({ ...fields, updatedAt: FieldValue.serverTimestamp() });
  }
  return missingEntities.length;
}

/** Returns the number of created documents. Those that an administrator has edited or deleted stay as they are. */
export async function importDefaults(firestore: Firestore): Promise<number> {
  const pairCount = await createMissingDocuments(firestore.collection('stationPairs'), DEFAULT_STATION_PAIRS);
  const pointCount = await createMissingDocuments(firestore.collection('emagramPoints'), DEFAULT_EMAGRAM_POINTS);
  return pairCount + pointCount;
}
