import { createAssessmentInputs, type AssessmentInputs, type ForecastRun } from '@favonio/domain';
import { least } from 'd3-array';
import { useMemo } from 'react';

import { mergeResourceStates, type Resource } from '@/core/cache/Resource';
import { useCachedQuery } from '@/core/cache/useCachedQuery';
import { useCurrentHourMs } from '@/hooks/useToday';

import { useFoehnForecast } from '../Foehn/Foehn';
import { useSites } from '../Site/Site';
import { useWindLimits } from '../WindLimits/WindLimits';
import { siteForecastsQuery } from './siteForecastQueries';

interface AssessmentInputsResource extends Resource<AssessmentInputs> {
  /** Unlike `data`, also defined without a forecast: a measurement alone can already say no. */
  availableInputs: AssessmentInputs;
  /** Of the wind and the Föhn forecast. A result is as old as its oldest input. */
  oldestRun: ForecastRun | undefined;
}

export function useAssessmentInputs(): AssessmentInputsResource {
  const sites = useSites();
  const forecasts = useCachedQuery(siteForecastsQuery);
  const foehn = useFoehnForecast();
  const { limits } = useWindLimits();
  const currentHourMs = useCurrentHourMs();

  const availableInputs = useMemo(
    () =>
      createAssessmentInputs(
        { sites: sites.data ?? [], forecasts: forecasts.data ?? null, foehn: foehn.data ?? null },
        limits,
        currentHourMs,
      ),
    [sites.data, forecasts.data, foehn.data, limits, currentHourMs],
  );
  const runs = [forecasts.data, foehn.data].filter((run) => run !== undefined);
  const isComplete = sites.data !== undefined && forecasts.data !== undefined && foehn.status !== 'loading';

  return {
    // Stored sites do not age like a forecast, so their state matters only while they are missing.
    ...mergeResourceStates(sites.data ? [forecasts, foehn] : [sites]),
    data: isComplete ? availableInputs : undefined,
    availableInputs,
    oldestRun: least(runs, (run) => run.runTime),
  };
}
