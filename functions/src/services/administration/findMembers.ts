import {
  createMemberSearchTerms,
  splitSearchWords,
  type FindMembersRequest,
  type MemberSummary,
  type Page,
  type PageCursor,
} from '@favonio/domain';
import { greatest } from 'd3-array';

import type { ServiceContext } from '../../BackendDependencies';
import { readMemberSummaries } from '../../repositories/administration/readMemberSummaries';

const PAGE_SIZE = 25;
/** Bounds the reads of one call with several search words. */
const MAX_CANDIDATE_COUNT = 400;

function matchesAllWords(member: MemberSummary, words: string[]): boolean {
  const searchTerms = createMemberSearchTerms(member);
  return words.every((word) => searchTerms.includes(word));
}

function createCursor(member: MemberSummary | undefined): PageCursor | null {
  return member ? [member.lastName, member.firstName, member.id] : null;
}

/**
 * Firestore allows one `array-contains` filter, so the longest word selects the candidates and the others are matched
 * here. A page can therefore be short, or empty, and still have a next one.
 */
export async function findMembers(
  { firestore }: ServiceContext,
  { searchText, cursor }: FindMembersRequest,
): Promise<Page<MemberSummary>> {
  const words = splitSearchWords(searchText);
  const searchTerm = greatest(words, (word) => word.length);
  const limit = words.length > 1 ? MAX_CANDIDATE_COUNT : PAGE_SIZE + 1;
  const candidates = await readMemberSummaries(firestore, { searchTerm, cursor, limit });
  const matches = candidates.filter((member) => matchesAllWords(member, words));

  if (matches.length > PAGE_SIZE) {
    return { items: matches.slice(0, PAGE_SIZE), nextCursor: createCursor(matches[PAGE_SIZE - 1]) };
  }
  return { items: matches, nextCursor: createCursor(candidates[limit - 1]) };
}
