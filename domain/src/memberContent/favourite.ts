import { z } from 'zod';

import { epochMsSchema, idSchema } from '../common';
import { memberIdSchema } from '../members';

export const favouriteSchema = z.object({
  id: z.string(),
  memberId: memberIdSchema,
  kind: z.enum(['site', 'station']),
  targetId: idSchema,
  createdAt: epochMsSchema,
});
export type Favourite = z.infer<typeof favouriteSchema>;
export type FavouriteTarget = Pick<Favourite, 'kind' | 'targetId'>;

/** The id derives from member and target, so a replayed write changes nothing. */
export function getFavouriteId(memberId: string, { kind, targetId }: FavouriteTarget): string {
  return `${memberId}_${kind}_${targetId}`;
}

/** The ids of the favourite sites or stations, in the order in which they were saved. */
export function selectFavouriteTargetIds(favourites: Favourite[], kind: Favourite['kind']): string[] {
  return favourites
    .filter((favourite) => favourite.kind === kind)
    .sort((first, second) => first.createdAt - second.createdAt)
    .map((favourite) => favourite.targetId);
}
