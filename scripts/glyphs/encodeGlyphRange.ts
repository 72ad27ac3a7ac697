import { formatGlyphRange, GLYPH_RANGE_SIZE } from '@favonio/domain';
import TinySDF from '@mapbox/tiny-sdf';
import { createCanvas } from '@napi-rs/canvas';
import { range } from 'd3-array';
import { PbfWriter } from 'pbf';

/** The distance-field parameters that MapLibre's shaders assume. */
const SDF_OPTIONS = { fontSize: 24, buffer: 3, radius: 8, cutoff: 0.25 };
/** The format measures `top` from the ascender, and TinySDF from the baseline. */
const ASCENDER_PX = 26;
const CONTROL_CHARACTER = /\p{Cc}/u;

type Glyph = ReturnType<TinySDF['draw']> & { codePoint: number };

/** Node has no OffscreenCanvas. The overridden method is undocumented, so package.json pins the version. */
class NodeTinySdf extends TinySDF {
  _createCanvas(sizePx: number) {
    return createCanvas(sizePx, sizePx);
  }
}

/** The field numbers are those of MapLibre's glyphs.proto. */
function writeGlyph(glyph: Glyph, writer: PbfWriter): void {
  writer.writeVarintField(1, glyph.codePoint);
  if (glyph.glyphWidth > 0 && glyph.glyphHeight > 0) {
    writer.writeBytesField(2, new Uint8Array(glyph.data));
  }
  writer.writeVarintField(3, glyph.glyphWidth);
  writer.writeVarintField(4, glyph.glyphHeight);
  writer.writeSVarintField(5, glyph.glyphLeft);
  writer.writeSVarintField(6, glyph.glyphTop - ASCENDER_PX);
  writer.writeVarintField(7, Math.round(glyph.glyphAdvance));
}

function writeFontStack(stack: { name: string; startCodePoint: number; glyphs: Glyph[] }, writer: PbfWriter): void {
  writer.writeStringField(1, stack.name);
  writer.writeStringField(2, formatGlyphRange(stack.startCodePoint));
  for (const glyph of stack.glyphs) {
    writer.writeMessage(3, writeGlyph, glyph);
  }
}

/** `fontName` must be registered with the canvas library. */
export function encodeGlyphRange(fontName: string, startCodePoint: number): Uint8Array {
  const rasteriser = new NodeTinySdf({ ...SDF_OPTIONS, fontFamily: `"${fontName}"` });
  const glyphs = range(startCodePoint, startCodePoint + GLYPH_RANGE_SIZE)
    .filter((codePoint) => !CONTROL_CHARACTER.test(String.fromCodePoint(codePoint)))
    .map((codePoint) => ({ ...rasteriser.draw(String.fromCodePoint(codePoint)), codePoint }));

  const writer = new PbfWriter();
  writer.writeMessage(1, writeFontStack, { name: fontName, startCodePoint, glyphs });
  return writer.finish();
}
