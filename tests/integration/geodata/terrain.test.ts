import { parseTerrainTile, readTerrainHeightM } from '@favonio/domain';
import request from 'supertest';

import { createGeodataApp } from '@tests/support/backend/createGeodataApp';
import { createTestServiceContext } from '@tests/support/backend/createTestServiceContext';
import { createTerrariumPng } from '@tests/support/fixtures/createTerrariumPng';

describe('terrain import', () => {
  it('resumes with the one tile that failed, and then publishes the heights', async () => {
    const png = new Uint8Array(await createTerrariumPng());
    const fetchUrl = jest.fn(async () => new Response(png)).mockResolvedValueOnce(new Response(null, { status: 503 }));
    const { app, importTerrain } = createGeodataApp(createTestServiceContext(), fetchUrl);
    await expect(importTerrain()).rejects.toThrow('lacks the chunks 10-528-356');
    fetchUrl.mockClear();

    await importTerrain();

    const manifest = await request(app).get('/terrain');
    const tile = await request(app).get(`/terrain/${manifest.body.version}/10-534-361`);
    expect(fetchUrl).toHaveBeenCalledTimes(1);
    expect(readTerrainHeightM(parseTerrainTile(tile.body), { lat: 46.6863, lon: 7.8632 })).toBe(2523);
  });
});
