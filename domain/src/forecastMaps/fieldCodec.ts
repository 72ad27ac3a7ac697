// A field file is a line of JSON with the grid and the value table, followed by the codes. Each code is stored as its
// difference from the previous one (modulo 256), and a difference of 0 is followed by its run length. Dry areas thus
// take almost no storage on a phone, and smooth areas compress well in transit.

import { z } from 'zod';

import { MISSING_CELL_CODE, type Field } from './field';

const LINE_FEED_BYTE = 10;
const MAX_RUN_LENGTH = 255;
const MAX_HEADER_LENGTH = 8000;
const MAX_AXIS_CELL_COUNT = 2000;

const axisCellCountSchema = z.int().min(2).max(MAX_AXIS_CELL_COUNT);
const headerSchema = z.object({
  grid: z.object({
    bounds: z.object({ west: z.number(), south: z.number(), east: z.number(), north: z.number() }),
    columnCount: axisCellCountSchema,
    rowCount: axisCellCountSchema,
  }),
  valueTable: z.array(z.number()).max(MISSING_CELL_CODE),
  channelCount: z.literal([1, 2]),
});

function encodeCodes(codes: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(2 * codes.length);
  let byteCount = 0;
  let previousCode = 0;
  let runLength = 0;
  for (const code of codes) {
    runLength = code === previousCode ? (runLength % MAX_RUN_LENGTH) + 1 : 0;
    if (runLength === 0) {
      bytes[byteCount] = code - previousCode;
      byteCount += 1;
    } else {
      byteCount += runLength === 1 ? 2 : 0;
      bytes[byteCount - 1] = runLength;
    }
    previousCode = code;
  }
  return bytes.subarray(0, byteCount);
}

function decodeCodes(bytes: Uint8Array, expectedCodeCount: number): Uint8Array {
  const codes = new Uint8Array(expectedCodeCount);
  let codeCount = 0;
  let code = 0;
  for (let byteIndex = 0; byteIndex < bytes.length; byteIndex += 1) {
    const difference = bytes[byteIndex] ?? 0;
    if (difference === 0) {
      byteIndex += 1;
      const runLength = bytes[byteIndex] ?? 0;
      codes.fill(code, codeCount, codeCount + runLength);
      codeCount += runLength;
    } else {
      code = (code + difference) & 0xff;
      codes[codeCount] = code;
      codeCount += 1;
    }
  }
  if (codeCount !== expectedCodeCount) {
    throw new RangeError(`The field file has ${codeCount} codes, expected ${expectedCodeCount}`);
  }
  return codes;
}

export function encodeField({ grid, valueTable, codes }: Field): Uint8Array<ArrayBuffer> {
  const channelCount = codes.length / (grid.columnCount * grid.rowCount);
  const header = new TextEncoder().encode(`${JSON.stringify({ grid, valueTable, channelCount })}\n`);
  const body = encodeCodes(codes);
  const bytes = new Uint8Array(header.length + body.length);
  bytes.set(header);
  bytes.set(body, header.length);
  return bytes;
}

/** Throws for a truncated or otherwise corrupt file. */
export function decodeField(bytes: Uint8Array): Field {
  const headerLength = bytes.subarray(0, MAX_HEADER_LENGTH).indexOf(LINE_FEED_BYTE);
  if (headerLength < 0) {
    throw new RangeError(`The field file has no header line in its first ${MAX_HEADER_LENGTH} bytes`);
  }
  const headerJson = new TextDecoder().decode(bytes.slice(0, headerLength));
  const { grid, valueTable, channelCount } = headerSchema.parse(JSON.parse(headerJson));
  const codes = decodeCodes(bytes.subarray(headerLength + 1), channelCount * grid.columnCount * grid.rowCount);
  return { grid, valueTable, codes };
}
