import type { BackendDependencies } from '../../BackendDependencies';
import { createTerrainService } from '../../services/geodata/createTerrainService';
import { createZoneService } from '../../services/geodata/createZoneService';
import type { ScheduledJob } from './ScheduledJob';

export function createAirspaceJobs({ providers, ...context }: BackendDependencies): ScheduledJob[] {
  return [
    {
      name: 'ingestAirspace',
      schedule: { dailyAt: '04:30' },
      timeoutSeconds: 120,
      memory: '512MiB',
      run: createZoneService(context, providers.airspace, 'airspaces').ingestZones,
    },
    {
      name: 'importTerrain',
      schedule: { dailyAt: '03:30' },
      timeoutSeconds: 540,
      memory: '512MiB',
      run: createTerrainService(context, providers.terrain).importTerrain,
    },
  ];
}
