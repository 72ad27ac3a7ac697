import fc from 'fast-check';

import { createTerrariumPng } from '@tests/support/fixtures/createTerrariumPng';

import { ProviderError } from '../../ProviderError';
import { parseTerrariumTile } from '../parseTerrariumTile';

describe('parseTerrariumTile', () => {
  it.each([3, 4] as const)('decodes (137, 219, 68) as 2523 m from a PNG with %d channels', async (channels) => {
    const heightsM = await parseTerrariumTile(await createTerrariumPng(256, channels));

    expect([...new Set(heightsM)]).toEqual([2523]);
  });

  it('rejects an image of another size', async () => {
    await expect(parseTerrariumTile(await createTerrariumPng(512, 3))).rejects.toThrow(ProviderError);
  });

  it('rejects any bytes that are not an image', async () => {
    await fc.assert(
      fc.asyncProperty(fc.uint8Array(), async (bytes) => {
        await expect(parseTerrariumTile(Buffer.from(bytes))).rejects.toThrow(ProviderError);
      }),
    );
  });
});
