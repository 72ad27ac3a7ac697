import { DAY_MS, obstacleManifestSchema } from '@favonio/domain';
import request from 'supertest';

import { TEST_NOW_MS } from '@dev/fakes/FakeClock';
import { createGeodataApp } from '@tests/support/backend/createGeodataApp';
import { createTestServiceContext } from '@tests/support/backend/createTestServiceContext';
import { createKmzArchive, createPlacemarkXml } from '@tests/support/fixtures/createKmzArchive';

const CABLE = createPlacemarkXml();
const MAST = createPlacemarkXml({ name: 'BE-2', coordinates: ['7.75,46.75'] });
const DISTANT_MAST = createPlacemarkXml({ name: 'ZH-1', coordinates: ['8.55,47.35'] });

function createBackend() {
  const context = createTestServiceContext();
  const fetchUrl = jest.fn<Promise<Response>, [string, RequestInit?]>();
  const { app, importObstacles } = createGeodataApp(context, fetchUrl);
  const fetchManifest = async () => obstacleManifestSchema.parse((await request(app).get('/obstacles')).body);

  /** Runs the import one day later. */
  async function importResponse(response: Response) {
    context.clock.advanceTime(DAY_MS);
    fetchUrl.mockResolvedValue(response);
    await importObstacles();
    return fetchManifest();
  }

  async function importPlacemarks(...placemarks: string[]) {
    const archive = new Uint8Array(await createKmzArchive(placemarks));
    return importResponse(new Response(archive, { headers: { ETag: '"first"' } }));
  }

  const fetchCell = async (contentHash?: string) => (await request(app).get(`/obstacles/cells/${contentHash}`)).body;
  return { fetchUrl, fetchManifest, fetchCell, importResponse, importPlacemarks };
}

describe('obstacle import', () => {
  it('stores a span in a cell that it only crosses', async () => {
    const { importPlacemarks, fetchCell } = createBackend();

    const manifest = await importPlacemarks(createPlacemarkXml({ coordinates: ['7.69,46.75', '7.81,46.75'] }));

    expect(await fetchCell(manifest.hashesByCellId['467_77'])).toMatchObject([{ structureId: 'BE-1' }]);
  });

  it('keeps the hash of a cell whose obstacles are only reordered', async () => {
    const { importPlacemarks } = createBackend();
    const first = await importPlacemarks(CABLE, MAST);

    const second = await importPlacemarks(DISTANT_MAST, MAST, CABLE);

    expect(second.hashesByCellId).toEqual({ ...first.hashesByCellId, '473_85': expect.any(String) });
  });

  it('still serves a changed cell of the previous version', async () => {
    const { importPlacemarks, fetchCell } = createBackend();
    const first = await importPlacemarks(CABLE);

    await importPlacemarks(CABLE, MAST);

    expect(await fetchCell(first.hashesByCellId['467_77'])).toHaveLength(1);
  });

  it('sends the ETag and renews the date after HTTP 304', async () => {
    const { importPlacemarks, importResponse, fetchUrl } = createBackend();
    const first = await importPlacemarks(CABLE);

    const second = await importResponse(new Response(null, { status: 304 }));

    expect(fetchUrl.mock.lastCall?.[1]?.headers).toMatchObject({ 'If-None-Match': '"first"' });
    expect(second).toEqual({ ...first, retrievedAtMs: TEST_NOW_MS + 2 * DAY_MS });
  });

  it.each([
    ['an empty register', [], 'received 0'],
    ['a document that breaks off', [DISTANT_MAST, '<kml:Placemark>'], 'damaged'],
  ])('keeps the last good version and its date after %s', async (_title, placemarks, expectedMessage) => {
    const { importPlacemarks, fetchManifest } = createBackend();
    const first = await importPlacemarks(CABLE);

    await expect(importPlacemarks(...placemarks)).rejects.toThrow(expectedMessage);

    expect(await fetchManifest()).toEqual(first);
  });
});
