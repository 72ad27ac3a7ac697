import { MINUTE_MS, type OwnedCollectionName, type OwnedDocuments } from '@favonio/domain';

import type { OwnedCollection } from '@/core/cache/createOwnedCollectionRepository';

import type { MemberDataSource } from '../Member/Member';

const REFRESH_INTERVAL_MS = 15 * MINUTE_MS;

export type OwnedCollections = { [Name in OwnedCollectionName]: OwnedCollection<OwnedDocuments[Name]> };

export function createOwnedDataSource<Name extends OwnedCollectionName>(
  name: Name,
): MemberDataSource<OwnedDocuments[Name][]> {
  return {
    name,
    refreshIntervalMs: REFRESH_INTERVAL_MS,
    fetchValue: (collections: OwnedCollections, memberId) => collections[name].fetchDocuments(memberId),
  };
}
