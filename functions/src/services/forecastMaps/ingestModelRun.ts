import { MINUTE_MS, type Field, type ManifestStep, type ModelProductId } from '@favonio/domain';

import type { ServiceContext } from '../../BackendDependencies';
import type { GridProvider, GridRun } from '../../providers/GridProvider';
import { ProviderError } from '../../providers/ProviderError';
import { createModelRunRepository } from '../../repositories/forecastMaps/createModelRunRepository';
import { calculateStepFields } from './fields/calculateStepFields';
import { listRunVariables } from './fields/listRunVariables';

/** No step starts after this time, which leaves the invocation time to finish within its timeout. */
const TIME_BUDGET_MS = 3 * MINUTE_MS;

function describeRun(run: GridRun): string {
  return `${run.model} run ${new Date(run.runTime).toISOString()}`;
}

function validateRun(run: GridRun, nowMs: number): void {
  // Such a run would be newer than every real one, and would never be replaced.
  if (run.runTime > nowMs) {
    throw new ProviderError(`${describeRun(run)} is in the future`);
  }
  if (!run.validTimes.some((time) => time > run.runTime)) {
    throw new ProviderError(`${describeRun(run)} has no forecast step`);
  }
}

async function createStepLoader({ logger }: ServiceContext, provider: GridProvider, run: GridRun) {
  const terrainM = run.productId === 'alps' ? await provider.fetchTerrain(run) : null;

  return async function loadStepFields(time: number): Promise<Map<string, Field>> {
    const values = await provider.fetchVariables(run, time, listRunVariables(run));
    const { fieldsById, missingFieldIds } = calculateStepFields({ run, time, values, terrainM });
    const validTime = new Date(time).toISOString();
    if (fieldsById.size === 0) {
      throw new ProviderError(`${describeRun(run)} has no usable variable at ${validTime}`);
    }
    // Step 0 never has precipitation or gusts.
    if (missingFieldIds.length > 0 && time > run.runTime) {
      logger.error('Forecast step lacks fields', { run: describeRun(run), validTime, missingFieldIds });
    }
    return fieldsById;
  };
}

/**
 * Stores the provider's latest run step by step, and makes it current after the last one. A call that fails or uses up
 * its time budget leaves the current run in place, and the next call continues with the steps that are missing.
 */
export async function ingestModelRun(
  context: ServiceContext,
  provider: GridProvider,
  productId: ModelProductId,
): Promise<void> {
  const { clock, firestore, logger } = context;
  const deadlineMs = clock.getNowMs() + TIME_BUDGET_MS;
  const repository = createModelRunRepository(firestore, productId);
  const run = await provider.fetchLatestRun(productId);
  const currentManifest = await repository.readCurrentManifest();
  if (currentManifest && run.runTime <= currentManifest.runTime) {
    return;
  }
  validateRun(run, clock.getNowMs());

  const loadStepFields = await createStepLoader(context, provider, run);
  const storedSteps = await repository.readStoredSteps(run.runTime);
  const steps: ManifestStep[] = [];
  for (const time of run.validTimes) {
    if (clock.getNowMs() >= deadlineMs) {
      logger.info('Forecast ingestion suspended', { run: describeRun(run), storedStepCount: steps.length });
      return;
    }
    const storedStep = storedSteps.find((step) => step.time === time);
    steps.push(storedStep ?? (await repository.writeStep(run.runTime, time, await loadStepFields(time))));
  }
  await repository.publishRun({ model: run.model, credit: run.credit, runTime: run.runTime, steps });
  logger.info('Forecast run published', { run: describeRun(run), stepCount: steps.length });
}
