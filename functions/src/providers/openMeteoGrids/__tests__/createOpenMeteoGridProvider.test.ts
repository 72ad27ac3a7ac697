import { HOUR_MS } from '@favonio/domain';
import fc from 'fast-check';

import { createTestProviderContext } from '@tests/support/backend/createTestProviderContext';

import type { FetchFunction } from '../../createHttpClient';
import { ProviderError } from '../../ProviderError';
import { createBlockCache } from '../createBlockCache';
import { createOpenMeteoGridProvider } from '../createOpenMeteoGridProvider';
import { createRangeBackend } from '../createRangeBackend';
import { parseLatestRun } from '../parseLatestRun';

const LATEST_RUN = {
  completed: true,
  reference_time: '2027-04-16T00:00:00Z',
  valid_times: ['2027-04-16T03:00Z', '2027-04-16T00:00Z', '2027-04-22T00:00Z', '2027-04-22T06:00Z'],
};

/** Answers `latest.json` itself, and every other request with `fetchFile`. */
async function createProviderAndRun(fetchFile: FetchFunction) {
  const context = createTestProviderContext(async (url, init) =>
    url.endsWith('latest.json') ? Response.json(LATEST_RUN) : fetchFile(url, init),
  );
  const provider = createOpenMeteoGridProvider({
    ...context,
    environment: { OPEN_METEO_BUCKET_URL: 'https://bucket.test' },
  });
  return { provider, run: await provider.fetchLatestRun('europe') };
}

function createStatusFetch(status: number) {
  return jest.fn(async (_url: string) => new Response(null, { status }));
}

describe('parseLatestRun', () => {
  it.each([{ completed: false }, { valid_times: [] }, { reference_time: '2027-04-16' }])('rejects %j', (overrides) => {
    expect(() => parseLatestRun({ ...LATEST_RUN, ...overrides })).toThrow(/does not describe a complete run/);
  });

  it('rejects arbitrary JSON with a ProviderError', () => {
    fc.assert(
      fc.property(fc.jsonValue(), (value) => {
        expect(() => parseLatestRun(value)).toThrow(ProviderError);
        expect(() => parseLatestRun({ ...LATEST_RUN, valid_times: value })).toThrow(ProviderError);
      }),
    );
  });
});

describe('createOpenMeteoGridProvider', () => {
  it('sorts the valid times and ends them at +144 h', async () => {
    const { run } = await createProviderAndRun(createStatusFetch(404));

    expect(run.validTimes.map((time) => (time - run.runTime) / HOUR_MS)).toEqual([0, 3, 144]);
  });

  it("names a step's file when it is missing, and does not request it again", async () => {
    const fetchFile = createStatusFetch(404);
    const { provider, run } = await createProviderAndRun(fetchFile);

    await expect(provider.fetchVariables(run, run.runTime + 3 * HOUR_MS, ['cloud_cover'])).rejects.toThrow(
      'GET https://bucket.test/data_spatial/ecmwf_ifs025/2027/04/16/0000Z/2027-04-16T0300.om returned HTTP 404',
    );
    expect(fetchFile).toHaveBeenCalledTimes(1);
  });

  it('returns no terrain when the bucket has none', async () => {
    const { provider, run } = await createProviderAndRun(createStatusFetch(404));

    expect(await provider.fetchTerrain(run)).toBeNull();
  });

  it('rejects a file of arbitrary bytes with a ProviderError', async () => {
    await fc.assert(
      fc.asyncProperty(fc.uint8Array({ minLength: 1, maxLength: 200, size: 'max' }), async (bytes) => {
        const headers = { 'Content-Range': `bytes 0-0/${bytes.length}` };
        const { provider, run } = await createProviderAndRun(async () => new Response(bytes, { status: 206, headers }));

        await expect(provider.fetchVariables(run, run.runTime, ['cloud_cover'])).rejects.toThrow(ProviderError);
      }),
    );
  });
});

describe('createRangeBackend', () => {
  function createBackend(fetchFile: FetchFunction) {
    return createRangeBackend(createTestProviderContext(fetchFile).http, 'https://bucket.test/step.om');
  }

  it('retries a range request after HTTP 503', async () => {
    const fetchFile = jest.fn(async () => new Response('abcd'));
    fetchFile.mockResolvedValueOnce(new Response(null, { status: 503 }));

    expect(await createBackend(fetchFile).getBytes(10, 4)).toHaveLength(4);
  });

  it('rejects after three responses of the wrong length', async () => {
    const fetchFile = jest.fn(async () => new Response('ab'));

    await expect(createBackend(fetchFile).getBytes(10, 4)).rejects.toThrow('2 bytes for bytes=10-13, expected 4');
    expect(fetchFile).toHaveBeenCalledTimes(3);
  });
});

describe('createBlockCache', () => {
  it('loads a block again after its prefetch failed', async () => {
    const cache = createBlockCache();
    await cache.prefetch(1n, () => Promise.reject(new ProviderError('HTTP 503')));

    expect(await cache.get(1n, async () => new Uint8Array([7]))).toEqual(new Uint8Array([7]));
  });
});
