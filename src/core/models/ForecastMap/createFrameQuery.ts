import {
  decodeField,
  FORECAST_LAYERS,
  getFramePath,
  isolinesSchema,
  type Field,
  type ForecastLayerId,
  type ForecastManifest,
  type ForecastRun,
  type FrameAddress,
  type FrameFileName,
  type Isolines,
} from '@favonio/domain';

import type { CachedQuery } from '@/core/cache/CachedQuery';
import type { Download, DownloadCache } from '@/core/cache/createDownloadCache';

type LayerDrawing = { type: 'image'; imageUri: string } | { type: 'isolines'; isolines: Isolines };

export interface FrameLayer {
  layerId: ForecastLayerId;
  field: Field;
  drawing: LayerDrawing;
}

/** The selected layers at one time. They load together, so that the map never mixes two times. */
export interface Frame {
  run: ForecastRun;
  time: number;
  layers: FrameLayer[];
  /** The selected layers that the run lacks at this time. */
  missingLayerIds: ForecastLayerId[];
}

function createDownload(address: FrameAddress, fileName: FrameFileName): Download {
  return { category: 'frames', path: getFramePath(address, fileName) };
}

async function loadDrawing(downloads: DownloadCache, address: FrameAddress): Promise<LayerDrawing> {
  if (FORECAST_LAYERS[address.layerId].type === 'image') {
    return { type: 'image', imageUri: await downloads.loadUri(createDownload(address, 'image.png')) };
  }
  const parseIsolines = (json: string) => isolinesSchema.parse(JSON.parse(json));
  const isolines = await downloads.loadText(createDownload(address, 'isolines.json'), parseIsolines);
  return { type: 'isolines', isolines };
}

async function loadLayer(downloads: DownloadCache, address: FrameAddress): Promise<FrameLayer> {
  const [field, drawing] = await Promise.all([
    downloads.loadBytes(createDownload(address, 'values.bin'), decodeField),
    loadDrawing(downloads, address),
  ]);
  return { layerId: address.layerId, field, drawing };
}

export function createFrameQuery(
  { steps, ...run }: ForecastManifest,
  layerIds: ForecastLayerId[],
  time: number,
): CachedQuery<Frame> {
  return {
    key: ['forecastFrame', run.runTime, time, ...layerIds],
    retention: 'memory',
    refreshIntervalMs: Infinity,
    async loadValue({ downloads }) {
      const fieldIds = steps.find((step) => step.time === time)?.fieldIds ?? [];
      const isAvailable = (layerId: ForecastLayerId) => fieldIds.includes(FORECAST_LAYERS[layerId].fieldId);
      const layers = await Promise.all(
        layerIds.filter(isAvailable).map((layerId) => loadLayer(downloads, { layerId, runTime: run.runTime, time })),
      );
      return { value: { run, time, layers, missingLayerIds: layerIds.filter((layerId) => !isAvailable(layerId)) } };
    },
  };
}
