import { HOUR_MS, type OwnedCollectionName, type OwnedDocuments } from '@favonio/domain';

import type { OwnedCollection } from '@/core/cache/createOwnedCollectionRepository';

import type { MemberDataSource } from '../Member/Member';

export type OwnedCollections = { [Name in OwnedCollectionName]: OwnedCollection<OwnedDocuments[Name]> };

export function createOwnedDataSource<Name extends OwnedCollectionName>(
  name: Name,
): MemberDataSource<OwnedDocuments[Name][]> {
  return {
    name,
    refreshIntervalMs: HOUR_MS,
    fetchValue: (collections: OwnedCollections, memberId) => collections[name].fetchDocuments(memberId),
  };
}
