import { FORECAST_LAYERS, type ForecastLayerId } from './forecastLayers';
import type { ForecastProductId } from './forecastProducts';

/** Every frame has `values.bin`, and one of the other two files according to its layer's type. */
export const FRAME_FILE_NAMES = ['values.bin', 'image.png', 'isolines.json'] as const;
export type FrameFileName = (typeof FRAME_FILE_NAMES)[number];

export interface FrameAddress {
  layerId: ForecastLayerId;
  runTime: number;
  time: number;
}

export function getForecastManifestPath(productId: ForecastProductId): string {
  return `/forecast-maps/${productId}`;
}

/** The content at this path never changes. A radar frame is its own run, so it keeps its path when newer ones arrive. */
export function getFramePath({ layerId, runTime, time }: FrameAddress, fileName: FrameFileName): string {
  const version = FORECAST_LAYERS[layerId].productId === 'radar' ? time : runTime;
  return `/forecast-frames/${layerId}/${version}/${time}/${fileName}`;
}
