import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { PbfReader } from 'pbf';
import request from 'supertest';

import { createTestTileApp } from '@tests/support/backend/createTestTileApp';
import { createTemporaryDirectory } from '@tests/support/createTemporaryDirectory';

import { writeGlyphs } from '../../../../../scripts/glyphs/writeGlyphs';
import { ProviderError } from '../../../providers/ProviderError';

const TILE_PATH = '/layers/nationalMap/10/534/361.jpeg';
const glyphDirectory = createTemporaryDirectory();

function sendRequest(path: string, fetchTile = jest.fn().mockResolvedValue(Buffer.from('image'))) {
  return request(createTestTileApp(fetchTile, glyphDirectory)).get(path);
}

function readMessages(bytes: Uint8Array, fieldNumber: number): Uint8Array[] {
  return new PbfReader(bytes).readFields<Uint8Array[]>((tag, messages, reader) => {
    if (tag === fieldNumber) {
      messages.push(reader.readBytes());
    }
  }, []);
}

/** The characters of a glyph range that have a bitmap. The code point is each glyph's first field. */
function listDrawnCharacters(glyphRange: Uint8Array): string[] {
  return readMessages(glyphRange, 1)
    .flatMap((fontStack) => readMessages(fontStack, 3))
    .filter((glyph) => readMessages(glyph, 2).length > 0)
    .map((glyph) => String.fromCodePoint(new PbfReader(glyph.subarray(1)).readVarint()));
}

describe('tile routes', () => {
  it('serves the tile of the requested layer and address', async () => {
    const fetchTile = jest.fn().mockResolvedValue(Buffer.from('image'));

    const response = await sendRequest(TILE_PATH, fetchTile);

    expect(fetchTile).toHaveBeenCalledWith('nationalMap', { zoom: 10, x: 534, y: 361 });
    expect([response.type, String(response.body)]).toEqual(['image/jpeg', 'image']);
  });

  it('sends tiles without must-revalidate, so that viewed tiles draw offline', async () => {
    expect((await sendRequest(TILE_PATH)).headers['cache-control']).toBe('public, max-age=604800');
  });

  it.each([
    ['/layers/aerialImage/10/534/361.jpeg', 400],
    ['/layers/nationalMap/10/534/361.png', 400],
    ['/layers/nationalMap/10/-534/361.jpeg', 400],
    ['/layers/nationalMap/1e1/534/361.jpeg', 400],
    ['/layers/gliderChart/13/4274/2891.png', 400],
    ['/layers/nationalMap/10/0/0.jpeg', 404],
    ['/glyphs/Arial/0-255.pbf', 400],
    ['/glyphs/Roboto Bold/latin.pbf', 400],
  ])('answers %s with %i and no provider request', async (path, expectedStatus) => {
    const fetchTile = jest.fn();

    expect((await sendRequest(path, fetchTile)).status).toBe(expectedStatus);
    expect(fetchTile).not.toHaveBeenCalled();
  });

  it('answers 404 for a tile that the provider lacks', async () => {
    expect((await sendRequest(TILE_PATH, jest.fn().mockResolvedValue(null))).status).toBe(404);
  });

  it('does not let the phone cache a provider failure', async () => {
    const response = await sendRequest(TILE_PATH, jest.fn().mockRejectedValue(new ProviderError('Timeout')));

    expect([response.status, response.headers['cache-control']]).toEqual([502, 'no-store']);
  });

  it('serves the credit of the provider', async () => {
    expect((await sendRequest('/map-credit')).body).toEqual({ text: 'Sample data', url: null });
  });

  it('serves a valid offline style with the addresses that the app uses', async () => {
    const { body: style } = await sendRequest('/style.json');

    expect(validateStyleMin(style)).toEqual([]);
    expect(style).toMatchObject({
      glyphs: 'https://backend.test/tiles/glyphs/{fontstack}/{range}.pbf',
      sources: { nationalMap: { tiles: ['https://backend.test/tiles/layers/nationalMap/{z}/{x}/{y}.jpeg'] } },
    });
  });
});

describe('glyph route', () => {
  beforeAll(() => writeGlyphs(glyphDirectory));

  it.each([
    ['Roboto Medium/0-255', 'ü'],
    ['Roboto Medium/256-511', 'Œ'],
    ['Roboto Bold/8192-8447', '’'],
    ['Roboto Bold/8704-8959', '−'],
  ])('serves %s with a bitmap for %s', async (rangePath, character) => {
    const { body } = await sendRequest(`/glyphs/${rangePath}.pbf`).responseType('blob');

    expect(listDrawnCharacters(body)).toContain(character);
  });

  it('serves any other range without glyphs', async () => {
    const { status, body } = await sendRequest('/glyphs/Roboto Bold/1024-1279.pbf').responseType('blob');

    expect([status, listDrawnCharacters(body)]).toEqual([200, []]);
  });
});
