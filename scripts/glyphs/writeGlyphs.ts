import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { formatGlyphRange, GLYPH_RANGE_STARTS, MAP_FONTS } from '@favonio/domain';

import { encodeGlyphRange } from './encodeGlyphRange';
import { registerRobotoFont } from './registerRobotoFont';

const VARIANTS_BY_FONT_STACK = {
  [MAP_FONTS.medium]: '500Medium',
  [MAP_FONTS.bold]: '700Bold',
};

/** Writes `<font stack>/<range>.pbf` for each map font. */
export function writeGlyphs(outputDirectory: string): void {
  for (const [fontStack, variant] of Object.entries(VARIANTS_BY_FONT_STACK)) {
    registerRobotoFont(variant, fontStack);
    mkdirSync(path.join(outputDirectory, fontStack), { recursive: true });
    for (const startCodePoint of GLYPH_RANGE_STARTS) {
      const outputFile = path.join(outputDirectory, fontStack, `${formatGlyphRange(startCodePoint)}.pbf`);
      writeFileSync(outputFile, encodeGlyphRange(fontStack, startCodePoint));
    }
  }
}
