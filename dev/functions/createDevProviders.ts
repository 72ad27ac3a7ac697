import type { Clock } from '@favonio/domain';

import type { Logger } from '@functions/Logger';
import { createProviders, type Providers } from '@functions/providers/createProviders';

import { createReplayFetch } from '../recordings/createReplayFetch';
import { createSampleProviders } from '../sampleProviders/createSampleProviders';
import { createSampleWeather } from '../sampleWeather/createSampleWeather';
import type { StackSettings } from '../stack/StackSettings';
import { getSampleMapUrl } from '../stackAddresses';

export function createDevProviders(settings: StackSettings, clock: Clock, logger: Logger): Providers {
  const { dataSource } = settings;
  if (dataSource.type === 'live') {
    return createProviders({ fetch, clock, logger, environment: process.env });
  }

  const sampleProviders = createSampleProviders({
    clock,
    logger,
    weather: createSampleWeather(settings.startTimeMs),
    sampleMapUrl: getSampleMapUrl(settings),
  });
  if (dataSource.type === 'samples') {
    return sampleProviders;
  }

  const replayFetch = createReplayFetch(dataSource.directory);
  const replayedProviders = createProviders({ fetch: replayFetch, clock, logger, environment: {} });
  const { stations, airspace, obstacles, terrain, tiles } = replayedProviders;
  return { ...sampleProviders, stations, airspace, obstacles, terrain, tiles };
}
