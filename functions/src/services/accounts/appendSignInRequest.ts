import { DAY_MS, HOUR_MS, SIGN_IN_LIMITS } from '@favonio/domain';

import type { LoggedRequest, RequestLogs } from '../../repositories/accounts/createSignInRepository';
import { ServiceError } from '../ServiceError';

function assertBelowLimit(requests: LoggedRequest[], limitName: keyof typeof SIGN_IN_LIMITS): void {
  if (requests.length >= SIGN_IN_LIMITS[limitName]) {
    throw new ServiceError('rateLimited', `The request exceeds ${limitName}=${SIGN_IN_LIMITS[limitName]}`);
  }
}

/** Adds `request` to both logs of the last 24 hours, or throws if a sliding-window limit is reached. */
export function appendSignInRequest(logs: RequestLogs, request: LoggedRequest): RequestLogs {
  const selectRecentRequests = (requests: LoggedRequest[], windowMs: number) =>
    requests.filter(({ timeMs }) => request.timeMs - timeMs < windowMs);
  const memberRequests = selectRecentRequests(logs.member, DAY_MS);
  const addressRequests = selectRecentRequests(logs.address, DAY_MS);
  const memberAndAddressRequests = memberRequests.filter(({ addressHmac }) => addressHmac === request.addressHmac);

  assertBelowLimit(selectRecentRequests(memberAndAddressRequests, HOUR_MS), 'maxHourlyRequestsPerMemberAndAddress');
  assertBelowLimit(memberRequests, 'maxDailyRequestsPerMember');
  assertBelowLimit(addressRequests, 'maxDailyRequestsPerAddress');
  return { member: [...memberRequests, request], address: [...addressRequests, request] };
}
