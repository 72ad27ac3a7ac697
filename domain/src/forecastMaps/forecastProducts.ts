import { z } from 'zod';

import { epochMsSchema } from '../common';
import type { Bounds } from '../geometry';
import { forecastRunSchema } from '../meteorology';
import { HOUR_MS, MINUTE_MS } from '../time';

export const FORECAST_PRODUCT_IDS = ['europe', 'alps', 'radar'] as const;
/** A source of frames: one of two weather models, or the radar. */
export type ForecastProductId = (typeof FORECAST_PRODUCT_IDS)[number];
export type ModelProductId = Exclude<ForecastProductId, 'radar'>;

export const RADAR_HISTORY_MS = 2 * HOUR_MS;

interface ForecastProduct {
  bounds: Bounds;
  /** The interval between runs, plus the provider's longest usual delay and time for the ingestion. */
  maxRunAgeMs: number;
}

export const FORECAST_PRODUCTS: Record<ForecastProductId, ForecastProduct> = {
  europe: { bounds: { west: -30, south: 22, east: 40, north: 72 }, maxRunAgeMs: 16 * HOUR_MS },
  alps: { bounds: { west: 4.5, south: 44.5, east: 12, north: 49 }, maxRunAgeMs: 10 * HOUR_MS },
  radar: { bounds: { west: 2.7, south: 43.6, east: 12.5, north: 49.4 }, maxRunAgeMs: 20 * MINUTE_MS },
};

export const manifestStepSchema = z.object({ time: epochMsSchema, fieldIds: z.array(z.string()) });
export type ManifestStep = z.infer<typeof manifestStepSchema>;

/** The frames of a product's current run. The radar's `runTime` is the time of its latest frame. */
export const forecastManifestSchema = forecastRunSchema.extend({
  /** Ascending by time. */
  steps: z.array(manifestStepSchema).min(1),
});
export type ForecastManifest = z.infer<typeof forecastManifestSchema>;
