import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { formatGlyphRange, GLYPH_RANGE_STARTS } from '@favonio/domain';

const GENERATED_RANGES = GLYPH_RANGE_STARTS.map(formatGlyphRange);

/** An offline pack requests every range of a font. Zero bytes are a valid protocol buffer without glyphs. */
export async function readGlyphRange(glyphDirectory: string, fontStack: string, range: string): Promise<Buffer> {
  if (!GENERATED_RANGES.includes(range)) {
    return Buffer.alloc(0);
  }
  return readFile(path.join(glyphDirectory, fontStack, `${range}.pbf`));
}
