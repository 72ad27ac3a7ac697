import { decodeForecastHour, siteForecastsSchema, type Site } from '@favonio/domain';
import { FieldValue } from 'firebase-admin/firestore';

import { ProviderError } from '@functions/providers/ProviderError';
import { storeTestStations } from '@tests/support/backend/storeTestStations';
import { createTestSite } from '@tests/support/fixtures/createTestSite';
import { createTestStation } from '@tests/support/fixtures/createTestStation';

import { createForecastBackend, type ForecastBackend } from './createForecastBackend';

async function storeSite({ firestore }: ForecastBackend, overrides: Partial<Site>): Promise<void> {
  const { id, ...site } = createTestSite(overrides);
  await firestore.doc(`sites/${id}`).set({ ...site, updatedAt: FieldValue.serverTimestamp() });
}

async function fetchForecasts(backend: ForecastBackend, path = '/site-forecasts') {
  return siteForecastsSchema.parse((await backend.sendRequest(path).expect(200)).body);
}

async function fetchFirstHour(backend: ForecastBackend, siteId: string) {
  return decodeForecastHour((await fetchForecasts(backend)).seriesById[siteId] ?? '', 0);
}

describe('GET /site-forecasts', () => {
  it('answers HTTP 503 before the first run', async () => {
    expect((await createForecastBackend().sendRequest('/site-forecasts')).status).toBe(503);
  });

  it('has closed sites and landings, but no retired site and none outside the model', async () => {
    const backend = createForecastBackend();
    await storeSite(backend, { id: 'closed', status: 'closed' });
    await storeSite(backend, { id: 'landing', type: 'landing' });
    await storeSite(backend, { id: 'retired', status: 'retired' });
    await storeSite(backend, { id: 'outside', lat: 42 });

    await backend.runJob('ingestAlpsForecast');

    expect(Object.keys((await fetchForecasts(backend)).seriesById)).toEqual(['closed', 'landing']);
  });

  it("takes an hour's wind from its own step, and its gust and precipitation from the next", async () => {
    const backend = createForecastBackend();
    await storeSite(backend, { id: 'takeoff', altitudeM: 1000 });
    backend.grids.onStepRequest = (stepIndex) => {
      backend.grids.values.set('wind_v_component_10m', 2.5 + stepIndex);
      backend.grids.values.set('wind_gusts_10m', 5 + 5 * stepIndex);
      backend.grids.values.set('precipitation', 0.3 * stepIndex);
    };

    await backend.runJob('ingestAlpsForecast');

    expect(await fetchFirstHour(backend, 'takeoff')).toEqual({
      windKmh: 9,
      dirDeg: 180,
      gustKmh: 36,
      ridgeWindKmh: 18,
      ridgeDirDeg: 270,
      upperWindKmh: 27,
      precipitationMmPerHour: 0.3,
    });
  });

  it.each([
    ['2027-04-15T20:00+02:00', ['2027-04-15T20:00+02:00', '2027-04-15T21:00+02:00']],
    ['2027-04-16T04:00+02:00', ['2027-04-16T05:00+02:00', '2027-04-16T06:00+02:00']],
  ])('omits the night and the last step from the run of %s', async (runTime, expectedTimes) => {
    const backend = createForecastBackend();
    backend.grids.runTime = Date.parse(runTime);

    await backend.runJob('ingestAlpsForecast');

    expect((await fetchForecasts(backend)).times).toEqual(expectedTimes.map(Date.parse));
  });

  it('samples a changed site from the stored run while the provider is down', async () => {
    const backend = createForecastBackend();
    await storeSite(backend, { id: 'takeoff', altitudeM: 1000 });
    await backend.runJob('ingestAlpsForecast');
    await storeSite(backend, { id: 'takeoff', altitudeM: 2000 });
    backend.grids.fetchLatestRun = () => Promise.reject(new ProviderError('HTTP 503'));

    await expect(backend.runJob('ingestAlpsForecast')).rejects.toThrow('HTTP 503');

    expect((await fetchFirstHour(backend, 'takeoff')).upperWindKmh).toBe(45);
  });

  it('does not sample again while nothing has changed', async () => {
    const backend = createForecastBackend();
    await storeSite(backend, { id: 'takeoff' });
    await backend.runJob('ingestAlpsForecast');

    await backend.runJob('ingestAlpsForecast');

    expect(backend.logger.entries.filter(({ message }) => message === 'Site forecasts published')).toHaveLength(1);
  });
});

describe('GET /station-forecasts/:stationId', () => {
  const backend = createForecastBackend();

  beforeAll(async () => {
    await backend.runJob('ingestAlpsForecast');
    const stations = [createTestStation({ id: 'meteoswiss-INT' }), createTestStation({ id: 'slf-A', altitudeM: null })];
    await storeTestStations(backend.firestore, stations);
    await backend.runJob('ingestAlpsForecast');
  });

  it.each(['meteoswiss-INT', 'slf-A'])('has the surface wind of %s and of no other station', async (stationId) => {
    const { seriesById } = await fetchForecasts(backend, `/station-forecasts/${stationId}`);

    expect(Object.keys(seriesById)).toEqual([stationId]);
    expect(decodeForecastHour(seriesById[stationId] ?? '', 0).windKmh).toBe(9);
  });

  it.each(['meteoswiss-XYZ', 'constructor'])('has no series for the unknown station %s', async (stationId) => {
    expect((await fetchForecasts(backend, `/station-forecasts/${stationId}`)).seriesById).toEqual({});
  });
});
