import { readFileSync } from 'node:fs';

import {
  decodeReadingHistory,
  decodeStations,
  getCompassPoint,
  getPairMeasurement,
  type StationWithReading,
} from '@favonio/domain';
import request from 'supertest';

import { formatMeanAndGust } from '@/utils/formatNumbers';
import { createReplayFetch } from '@dev/recordings/createReplayFetch';
import { createHttpApp } from '@functions/handlers/http/createHttpApp';
import { createStationRouter } from '@functions/handlers/routes/createStationRouter';
import { createStationProviders } from '@functions/providers/createStationProviders';
import { parseMetarFeed } from '@functions/providers/metar/parseMetarFeed';
import { parseOpenWindMapFeed } from '@functions/providers/openWindMap/parseOpenWindMapFeed';
import { createStationIngestion } from '@functions/services/stations/createStationIngestion';
import { createTestProviderContext } from '@tests/support/backend/createTestProviderContext';
import { createTestServiceContext } from '@tests/support/backend/createTestServiceContext';
import { createTestStationPair } from '@tests/support/fixtures/createTestStation';

import { getRecordingPath } from './getRecordingPath';

const RECORDED_AT_MS = Date.parse('2026-11-22T08:02:00Z');

function readRecordedJson(relativePath: string): unknown {
  return JSON.parse(readFileSync(getRecordingPath(`stations/${relativePath}`), 'utf8'));
}

describe('the recorded station feeds, through ingestion and the API', () => {
  const context = createTestServiceContext();
  const app = createHttpApp(context, [createStationRouter(context)]);
  let stations: StationWithReading[] = [];

  function findStation(stationId: string) {
    return stations.find(({ id }) => id === stationId);
  }

  beforeAll(async () => {
    context.clock.setTime(RECORDED_AT_MS);
    const providerContext = createTestProviderContext(createReplayFetch(getRecordingPath()), context.clock);
    await createStationIngestion(context, createStationProviders({ ...providerContext, logger: context.logger }))();
    stations = decodeStations((await request(app).get('/stations').expect(200)).body);
  });

  it('logs no skipped row and no failure', () => {
    expect(context.logger.entries).toEqual([]);
  });

  it.each([
    ['meteoswiss', 157],
    ['slf', 7],
    ['geosphere', 3],
    ['southtyrol', 96],
    ['openwindmap', 8],
    ['metar', 22],
  ])('serves the reporting %s stations', (sourceId, expectedCount) => {
    expect(stations.filter(({ source }) => source === sourceId)).toHaveLength(expectedCount);
  });

  it('measures Zürich/Kloten − Lugano as −3.2 hPa, below the thresholds', () => {
    expect(getPairMeasurement(createTestStationPair(), stations, RECORDED_AT_MS)).toMatchObject({
      differenceHpa: -3.2,
      thresholdLevel: 'none',
      names: { north: 'Zürich', south: 'Lugano' },
    });
  });

  it('reads Interlaken as 9/14 from S', () => {
    const reading = findStation('meteoswiss-INT')?.reading;

    expect(reading && [formatMeanAndGust(reading), getCompassPoint(reading.dirDeg ?? NaN)]).toEqual(['9/14', 'S']);
  });

  it.each([
    ['meteoswiss-UEB', { windKmh: 11.5, gustKmh: 25.9, dirDeg: 168 }],
    ['slf-WFJ2', { windKmh: 8.4, gustKmh: 17.3, dirDeg: 170, tempC: -5.5 }],
    ['geosphere-11126', { windKmh: 18.7, pressureHpa: null, time: Date.parse('2026-11-18T19:00:00Z') }],
    ['southtyrol-83200MS', { windKmh: 1.8, pressureHpa: 1017.3, time: Date.parse('2026-11-21T10:20:00Z') }],
    ['openwindmap-1708', { windKmh: 24.5, gustKmh: 57, dirDeg: 180 }],
    ['metar-LSZS', { windKmh: 1.9, gustKmh: null, dirDeg: null }],
  ])('converts the latest reading of %s', (stationId, expected) => {
    expect(findStation(stationId)?.reading).toMatchObject(expected);
  });

  it("marks Samedan's METAR as a duplicate of the MeteoSwiss station", () => {
    expect(findStation('metar-LSZS')?.duplicateOfId).toBe('meteoswiss-SAM');
  });

  it('has 24 hours of SLF history after one poll', async () => {
    const { body } = await request(app).get('/stations/slf-WFJ2/history');

    expect(decodeReadingHistory(body, 'slf-WFJ2')).toHaveLength(48);
  });
});

describe('further recorded feeds', () => {
  it('drops the demo sensors and placeholder positions of OpenWindMap', () => {
    const { stations = [] } = parseOpenWindMapFeed(readRecordedJson('openwindmap/live_all_2026-10-08.json'));

    expect(stations.length).toBeGreaterThan(100);
    expect(stations.filter(({ name, lat }) => name.includes('démo') || lat < 1)).toEqual([]);
  });

  it('converts all 20 METAR reports of a gusty evening', () => {
    expect(parseMetarFeed(readRecordedJson('metar/metar_2026-11-18.json')).readings).toHaveLength(20);
  });
});
