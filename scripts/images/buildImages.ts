import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { readImageSources, type ImageSource } from './readImageSources';

/** The density at which sharp renders one SVG unit as one pixel. */
const BASE_DENSITY_DPI = 72;

const IMAGE_SETS = [
  { sourceDirectory: 'scripts/images/map', outputDirectory: 'src/assets/map', scales: [1, 2, 3] },
  { sourceDirectory: 'scripts/images/app', outputDirectory: 'src/assets/app', scales: [1] },
];

async function writeImage({ name, svg }: ImageSource, scale: number, outputDirectory: string): Promise<void> {
  const outputFile = path.join(outputDirectory, scale === 1 ? `${name}.png` : `${name}@${scale}x.png`);
  const png = await sharp(Buffer.from(svg), { density: BASE_DENSITY_DPI * scale })
    .png({ compressionLevel: 9 })
    .toBuffer();
  if (existsSync(outputFile) && readFileSync(outputFile).equals(png)) {
    return;
  }
  writeFileSync(outputFile, png);
  console.log(`Wrote ${outputFile}`);
}

async function buildImages(): Promise<void> {
  for (const { sourceDirectory, outputDirectory, scales } of IMAGE_SETS) {
    mkdirSync(outputDirectory, { recursive: true });
    for (const source of readImageSources(sourceDirectory)) {
      await Promise.all(scales.map((scale) => writeImage(source, scale, outputDirectory)));
    }
  }
}

void buildImages();
