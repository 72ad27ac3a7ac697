import { once } from 'node:events';
import type { Server } from 'node:http';

import { createGrid, decodeField, HOUR_MS, isolinesSchema, sampleField } from '@favonio/domain';
import express from 'express';
import request from 'supertest';
import { z } from 'zod';

import { createHttpApp } from '@functions/handlers/http/createHttpApp';
import { createForecastMapRouter } from '@functions/handlers/routes/createForecastMapRouter';
import type { FetchFunction } from '@functions/providers/createHttpClient';
import { createOpenMeteoGridProvider } from '@functions/providers/openMeteoGrids/createOpenMeteoGridProvider';
import { readWindow } from '@functions/providers/openMeteoGrids/gridWindow';
import { parseLatestRun } from '@functions/providers/openMeteoGrids/parseLatestRun';
import { readOmFile } from '@functions/providers/openMeteoGrids/readOmFile';
import { ingestModelRun } from '@functions/services/forecastMaps/ingestModelRun';
import { createTestProviderContext } from '@tests/support/backend/createTestProviderContext';
import { createTestServiceContext } from '@tests/support/backend/createTestServiceContext';

import { getRecordingPath } from './getRecordingPath';

const RUN_TIME = Date.parse('2017-03-22T00:00Z');
const SECOND_STEP_TIME = RUN_TIME + 6 * HOUR_MS;
const { http } = createTestProviderContext(fetch);

let server: Server;
let serverUrl: string;

beforeAll(async () => {
  server = express()
    .use(express.static(getRecordingPath('forecasts')))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  serverUrl = `http://127.0.0.1:${z.object({ port: z.number() }).parse(server.address()).port}`;
});

afterAll(() => server.close().closeAllConnections());

function createProvider(fetchUrl: FetchFunction = fetch) {
  const context = createTestProviderContext(fetchUrl);
  const environment = { OPEN_METEO_BUCKET_URL: `${serverUrl}/synthetic-om` };
  return { ...createOpenMeteoGridProvider({ ...context, environment }), logger: context.logger };
}

describe('real Open-Meteo files', () => {
  it('gives 21.9 °C at Zürich', async () => {
    const url = `${serverUrl}/open-meteo/spatial/icon_d2_temperature_2m_2025-06-04T1200.om`;
    const modelGrid = createGrid({ west: -3.94, south: 43.18, east: 20.34, north: 58.08 }, 0.02);
    const zurichCell = { west: 8.56, south: 47.38, east: 8.56, north: 47.38 };

    const temperaturesC = await readOmFile(http, url, (root) => readWindow(root, modelGrid, zurichCell));

    expect(temperaturesC?.[0]).toBeCloseTo(21.9, 1);
  });

  it('parses a manifest', async () => {
    const latestRun = parseLatestRun(await http.fetchJson(`${serverUrl}/open-meteo/spatial/latest_dwd_icon_d2.json`));

    expect(latestRun.runTime).toBe(Date.parse('2026-10-08T00:00Z'));
    expect(latestRun.validTimes).toHaveLength(49);
  });
});

describe('the synthetic bucket', () => {
  async function ingestRun(productId: 'europe' | 'alps') {
    const context = createTestServiceContext();
    await ingestModelRun(context, createProvider(), productId);
    return request(createHttpApp(context, [createForecastMapRouter(context)]));
  }

  it('gives Europe isobars that agree with the pressure along them', async () => {
    const api = await ingestRun('europe');
    const framePath = `/forecast-frames/isobars/${RUN_TIME}/${SECOND_STEP_TIME}`;

    const field = decodeField((await api.get(`${framePath}/values.bin`)).body);
    const { lines, pressureCenters } = isolinesSchema.parse((await api.get(`${framePath}/isolines.json`)).body);

    const errorsHpa = lines.flatMap(({ value, coordinates }) =>
      coordinates.map(([lon, lat]) => Math.abs((sampleField(field, { lat, lon }) ?? NaN) - value)),
    );
    expect(errorsHpa.length).toBeGreaterThan(1000);
    expect(Math.max(...errorsHpa)).toBeLessThan(1.5);
    expect(new Set(pressureCenters.map((center) => center.type))).toEqual(new Set(['high', 'low']));
  });

  it('gives the Alps only wind at step 0, and every field but the absent gusts after it', async () => {
    const { steps } = (await (await ingestRun('alps')).get('/forecast-maps/alps')).body;

    const windFieldIds = ['surface', 1000, 1500, 2000, 2500, 3000, 3500, 4000, 5000].map((level) => `wind-${level}`);
    expect(steps[0].fieldIds).toEqual([...windFieldIds, 'terrain']);
    expect(steps[1].fieldIds).toEqual(['precipitation', 'lowClouds', 'middleClouds', 'highClouds', ...windFieldIds]);
  });

  it('rejects when range requests fail, and reads the step once they succeed again', async () => {
    let remainingSuccessCount = 3;
    const provider = createProvider(async (url, init) => {
      remainingSuccessCount -= 1;
      return remainingSuccessCount >= 0 ? fetch(url, init) : new Response(null, { status: 503 });
    });
    const run = await provider.fetchLatestRun('alps');
    const fetchStep = () => provider.fetchVariables(run, SECOND_STEP_TIME, ['precipitation', 'cloud_cover_low']);

    await expect(fetchStep()).rejects.toThrow('2017-03-22T0600.om returned HTTP 503');

    remainingSuccessCount = Infinity;
    expect((await fetchStep()).get('precipitation')).toHaveLength(301 * 181);
  });

  it('omits and logs a variable with the wrong dimensions', async () => {
    const provider = createProvider((url, init) =>
      fetch(url.replace('meteofrance_arome_france0025', 'ecmwf_ifs025'), init),
    );
    const run = await provider.fetchLatestRun('alps');

    const values = await provider.fetchVariables(run, SECOND_STEP_TIME, ['precipitation']);

    expect(values.size).toBe(0);
    expect(provider.logger.getText()).toContain('"dimensions":[721,1440],"expectedDimensions":[717,1121]');
  });
});
