import {
  decodeReadingHistory,
  encodeReadingTable,
  readingTableSchema,
  type Reading,
  type Station,
} from '@favonio/domain';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';

const COLLECTION_NAME = 'stations';

interface StationHistory {
  station: Station;
  /** Oldest first. */
  readings: Reading[];
}

function parseReadings(document: DocumentSnapshot): Reading[] {
  if (!document.exists) {
    return [];
  }
  return decodeReadingHistory(readingTableSchema.parse(JSON.parse(document.get('historyJson'))), document.id);
}

export async function readStationHistory(firestore: Firestore, stationId: string): Promise<Reading[]> {
  return parseReadings(await firestore.collection(COLLECTION_NAME).doc(stationId).get());
}

/** The readings by station id. `stations` must not be empty. */
export async function readStationHistories(firestore: Firestore, stations: Station[]): Promise<Map<string, Reading[]>> {
  const documents = await firestore.getAll(...stations.map(({ id }) => firestore.collection(COLLECTION_NAME).doc(id)));
  return new Map(documents.map((document) => [document.id, parseReadings(document)]));
}

/** The readings are stored as JSON text, because Firestore refuses nested arrays. */
export async function writeStationHistories(firestore: Firestore, histories: StationHistory[]): Promise<void> {
  const batch = firestore.batch();
  for (const { station, readings } of histories) {
    const { id, name, lat, lon, altitudeM, source } = station;
    const historyJson = JSON.stringify(encodeReadingTable(readings));
    batch.set(firestore.collection(COLLECTION_NAME).doc(id), { name, lat, lon, altitudeM, source, historyJson });
  }
  await batch.commit();
}
