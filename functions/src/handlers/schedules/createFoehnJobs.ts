import type { BackendDependencies } from '../../BackendDependencies';
import { createFoehnService } from '../../services/pointForecasts/createFoehnService';
import type { ScheduledJob } from './ScheduledJob';

export function createFoehnJobs(dependencies: BackendDependencies): ScheduledJob[] {
  const service = createFoehnService(dependencies, dependencies.providers.pointForecast);
  return [
    {
      name: 'ingestFoehn',
      // More often than the model runs, so that an administrator's change to a pair shows soon.
      schedule: { intervalMinutes: 15 },
      timeoutSeconds: 60,
      memory: '512MiB',
      run: service.ingestForecast,
    },
  ];
}
