import { readFileSync } from 'node:fs';

import { FakeClock } from '@dev/fakes/FakeClock';
import { FakeLogger } from '@dev/fakes/FakeLogger';
import { createReplayFetch } from '@dev/recordings/createReplayFetch';
import { readRecordingIndex } from '@dev/recordings/readRecordingIndex';
import type { FetchFunction } from '@functions/providers/createHttpClient';

import { checkProviders } from '../../scripts/providerCheck/checkProviders';
import { getRecordingPath } from './getRecordingPath';

const RADAR_FILE_NAME = 'rzc262811700vl.001.h5';

async function checkSource(sourceName: string, fetch: FetchFunction, now: string) {
  const clock = new FakeClock(Date.parse(now));
  const options = { fetch, clock, logger: new FakeLogger(), environment: {}, namePrefixes: [sourceName] };
  return (await checkProviders(options))[0];
}

/** Answers a range request with that range, and any other request with the whole file. */
function createForecastResponse(recordingPath: string, init?: RequestInit): Response {
  const bytes = readFileSync(getRecordingPath(`forecasts/${recordingPath}`));
  const [firstIndex = 0, lastIndex = bytes.length - 1] = new Headers(init?.headers).get('Range')?.match(/\d+/g) ?? [];
  const headers = { 'Content-Range': `bytes ${firstIndex}-${lastIndex}/${bytes.length}` };
  return new Response(bytes.subarray(Number(firstIndex), Number(lastIndex) + 1), { headers });
}

describe('checkProviders on the recordings', () => {
  it.each([
    ['stations/meteoswiss', { status: 'ok', newestTimeMs: Date.parse('2026-11-22T07:50:00Z') }],
    ['stations/slf', { status: 'ok' }],
    ['stations/openwindmap', { status: 'ok' }],
    ['stations/metar', { status: 'ok' }],
    ['stations/geosphere', { status: 'stale' }],
    ['stations/southtyrol', { status: 'ok', newestTimeMs: Date.parse('2026-11-21T10:20:00Z') }],
    ['geodata/airspaces', { status: 'ok', recordCount: 362 }],
    ['geodata/wildlifeZones', { status: 'ok', recordCount: 50 }],
    ['geodata/obstacles', { status: 'ok', recordCount: 106_982 }],
    ['geodata/terrain', { status: 'ok', recordCount: 65_536 }],
    ['tiles/nationalMap', { status: 'ok', recordCount: 1 }],
    ['tiles/gliderChart', { status: 'failed', cause: 'The response contains no records' }],
  ])('reports %s as %j', async (sourceName, expectedResult) => {
    const { recordedAt } = readRecordingIndex(getRecordingPath());

    const result = await checkSource(sourceName, createReplayFetch(getRecordingPath()), recordedAt);

    expect(result).toMatchObject(expectedResult);
  });

  it.each([
    ['forecasts/pressure', 'all_variables_enschede'],
    ['forecasts/profile', 'icon_eu_native_wallberg'],
    ['forecasts/daily', 'daily_chamonix'],
  ])('passes %s on the response %s', async (sourceName, responseName) => {
    const fetchResponse: FetchFunction = async (url) => {
      const fileName = url.endsWith('meta.json') ? 'meta_dwd_icon_eu_native' : responseName;
      return createForecastResponse(`open-meteo/api/${fileName}.json`);
    };

    const result = await checkSource(sourceName, fetchResponse, '2026-11-21T10:00Z');

    expect(result).toMatchObject({ status: 'ok', newestTimeMs: Date.parse('2026-11-21T06:00Z') });
  });

  it.each([
    ['forecasts/europe', { status: 'ok', recordCount: 3, newestTimeMs: Date.parse('2017-03-22T00:00Z') }],
    ['forecasts/alps', { status: 'failed', cause: 'The run lacks the variables wind_gusts_10m' }],
  ])('reports %s on the synthetic bucket as %j', async (sourceName, expectedResult) => {
    const fetchBucketFile: FetchFunction = async (url, init) =>
      createForecastResponse(`synthetic-om${new URL(url).pathname}`, init);

    expect(await checkSource(sourceName, fetchBucketFile, '2017-03-22T08:00Z')).toMatchObject(expectedResult);
  });

  it('passes forecasts/radar after decoding the newest file', async () => {
    const fetchRadarFile: FetchFunction = async (url) =>
      url.endsWith(RADAR_FILE_NAME)
        ? createForecastResponse(`meteoswiss/radar/${RADAR_FILE_NAME}`)
        : Response.json({ assets: { [RADAR_FILE_NAME]: {} } });

    const result = await checkSource('forecasts/radar', fetchRadarFile, '2026-10-08T17:04Z');

    expect(result).toMatchObject({ status: 'ok', recordCount: 1, newestTimeMs: Date.parse('2026-10-08T17:00Z') });
  });
});
