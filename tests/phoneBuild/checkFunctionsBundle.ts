import { readFileSync } from 'node:fs';

import { buildSync } from 'esbuild';

import { createBundleOptions } from '../../scripts/functionsBundle/createBundleOptions';
import { assertProductionBundle } from './assertProductionBundle';

export function checkFunctionsBundle(): void {
  const { metafile } = buildSync({
    ...createBundleOptions('functions/src/index.ts', 'index.js'),
    write: false,
    metafile: true,
  });
  const modules = Object.keys(metafile.inputs).map((path) => ({ path, source: readFileSync(path, 'utf8') }));
  assertProductionBundle('functions', modules);
}
