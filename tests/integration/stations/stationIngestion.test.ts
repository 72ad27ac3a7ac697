import { setTimeout as sleep } from 'node:timers/promises';

import { DAY_MS, HOUR_MS, type Reading } from '@favonio/domain';
import type { Firestore } from 'firebase-admin/firestore';

import { TEST_NOW_MS } from '@dev/fakes/FakeClock';
import type { ServiceContext } from '@functions/BackendDependencies';
import { ProviderError } from '@functions/providers/ProviderError';
import type { StationProvider } from '@functions/providers/StationProvider';
import { readStations } from '@functions/repositories/stations/sourceSnapshotRepository';
import { readStationHistory } from '@functions/repositories/stations/stationHistoryRepository';
import { createStationIngestion } from '@functions/services/stations/createStationIngestion';
import { ingestSource } from '@functions/services/stations/ingestSource';
import { createTestServiceContext } from '@tests/support/backend/createTestServiceContext';
import { createTestStationProvider } from '@tests/support/backend/createTestStationProvider';
import { createTestReading, createTestStation, getTimeBeforeNowMs } from '@tests/support/fixtures/createTestStation';

const STATION_ID = 'meteoswiss-INT';
const POLL_INTERVAL_MS = 20;

function ingestReading(context: ServiceContext, reading: Partial<Reading>, overrides: Partial<StationProvider> = {}) {
  const station = createTestStation({ id: reading.stationId ?? STATION_ID, reading });
  return ingestSource(context, { ...createTestStationProvider([station]), ...overrides }, 0);
}

/** Polls, because the emulator can leave a listener unanswered that starts during a commit. */
async function waitForSnapshot(firestore: Firestore, sourceId: string): Promise<void> {
  while (!(await firestore.doc(`stationSources/${sourceId}`).get()).exists) {
    await sleep(POLL_INTERVAL_MS);
  }
}

describe('station ingestion', () => {
  it('writes nothing when the feed repeats its readings', async () => {
    const context = createTestServiceContext();
    await ingestReading(context, {});
    const commitSpy = jest.spyOn(Object.getPrototypeOf(context.firestore.batch()), 'commit');

    await ingestReading(context, {});

    expect(commitSpy).not.toHaveBeenCalled();
    commitSpy.mockRestore();
  });

  it('drops readings older than 24 hours from the history', async () => {
    const context = createTestServiceContext();
    await ingestReading(context, { windKmh: 5 });
    context.clock.advanceTime(DAY_MS);

    await ingestReading(context, { time: TEST_NOW_MS + DAY_MS, windKmh: 7 });

    expect(await readStationHistory(context.firestore, STATION_ID)).toMatchObject([{ windKmh: 7 }]);
  });

  it.each([
    ['an older reading', { time: getTimeBeforeNowMs(40), windKmh: 30 }, 12],
    ['one step without wind', { time: getTimeBeforeNowMs(20), windKmh: null }, 12],
    ['two steps without wind', { time: getTimeBeforeNowMs(10), windKmh: null }, null],
  ])('selects the latest reading after %s', async (_description, nextReading, expectedWindKmh) => {
    const context = createTestServiceContext();
    await ingestReading(context, { time: getTimeBeforeNowMs(30), windKmh: 12 });

    await ingestReading(context, nextReading);

    expect(await readStations(context.firestore)).toMatchObject([{ reading: { windKmh: expectedWindKmh } }]);
  });

  it.each([
    [30, [STATION_ID, 'meteoswiss-THU']],
    [180, ['meteoswiss-THU']],
  ])('%d days after a station left the feed stores %j', async (dayCount, expectedIds) => {
    const context = createTestServiceContext();
    await ingestReading(context, {});
    context.clock.advanceTime(dayCount * DAY_MS);

    await ingestReading(context, { stationId: 'meteoswiss-THU', time: context.clock.getNowMs() });

    expect((await readStations(context.firestore)).map(({ id }) => id)).toEqual(expectedIds);
  });

  it('stores one source while another is pending and then times out', async () => {
    const context = createTestServiceContext();
    const slowProvider = {
      ...createTestStationProvider([], 'slow'),
      async fetchFeed(): Promise<never> {
        await waitForSnapshot(context.firestore, 'meteoswiss');
        throw new ProviderError('GET https://slow.test failed');
      },
    };

    await createStationIngestion(context, [slowProvider, createTestStationProvider([createTestStation()])])();

    expect(await readStations(context.firestore)).toMatchObject([{ id: STATION_ID }]);
    expect(context.logger.entries).toMatchObject([{ level: 'error', details: { sourceId: 'slow' } }]);
  });
});

describe('history backfill', () => {
  it('stores the missed readings on the first poll', async () => {
    const context = createTestServiceContext();
    const missedReading = createTestReading({ time: TEST_NOW_MS - 5 * HOUR_MS, windKmh: 3 });

    await ingestReading(context, { windKmh: 12 }, { fetchHistory: async () => [missedReading] });

    expect(await readStationHistory(context.firestore, STATION_ID)).toMatchObject([{ windKmh: 3 }, { windKmh: 12 }]);
  });

  it.each([
    [60, []],
    [180, [{ startMs: TEST_NOW_MS - 3 * HOUR_MS }]],
  ])('after a gap of %d minutes makes the requests %j', async (gapMinutes, expectedRequests) => {
    const context = createTestServiceContext();
    await ingestReading(context, { time: getTimeBeforeNowMs(gapMinutes) });
    const fetchHistory = jest.fn().mockResolvedValue([]);

    await ingestReading(context, { time: TEST_NOW_MS }, { fetchHistory });

    expect(fetchHistory.mock.calls.flat()).toMatchObject(expectedRequests);
  });

  it('stores the latest reading when the backfill fails', async () => {
    const context = createTestServiceContext();

    await ingestReading(
      context,
      { windKmh: 12 },
      { fetchHistory: () => Promise.reject(new ProviderError('HTTP 503')) },
    );

    expect(await readStations(context.firestore)).toMatchObject([{ reading: { windKmh: 12 } }]);
  });
});
