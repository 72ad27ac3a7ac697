import { buildSync } from 'esbuild';

import { writeGlyphs } from '../glyphs/writeGlyphs';
import { createBundleOptions } from './createBundleOptions';

const OUTPUT_DIRECTORY = 'functions/build';

buildSync(createBundleOptions('functions/src/index.ts', `${OUTPUT_DIRECTORY}/index.js`));
writeGlyphs(`${OUTPUT_DIRECTORY}/glyphs`);
