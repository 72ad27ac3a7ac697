import { decodeReadingHistory, decodeStations, MINUTE_MS, type StationWithReading } from '@favonio/domain';
import request from 'supertest';

import { TEST_NOW_MS } from '@dev/fakes/FakeClock';
import { createHttpApp } from '@functions/handlers/http/createHttpApp';
import { createStationRouter } from '@functions/handlers/routes/createStationRouter';
import { ingestSource } from '@functions/services/stations/ingestSource';
import { createTestServiceContext } from '@tests/support/backend/createTestServiceContext';
import { createTestStationProvider } from '@tests/support/backend/createTestStationProvider';
import { createTestReading, createTestStation, TEST_STATION_SOURCE } from '@tests/support/fixtures/createTestStation';

function createApi() {
  const context = createTestServiceContext();
  return {
    client: request(createHttpApp(context, [createStationRouter(context)])),
    /** Also lets the API's memory cache expire. */
    async ingestStations(stations: StationWithReading[], sourceId?: string, sortIndex = 0) {
      await ingestSource(context, createTestStationProvider(stations, sourceId), sortIndex);
      context.clock.advanceTime(MINUTE_MS);
    },
  };
}

async function createApiWithStation() {
  const api = createApi();
  await api.ingestStations([createTestStation()]);
  const { body } = await api.client.get('/stations').expect(200);
  return { ...api, firstBody: body, refreshPath: `/stations?catalogVersion=${body.catalog.version}` };
}

describe('GET /stations', () => {
  it('returns the stations, their readings and the source credits', async () => {
    const { firstBody } = await createApiWithStation();

    expect(decodeStations(firstBody)).toEqual([createTestStation()]);
    expect(firstBody.catalog.sources).toEqual([TEST_STATION_SOURCE]);
  });

  it('returns only compact rows when just the readings changed', async () => {
    const { client, ingestStations, refreshPath } = await createApiWithStation();
    await ingestStations([createTestStation({ reading: { time: TEST_NOW_MS, windKmh: 30.5 } })]);

    const { body } = await client.get(refreshPath);

    expect(body).toEqual({
      latestReadings: { baseTimeMs: TEST_NOW_MS, rows: [[0, 30.5, 22, 180, 14.2, 55, 1014.9, 0, 1016.8]] },
    });
  });

  it('returns the catalog again when a station was added', async () => {
    const { client, ingestStations, refreshPath } = await createApiWithStation();
    await ingestStations([createTestStation({ id: 'meteoswiss-THU', lon: 7.585 })]);

    const { body } = await client.get(refreshPath);

    expect(body.catalog.stations).toHaveLength(2);
  });

  it('returns 304 when nothing changed', async () => {
    const { client, ingestStations, refreshPath } = await createApiWithStation();
    const { headers } = await client.get(refreshPath);
    await ingestStations([createTestStation()]);

    const { status } = await client.get(refreshPath).set('If-None-Match', String(headers.etag));

    expect(status).toBe(304);
  });

  it('keeps a co-located station and marks it as the duplicate of the preferred source', async () => {
    const { client, ingestStations } = await createApiWithStation();
    await ingestStations([createTestStation({ id: 'metar-LSMI', source: 'metar' })], 'metar', 1);

    const { body } = await client.get('/stations');

    expect(body.catalog.stations).toMatchObject([
      { id: 'meteoswiss-INT' },
      { id: 'metar-LSMI', duplicateOfId: 'meteoswiss-INT' },
    ]);
  });

  it('omits a station that has never reported', async () => {
    const { client, ingestStations } = createApi();
    await ingestStations([createTestStation(), createTestStation({ id: 'river-gauge', reading: null })]);

    const { body } = await client.get('/stations');

    expect(body.catalog.stations).toMatchObject([{ id: 'meteoswiss-INT' }]);
  });

  it('returns 503, not an empty list, before the first ingestion', async () => {
    expect((await createApi().client.get('/stations')).status).toBe(503);
  });
});

describe('GET /stations/:stationId/history', () => {
  it('returns the stored readings', async () => {
    const { client } = await createApiWithStation();

    const { body } = await client.get('/stations/meteoswiss-INT/history');

    expect(decodeReadingHistory(body, 'meteoswiss-INT')).toEqual([createTestReading()]);
  });

  it.each([
    ['meteoswiss-XXX', 404],
    ['a%2Fb', 400],
  ])('answers the id %s with HTTP %d', async (stationId, expectedStatus) => {
    const { client } = await createApiWithStation();

    expect((await client.get(`/stations/${stationId}/history`)).status).toBe(expectedStatus);
  });
});
