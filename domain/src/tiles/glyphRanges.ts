/** MapLibre requests glyphs in ranges of this many code points. */
export const GLYPH_RANGE_SIZE = 256;

/** The ranges that have glyphs: Latin-1, Latin Extended, general punctuation and mathematical operators. */
export const GLYPH_RANGE_STARTS = [0x0000, 0x0100, 0x2000, 0x2200];

export function formatGlyphRange(startCodePoint: number): string {
  return `${startCodePoint}-${startCodePoint + GLYPH_RANGE_SIZE - 1}`;
}
