import type { Club } from '@favonio/domain';

import { useClubs } from '@/core/models/Club/Club';

/** Omits the ids that match no stored club. */
export function useClubsByIds(clubIds: string[]): Club[] {
  return useClubs().data?.filter((club) => clubIds.includes(club.id)) ?? [];
}
