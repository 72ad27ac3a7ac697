import type { BuildOptions } from 'esbuild';

import functionsPackage from '../../functions/package.json';

/** Inlines @favonio/domain, because a deployment cannot resolve workspace packages. */
export function createBundleOptions(entryFile: string, outputFile: string): BuildOptions {
  return {
    entryPoints: [entryFile],
    outfile: outputFile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'cjs',
    external: Object.keys(functionsPackage.dependencies),
    logLevel: 'warning',
  };
}
