import { hash } from 'node:crypto';

import { FORECAST_PRODUCTS, isInsideBounds } from '@favonio/domain';

import type { ServiceContext } from '../../BackendDependencies';
import { createModelRunRepository } from '../../repositories/forecastMaps/createModelRunRepository';
import {
  createSiteForecastRepository,
  type SeriesEntry,
} from '../../repositories/forecastMaps/createSiteForecastRepository';
import {
  readSiteChangeToken,
  readSiteLocations,
  type ForecastLocation,
} from '../../repositories/forecastMaps/siteLocationRepository';
import { readStations } from '../../repositories/stations/sourceSnapshotRepository';
import { listSampledTimes, sampleModelRun } from './sampleModelRun';

function listSeriesEntries(locations: ForecastLocation[], seriesByLocation: Map<ForecastLocation, string>) {
  return locations.flatMap((location): SeriesEntry[] => {
    const series = seriesByLocation.get(location);
    return series ? [[location.id, series]] : [];
  });
}

/**
 * Samples the stored Alpine run at every site and station, when the run, a site or the set of station networks has
 * changed. Single stations come and go too often to justify that, so a new one waits for the next run.
 */
export async function updateSiteForecasts({ firestore, logger }: ServiceContext): Promise<void> {
  const runRepository = createModelRunRepository(firestore, 'alps');
  const forecastRepository = createSiteForecastRepository(firestore);
  const manifest = await runRepository.readCurrentManifest();
  if (!manifest) {
    return;
  }
  const { model, credit, runTime } = manifest;
  const stations = await readStations(firestore);
  const stationSources = [...new Set(stations.map((station) => station.source))].sort();
  const version = hash('sha1', JSON.stringify([runTime, await readSiteChangeToken(firestore), stationSources]));
  if ((await forecastRepository.readCurrentVersion())?.version === version) {
    return;
  }

  const sites = await readSiteLocations(firestore);
  const { bounds } = FORECAST_PRODUCTS.alps;
  const coveredLocations = [...sites, ...stations].filter((location) => isInsideBounds(location, bounds));
  const seriesByLocation = await sampleModelRun(runRepository, manifest, coveredLocations);
  await forecastRepository.publishForecasts(
    version,
    { model, credit, runTime, times: listSampledTimes(manifest) },
    { sites: listSeriesEntries(sites, seriesByLocation), stations: listSeriesEntries(stations, seriesByLocation) },
  );
  logger.info('Site forecasts published', { version, locationCount: coveredLocations.length });
}
