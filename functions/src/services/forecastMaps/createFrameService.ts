import {
  encodeField,
  FORECAST_LAYERS,
  getFramePath,
  HOUR_MS,
  SECOND_MS,
  type Field,
  type ForecastLayer,
  type ForecastManifest,
  type ForecastProductId,
  type FrameAddress,
  type FrameFileName,
} from '@favonio/domain';
import pLimit from 'p-limit';

import type { ServiceContext } from '../../BackendDependencies';
import { createModelRunRepository } from '../../repositories/forecastMaps/createModelRunRepository';
import { createRadarRepository } from '../../repositories/forecastMaps/createRadarRepository';
import { createMemoryCache } from '../createMemoryCache';
import { ServiceError } from '../ServiceError';
import { renderFieldImage } from './rendering/renderFieldImage';
import { traceIsolines } from './rendering/traceIsolines';

const MANIFEST_CACHE = { timeToLiveMs: 30 * SECOND_MS, maxEntryCount: 3 };
/** A phone requests both files of a frame at once, and they share one read. */
const FIELD_CACHE = { timeToLiveMs: 30 * SECOND_MS, maxEntryCount: 50 };
/** Holds every file of the current runs. */
const FILE_CACHE = { timeToLiveMs: 6 * HOUR_MS, maxEntryCount: 1800 };
/** A rendering holds about 20 MB until it ends. */
const MAX_CONCURRENT_RENDERING_COUNT = 4;

interface FrameService {
  getManifest(productId: ForecastProductId): Promise<ForecastManifest>;
  getFrameFile(address: FrameAddress, fileName: FrameFileName): Promise<Uint8Array | string>;
}

async function renderFrameFile(layer: ForecastLayer, field: Field, fileName: FrameFileName) {
  if (fileName === 'values.bin') {
    return encodeField(field);
  }
  if (fileName === 'image.png' && layer.type === 'image') {
    return renderFieldImage(layer, field);
  }
  if (fileName === 'isolines.json' && layer.type === 'isolines') {
    return JSON.stringify(traceIsolines(layer, field));
  }
  throw new ServiceError('notFound', `A layer of type ${layer.type} has no ${fileName}`);
}

/** Renders each frame file from its stored field on the first request, and caches it in memory. */
export function createFrameService({ clock, firestore }: ServiceContext): FrameService {
  const manifestCache = createMemoryCache<ForecastManifest>({ clock, ...MANIFEST_CACHE });
  const fieldCache = createMemoryCache<Field>({ clock, ...FIELD_CACHE });
  const fileCache = createMemoryCache<Uint8Array | string>({ clock, ...FILE_CACHE });
  const limitConcurrency = pLimit(MAX_CONCURRENT_RENDERING_COUNT);
  const radarRepository = createRadarRepository(firestore);

  async function readManifest(productId: ForecastProductId): Promise<ForecastManifest> {
    const manifest =
      productId === 'radar'
        ? (await radarRepository.readWindow()).manifest
        : await createModelRunRepository(firestore, productId).readCurrentManifest();
    if (!manifest) {
      throw new ServiceError('unavailable', `No run of productId=${productId} has been ingested`);
    }
    return manifest;
  }

  async function readField({ layerId, runTime, time }: FrameAddress): Promise<Field> {
    const { productId, fieldId } = FORECAST_LAYERS[layerId];
    const field =
      productId === 'radar'
        ? await radarRepository.readField(time)
        : await createModelRunRepository(firestore, productId).readField(runTime, time, fieldId);
    if (!field) {
      throw new ServiceError('notFound', `No frame exists for layerId=${layerId}, runTime=${runTime}, time=${time}`);
    }
    return field;
  }

  return {
    getManifest: (productId) => manifestCache.getOrLoad(productId, () => readManifest(productId)),

    getFrameFile: (address, fileName) =>
      fileCache.getOrLoad(getFramePath(address, fileName), async () => {
        const field = await fieldCache.getOrLoad(getFramePath(address, 'values.bin'), () => readField(address));
        return limitConcurrency(() => renderFrameFile(FORECAST_LAYERS[address.layerId], field, fileName));
      }),
  };
}
