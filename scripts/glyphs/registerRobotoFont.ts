import { GlobalFonts } from '@napi-rs/canvas';

/** Makes a variant such as `500Medium` available to the canvas library under `fontName`. */
export function registerRobotoFont(variant: string, fontName: string): void {
  const fontFile = require.resolve(`@expo-google-fonts/roboto/${variant}/Roboto_${variant}.ttf`);
  if (!GlobalFonts.registerFromPath(fontFile, fontName)) {
    throw new Error(`Failed to register the font file ${fontFile}`);
  }
}
