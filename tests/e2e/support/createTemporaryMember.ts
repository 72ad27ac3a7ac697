import { randomInt } from 'node:crypto';

import { getFavouriteId, getSiteNoteId, type FavouriteTarget, type Member } from '@favonio/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { writeMemberRecord, type LicenceFields } from '@dev/seed/writeMemberRecord';
import { createTestMember } from '@tests/support/fixtures/createTestMember';

import { stackFirestore } from './stackFirestore';

/** Seven digits, whereas the sample members have five. */
const MEMBER_NO_RANGE = [1_000_000, 10_000_000] as const;

interface MemberContent {
  licences?: LicenceFields[];
  favourites?: FavouriteTarget[];
  noteTextsBySiteId?: Record<string, string>;
}

/** Adds a member for one test, so that tests share neither data nor sign-in rate limits. */
export async function createTemporaryMember(
  overrides: Partial<Member> = {},
  { licences, favourites = [], noteTextsBySiteId = {} }: MemberContent = {},
): Promise<Member> {
  const memberNo = String(randomInt(...MEMBER_NO_RANGE));
  const memberId = `temporary-${memberNo}`;
  const member = createTestMember({
    memberNo,
    authSubject: null,
    clubIds: ['wolkenleiter'],
    ...overrides,
    id: memberId,
  });
  await writeMemberRecord(stackFirestore, member, licences);

  for (const target of favourites) {
    const favourite = { ...target, memberId, createdAt: Timestamp.now() };
    await stackFirestore.doc(`favourites/${getFavouriteId(memberId, target)}`).set(favourite);
  }
  for (const [siteId, text] of Object.entries(noteTextsBySiteId)) {
    const note = { memberId, siteId, text, updatedAt: Timestamp.now() };
    await stackFirestore.doc(`siteNotes/${getSiteNoteId(memberId, siteId)}`).set(note);
  }
  return member;
}
