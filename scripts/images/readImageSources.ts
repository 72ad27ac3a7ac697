import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { applyVariant } from './applyVariant';

const variantsSchema = z.record(z.string(), z.record(z.string(), z.string()));

export interface ImageSource {
  name: string;
  svg: string;
}

function readVariants(sourceDirectory: string, name: string): ImageSource[] {
  const svg = readFileSync(path.join(sourceDirectory, `${name}.svg`), 'utf8');
  const variantsFile = path.join(sourceDirectory, `${name}.variants.json`);
  if (!existsSync(variantsFile)) {
    return [{ name, svg }];
  }
  const variants = variantsSchema.parse(JSON.parse(readFileSync(variantsFile, 'utf8')));
  return Object.entries(variants).map(([variantName, values]) => ({
    name: `${name}-${variantName}`,
    svg: applyVariant(svg, values),
  }));
}

/** One image per `<name>.svg`, or one per entry of a `<name>.variants.json` beside it. */
export function readImageSources(sourceDirectory: string): ImageSource[] {
  return readdirSync(sourceDirectory)
    .filter((fileName) => fileName.endsWith('.svg'))
    .flatMap((fileName) => readVariants(sourceDirectory, path.basename(fileName, '.svg')));
}
