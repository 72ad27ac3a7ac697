import { forecastManifestSchema, type Field } from '@favonio/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { compressField, decompressField } from './fieldCompression';

const radarWindowSchema = z.object({
  manifest: forecastManifestSchema.nullable(),
  /** The provider prohibits downloading one file repeatedly. */
  damagedFileNames: z.array(z.string()),
});
type RadarWindow = z.infer<typeof radarWindowSchema>;

interface RadarRepository {
  readWindow(): Promise<RadarWindow>;
  writeWindow(window: RadarWindow): Promise<void>;
  readField(time: number): Promise<Field | null>;
  writeField(time: number, field: Field): Promise<void>;
  deleteFieldsBefore(time: number): Promise<void>;
}

/** Stores the sliding window of radar frames: one document for each frame, and one that lists them. */
export function createRadarRepository(firestore: Firestore): RadarRepository {
  const windowDocument = firestore.collection('radarWindows').doc('current');
  const frameCollection = firestore.collection('radarFrames');

  return {
    async readWindow() {
      const snapshot = await windowDocument.get();
      return snapshot.exists ? radarWindowSchema.parse(snapshot.data()) : { manifest: null, damagedFileNames: [] };
    },

    async writeWindow(window) {
      await windowDocument.set(window);
    },

    async readField(time) {
      const bytes: unknown = (await frameCollection.doc(String(time)).get()).get('bytes');
      return Buffer.isBuffer(bytes) ? decompressField(bytes) : null;
    },

    async writeField(time, field) {
      await frameCollection.doc(String(time)).set({ bytes: compressField(field) });
    },

    async deleteFieldsBefore(time) {
      const documents = await frameCollection.listDocuments();
      await Promise.all(documents.filter(({ id }) => Number(id) < time).map((document) => document.delete()));
    },
  };
}
