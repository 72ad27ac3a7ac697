import {
  calculateFoehnHours,
  calculateFoehnIndicator,
  foehnForecastSchema,
  MINUTE_MS,
  type FoehnForecast,
  type FoehnPairForecast,
  type Position,
  type PressureHour,
  type StationPair,
} from '@favonio/domain';

import type { ServiceContext } from '../../BackendDependencies';
import type { PointForecastProvider } from '../../providers/PointForecastProvider';
import { createPointForecastRepository } from '../../repositories/createPointForecastRepository';
import { readStationPairs } from '../../repositories/readStationPairs';
import { readStations } from '../../repositories/stations/sourceSnapshotRepository';
import { createMemoryCache } from '../createMemoryCache';
import { ServiceError } from '../ServiceError';

const DOCUMENT_ID = 'foehn';

interface StationSeries extends Position {
  hours: PressureHour[];
}

function calculateMidpoint(first: Position, second: Position): Position {
  return { lat: (first.lat + second.lat) / 2, lon: (first.lon + second.lon) / 2 };
}

export function createFoehnService({ clock, firestore, logger }: ServiceContext, provider: PointForecastProvider) {
  const repository = createPointForecastRepository(firestore, foehnForecastSchema);
  const memoryCache = createMemoryCache<FoehnForecast>({ clock, timeToLiveMs: MINUTE_MS, maxEntryCount: 1 });

  /** A pair with an unlisted station stays in the forecast, so that the next pair does not become the main one. */
  function createPairForecast(pair: StationPair, seriesByStationId: Map<string, StationSeries>): FoehnPairForecast {
    const north = seriesByStationId.get(pair.northStationId);
    const south = seriesByStationId.get(pair.southStationId);
    const hasStations = north !== undefined && south !== undefined;
    if (!hasStations) {
      logger.warn('A station of the pair is not in the station list', { pairId: pair.id });
    }
    const hours = hasStations ? calculateFoehnHours({ north: north.hours, south: south.hours }) : [];
    return {
      pair,
      midpoint: hasStations ? calculateMidpoint(north, south) : null,
      hours,
      indicator: calculateFoehnIndicator(hours, pair.thresholdsHpa, clock.getNowMs()),
    };
  }

  async function readForecast(): Promise<FoehnForecast> {
    const stored = await repository.readForecast(DOCUMENT_ID);
    if (!stored) {
      throw new ServiceError('unavailable', 'No Föhn forecast has been ingested');
    }
    return stored.forecast;
  }

  return {
    /** Rejects without a write if the provider fails, so the last good forecast stays. */
    async ingestForecast(): Promise<void> {
      const [allPairs, allStations] = await Promise.all([readStationPairs(firestore), readStations(firestore)]);
      const pairs = allPairs.filter((pair) => pair.pairType === 'foehn');
      const stationIds = new Set(pairs.flatMap((pair) => [pair.northStationId, pair.southStationId]));
      const stations = allStations.filter((station) => stationIds.has(station.id));

      const { run, series } = await provider.fetchPressureForecast(stations);
      const seriesByStationId = new Map(
        stations.map(({ id, lat, lon }, stationIndex) => [id, { lat, lon, hours: series[stationIndex] ?? [] }]),
      );
      const forecast = { ...run, pairs: pairs.map((pair) => createPairForecast(pair, seriesByStationId)) };
      await repository.writeForecast(DOCUMENT_ID, { forecast, fetchedAtMs: clock.getNowMs() });
    },

    getForecast(): Promise<FoehnForecast> {
      return memoryCache.getOrLoad(DOCUMENT_ID, readForecast);
    },
  };
}
