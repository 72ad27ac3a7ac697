export interface Color {
  red: number;
  green: number;
  blue: number;
}

/** `hexColor` has the form #rrggbb. */
export function parseColor(hexColor: string): Color {
  const [red = 0, green = 0, blue = 0] = Buffer.from(hexColor.slice(1), 'hex');
  return { red, green, blue };
}

/** Paints `color` over one pixel of opaque RGBA data. An `opacity` of 0 or less changes nothing. */
export function blendPixel(pixels: Uint8ClampedArray, pixelIndex: number, color: Color, opacity: number): void {
  if (opacity <= 0) {
    return;
  }
  const offset = 4 * pixelIndex;
  pixels[offset] = (pixels[offset] ?? 0) * (1 - opacity) + color.red * opacity;
  pixels[offset + 1] = (pixels[offset + 1] ?? 0) * (1 - opacity) + color.green * opacity;
  pixels[offset + 2] = (pixels[offset + 2] ?? 0) * (1 - opacity) + color.blue * opacity;
}
