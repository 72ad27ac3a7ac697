import { unprojectFromMercator } from '../../tiles';
import { encodeTerrainTile, listTerrainTiles, parseTerrainTile, readTerrainHeightM } from '../terrainTile';

describe('readTerrainHeightM', () => {
  it('reads the pixel that contains the position', () => {
    const heightsM = new Int16Array(256 * 256);
    heightsM[10 * 256 + 200] = 2523;
    const position = unprojectFromMercator({ x: 534 + 200.5 / 256, y: 361 + 10.5 / 256 }, 10);

    expect(readTerrainHeightM(parseTerrainTile(encodeTerrainTile(heightsM)), position)).toBe(2523);
  });
});

describe('parseTerrainTile', () => {
  it('throws for a truncated tile', () => {
    expect(() => parseTerrainTile(new Uint8Array(100))).toThrow('must have 131072 bytes, received 100');
  });
});

describe('listTerrainTiles', () => {
  it('returns no tile outside TERRAIN_BOUNDS', () => {
    expect(listTerrainTiles({ west: 11.3, south: 47.2, east: 11.5, north: 47.3 })).toEqual([]);
  });
});
