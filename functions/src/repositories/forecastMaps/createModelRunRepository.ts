import {
  forecastManifestSchema,
  manifestStepSchema,
  type Field,
  type ForecastManifest,
  type ManifestStep,
  type ModelProductId,
} from '@favonio/domain';
import type { Firestore } from 'firebase-admin/firestore';

import { createVersionedChunkRepository } from '../createVersionedChunkRepository';
import { compressField, decompressField } from './fieldCompression';

const STEP_CHUNK_PREFIX = 'step_';

export interface ModelRunRepository {
  readCurrentManifest(): Promise<ForecastManifest | null>;
  readField(runTime: number, time: number, fieldId: string): Promise<Field | null>;
  /** The steps whose fields are all stored. */
  readStoredSteps(runTime: number): Promise<ManifestStep[]>;
  writeStep(runTime: number, time: number, fieldsById: Map<string, Field>): Promise<ManifestStep>;
  /** Makes the run current, keeps the previous run and deletes all others. */
  publishRun(manifest: ForecastManifest): Promise<void>;
}

function getFieldChunkId(time: number, fieldId: string): string {
  return `${fieldId}_${time}`;
}

/** Stores a model's runs as versions, with one chunk for each field of each step. */
export function createModelRunRepository(firestore: Firestore, productId: ModelProductId): ModelRunRepository {
  const chunks = createVersionedChunkRepository(firestore, `${productId}Forecast`, forecastManifestSchema);

  async function readStep(runTime: number, chunkId: string): Promise<ManifestStep> {
    return manifestStepSchema.parse(JSON.parse(String(await chunks.readChunk(String(runTime), chunkId))));
  }

  return {
    readCurrentManifest: async () => (await chunks.readCurrentVersion())?.manifest ?? null,

    async readField(runTime, time, fieldId) {
      const bytes = await chunks.readChunk(String(runTime), getFieldChunkId(time, fieldId));
      return bytes && decompressField(bytes);
    },

    async readStoredSteps(runTime) {
      const chunkIds = await chunks.listChunkIds(String(runTime));
      const stepChunkIds = chunkIds.filter((chunkId) => chunkId.startsWith(STEP_CHUNK_PREFIX));
      return Promise.all(stepChunkIds.map((chunkId) => readStep(runTime, chunkId)));
    },

    async writeStep(runTime, time, fieldsById) {
      const step = { time, fieldIds: [...fieldsById.keys()] };
      const fieldChunks = [...fieldsById].map(([fieldId, field]) => ({
        id: getFieldChunkId(time, fieldId),
        bytes: compressField(field),
      }));
      const stepChunk = { id: `${STEP_CHUNK_PREFIX}${time}`, bytes: Buffer.from(JSON.stringify(step)) };
      // The step's own chunk is written last, so it exists only when all its fields do.
      await chunks.writeChunks(String(runTime), fieldChunks);
      await chunks.writeChunks(String(runTime), [stepChunk]);
      return step;
    },

    publishRun(manifest) {
      const chunkIds = manifest.steps.flatMap((step) => step.fieldIds.map((id) => getFieldChunkId(step.time, id)));
      return chunks.publishVersion(String(manifest.runTime), manifest, chunkIds);
    },
  };
}
