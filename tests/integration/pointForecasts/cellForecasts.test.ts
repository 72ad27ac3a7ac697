import { DAY_MS, HOUR_MS, outlookForecastSchema, profileForecastSchema } from '@favonio/domain';
import { range } from 'd3-array';
import request from 'supertest';

import { ProviderError } from '@functions/providers/ProviderError';
import { createPointForecastApp } from '@tests/support/backend/createPointForecastApp';
import { createTestServiceContext } from '@tests/support/backend/createTestServiceContext';

const PROFILE_URL = '/point-forecasts/profile?lat=46.7&lon=7.8';
const OUTLOOK_URL = '/point-forecasts/outlook?lat=46.7&lon=7.8';
const FIRST_RUN_TIME_MS = Date.parse('2027-04-16T03:00:00Z');

function createBackend(dailyCallBudget?: number) {
  const backend = createPointForecastApp(createTestServiceContext(), dailyCallBudget);
  return { ...backend, fetchProfile: jest.spyOn(backend.provider, 'fetchProfile') };
}

describe('point forecast routes', () => {
  it('returns 72 hourly soundings', async () => {
    const { body } = await request(createBackend().app).get(PROFILE_URL);

    expect(profileForecastSchema.parse(body).soundings).toHaveLength(72);
  });

  it('returns 7 outlook days', async () => {
    const { body } = await request(createBackend().app).get(OUTLOOK_URL);

    expect(outlookForecastSchema.parse(body).days).toHaveLength(7);
  });

  it.each([
    ['lon=7.8', 400, 'lat'],
    ['lat=&lon=7.8', 400, 'lat'],
    ['lat=46.7&lon=east', 400, 'lon'],
    ['lat=46.7&lat=46.8&lon=7.8', 400, 'lat'],
    ['lat=91&lon=7.8', 400, 'lat'],
    ['lat=51.5&lon=-0.1', 422, 'received 51.5, -0.1'],
  ])('refuses ?%s with HTTP %d', async (query, status, expectedText) => {
    const response = await request(createBackend().app).get(`/point-forecasts/profile?${query}`);

    expect(response).toMatchObject({ status, body: { message: expect.stringContaining(expectedText) } });
  });
});

describe('point forecast cache', () => {
  it('makes one provider call for concurrent requests inside one cell', async () => {
    const { app, fetchProfile } = createBackend();

    await Promise.all(range(5).map((digit) => request(app).get(`/point-forecasts/profile?lat=46.7${digit}&lon=7.78`)));

    expect(fetchProfile.mock.calls).toEqual([[{ lat: 46.7, lon: 7.8 }]]);
  });

  it('shares a forecast between function instances', async () => {
    const { app, createInstance, fetchProfile } = createBackend();
    await request(app).get(PROFILE_URL);

    await request(createInstance()).get(PROFILE_URL).expect(200);

    expect(fetchProfile).toHaveBeenCalledTimes(1);
  });

  it('fetches the next run after 3 hours', async () => {
    const { app, clock } = createBackend();
    await request(app).get(PROFILE_URL);
    clock.advanceTime(3 * HOUR_MS);

    expect((await request(app).get(PROFILE_URL)).body.runTime).toBe(Date.parse('2027-04-16T06:00:00Z'));
  });

  it('fetches again after midnight in Zurich', async () => {
    const { app, clock } = createBackend();
    clock.setTime(Date.parse('2027-04-16T23:30:00+02:00'));
    await request(app).get(OUTLOOK_URL);
    clock.advanceTime(HOUR_MS);

    expect((await request(app).get(OUTLOOK_URL)).body.days[0].date).toBe('2027-04-17');
  });

  it('serves the last good run when the provider fails', async () => {
    const { app, clock, fetchProfile } = createBackend();
    await request(app).get(PROFILE_URL);
    clock.advanceTime(DAY_MS);
    fetchProfile.mockRejectedValue(new ProviderError('HTTP 429'));

    expect((await request(app).get(PROFILE_URL)).body.runTime).toBe(FIRST_RUN_TIME_MS);
  });

  it('returns 502 when the provider fails and nothing is stored', async () => {
    const { app, fetchProfile } = createBackend();
    fetchProfile.mockRejectedValue(new ProviderError('HTTP 429'));

    expect((await request(app).get(PROFILE_URL)).status).toBe(502);
  });

  it('does not count a failed request against the call budget', async () => {
    const { app, fetchProfile } = createBackend(5);
    fetchProfile.mockRejectedValueOnce(new ProviderError('HTTP 503'));
    await request(app).get(PROFILE_URL).expect(502);

    expect((await request(app).get(PROFILE_URL)).status).toBe(200);
  });
});

describe('with an exhausted call budget', () => {
  async function createExhaustedBackend() {
    const backend = createBackend(5);
    await request(backend.app).get(PROFILE_URL).expect(200);
    return backend;
  }

  it('returns 429 for a forecast that is not stored, on every instance', async () => {
    const { createInstance } = await createExhaustedBackend();

    expect((await request(createInstance()).get(OUTLOOK_URL)).status).toBe(429);
  });

  it('serves the last good run of a stored forecast', async () => {
    const { app, clock } = await createExhaustedBackend();
    clock.advanceTime(4 * HOUR_MS);

    expect((await request(app).get(PROFILE_URL)).body.runTime).toBe(FIRST_RUN_TIME_MS);
  });

  it('fetches again on the next day', async () => {
    const { app, clock } = await createExhaustedBackend();
    clock.advanceTime(DAY_MS);

    expect((await request(app).get(OUTLOOK_URL)).status).toBe(200);
  });

  it('still ingests Föhn', async () => {
    const { app, ingestFoehn } = await createExhaustedBackend();

    await ingestFoehn();

    expect((await request(app).get('/foehn')).status).toBe(200);
  });
});
