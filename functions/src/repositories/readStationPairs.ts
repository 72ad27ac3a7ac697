import { stationPairSchema, type StationPair } from '@favonio/domain';
import type { Firestore } from 'firebase-admin/firestore';

/** The pairs that are not deleted, by ascending `sortIndex`. */
export async function readStationPairs(firestore: Firestore): Promise<StationPair[]> {
  const { docs } = await firestore.collection('stationPairs').orderBy('sortIndex').get();
  return docs
    .filter((document) => !document.get('deletedAt'))
    .map((document) => stationPairSchema.parse({ ...document.data(), id: document.id }));
}
