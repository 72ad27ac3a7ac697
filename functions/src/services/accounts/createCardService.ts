import { sign, verify } from 'node:crypto';

import { getZurichDate, isMembershipValid, memberSchema, type Member, type MembershipCard } from '@favonio/domain';
import { z } from 'zod';

import { createAccountRepository } from '../../repositories/accounts/createAccountRepository';
import type { AccountContext } from './AccountContext';

export const CARD_CHECK_PATH = '/card';

/** 64 bytes in base64url. The last character has four padding bits, which must be zero for the text to be unique. */
const SIGNATURE_PATTERN = /^[\w-]{85}[AQgw]$/;

const signedPayloadSchema = memberSchema
  .pick({ memberNo: true, validUntil: true })
  .extend({ signature: z.string().regex(SIGNATURE_PATTERN) });

type CardPayload = Pick<Member, 'memberNo' | 'validUntil'>;

export interface CardCheck {
  isValid: boolean;
  /** Null unless the signature is genuine. */
  card: CardPayload | null;
}

function encodePayload({ memberNo, validUntil }: CardPayload): Buffer {
  return Buffer.from(['favonio-card-v1', memberNo, validUntil].join('\n'));
}

export function createCardService({ accounts, clock, firestore, functionsUrl }: AccountContext) {
  const accountRepository = createAccountRepository(firestore);

  function createCheckUrl({ memberNo, validUntil }: CardPayload): string {
    const signature = sign(null, encodePayload({ memberNo, validUntil }), accounts.getCardPrivateKey());
    const query = new URLSearchParams({ memberNo, validUntil, signature: signature.toString('base64url') });
    return `${functionsUrl}/api${CARD_CHECK_PATH}?${query}`;
  }

  function verifyPayload(query: unknown): CardPayload | null {
    const payload = signedPayloadSchema.safeParse(query).data;
    if (!payload) {
      return null;
    }
    const signature = Buffer.from(payload.signature, 'base64url');
    return verify(null, encodePayload(payload), accounts.getCardPublicKey(), signature) ? payload : null;
  }

  return {
    issueCard(member: Member): MembershipCard {
      const { membershipStatus, validUntil } = member;
      const isValid = isMembershipValid(member, getZurichDate(clock.getNowMs()));
      return { membershipStatus, validUntil, checkUrl: isValid ? createCheckUrl(member) : null };
    },

    /** Reads Firestore only for a genuine signature, so the check cannot be used to probe member numbers. */
    async checkCard(query: unknown): Promise<CardCheck> {
      const card = verifyPayload(query);
      const member = card && (await accountRepository.findMemberByNumber(card.memberNo));
      if (!card || !member) {
        return { isValid: false, card };
      }
      const validUntil = member.validUntil < card.validUntil ? member.validUntil : card.validUntil;
      return {
        isValid: isMembershipValid({ ...member, validUntil }, getZurichDate(clock.getNowMs())),
        card: { memberNo: card.memberNo, validUntil },
      };
    },
  };
}
