import { FakeClock } from '@dev/fakes/FakeClock';
import { FakeLogger } from '@dev/fakes/FakeLogger';
import { createReplayFetch } from '@dev/recordings/createReplayFetch';
import { readRecordingIndex } from '@dev/recordings/readRecordingIndex';

import { checkProviders } from '../../scripts/providerCheck/checkProviders';
import { getRecordingPath } from './getRecordingPath';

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
    const results = await checkProviders({
      fetch: createReplayFetch(getRecordingPath()),
      clock: new FakeClock(Date.parse(readRecordingIndex(getRecordingPath()).recordedAt)),
      logger: new FakeLogger(),
      environment: {},
      namePrefixes: [sourceName],
    });

    expect(results).toMatchObject([expectedResult]);
  });
});
