import { MINUTE_MS } from '@favonio/domain';

import { FakeClock, TEST_NOW_MS } from '@dev/fakes/FakeClock';

import { createApiClient, type FetchFunction } from '../createApiClient';
import { createServerClock } from '../createServerClock';
import { ConnectionError } from '../requestErrors';

const SERVER_HEADERS = { 'X-Server-Time': '1900000000000' };

function createTestClient(fetch: FetchFunction) {
  const deviceClock = new FakeClock();
  const clock = createServerClock(deviceClock, new FakeClock(0));
  return { clock, deviceClock, api: createApiClient({ baseUrl: 'https://backend.test', fetch, clock, deviceClock }) };
}

describe('createApiClient', () => {
  it('corrects the clock from a 304 response', async () => {
    const { api, clock } = createTestClient(async () => new Response(null, { status: 304, headers: SERVER_HEADERS }));

    await api.fetchJson('/stations', 'W/"v1"');

    expect(clock.getNowMs()).toBe(1_900_000_000_000);
  });

  it('does not set the clock back with a response that is handled after a suspension', async () => {
    const headers = { 'X-Server-Time': String(TEST_NOW_MS) };
    const { api, clock, deviceClock } = createTestClient(async () => new Response('{}', { headers }));
    const request = api.fetchJson('/stations');

    deviceClock.advanceTime(120 * MINUTE_MS);

    await expect(request).rejects.toThrow(ConnectionError);
    expect(clock.getNowMs()).toBe(TEST_NOW_MS + 120 * MINUTE_MS);
  });

  it.each([200, 403, 511])("treats a captive portal's HTTP %d as a missing connection", async (status) => {
    const { api } = createTestClient(async () => new Response('<html>Log in</html>', { status }));

    await expect(api.fetchBytes('/cells/1')).rejects.toThrow(ConnectionError);
  });

  it('aborts a request after 60 seconds', async () => {
    const fetch = jest.fn<ReturnType<FetchFunction>, Parameters<FetchFunction>>(() => new Promise(() => {}));
    const result = createTestClient(fetch)
      .api.fetchJson('/stations')
      .catch((error: unknown) => error);

    jest.advanceTimersByTime(MINUTE_MS);

    expect(await result).toBeInstanceOf(ConnectionError);
    expect(fetch.mock.calls[0]?.[1].signal?.aborted).toBe(true);
  });
});
