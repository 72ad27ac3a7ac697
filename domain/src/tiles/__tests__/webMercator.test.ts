import fc from 'fast-check';

import { COUNTRY_BOUNDS } from '../../geometry';
import {
  findTileAt,
  getTileBounds,
  isTileInBounds,
  listTilesInBounds,
  projectToMercator,
  unprojectFromMercator,
} from '../webMercator';

describe('Web Mercator', () => {
  it('finds the tile that contains Interlaken', () => {
    expect(findTileAt({ lat: 46.6863, lon: 7.8632 }, 10)).toEqual({ zoom: 10, x: 534, y: 361 });
  });

  it('returns the bounds of a tile', () => {
    expect(getTileBounds({ zoom: 1, x: 1, y: 0 })).toEqual({
      west: 0,
      south: 0,
      east: 180,
      north: expect.closeTo(85.0511, 4),
    });
  });

  it('lists the tiles that cover the country', () => {
    expect(listTilesInBounds(COUNTRY_BOUNDS, 7).map(({ x, y }) => `${x}/${y}`)).toEqual([
      '66/44',
      '67/44',
      '66/45',
      '67/45',
    ]);
  });

  it.each([
    [66, 44, true],
    [65, 44, false],
    [66, 46, false],
    [66 + 128, 44, false],
  ])('tests whether tile 7/%i/%i intersects the country', (x, y, isExpected) => {
    expect(isTileInBounds({ zoom: 7, x, y }, COUNTRY_BOUNDS)).toBe(isExpected);
  });

  it('restores any projected position', () => {
    const positions = fc.record({
      lat: fc.double({ min: -85, max: 85, noNaN: true }),
      lon: fc.double({ min: -180, max: 180, noNaN: true }),
    });
    fc.assert(
      fc.property(positions, fc.nat(18), ({ lat, lon }, zoom) => {
        expect(unprojectFromMercator(projectToMercator({ lat, lon }, zoom), zoom)).toEqual({
          lat: expect.closeTo(lat, 8),
          lon: expect.closeTo(lon, 8),
        });
      }),
    );
  });
});
