import { DAY_MS, HOUR_MS, SIGN_IN_LIMITS } from '@favonio/domain';

import type { LoggedRequest } from '../../repositories/accounts/createSignInRepository';
import { ServiceError } from '../ServiceError';

const { maxDailyRequests, maxHourlyRequestsPerAddress } = SIGN_IN_LIMITS;

/** Adds `request` to one member number's log of the last 24 hours, or throws if a sliding-window limit is reached. */
export function appendSignInRequest(requests: LoggedRequest[], request: LoggedRequest): LoggedRequest[] {
  const dailyRequests = requests.filter(({ timeMs }) => request.timeMs - timeMs < DAY_MS);
  const hourlyAddressRequests = dailyRequests.filter(
    ({ timeMs, addressHmac }) => addressHmac === request.addressHmac && request.timeMs - timeMs < HOUR_MS,
  );
  if (dailyRequests.length >= maxDailyRequests || hourlyAddressRequests.length >= maxHourlyRequestsPerAddress) {
    throw new ServiceError(
      'rateLimited',
      `A memberNo allows ${maxHourlyRequestsPerAddress} requests an hour per address and ${maxDailyRequests} a day`,
    );
  }
  return [...dailyRequests, request];
}
