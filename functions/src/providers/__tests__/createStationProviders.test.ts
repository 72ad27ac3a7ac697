import { createTestProviderContext } from '@tests/support/backend/createTestProviderContext';
import { createTestStation, getTimeBeforeNowMs } from '@tests/support/fixtures/createTestStation';
import { createGeoSphereCollection, METAR_REPORT } from '@tests/support/fixtures/stationFeeds';

import type { FetchFunction } from '../createHttpClient';
import { createStationProviders } from '../createStationProviders';
import { createGeoSphereProvider } from '../geoSphere/createGeoSphereProvider';
import { createMetarProvider } from '../metar/createMetarProvider';
import { createMeteoSwissProvider } from '../meteoSwiss/createMeteoSwissProvider';
import { createSlfProvider } from '../slf/createSlfProvider';

const ENVIRONMENT = {
  METEOSWISS_STATIONS_URL: 'https://meteoswiss.test',
  SLF_URL: 'https://slf.test',
  GEOSPHERE_URL: 'https://geosphere.test',
  SOUTH_TYROL_URL: 'https://southtyrol.test',
  OPENWINDMAP_URL: 'https://openwindmap.test',
  METAR_URL: 'https://metar.test',
};
const stations = [createTestStation({ id: 'geosphere-11121' })];

function createContext(createResponse: () => Response) {
  const requestedUrls: string[] = [];
  const fetchUrl: FetchFunction = async (url) => {
    requestedUrls.push(url);
    return createResponse();
  };
  return { ...createTestProviderContext(fetchUrl), environment: ENVIRONMENT, requestedUrls };
}

function fetchAllFeeds(context: ReturnType<typeof createContext>) {
  return Promise.allSettled(
    createStationProviders(context).map(({ fetchFeed }) => fetchFeed({ stations, etag: null })),
  );
}

describe('station providers', () => {
  it('request their feeds from the configured addresses', async () => {
    const context = createContext(() => new Response(''));

    await fetchAllFeeds(context);

    expect(context.requestedUrls).toEqual([
      'https://meteoswiss.test/ch.meteoschweiz.messwerte-aktuell/VQHA80.csv',
      'https://slf.test/measurements',
      'https://geosphere.test/current/tawes-v1-10min?parameters=FF,FFX,DD,TL,RF,PRED&station_ids=11121',
      'https://southtyrol.test/sensors',
      'https://openwindmap.test/live/all',
      'https://metar.test/metar?bbox=44.5,5,48.5,13.5&format=json',
    ]);
  });

  it.each([
    ['', 200],
    ['[]', 200],
    ['[{"station_code":"MA', 200],
    ['<html></html>', 200],
    ['', 429],
    ['', 503],
  ])('reject the body %j with HTTP %d as a ProviderError', async (body, status) => {
    const results = await fetchAllFeeds(createContext(() => new Response(body, { status })));

    expect(results).toMatchObject(Array(6).fill({ reason: { name: 'ProviderError' } }));
  });

  it.each([createMeteoSwissProvider, createSlfProvider])('%p returns null for HTTP 304', async (createProvider) => {
    const provider = createProvider(createContext(() => new Response(null, { status: 304 })));

    await expect(provider.fetchFeed({ stations, etag: '"v1"' })).resolves.toBeNull();
  });

  it.each([
    [createMetarProvider, [METAR_REPORT], /&hours=3$/],
    [
      createGeoSphereProvider,
      createGeoSphereCollection({ FF: [1, 2] }),
      /\/historical\/tawes-v1-10min\?.*&start=2027-04-16T05:16&end=2027-04-16T07:46$/,
    ],
  ])('%p requests the missed period in one call', async (createProvider, body, expectedUrl) => {
    const context = createContext(() => Response.json(body));

    await createProvider(context).fetchHistory?.({ stations, startMs: getTimeBeforeNowMs(150) });

    expect(context.requestedUrls).toEqual([expect.stringMatching(expectedUrl)]);
  });
});
