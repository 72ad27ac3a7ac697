import { SECOND_MS } from '@favonio/domain';

import { createTestProviderContext } from '@tests/support/backend/createTestProviderContext';

import { createOpenMeteoPointProvider } from '../createOpenMeteoPointProvider';

const POSITION = { lat: 46.7, lon: 7.8 };
const RUN_TIME_SECONDS = 1_807_844_400;
const FORECAST_BODY = {
  elevation: 600,
  utc_offset_seconds: 0,
  hourly: { time: [RUN_TIME_SECONDS], geopotential_height_850hPa: [1500], temperature_850hPa: [5] },
};

function createProvider({ environment = {}, createResponse = () => Response.json(FORECAST_BODY) } = {}) {
  const requests: { url: URL; headers: Headers }[] = [];
  const context = createTestProviderContext(async (url, init) => {
    requests.push({ url: new URL(url), headers: new Headers(init?.headers) });
    return url.endsWith('meta.json')
      ? Response.json({ last_run_initialisation_time: RUN_TIME_SECONDS })
      : createResponse();
  });
  return { requests, clock: context.clock, provider: createOpenMeteoPointProvider({ ...context, environment }) };
}

describe('createOpenMeteoPointProvider', () => {
  it("takes the run time from the model's metadata", async () => {
    const { run } = await createProvider().provider.fetchProfile(POSITION);

    expect(run).toMatchObject({ model: 'ICON-EU', runTime: Date.parse('2027-04-16T03:00:00Z') });
  });

  it('requests the profile without height correction', async () => {
    const { provider, requests } = createProvider();

    await provider.fetchProfile(POSITION);

    expect(requests[1]?.url.search).toContain('elevation=nan&cell_selection=nearest');
  });

  it.each([
    [{}, 'api.open-meteo.com', null],
    [{ OPEN_METEO_API_KEY: 'test-key' }, 'customer-api.open-meteo.com', 'test-key'],
    [{ OPEN_METEO_API_URL: 'https://weather.test' }, 'weather.test', null],
  ])('with %j sends requests to %s with the key %p', async (environment, expectedHost, expectedKey) => {
    const { provider, requests } = createProvider({ environment });

    await provider.fetchProfile(POSITION);

    expect([requests[1]?.url.host, requests[1]?.headers.get('x-api-key')]).toEqual([expectedHost, expectedKey]);
  });

  it('requests no forecast for an empty position list', async () => {
    const { provider, requests } = createProvider();

    await provider.fetchPressureForecast([]);

    expect(requests.map(({ url }) => url.pathname)).toEqual(['/data/dwd_icon_eu_native/static/meta.json']);
  });

  it.each([
    ['HTTP 429', () => Response.json({ error: true }, { status: 429 })],
    ['invalid JSON', () => new Response('{"elevation":600,"hourly":{"time":[1Unexpected error while streaming')],
  ])('rejects on %s', async (expectedMessage, createResponse) => {
    await expect(createProvider({ createResponse }).provider.fetchProfile(POSITION)).rejects.toThrow(expectedMessage);
  });

  it('rejects a request that was queued behind a slow one for more than 5 seconds', async () => {
    const { provider, clock } = createProvider({
      createResponse: (): Response => {
        clock.advanceTime(6 * SECOND_MS);
        return Response.json(FORECAST_BODY);
      },
    });
    await provider.fetchProfile(POSITION);

    const requests = Promise.all([provider.fetchProfile(POSITION), provider.fetchProfile(POSITION)]);

    await expect(requests).rejects.toThrow('queue timeout of 5000 ms');
  });

  it('throws for a call budget that is not a number', () => {
    expect(() => createProvider({ environment: { OPEN_METEO_DAILY_CALL_BUDGET: '8k' } })).toThrow('received "8k"');
  });
});
