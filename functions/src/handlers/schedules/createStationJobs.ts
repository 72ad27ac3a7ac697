import type { BackendDependencies } from '../../BackendDependencies';
import { createStationIngestion } from '../../services/stations/createStationIngestion';
import type { ScheduledJob } from './ScheduledJob';

export function createStationJobs(dependencies: BackendDependencies): ScheduledJob[] {
  return [
    {
      name: 'ingestStations',
      schedule: { intervalMinutes: 2 },
      timeoutSeconds: 110,
      memory: '512MiB',
      run: createStationIngestion(dependencies, dependencies.providers.stations),
    },
  ];
}
