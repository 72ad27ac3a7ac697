import fc from 'fast-check';

import { MISSING_CELL_CODE, sampleField, sampleWindField, type Field } from '../field';
import { decodeField, encodeField } from '../fieldCodec';
import { createGrid } from '../grid';
import { listWindArrows } from '../listWindArrows';

const BOUNDS = { west: 7, south: 46, east: 8, north: 47 };

/** Two columns and two rows, from the south-west. */
function createField(codes: number[]): Field {
  return { grid: createGrid(BOUNDS, 1), valueTable: [0, 10, 20, 30], codes: new Uint8Array(codes) };
}

describe('sampleField', () => {
  it.each([
    [{ lat: 46, lon: 7 }, 0],
    [{ lat: 47, lon: 7 }, 20],
    [{ lat: 47, lon: 8 }, 30],
    [{ lat: 46.5, lon: 7.5 }, 15],
    [{ lat: 47.01, lon: 7.5 }, null],
  ])('returns at %j the value %s', (position, expectedValue) => {
    expect(sampleField(createField([0, 1, 2, 3]), position)).toBe(expectedValue);
  });

  it.each([
    [7.25, null],
    [7.75, 30],
  ])('does not blend a missing cell into its neighbour at longitude %d', (lon, expectedValue) => {
    expect(sampleField(createField([MISSING_CELL_CODE, 3, 3, 3]), { lat: 46, lon })).toBe(expectedValue);
  });
});

describe('sampleWindField', () => {
  it('reads the eastward channel before the northward one', () => {
    const field = createField([1, 1, 1, 1, 2, 2, 2, 2]);

    expect(sampleWindField(field, { lat: 46.5, lon: 7.5 })).toEqual({ eastwardKmh: 10, northwardKmh: 20 });
  });
});

describe('listWindArrows', () => {
  it('draws no arrow on missing cells', () => {
    const channelCodes = [MISSING_CELL_CODE, 1, MISSING_CELL_CODE, 1];

    const arrows = listWindArrows(createField([...channelCodes, ...channelCodes]), { bounds: BOUNDS, zoom: 9 });

    expect(Math.min(...arrows.map((arrow) => arrow.lon))).toBeCloseTo(7.53, 1);
  });
});

describe('decodeField', () => {
  const runsArbitrary = fc.array(fc.tuple(fc.nat(255), fc.constantFrom(1, 2, 254, 255, 256, 511)), { maxLength: 30 });

  it('restores any codes that encodeField wrote', () => {
    fc.assert(
      fc.property(runsArbitrary, (runs) => {
        const codes = new Uint8Array(41 * 41);
        codes.set(runs.flatMap(([code, length]) => Array<number>(length).fill(code)).slice(0, codes.length));
        const field = { grid: createGrid(BOUNDS, 0.025), valueTable: [0, 0.1], codes };

        expect(decodeField(encodeField(field))).toEqual(field);
      }),
    );
  });

  it('rejects a file that is truncated at any length', () => {
    const bytes = encodeField(createField([0, 1, 1, 3]));

    for (const length of bytes.keys()) {
      expect(() => decodeField(bytes.subarray(0, length))).toThrow(/^The field file has/);
    }
  });

  it('rejects arbitrary bytes', () => {
    fc.assert(fc.property(fc.uint8Array(), (bytes) => expect(() => decodeField(bytes)).toThrow()));
  });
});
