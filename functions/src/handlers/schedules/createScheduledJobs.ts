import type { BackendDependencies } from '../../BackendDependencies';
import { createAirspaceJobs } from './createAirspaceJobs';
import { createFoehnJobs } from './createFoehnJobs';
import { createForecastMapJobs } from './createForecastMapJobs';
import { createHazardJobs } from './createHazardJobs';
import { createStationJobs } from './createStationJobs';
import type { ScheduledJob } from './ScheduledJob';

export function createScheduledJobs(dependencies: BackendDependencies): ScheduledJob[] {
  return [
    ...createStationJobs(dependencies),
    ...createAirspaceJobs(dependencies),
    ...createFoehnJobs(dependencies),
    ...createHazardJobs(dependencies),
    ...createForecastMapJobs(dependencies),
  ];
}
