import type { Club } from '@favonio/domain';

import type { AppServices } from '@/core/services/AppServices';
import { writeThroughCache } from '@/core/writes/writeThroughCache';

import { clubsQuery } from './clubHooks';

export function saveClub({ cache, repositories }: AppServices, club: Club): Promise<void> {
  return writeThroughCache(cache, clubsQuery, {
    sendRequest: () => repositories.clubs.saveDocument(club),
    updated: [club],
  });
}

/** The backend refuses this while the club has a site. */
export function deleteClub({ cache, repositories }: AppServices, clubId: string): Promise<void> {
  return writeThroughCache(cache, clubsQuery, {
    sendRequest: () => repositories.administration.deleteClub({ clubId }),
    deletedIds: [clubId],
  });
}
