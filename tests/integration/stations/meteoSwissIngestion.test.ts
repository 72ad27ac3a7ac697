import { DAY_MS, MINUTE_MS } from '@favonio/domain';

import { createMeteoSwissProvider } from '@functions/providers/meteoSwiss/createMeteoSwissProvider';
import { readStations } from '@functions/repositories/stations/sourceSnapshotRepository';
import { readStationHistory } from '@functions/repositories/stations/stationHistoryRepository';
import { createStationIngestion } from '@functions/services/stations/createStationIngestion';
import { createTestProviderContext } from '@tests/support/backend/createTestProviderContext';
import { createTestServiceContext } from '@tests/support/backend/createTestServiceContext';
import {
  createVqha80Csv,
  FEED_TIME_MS,
  METEOSWISS_STATIONS_CSV,
  type Vqha80Row,
} from '@tests/support/fixtures/stationFeeds';

function createFeedResponse(...rows: Vqha80Row[]): Response {
  return new Response(createVqha80Csv(...rows), { headers: { ETag: '"v1"' } });
}

/** The real adapter on a fake fetch, after one poll that stored 9 km/h for Kloten. */
async function startIngestion() {
  const context = createTestServiceContext();
  const fetchList = jest.fn(async () => new Response(Buffer.from(METEOSWISS_STATIONS_CSV, 'latin1')));
  const fetchFeed = jest.fn().mockResolvedValueOnce(createFeedResponse({ fu3010z0: 9 }));
  const providerContext = createTestProviderContext((url, init) =>
    url.endsWith('VQHA80.csv') ? fetchFeed(init) : fetchList(),
  );
  const ingestStations = createStationIngestion(context, [createMeteoSwissProvider(providerContext)]);
  await ingestStations();

  return {
    ...context,
    fetchList,
    fetchFeed,
    readKloten: async () => (await readStations(context.firestore)).find(({ id }) => id === 'meteoswiss-KLO'),
    async pollFeed(response: Response, elapsedMs = 10 * MINUTE_MS) {
      context.clock.advanceTime(elapsedMs);
      fetchFeed.mockResolvedValueOnce(response);
      await ingestStations();
    },
  };
}

describe('MeteoSwiss ingestion', () => {
  it('stores the Windows-1252 station list with the latest readings', async () => {
    const { readKloten } = await startIngestion();

    expect(await readKloten()).toMatchObject({ name: 'Zürich / Kloten', reading: { time: FEED_TIME_MS, windKmh: 9 } });
  });

  it('appends each new reading to the history', async () => {
    const { firestore, pollFeed } = await startIngestion();

    await pollFeed(createFeedResponse({ Date: '202704160750', fu3010z0: 14 }));

    expect(await readStationHistory(firestore, 'meteoswiss-KLO')).toMatchObject([{ windKmh: 9 }, { windKmh: 14 }]);
  });

  it('revalidates with the stored ETag', async () => {
    const { fetchFeed, logger, pollFeed } = await startIngestion();

    await pollFeed(new Response(null, { status: 304 }));

    expect(fetchFeed.mock.lastCall[0].headers).toMatchObject({ 'If-None-Match': '"v1"' });
    expect(logger.entries).toEqual([]);
  });

  it.each([
    ['is empty', '', 200, 'no valid row'],
    ['is HTML', '<html>\n<p>Maintenance</p>', 200, 'no valid row'],
    ['is truncated', `${createVqha80Csv()}KLO;202704160750;4.1;9`, 200, 'no valid row'],
    ['has only dashes', createVqha80Csv({ Date: '202704160750' }), 200, 'has no readings'],
    ['answers 429', '', 429, 'HTTP 429'],
    ['answers 503', '', 503, 'HTTP 503'],
  ])('keeps the last good data and logs the cause when the feed %s', async (_description, body, status, cause) => {
    const { logger, pollFeed, readKloten } = await startIngestion();

    await pollFeed(new Response(body, { status }));

    expect((await readKloten())?.reading).toMatchObject({ time: FEED_TIME_MS, windKmh: 9 });
    expect(logger.getText()).toContain(cause);
  });

  it.each([
    ['only dashes', { Date: '202704160750' }],
    ['a time more than 10 minutes in the future', { Date: '202704160810', fu3010z0: 30 }],
  ])('lets the previous reading age when a row has %s', async (_description, row) => {
    const { pollFeed, readKloten } = await startIngestion();

    await pollFeed(createFeedResponse(row, { 'Station/Location': 'LUG', fu3010z0: 3 }));

    expect((await readKloten())?.reading?.time).toBe(FEED_TIME_MS);
  });

  it('skips and logs the reading of an unlisted station, and stores the rest', async () => {
    const { firestore, logger, pollFeed } = await startIngestion();

    await pollFeed(createFeedResponse({ 'Station/Location': 'MRP', fu3010z0: 5 }, { fu3010z0: 20 }));

    expect(await readStations(firestore)).toMatchObject([{ reading: { windKmh: 20 } }, { id: 'meteoswiss-LUG' }]);
    expect(logger.getText()).toContain('meteoswiss-MRP');
  });

  it('reuses the station list within a day', async () => {
    const { fetchList, pollFeed } = await startIngestion();

    await pollFeed(createFeedResponse({ fu3010z0: 9 }), DAY_MS - MINUTE_MS);

    expect(fetchList).toHaveBeenCalledTimes(1);
  });

  it('stores readings when the daily station list refresh fails', async () => {
    const { fetchList, logger, pollFeed, readKloten } = await startIngestion();
    fetchList.mockResolvedValue(new Response('', { status: 503 }));

    await pollFeed(createFeedResponse({ Date: '202704170740', fu3010z0: 25 }), DAY_MS);

    expect((await readKloten())?.reading?.windKmh).toBe(25);
    expect(logger.getText()).toContain('Station list refresh failed');
  });

  it('does not poll before the interval has elapsed', async () => {
    const { fetchFeed, pollFeed } = await startIngestion();

    await pollFeed(createFeedResponse({ fu3010z0: 9 }), MINUTE_MS);

    expect(fetchFeed).toHaveBeenCalledTimes(1);
  });

  it('backs off after HTTP 429', async () => {
    const { fetchFeed, pollFeed } = await startIngestion();
    await pollFeed(new Response('', { status: 429 }));

    await pollFeed(createFeedResponse({ fu3010z0: 9 }), 8 * MINUTE_MS);

    expect(fetchFeed).toHaveBeenCalledTimes(2);
  });
});
