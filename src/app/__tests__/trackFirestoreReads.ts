import type { OwnedCollection } from '@/core/cache/createOwnedCollectionRepository';
import type { SyncedCollection } from '@/core/cache/SyncedCollection';
import type { MemberRepository } from '@/core/models/Member/Member';
import type { TestServices } from '@tests/support/app/createTestServices';

/** The rules read the member's document for each request that needs a session. */
const RULES_READ_COUNT = 1;
const FINAL_CURSOR = 'final';

interface ReadCounter {
  readCount: number;
}

/** Firestore bills one read for a query without results. */
function getQueryReadCount(documents: unknown[]): number {
  return Math.max(1, documents.length);
}

/** Assumes that the collection does not change, so a query with a cursor has no results. */
function trackSyncedCollection(collection: SyncedCollection<unknown>, counter: ReadCounter): void {
  const fetchAllChanges = collection.fetchChanges.bind(collection);
  collection.fetchChanges = async (cursor) => {
    const updated = cursor === FINAL_CURSOR ? [] : (await fetchAllChanges(undefined)).updated;
    counter.readCount += getQueryReadCount(updated);
    return { updated, deletedIds: [], cursor: FINAL_CURSOR };
  };
  // A listener is billed like its first query.
  collection.subscribeToChanges = (cursor) => {
    void collection.fetchChanges(cursor);
    return () => {};
  };
}

function trackMemberQuery<Entity>(fetchDocuments: (memberId: string) => Promise<Entity[]>, counter: ReadCounter) {
  return async (memberId: string) => {
    const documents = await fetchDocuments(memberId);
    counter.readCount += RULES_READ_COUNT + getQueryReadCount(documents);
    return documents;
  };
}

function trackOwnedCollection(collection: OwnedCollection<unknown>, counter: ReadCounter): void {
  collection.fetchDocuments = trackMemberQuery(collection.fetchDocuments.bind(collection), counter);
}

function trackMemberRepository(members: MemberRepository, counter: ReadCounter): void {
  const fetchMember = members.fetchMember.bind(members);
  members.fetchLicences = trackMemberQuery(members.fetchLicences.bind(members), counter);
  members.fetchMember = (memberId) => {
    counter.readCount += RULES_READ_COUNT + 1;
    return fetchMember(memberId);
  };
  // The callable reads the member's document.
  members.fetchCard = async () => {
    counter.readCount += 1;
    return { membershipStatus: 'active', validUntil: '2027-12-31', checkUrl: 'https://backend.test/api/card' };
  };
}

/** Counts the reads that Firestore would bill for the requests to the fake repositories. */
export function trackFirestoreReads(repositories: TestServices['repositories']): ReadCounter {
  const { sites, notices, clubs, stationPairs, emagramPoints, favourites, siteNotes, feedback, members } = repositories;
  const counter = { readCount: 0 };
  [sites, notices, clubs, stationPairs, emagramPoints].forEach((collection) =>
    trackSyncedCollection(collection, counter),
  );
  [favourites, siteNotes, feedback].forEach((collection) => trackOwnedCollection(collection, counter));
  trackMemberRepository(members, counter);
  return counter;
}
