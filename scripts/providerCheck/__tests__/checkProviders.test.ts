import { FakeClock } from '@dev/fakes/FakeClock';
import { FakeLogger } from '@dev/fakes/FakeLogger';
import type { FetchFunction } from '@functions/providers/createHttpClient';
import { createSquareRings, TEST_POSITION } from '@tests/support/fixtures/createTestAirspace';

import { checkProviders, type SourceResult } from '../checkProviders';
import { formatSourceResult } from '../formatSourceResult';

function runChecks(fetch: FetchFunction, namePrefixes?: string[]) {
  return checkProviders({ fetch, clock: new FakeClock(), logger: new FakeLogger(), environment: {}, namePrefixes });
}

/** Answers the METAR request with one report, and every other request with HTTP 503. */
function createMetarFetch(observationTime: string): FetchFunction {
  const report = { icaoId: 'LSZB', name: 'Bern', lat: 46.914, lon: 7.499, elev: 510, wdir: 270, wspd: 10 };
  return async (url) =>
    url.includes('/metar')
      ? Response.json([{ ...report, obsTime: Date.parse(observationTime) / 1000 }])
      : new Response(null, { status: 503 });
}

describe('checkProviders', () => {
  it('reports the record count and the newest timestamp', async () => {
    const results = await runChecks(createMetarFetch('2027-04-16T07:20:00Z'), ['stations/metar']);

    expect(results).toEqual([
      { sourceName: 'stations/metar', status: 'ok', recordCount: 1, newestTimeMs: Date.parse('2027-04-16T07:20:00Z') },
    ]);
  });

  it('reports a feed as stale when its newest record is older than 24 hours', async () => {
    const results = await runChecks(createMetarFetch('2027-04-15T07:20:00Z'), ['stations/metar']);

    expect(results).toMatchObject([{ status: 'stale' }]);
  });

  it('counts the protected areas at the probe position', async () => {
    const huntingBan = {
      layerBodId: 'ch.bafu.bundesinventare-jagdbanngebiete',
      featureId: 2,
      geometry: { type: 'Polygon', coordinates: createSquareRings(TEST_POSITION, 500) },
      properties: {},
    };

    const results = await runChecks(async () => Response.json({ results: [huntingBan] }), ['geodata/protectedAreas']);

    expect(results).toMatchObject([{ status: 'ok', recordCount: 1 }]);
  });

  it('fails an airspace feed with a feature that cannot be parsed', async () => {
    const results = await runChecks(async () => Response.json({ features: [{}] }), ['geodata/airspaces']);

    expect(results).toMatchObject([{ status: 'failed', cause: '1 of 1 features could not be parsed' }]);
  });

  it('names the cause of a failure and continues with the next source', async () => {
    const results = await runChecks(createMetarFetch('2027-04-16T07:20:00Z'), ['stations/slf', 'stations/metar']);

    expect(results).toMatchObject([{ status: 'failed', cause: expect.stringContaining('HTTP 503') }, { status: 'ok' }]);
  });

  it.each<[string, FetchFunction]>([
    ['is unreachable', () => Promise.reject(new TypeError('fetch failed'))],
    ['answers 404', async () => new Response(null, { status: 404 })],
    ['answers with HTML', async () => new Response('<html>Maintenance</html>')],
    ['answers with an empty list', async () => Response.json([])],
  ])('fails every source when its host %s', async (_description, fetch) => {
    const results = await runChecks(fetch);

    expect(new Set(results.map(({ status }) => status))).toEqual(new Set(['failed']));
  });

  it('rejects an unknown source name before any request', async () => {
    const fetch = jest.fn();

    await expect(runChecks(fetch, ['stations', 'tides'])).rejects.toThrow('No source name starts with "tides"');
    expect(fetch).not.toHaveBeenCalled();
  });
});

describe('formatSourceResult', () => {
  it.each<[SourceResult, string]>([
    [{ sourceName: 'a/b', status: 'ok', recordCount: 362 }, 'OK a/b records: 362 no timestamp'],
    [
      { sourceName: 'a/b', status: 'stale', recordCount: 2, newestTimeMs: 0 },
      'STALE a/b records: 2 newest: 1970-01-01T00:00:00.000Z',
    ],
    [{ sourceName: 'a/b', status: 'failed', cause: 'HTTP 503' }, 'FAILED a/b HTTP 503'],
  ])('formats %j', (result, expectedLine) => {
    expect(formatSourceResult(result).replace(/ +/g, ' ')).toBe(expectedLine);
  });
});
