import {
  calculateOutlookDay,
  encodeSounding,
  outlookForecastSchema,
  profileForecastSchema,
  type OutlookForecast,
  type ProfileForecast,
} from '@favonio/domain';

import type { ServiceContext } from '../../BackendDependencies';
import type { PointForecastProvider } from '../../providers/PointForecastProvider';
import { createCallBudget } from './createCallBudget';
import { createCellForecastCache } from './createCellForecastCache';

/** The provider counts one call for every 10 variables of each model. */
const CALL_COUNTS = { profile: 5, outlook: 1 };

export function createPointForecastService(context: ServiceContext, provider: PointForecastProvider) {
  const budget = createCallBudget(context, provider.dailyCallBudget);

  const profiles = createCellForecastCache<ProfileForecast>(context, {
    name: 'profile',
    schema: profileForecastSchema,
    async fetchForecast(cell) {
      const sendRequest = () => provider.fetchProfile(cell);
      const { run, groundAltitudeM, soundings } = await budget.runWithinBudget(CALL_COUNTS.profile, sendRequest);
      return { ...run, groundAltitudeM: Math.round(groundAltitudeM), soundings: soundings.map(encodeSounding) };
    },
  });

  const outlooks = createCellForecastCache<OutlookForecast>(context, {
    name: 'outlook',
    schema: outlookForecastSchema,
    async fetchForecast(cell) {
      const sendRequest = () => provider.fetchDailyForecast(cell);
      const { run, days } = await budget.runWithinBudget(CALL_COUNTS.outlook, sendRequest);
      return { ...run, days: days.map(calculateOutlookDay) };
    },
  });

  return { getProfile: profiles.getForecast, getOutlook: outlooks.getForecast };
}
