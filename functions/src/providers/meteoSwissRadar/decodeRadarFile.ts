import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { DateTime } from 'luxon';

import { createLazyLoader } from '../createLazyLoader';
import { DamagedFileError } from '../DamagedFileError';
import type { RadarFile } from '../RadarProvider';
import { COMPOSITE_GRID } from './compositeGrid';

const DATASET_PATH = '/dataset1/data1/data';
const METADATA_PATH = '/dataset1/what';

const loadHdf5Library = createLazyLoader(async () => {
  const library = await import('h5wasm/node');
  // By default a damaged file opens without an error, and reads as an empty group.
  (await library.ready).activate_throwing_error_handler();
  return library;
});
type Hdf5Library = Awaited<ReturnType<typeof loadHdf5Library>>;

function readRates(library: Hdf5Library, filePath: string, expectedTimeMs: number): Float64Array | Float32Array {
  const file = new library.File(filePath, 'r');
  try {
    const metadata = file.get(METADATA_PATH);
    const dataset = file.get(DATASET_PATH);
    if (!(metadata instanceof library.Group && dataset instanceof library.Dataset)) {
      throw new TypeError(`${METADATA_PATH} or ${DATASET_PATH} is missing`);
    }
    const endTime = `${metadata.attrs.enddate?.value}T${metadata.attrs.endtime?.value}`;
    const expectedEndTime = DateTime.fromMillis(expectedTimeMs, { zone: 'utc' }).toFormat("yyyyMMdd'T'HHmm");
    if (!endTime.startsWith(expectedEndTime)) {
      throw new RangeError(`The end time is ${endTime}, expected ${expectedEndTime}`);
    }
    const expectedShape = [COMPOSITE_GRID.rowCount, COMPOSITE_GRID.columnCount].join();
    if (dataset.shape?.join() !== expectedShape) {
      throw new RangeError(`${DATASET_PATH} has the shape [${dataset.shape}], expected [${expectedShape}]`);
    }
    const rates = dataset.value;
    if (!(rates instanceof Float64Array || rates instanceof Float32Array)) {
      throw new TypeError(`${DATASET_PATH} has the type ${dataset.dtype}, expected floating-point numbers`);
    }
    return rates;
  } finally {
    file.close();
  }
}

/** The rates in mm/h on COMPOSITE_GRID, from an ODIM HDF5 file. NaN is outside coverage. */
export async function decodeRadarFile(file: RadarFile, bytes: Uint8Array): Promise<Float64Array | Float32Array> {
  const library = await loadHdf5Library();
  // The library's Node build reads only from the file system.
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'radar-'));
  const filePath = path.join(temporaryDirectory, 'composite.h5');
  await writeFile(filePath, bytes);
  try {
    return readRates(library, filePath, file.time);
  } catch (cause) {
    throw new DamagedFileError(`Radar file ${file.name} is damaged`, { cause });
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
}
