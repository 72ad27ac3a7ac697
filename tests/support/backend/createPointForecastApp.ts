import type { createEmulatorContext } from '@dev/fakes/createEmulatorContext';
import { createSamplePointForecastProvider } from '@dev/sampleProviders/createSamplePointForecastProvider';
import { createSampleWeather } from '@dev/sampleWeather/createSampleWeather';
import { createHttpApp } from '@functions/handlers/http/createHttpApp';
import { createPointForecastRouter } from '@functions/handlers/routes/createPointForecastRouter';
import { createFoehnService } from '@functions/services/pointForecasts/createFoehnService';

/** The point-forecast routes on the sample provider. Each `createInstance` call starts with empty memory caches. */
export function createPointForecastApp(context: ReturnType<typeof createEmulatorContext>, dailyCallBudget = Infinity) {
  const { clock } = context;
  const weather = createSampleWeather(clock.getNowMs());
  const provider = { ...createSamplePointForecastProvider({ clock, weather }), dailyCallBudget };
  const createInstance = () =>
    createHttpApp(context, [createPointForecastRouter({ ...context, providers: { pointForecast: provider } })]);
  return {
    ...context,
    provider,
    createInstance,
    app: createInstance(),
    ingestFoehn: createFoehnService(context, provider).ingestForecast,
  };
}
