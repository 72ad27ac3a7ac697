import {
  applyEditorRole,
  createMemberSearchTerms,
  splitSearchWords,
  type Club,
  type DeleteClubRequest,
  type FeedbackFilter,
  type FeedbackListItem,
  type MemberSummary,
  type PageCursor,
  type SetEditorRoleRequest,
  type SetFeedbackStatusRequest,
} from '@favonio/domain';

import type { AdministrationRepository } from '@/core/models/Administration/Administration';
import { RefusedRequestError } from '@/core/services/RefusedRequestError';

import type { FakeNetworkService } from './FakeNetworkService';
import type { FakeWritableCollection } from './FakeWritableCollection';

const PAGE_SIZE = 3;

function matchesSearchText(member: MemberSummary, searchText: string): boolean {
  const words = splitSearchWords(searchText);
  if (words.length === 0) {
    return member.roles.includes('editor');
  }
  return words.every((word) => createMemberSearchTerms(member).includes(word));
}

export class FakeAdministrationRepository implements AdministrationRepository {
  members: MemberSummary[] = [];
  feedback: FeedbackListItem[] = [];

  constructor(
    private readonly network: FakeNetworkService,
    private readonly clubs: FakeWritableCollection<Club>,
  ) {}

  findMembers(searchText: string, cursor: PageCursor | null) {
    const matches = this.members.filter((member) => matchesSearchText(member, searchText));
    return this.fetchPage(matches, cursor);
  }

  async setEditorRole(request: SetEditorRoleRequest): Promise<MemberSummary> {
    this.network.throwIfOffline();
    const storedMember = this.members.find(({ id }) => id === request.memberId);
    if (!storedMember) {
      throw new RefusedRequestError('notFound');
    }
    const updatedMember = { ...storedMember, ...applyEditorRole(storedMember, request) };
    this.members = this.members.map((member) => (member === storedMember ? updatedMember : member));
    return updatedMember;
  }

  deleteClub({ clubId }: DeleteClubRequest): Promise<void> {
    return this.clubs.deleteDocument(clubId);
  }

  listFeedback({ status, category }: FeedbackFilter, cursor: PageCursor | null) {
    const matches = this.feedback.filter(
      (item) => item.status === status && (category === null || item.category === category),
    );
    return this.fetchPage(matches, cursor);
  }

  async setFeedbackStatus({ feedbackId, status }: SetFeedbackStatusRequest): Promise<void> {
    this.network.throwIfOffline();
    this.feedback = this.feedback.map((item) => (item.id === feedbackId ? { ...item, status } : item));
  }

  private async fetchPage<Item>(items: Item[], cursor: PageCursor | null) {
    this.network.throwIfOffline();
    const startIndex = Number(cursor?.[0] ?? 0);
    const endIndex = startIndex + PAGE_SIZE;
    const nextCursor = endIndex < items.length ? [endIndex] : null;
    return { items: items.slice(startIndex, endIndex), nextCursor, totalCount: items.length };
  }
}
