import sharp from 'sharp';

import { createTestProviderContext } from '@tests/support/backend/createTestProviderContext';

import type { FetchFunction } from '../../createHttpClient';
import { createSwisstopoProvider } from '../createSwisstopoProvider';

const TILE = { zoom: 10, x: 534, y: 361 };

async function createJpegResponse(): Promise<Response> {
  const image = await sharp({ create: { width: 1, height: 1, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();
  return new Response(new Uint8Array(image));
}

describe('createSwisstopoProvider', () => {
  it.each([
    [{}, 'https://wmts.geo.admin.ch/1.0.0'],
    [{ SWISSTOPO_WMTS_URL: 'https://wmts.test' }, 'https://wmts.test'],
  ])('requests the tile under the address for the environment %j', async (environment, expectedBaseUrl) => {
    const fetchUrl = jest.fn(createJpegResponse);

    await createSwisstopoProvider({ ...createTestProviderContext(fetchUrl), environment }).fetchTile(
      'nationalMap',
      TILE,
    );

    expect(fetchUrl).toHaveBeenCalledWith(
      `${expectedBaseUrl}/ch.swisstopo.pixelkarte-farbe/default/current/3857/10/534/361.jpeg`,
      expect.anything(),
    );
  });

  it.each([204, 404])('returns null for HTTP %i', async (status) => {
    const provider = createSwisstopoProvider(createTestProviderContext(async () => new Response(null, { status })));

    expect(await provider.fetchTile('gliderChart', TILE)).toBeNull();
  });

  it.each<[string, FetchFunction, string]>([
    ['an HTML page', async () => new Response('<html>Maintenance</html>'), 'returned no png image'],
    ['an empty body', async () => new Response(''), 'returned no png image'],
    ['another image format', createJpegResponse, 'returned no png image'],
    ['HTTP 429', async () => new Response(null, { status: 429 }), 'returned HTTP 429'],
  ])('rejects %s', async (_description, fetchUrl, expectedMessage) => {
    const provider = createSwisstopoProvider(createTestProviderContext(fetchUrl));

    await expect(provider.fetchTile('gliderChart', TILE)).rejects.toThrow(expectedMessage);
  });
});
