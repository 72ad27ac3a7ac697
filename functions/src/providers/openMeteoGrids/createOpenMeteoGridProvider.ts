import { FORECAST_PRODUCTS } from '@favonio/domain';
import type { OmFileReader } from '@openmeteo/file-reader';
import { DateTime } from 'luxon';

import type { GridProvider, GridRun, GridValues, GridVariable } from '../GridProvider';
import { isNotFoundError } from '../isNotFoundError';
import type { ProviderContext } from '../ProviderContext';
import { GRID_MODELS } from './gridModels';
import { getWindowGrid, readWindow } from './gridWindow';
import { parseLatestRun } from './parseLatestRun';
import { readOmFile } from './readOmFile';

const DEFAULT_BUCKET_URL = 'https://openmeteo.s3.amazonaws.com';

function getStepPath({ productId, runTime }: GridRun, time: number): string {
  const runDirectory = DateTime.fromMillis(runTime, { zone: 'utc' }).toFormat("yyyy/MM/dd/HHmm'Z'");
  const fileName = DateTime.fromMillis(time, { zone: 'utc' }).toFormat("yyyy-MM-dd'T'HHmm'.om'");
  return `data_spatial/${GRID_MODELS[productId].directory}/${runDirectory}/${fileName}`;
}

export function createOpenMeteoGridProvider({ http, logger, environment }: ProviderContext): GridProvider {
  const bucketUrl = environment.OPEN_METEO_BUCKET_URL ?? DEFAULT_BUCKET_URL;

  async function readArray(array: OmFileReader, run: GridRun): Promise<Float32Array | null> {
    const modelGrid = GRID_MODELS[run.productId].grid;
    const values = await readWindow(array, modelGrid, run.grid.bounds);
    if (!values) {
      logger.error('Grid variable has the wrong dimensions', {
        model: run.model,
        variable: array.getName(),
        dimensions: array.getDimensions(),
        expectedDimensions: [modelGrid.rowCount, modelGrid.columnCount],
      });
    }
    return values;
  }

  async function readVariables(root: OmFileReader, run: GridRun, variables: GridVariable[]): Promise<GridValues> {
    const gridValues: GridValues = new Map();
    const reads = variables.map(async (variable) => {
      const array = await root.getChildByName(variable);
      const values = array && (await readArray(array, run).finally(() => array.dispose()));
      if (values) {
        gridValues.set(variable, values);
      }
    });
    // The root is disposed on return, so every read must have ended before the first failure is thrown.
    await Promise.allSettled(reads);
    await Promise.all(reads);
    return gridValues;
  }

  return {
    async fetchLatestRun(productId) {
      const { name, credit, directory, grid, maxLeadTimeMs, pressureLevelsHpa } = GRID_MODELS[productId];
      const latestRun = parseLatestRun(await http.fetchJson(`${bucketUrl}/data_spatial/${directory}/latest.json`));
      return {
        productId,
        model: name,
        credit,
        runTime: latestRun.runTime,
        grid: getWindowGrid(grid, FORECAST_PRODUCTS[productId].bounds),
        validTimes: latestRun.validTimes.filter((time) => time - latestRun.runTime <= maxLeadTimeMs),
        pressureLevelsHpa,
      };
    },

    fetchVariables(run, time, variables) {
      return readOmFile(http, `${bucketUrl}/${getStepPath(run, time)}`, (root) => readVariables(root, run, variables));
    },

    async fetchTerrain(run) {
      const url = `${bucketUrl}/data/${GRID_MODELS[run.productId].directory}/static/HSURF.om`;
      try {
        const heightsM = await readOmFile(http, url, (root) => readArray(root, run));
        // The sea is marked as -999.
        return heightsM && heightsM.map((heightM) => Math.max(0, heightM));
      } catch (error) {
        if (isNotFoundError(error)) {
          return null;
        }
        throw error;
      }
    },
  };
}
