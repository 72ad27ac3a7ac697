import type { Clock, Credit } from '@favonio/domain';

import type { Logger } from '@functions/Logger';

import type { SampleWeather } from '../sampleWeather/SampleWeather';

/** Shown wherever the app credits a source. */
export const SAMPLE_CREDIT: Credit = { text: 'Sample data', url: null };

/** What every sample provider is created from. */
export interface SampleContext {
  clock: Clock;
  logger: Logger;
  weather: SampleWeather;
  /** The loopback server that renders the sample map and its terrain. */
  sampleMapUrl: string;
}
