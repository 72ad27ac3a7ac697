import { getCurrentFoehnIndicator, selectUpcomingFoehnHours, type FoehnForecast } from '@favonio/domain';
import { useCallback } from 'react';

import type { Resource } from '@/core/cache/Resource';
import { useDerivedResource } from '@/core/cache/useDerivedResource';
import { useFoehnForecast } from '@/core/models/Foehn/Foehn';
import { useCurrentHourMs } from '@/hooks/useToday';

/** The forecast as of the current hour: each pair has only its upcoming hours, and the indicator for them. */
export function useCurrentFoehnForecast(): Resource<FoehnForecast> {
  const currentHourMs = useCurrentHourMs();
  const removePastHours = useCallback(
    (forecast: FoehnForecast): FoehnForecast => ({
      ...forecast,
      pairs: forecast.pairs.map((pairForecast) => ({
        ...pairForecast,
        hours: selectUpcomingFoehnHours(pairForecast.hours, currentHourMs),
        indicator: getCurrentFoehnIndicator(forecast, pairForecast, currentHourMs),
      })),
    }),
    [currentHourMs],
  );
  return useDerivedResource(useFoehnForecast(), removePastHours);
}
