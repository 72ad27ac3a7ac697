import type { ServiceContext } from '../../BackendDependencies';
import type { Providers } from '../../providers/createProviders';
import { ingestModelRun } from '../../services/forecastMaps/ingestModelRun';
import { ingestRadar } from '../../services/forecastMaps/ingestRadar';
import { updateSiteForecasts } from '../../services/siteForecasts/updateSiteForecasts';
import type { ScheduledJob } from './ScheduledJob';

type ForecastMapDependencies = ServiceContext & { providers: Pick<Providers, 'grids' | 'radar'> };

export function createForecastMapJobs(dependencies: ForecastMapDependencies): ScheduledJob[] {
  const { grids, radar } = dependencies.providers;

  async function ingestAlpsForecast(): Promise<void> {
    try {
      await ingestModelRun(dependencies, grids, 'alps');
    } finally {
      // A changed site gets its forecast from the stored run, also while the provider is down.
      await updateSiteForecasts(dependencies);
    }
  }

  return [
    {
      name: 'ingestEuropeForecast',
      schedule: { intervalMinutes: 10 },
      timeoutSeconds: 300,
      memory: '1GiB',
      run: () => ingestModelRun(dependencies, grids, 'europe'),
    },
    {
      name: 'ingestAlpsForecast',
      schedule: { intervalMinutes: 5 },
      timeoutSeconds: 300,
      memory: '1GiB',
      run: ingestAlpsForecast,
    },
    {
      name: 'ingestRadar',
      schedule: { intervalMinutes: 2 },
      timeoutSeconds: 120,
      memory: '512MiB',
      run: () => ingestRadar(dependencies, radar),
    },
  ];
}
