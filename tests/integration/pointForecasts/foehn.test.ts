import { HOUR_MS, type StationPair } from '@favonio/domain';
import request from 'supertest';

import { ProviderError } from '@functions/providers/ProviderError';
import { createPointForecastApp } from '@tests/support/backend/createPointForecastApp';
import { createTestServiceContext } from '@tests/support/backend/createTestServiceContext';
import { storeTestStations } from '@tests/support/backend/storeTestStations';
import { createTestPairStations, createTestStationPair } from '@tests/support/fixtures/createTestStation';

async function createBackend(pairs: (StationPair & { deletedAt?: Date })[] = [createTestStationPair()]) {
  const backend = createPointForecastApp(createTestServiceContext());
  await storeTestStations(backend.firestore, createTestPairStations({}, {}));
  await Promise.all(pairs.map(({ id, ...fields }) => backend.firestore.doc(`stationPairs/${id}`).set(fields)));
  return backend;
}

describe('GET /foehn', () => {
  it('returns 503 before the first ingestion', async () => {
    const { app } = await createBackend();

    expect((await request(app).get('/foehn')).status).toBe(503);
  });

  it('returns south Föhn when the southern station has the higher pressure', async () => {
    const { app, ingestFoehn } = await createBackend();
    await ingestFoehn();

    const { body } = await request(app).get('/foehn');

    expect(body.pairs[0].indicator.episodes[0]).toMatchObject({ direction: 'south', strength: 'likely' });
  });

  it('lists the pairs by sortIndex', async () => {
    const { app, ingestFoehn } = await createBackend([
      createTestStationPair({ id: 'a', sortIndex: 1 }),
      createTestStationPair({ id: 'b', sortIndex: 0 }),
    ]);
    await ingestFoehn();

    const { body } = await request(app).get('/foehn');

    expect(body.pairs).toMatchObject([{ pair: { id: 'b' } }, { pair: { id: 'a' } }]);
  });

  it.each([
    ['a Bise pair', createTestStationPair({ pairType: 'bise' })],
    ['a deleted pair', { ...createTestStationPair(), deletedAt: new Date() }],
  ])('omits %s', async (_name, pair) => {
    const { app, ingestFoehn } = await createBackend([pair]);
    await ingestFoehn();

    expect((await request(app).get('/foehn')).body.pairs).toEqual([]);
  });

  it('returns unknown only for the pair whose station is not listed', async () => {
    const { app, ingestFoehn } = await createBackend([
      createTestStationPair({ id: 'a', southStationId: 'meteoswiss-XXX' }),
      createTestStationPair({ id: 'b', sortIndex: 1 }),
    ]);
    await ingestFoehn();

    const { body } = await request(app).get('/foehn');

    expect(body.pairs).toMatchObject([{ indicator: { level: 'unknown' } }, { indicator: { level: 'likely' } }]);
  });

  it('keeps the last good run when an ingestion fails', async () => {
    const { app, clock, provider, ingestFoehn } = await createBackend();
    await ingestFoehn();
    clock.advanceTime(6 * HOUR_MS);
    jest.spyOn(provider, 'fetchPressureForecast').mockRejectedValue(new ProviderError('HTTP 429'));

    await expect(ingestFoehn()).rejects.toThrow('HTTP 429');

    expect((await request(app).get('/foehn')).body.runTime).toBe(Date.parse('2027-04-16T03:00:00Z'));
  });
});
