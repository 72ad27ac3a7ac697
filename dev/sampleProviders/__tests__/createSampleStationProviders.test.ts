import { DAY_MS, getPairMeasurement, getReadingState, stationPairSchema } from '@favonio/domain';

import defaults from '../../../scripts/imports/defaults.json';
import { FakeClock, TEST_NOW_MS } from '../../fakes/FakeClock';
import { createSampleWeather } from '../../sampleWeather/createSampleWeather';
import { createSampleStationProviders } from '../createSampleStationProviders';

const [provider] = createSampleStationProviders({ clock: new FakeClock(), weather: createSampleWeather(TEST_NOW_MS) });

async function fetchStationsWithReadings() {
  const stations = (await provider?.fetchStations?.()) ?? [];
  const feed = await provider?.fetchFeed({ stations, etag: null });
  return stations.map((station) => ({
    ...station,
    reading: feed?.readings.find((reading) => reading.stationId === station.id) ?? null,
  }));
}

describe('sample station provider', () => {
  it('has a current reading for all but one of at least 60 stations', async () => {
    const stations = await fetchStationsWithReadings();

    expect(stations.length).toBeGreaterThanOrEqual(60);
    expect(stations.filter(({ reading }) => getReadingState(reading, TEST_NOW_MS) !== 'current')).toHaveLength(1);
  });

  it.each(defaults.stationPairs)('gives the default pair $label a current difference', async (pair) => {
    const stations = await fetchStationsWithReadings();

    expect(getPairMeasurement(stationPairSchema.parse(pair), stations, TEST_NOW_MS).status).toBe('current');
  });

  it('backfills 24 hours in steps of 10 minutes', async () => {
    const readings = await provider?.fetchHistory?.({ stations: [], startMs: TEST_NOW_MS - DAY_MS });

    expect(readings?.filter((reading) => reading.stationId === 'meteoswiss-INT')).toHaveLength(145);
  });
});
