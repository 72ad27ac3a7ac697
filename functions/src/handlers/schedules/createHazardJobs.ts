import type { BackendDependencies } from '../../BackendDependencies';
import { createObstacleService } from '../../services/geodata/createObstacleService';
import { createZoneService } from '../../services/geodata/createZoneService';
import type { ScheduledJob } from './ScheduledJob';

export function createHazardJobs({ providers, ...context }: BackendDependencies): ScheduledJob[] {
  return [
    {
      name: 'ingestWildlifeZones',
      schedule: { dailyAt: '04:35' },
      timeoutSeconds: 120,
      memory: '512MiB',
      run: createZoneService(context, providers.airspace, 'wildlife-zones').ingestZones,
    },
    {
      name: 'importObstacles',
      // BAZL publishes the register from about 04:00.
      schedule: { dailyAt: '05:30' },
      timeoutSeconds: 540,
      memory: '1GiB',
      run: createObstacleService(context, providers.obstacles).importObstacles,
    },
  ];
}
