import { gunzipSync, gzipSync } from 'node:zlib';

import { epochMsSchema, stationSourceSchema, stationWithReadingSchema, type StationWithReading } from '@favonio/domain';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

const COLLECTION_NAME = 'stationSources';

const sourceSnapshotSchema = z.object({
  source: stationSourceSchema,
  /** Of co-located stations, the one whose source has the lowest index is preferred. */
  sortIndex: z.int(),
  stations: z.array(stationWithReadingSchema),
  /** The subset of `stations` that the source still lists. */
  listedStationIds: z.array(z.string()),
  stationsFetchedAtMs: epochMsSchema,
  etag: z.string().nullable(),
});

/** One source's stations and latest readings. They share a document, so the API reads one document per source. */
export type SourceSnapshot = z.infer<typeof sourceSnapshotSchema>;

function parseSnapshot(document: DocumentSnapshot): SourceSnapshot {
  return sourceSnapshotSchema.parse(JSON.parse(gunzipSync(document.get('payload')).toString()));
}

/** Parsing fixes the key order, and refuses a snapshot that could not be read back. */
function serialiseSnapshot(snapshot: SourceSnapshot): string {
  return JSON.stringify(sourceSnapshotSchema.parse(snapshot));
}

export function isSameSnapshot(first: SourceSnapshot, second: SourceSnapshot): boolean {
  return serialiseSnapshot(first) === serialiseSnapshot(second);
}

export async function readSourceSnapshot(firestore: Firestore, sourceId: string): Promise<SourceSnapshot | null> {
  const document = await firestore.collection(COLLECTION_NAME).doc(sourceId).get();
  return document.exists ? parseSnapshot(document) : null;
}

export async function readSourceSnapshots(firestore: Firestore): Promise<SourceSnapshot[]> {
  const { docs } = await firestore.collection(COLLECTION_NAME).get();
  return docs.map(parseSnapshot).sort((first, second) => first.sortIndex - second.sortIndex);
}

/** The stations of all sources. Empty before the first ingestion. */
export async function readStations(firestore: Firestore): Promise<StationWithReading[]> {
  return (await readSourceSnapshots(firestore)).flatMap((snapshot) => snapshot.stations);
}

/** Compression keeps a source with thousands of stations under the 1 MiB document limit. */
export async function writeSourceSnapshot(firestore: Firestore, snapshot: SourceSnapshot): Promise<void> {
  const payload = gzipSync(serialiseSnapshot(snapshot));
  await firestore.collection(COLLECTION_NAME).doc(snapshot.source.id).set({ payload });
}
