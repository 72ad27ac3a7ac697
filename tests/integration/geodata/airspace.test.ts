import { DAY_MS } from '@favonio/domain';
import request from 'supertest';

import { TEST_NOW_MS } from '@dev/fakes/FakeClock';
import { createGeodataApp } from '@tests/support/backend/createGeodataApp';
import { createTestServiceContext } from '@tests/support/backend/createTestServiceContext';
import { createShvFeature } from '@tests/support/fixtures/createShvFeature';

const FEATURES = ['a', 'b', 'c'].map((ID) => createShvFeature({ ID }));

function createBackend(features: unknown[] = FEATURES) {
  const context = createTestServiceContext();
  const fetchUrl = jest.fn(async (_url: string) => Response.json({ features }));
  return { ...context, ...createGeodataApp(context, fetchUrl), fetchUrl };
}

describe('airspace ingestion', () => {
  it('serves zones that span several chunks under the version of the manifest', async () => {
    const AdditionalInfos = 'ü'.repeat(400_000);
    const { app, ingestAirspace } = createBackend(['a', 'b'].map((ID) => createShvFeature({ ID, AdditionalInfos })));
    await ingestAirspace();

    const manifest = await request(app).get('/airspaces');
    const zones = await request(app).get(`/airspaces/${manifest.body.version}`);

    expect(zones.body).toMatchObject([{ id: 'a' }, { id: 'b', remarks: AdditionalInfos }]);
  });

  it('keeps the version and renews the date when the feed is unchanged', async () => {
    const { app, clock, ingestAirspace } = createBackend();
    await ingestAirspace();
    const { version } = (await request(app).get('/airspaces')).body;

    clock.advanceTime(DAY_MS);
    await ingestAirspace();

    expect((await request(app).get('/airspaces')).body).toMatchObject({ version, retrievedAtMs: TEST_NOW_MS + DAY_MS });
  });

  it('stores the valid features, and counts and logs an invalid one', async () => {
    const { app, logger, ingestAirspace } = createBackend([...FEATURES, createShvFeature({ Lower: null })]);

    await ingestAirspace();

    expect((await request(app).get('/airspaces')).body).toMatchObject({ zoneCount: 3, skippedCount: 1 });
    expect(logger.getText()).toContain('features[3]');
  });

  it.each<[string, () => Promise<Response>, string]>([
    ['no features', async () => Response.json({ features: [] }), 'at least 2, received 0'],
    ['under half of the features', async () => Response.json({ features: FEATURES.slice(2) }), 'received 1'],
    ['truncated JSON', async () => new Response('{"features":[{'), 'invalid JSON'],
    ['HTML', async () => new Response('<html>Maintenance</html>'), 'invalid JSON'],
    ['HTTP 429', async () => new Response(null, { status: 429 }), 'HTTP 429'],
    ['HTTP 503', async () => new Response(null, { status: 503 }), 'HTTP 503'],
    ['a timeout', () => Promise.reject(new DOMException('Timed out', 'TimeoutError')), 'failed'],
  ])('keeps the last good version and its date after %s', async (_title, createResponse, expectedMessage) => {
    const { app, clock, fetchUrl, ingestAirspace } = createBackend();
    await ingestAirspace();
    clock.advanceTime(DAY_MS);
    fetchUrl.mockImplementation(createResponse);

    await expect(ingestAirspace()).rejects.toThrow(expectedMessage);

    expect((await request(app).get('/airspaces')).body).toMatchObject({ zoneCount: 3, retrievedAtMs: TEST_NOW_MS });
  });

  it('stores the wildlife zones apart from the airspaces', async () => {
    const { app, ingestWildlifeZones } = createBackend();

    await ingestWildlifeZones();

    expect((await request(app).get('/wildlife-zones')).status).toBe(200);
    expect((await request(app).get('/airspaces')).status).toBe(503);
  });
});

describe('geodata routes', () => {
  it.each([
    ['/airspaces/0123456789abcdef', 404],
    ['/airspaces/a%2Fb', 400],
    ['/terrain', 503],
    ['/terrain/terrarium-1/10-1-1', 404],
    ['/obstacles', 503],
    ['/obstacles/cells/a%2Fb', 400],
    ['/protected-areas?lat=north&lon=8', 400],
    ['/protected-areas?lat=52&lon=8', 422],
    ['/protected-areas?lat=47&lon=8', 502],
  ])('answers GET %s with HTTP %d while there is no usable data', async (path, expectedStatus) => {
    expect((await request(createBackend().app).get(path)).status).toBe(expectedStatus);
  });
});
