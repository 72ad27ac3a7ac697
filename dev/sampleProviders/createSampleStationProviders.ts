import { MINUTE_MS, PRESSURE_REDUCTIONS, stationSchema, type Reading } from '@favonio/domain';
import { range } from 'd3-array';
import { z } from 'zod';

import { createReading } from '@functions/providers/stationFeeds/createReading';
import type { StationProvider } from '@functions/providers/StationProvider';

import sampleStationsJson from '../sampleData/stations.json';
import { SAMPLE_CREDIT, type SampleContext } from './SampleContext';

const STEP_MS = 10 * MINUTE_MS;

type StationContext = Pick<SampleContext, 'clock' | 'weather'>;

const sampleStationSchema = stationSchema.omit({ source: true }).extend({
  /** Absent if the station has no barometer. */
  pressure: z.enum(PRESSURE_REDUCTIONS).optional(),
  /** Keeps the latest reading this old, to show the stale state. */
  delayMinutes: z.number().default(0),
  hasDirection: z.boolean().default(true),
});
type SampleStation = z.infer<typeof sampleStationSchema>;

function createSampleReading({ weather }: StationContext, station: SampleStation, time: number): Reading | null {
  const column = weather.getColumn(station, time);
  const surface = column.getSurface(station.altitudeM ?? 0);
  const pressureHpa = station.pressure ? column.seaLevelPressureHpa : null;
  return createReading({
    stationId: station.id,
    time,
    windKmh: surface.windKmh,
    gustKmh: surface.gustKmh,
    dirDeg: station.hasDirection ? surface.dirDeg : null,
    tempC: surface.temperatureC,
    humidityPct: surface.relativeHumidityPct,
    pressureHpa,
    pressureReduction: station.pressure,
    qnhHpa: pressureHpa,
  });
}

function floorToStep(timeMs: number): number {
  return Math.floor(timeMs / STEP_MS) * STEP_MS;
}

/** One source with stations of several real networks, under their real ids. */
export function createSampleStationProviders(context: StationContext): StationProvider[] {
  const source = { id: 'sample', name: SAMPLE_CREDIT.text, credit: SAMPLE_CREDIT };
  const sampleStations = z.array(sampleStationSchema).parse(sampleStationsJson);

  function createReadingsSince(startMs: number): Reading[] {
    return range(floorToStep(startMs), context.clock.getNowMs() + 1, STEP_MS).flatMap((timeMs) =>
      sampleStations.flatMap(
        (station) => createSampleReading(context, station, timeMs - station.delayMinutes * MINUTE_MS) ?? [],
      ),
    );
  }

  return [
    {
      source,
      pollIntervalMs: 2 * MINUTE_MS,
      fetchStations: async () =>
        sampleStations.map((station) => stationSchema.parse({ ...station, source: source.id })),
      fetchFeed: async () => ({ readings: createReadingsSince(context.clock.getNowMs()) }),
      fetchHistory: async ({ startMs }) => createReadingsSince(startMs),
    },
  ];
}
