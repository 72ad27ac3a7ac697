import {
  SIGN_IN_LIMITS,
  type Licence,
  type Member,
  type MembershipCard,
  type SignInAttempt,
  type SignInChallenge,
  type SignInRequest,
  type SignInResult,
} from '@favonio/domain';

import type { AccountRepository, MemberRepository } from '@/core/models/Member/Member';
import { RefusedRequestError } from '@/core/services/RefusedRequestError';
import { createListenerSet, type Unsubscribe } from '@/utils/createListenerSet';

import type { FakeNetworkService } from './FakeNetworkService';

export const FAKE_SIGN_IN_CODE = '12345678';

/** Stands in for Firebase Auth, the account callables and the member records. A custom token is the member id. */
export class FakeAccountBackend implements AccountRepository, MemberRepository {
  readonly membersById = new Map<string, Member>();
  readonly signInRequests: SignInRequest[] = [];
  licences: Licence[] = [];
  authSubject: string | null = null;
  private remainingAttemptCount = 0;
  private readonly authChanges = createListenerSet<string | null>();

  constructor(private readonly network: FakeNetworkService) {}

  async requestSignInCode(request: SignInRequest): Promise<SignInChallenge> {
    this.network.throwIfOffline();
    this.signInRequests.push(request);
    this.remainingAttemptCount = SIGN_IN_LIMITS.maxAttemptCount;
    return { challengeId: String(this.signInRequests.length - 1) };
  }

  async verifySignInCode({ challengeId, code }: SignInAttempt): Promise<SignInResult> {
    this.network.throwIfOffline();
    const memberNo = this.signInRequests[Number(challengeId)]?.memberNo;
    const member = [...this.membersById.values()].find((candidate) => candidate.memberNo === memberNo);
    if (member && code === FAKE_SIGN_IN_CODE && this.remainingAttemptCount > 0) {
      this.remainingAttemptCount = 0;
      return { status: 'verified', customToken: member.id, member };
    }
    this.remainingAttemptCount -= 1;
    const { remainingAttemptCount } = this;
    return remainingAttemptCount > 0 ? { status: 'wrongCode', remainingAttemptCount } : { status: 'expired' };
  }

  async signInWithToken(customToken: string): Promise<void> {
    this.network.throwIfOffline();
    this.setAuthSubject(customToken);
  }

  subscribeToAuthSubject(listener: (authSubject: string | null) => void): Unsubscribe {
    listener(this.authSubject);
    return this.authChanges.addListener(listener);
  }

  async signOut(): Promise<void> {
    this.setAuthSubject(null);
  }

  async deleteAccount(): Promise<void> {
    this.membersById.delete((await this.fetchMember()).id);
  }

  async fetchMember(): Promise<Member> {
    this.network.throwIfOffline();
    const member = this.membersById.get(this.authSubject ?? '');
    if (!member) {
      throw new RefusedRequestError('permissionDenied');
    }
    return member;
  }

  async fetchLicences(memberId: string): Promise<Licence[]> {
    this.network.throwIfOffline();
    return this.licences.filter((licence) => licence.memberId === memberId);
  }

  async fetchCard(): Promise<MembershipCard> {
    const { memberNo, membershipStatus, validUntil } = await this.fetchMember();
    const checkUrl = membershipStatus === 'active' ? `https://backend.test/api/card?memberNo=${memberNo}` : null;
    return { membershipStatus, validUntil, checkUrl };
  }

  putMember(member: Member): void {
    this.membersById.set(member.id, member);
  }

  private setAuthSubject(authSubject: string | null): void {
    this.authSubject = authSubject;
    this.authChanges.notifyListeners(authSubject);
  }
}
