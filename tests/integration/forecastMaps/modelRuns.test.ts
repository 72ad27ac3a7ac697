import { decodeField, getFramePath, HOUR_MS, MINUTE_MS, sampleField } from '@favonio/domain';

import { ProviderError } from '@functions/providers/ProviderError';

import { createForecastBackend, type ForecastBackend } from './createForecastBackend';

const FIRST_RUN_TIME = Date.parse('2027-04-15T12:00Z');
const SECOND_RUN_TIME = Date.parse('2027-04-15T18:00Z');
const THIRD_RUN_TIME = Date.parse('2027-04-16T00:00Z');

function ingestRun(backend: ForecastBackend, runTime: number, onStepRequest = (_stepIndex: number) => {}) {
  backend.grids.runTime = runTime;
  backend.grids.onStepRequest = onStepRequest;
  return backend.runJob('ingestEuropeForecast');
}

function failThirdStep(stepIndex: number): void {
  if (stepIndex === 2) {
    throw new ProviderError('The range request returned HTTP 503');
  }
}

async function createBackendWithRun(): Promise<ForecastBackend> {
  const backend = createForecastBackend();
  await ingestRun(backend, FIRST_RUN_TIME);
  return backend;
}

async function fetchFirstFrameStatus(backend: ForecastBackend, runTime: number): Promise<number> {
  const path = getFramePath({ layerId: 'totalClouds', runTime, time: runTime }, 'values.bin');
  return (await backend.sendRequest(path)).status;
}

function listRequestedLeadHours(backend: ForecastBackend): number[] {
  return backend.grids.requestedTimes.map((time) => (time - FIRST_RUN_TIME) / HOUR_MS);
}

describe('ingestion of a model run', () => {
  it('publishes a complete run, and does not download it again', async () => {
    const backend = await createBackendWithRun();

    await ingestRun(backend, FIRST_RUN_TIME);

    expect(await backend.fetchManifest('europe')).toMatchObject({ model: 'TEST', runTime: FIRST_RUN_TIME });
    expect(listRequestedLeadHours(backend)).toEqual([0, 3, 6, 9]);
  });

  it('keeps the last good run current when a request fails', async () => {
    const backend = await createBackendWithRun();

    await expect(ingestRun(backend, SECOND_RUN_TIME, failThirdStep)).rejects.toThrow('HTTP 503');

    expect((await backend.fetchManifest('europe')).runTime).toBe(FIRST_RUN_TIME);
  });

  it('resumes an interrupted run at the step that failed', async () => {
    const backend = createForecastBackend();
    await expect(ingestRun(backend, FIRST_RUN_TIME, failThirdStep)).rejects.toThrow();

    await ingestRun(backend, FIRST_RUN_TIME);

    expect(listRequestedLeadHours(backend)).toEqual([0, 3, 6, 6, 9]);
    expect((await backend.fetchManifest('europe')).steps).toHaveLength(4);
  });

  it('spreads the run of a slow provider over several invocations', async () => {
    const backend = createForecastBackend();
    const delayStep = () => backend.clock.advanceTime(2 * MINUTE_MS);

    await ingestRun(backend, FIRST_RUN_TIME, delayStep);
    expect((await backend.sendRequest('/forecast-maps/europe')).status).toBe(503);

    await ingestRun(backend, FIRST_RUN_TIME, delayStep);
    expect((await backend.fetchManifest('europe')).steps).toHaveLength(4);
  });

  it('deletes an incomplete run that is superseded, and keeps the previous complete one', async () => {
    const backend = await createBackendWithRun();
    await expect(ingestRun(backend, SECOND_RUN_TIME, failThirdStep)).rejects.toThrow();

    await ingestRun(backend, THIRD_RUN_TIME);

    expect(await fetchFirstFrameStatus(backend, FIRST_RUN_TIME)).toBe(200);
    expect(await fetchFirstFrameStatus(backend, SECOND_RUN_TIME)).toBe(404);
  });

  it('deletes the runs before the previous one', async () => {
    const backend = await createBackendWithRun();
    await ingestRun(backend, SECOND_RUN_TIME);

    await ingestRun(backend, THIRD_RUN_TIME);

    expect(await fetchFirstFrameStatus(backend, FIRST_RUN_TIME)).toBe(404);
    expect(await fetchFirstFrameStatus(backend, SECOND_RUN_TIME)).toBe(200);
  });

  it('does not return to an older run', async () => {
    const backend = await createBackendWithRun();

    await ingestRun(backend, FIRST_RUN_TIME - 6 * HOUR_MS);

    expect((await backend.fetchManifest('europe')).runTime).toBe(FIRST_RUN_TIME);
  });

  it('publishes a run without the layer whose variable is missing, and logs it', async () => {
    const backend = createForecastBackend();
    backend.grids.values.delete('cloud_cover');

    await ingestRun(backend, FIRST_RUN_TIME);

    const { steps } = await backend.fetchManifest('europe');
    expect(steps[1]?.fieldIds).toEqual(['precipitation', 'pressure', 'temperature', 'thetaE']);
    expect(backend.logger.getText()).toContain('"missingFieldIds":["totalClouds"]');
  });

  it('rejects a run without any usable variable', async () => {
    const backend = await createBackendWithRun();
    backend.grids.values.clear();

    await expect(ingestRun(backend, SECOND_RUN_TIME)).rejects.toThrow('has no usable variable');

    expect((await backend.fetchManifest('europe')).runTime).toBe(FIRST_RUN_TIME);
  });

  it('rejects a run from the future', async () => {
    await expect(ingestRun(createForecastBackend(), Date.parse('2028-01-01T00:00Z'))).rejects.toThrow(
      'TEST run 2028-01-01T00:00:00.000Z is in the future',
    );
  });
});

describe('frame API', () => {
  const stepPath = `${FIRST_RUN_TIME}/${FIRST_RUN_TIME + 3 * HOUR_MS}`;
  let backend: ForecastBackend;

  beforeAll(async () => {
    backend = await createBackendWithRun();
  });

  it.each([
    ['totalClouds', 'image.png', 'image/png'],
    ['totalClouds', 'values.bin', 'application/octet-stream'],
    ['isobars', 'isolines.json', 'application/json'],
  ])('serves %s/%s as immutable %s', async (layerId, fileName, expectedType) => {
    const response = await backend.sendRequest(`/forecast-frames/${layerId}/${stepPath}/${fileName}`);

    expect(response.type).toBe(expectedType);
    expect(response.get('Cache-Control')).toBe('public, max-age=31536000, immutable');
  });

  it('serves values that the app can sample', async () => {
    const response = await backend.sendRequest(`/forecast-frames/europePrecipitation/${stepPath}/values.bin`);

    expect(sampleField(decodeField(response.body), { lat: 47, lon: 7.5 })).toBe(2);
  });

  it.each([
    ['/forecast-maps/asia', 400],
    [`/forecast-frames/constructor/${stepPath}/image.png`, 400],
    ['/forecast-frames/totalClouds/latest/0/image.png', 400],
    [`/forecast-frames/totalClouds/${stepPath}/image.gif`, 400],
    [`/forecast-frames/isobars/${stepPath}/image.png`, 404],
    [`/forecast-frames/totalClouds/${FIRST_RUN_TIME}/1/image.png`, 404],
  ])('answers %s with HTTP %d, which is not cached', async (path, expectedStatus) => {
    const response = await backend.sendRequest(path);

    expect([response.status, response.get('Cache-Control')]).toEqual([expectedStatus, 'no-store']);
  });
});
