import { MINUTE_MS, RADAR_HISTORY_MS, type Field, type ForecastManifest } from '@favonio/domain';

import type { ServiceContext } from '../../BackendDependencies';
import { describeError } from '../../describeError';
import { DamagedFileError } from '../../providers/DamagedFileError';
import type { RadarFile, RadarProvider } from '../../providers/RadarProvider';
import { createRadarRepository } from '../../repositories/forecastMaps/createRadarRepository';
import { quantiseField } from './fields/quantiseField';
import { VALUE_TABLES } from './fields/valueTables';

/** No download starts after this time, which leaves the invocation time to finish within its timeout. */
const TIME_BUDGET_MS = MINUTE_MS;
/** A frame outlives its entry in the manifest, because a phone can still hold an earlier manifest. */
const FRAME_RETENTION_MS = RADAR_HISTORY_MS + 30 * MINUTE_MS;

async function fetchRadarField(provider: RadarProvider, file: RadarFile): Promise<Field> {
  const { grid, ratesMmPerHour } = await provider.fetchScan(file);
  const field = quantiseField(grid, ratesMmPerHour, VALUE_TABLES.precipitationMmPerHour);
  if (!field) {
    throw new DamagedFileError(`Radar file ${file.name} has no cell with a plausible rate`);
  }
  return field;
}

function createManifest(provider: RadarProvider, storedTimes: number[]): ForecastManifest | null {
  if (storedTimes.length === 0) {
    return null;
  }
  const latestTime = Math.max(...storedTimes);
  const steps = storedTimes
    .filter((time) => time >= latestTime - RADAR_HISTORY_MS)
    .sort((first, second) => first - second)
    .map((time) => ({ time, fieldIds: ['precipitation'] }));
  return { model: provider.productName, credit: provider.credit, runTime: latestTime, steps };
}

/** Stores the radar frames that are new, latest first. A file that fails is logged and skipped. */
export async function ingestRadar({ clock, firestore, logger }: ServiceContext, provider: RadarProvider) {
  const startMs = clock.getNowMs();
  const repository = createRadarRepository(firestore);
  const window = await repository.readWindow();
  const files = (await provider.listFiles(startMs - RADAR_HISTORY_MS)).filter((file) => file.time <= startMs);
  const storedTimes = new Set(window.manifest?.steps.map((step) => step.time));
  const damagedFileNames = window.damagedFileNames.filter((name) => files.some((file) => file.name === name));
  const isPending = (file: RadarFile) => !storedTimes.has(file.time) && !damagedFileNames.includes(file.name);
  if (!files.some(isPending)) {
    return;
  }

  async function ingestFile(file: RadarFile): Promise<void> {
    try {
      await repository.writeField(file.time, await fetchRadarField(provider, file));
      storedTimes.add(file.time);
    } catch (error) {
      logger.error('Radar file skipped', { fileName: file.name, cause: describeError(error) });
      if (error instanceof DamagedFileError) {
        damagedFileNames.push(file.name);
      }
    }
  }

  for (const file of files.toReversed()) {
    if (isPending(file) && clock.getNowMs() < startMs + TIME_BUDGET_MS) {
      await ingestFile(file);
    }
  }
  const manifest = createManifest(provider, [...storedTimes]);
  await repository.writeWindow({ manifest, damagedFileNames });
  if (manifest) {
    await repository.deleteFieldsBefore(manifest.runTime - FRAME_RETENTION_MS);
  }
}
