import type { Firestore } from 'firebase-admin/firestore';
import pLimit from 'p-limit';
import { z } from 'zod';

/** Firestore refuses documents over 1 MiB, which includes the document's path and field names. */
export const MAX_CHUNK_BYTES = 1_000_000;
const MAX_CONCURRENT_WRITE_COUNT = 16;

const datasetDocumentSchema = z.object({
  version: z.string(),
  previousVersion: z.string().nullable(),
  /** A string, because Firestore refuses nested arrays. */
  manifestJson: z.string(),
});
const chunkDocumentSchema = z.object({ bytes: z.custom<Buffer>(Buffer.isBuffer) });

export interface Chunk {
  id: string;
  bytes: Uint8Array;
}

export interface PublishedVersion<Manifest> {
  version: string;
  previousVersion: string | null;
  manifest: Manifest;
}

/** Versions and chunk ids are Firestore document ids, so they must not contain a slash. */
export interface VersionedChunkRepository<Manifest> {
  writeChunks(version: string, chunks: Chunk[]): Promise<void>;
  /** Sorted. An interrupted import resumes by skipping these. */
  listChunkIds(version: string): Promise<string[]>;
  /**
   * Makes `version` current, keeps the previous version and deletes all others. Rejects unless each of `chunkIds` is
   * stored. Publishing the current version again replaces only its manifest.
   */
  publishVersion(version: string, manifest: Manifest, chunkIds: string[]): Promise<void>;
  readCurrentVersion(): Promise<PublishedVersion<Manifest> | null>;
  readChunk(version: string, chunkId: string): Promise<Buffer | null>;
}

/** Stores a dataset as `datasets/{datasetId}/versions/{version}/chunks/{chunkId}`. It supports one writer at a time. */
export function createVersionedChunkRepository<Manifest>(
  firestore: Firestore,
  datasetId: string,
  manifestSchema: z.ZodType<Manifest>,
): VersionedChunkRepository<Manifest> {
  const datasetDocument = firestore.collection('datasets').doc(datasetId);
  const versionCollection = datasetDocument.collection('versions');
  const getChunkCollection = (version: string) => versionCollection.doc(version).collection('chunks');
  const limitConcurrency = pLimit(MAX_CONCURRENT_WRITE_COUNT);

  async function readDatasetDocument() {
    const snapshot = await datasetDocument.get();
    return snapshot.exists ? datasetDocumentSchema.parse(snapshot.data()) : null;
  }

  async function writeChunk(version: string, { id, bytes }: Chunk): Promise<void> {
    if (bytes.length > MAX_CHUNK_BYTES) {
      throw new RangeError(`Chunk ${id} of ${datasetId} has ${bytes.length} bytes, the maximum is ${MAX_CHUNK_BYTES}`);
    }
    await getChunkCollection(version)
      .doc(id)
      .set({ bytes: Buffer.from(bytes) });
  }

  async function listChunkIds(version: string): Promise<string[]> {
    const snapshot = await getChunkCollection(version).select().get();
    return snapshot.docs.map((document) => document.id);
  }

  async function deleteVersionsExcept(retainedVersions: (string | null)[]): Promise<void> {
    for (const versionDocument of await versionCollection.listDocuments()) {
      if (!retainedVersions.includes(versionDocument.id)) {
        await firestore.recursiveDelete(versionDocument);
      }
    }
  }

  return {
    listChunkIds,

    async writeChunks(version, chunks) {
      await Promise.all(chunks.map((chunk) => limitConcurrency(() => writeChunk(version, chunk))));
    },

    async publishVersion(version, manifest, chunkIds) {
      const storedIds = new Set(await listChunkIds(version));
      const missingIds = chunkIds.filter((chunkId) => !storedIds.has(chunkId));
      if (missingIds.length > 0) {
        throw new Error(`Version ${version} of ${datasetId} lacks the chunks ${missingIds.join(', ')}`);
      }
      const current = await readDatasetDocument();
      const previousVersion = (current?.version === version ? current.previousVersion : current?.version) ?? null;
      await datasetDocument.set({ version, previousVersion, manifestJson: JSON.stringify(manifest) });
      await deleteVersionsExcept([version, previousVersion]);
    },

    async readCurrentVersion() {
      const current = await readDatasetDocument();
      if (!current) {
        return null;
      }
      const { manifestJson, ...versions } = current;
      return { ...versions, manifest: manifestSchema.parse(JSON.parse(manifestJson)) };
    },

    async readChunk(version, chunkId) {
      const snapshot = await getChunkCollection(version).doc(chunkId).get();
      return snapshot.exists ? chunkDocumentSchema.parse(snapshot.data()).bytes : null;
    },
  };
}
