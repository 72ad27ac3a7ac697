import type { Language, Member } from '@favonio/domain';

import { createLoopbackAccountDependencies } from '@dev/functions/createDevAccountDependencies';
import { listenForMail } from '@dev/mail/listenForMail';
import { findSignInCode } from '@dev/mail/mailbox';
import { writeMemberRecord } from '@dev/seed/writeMemberRecord';
import type { Mail } from '@functions/AccountDependencies';
import { createAccountCallables } from '@functions/handlers/callables/createAccountCallables';
import { createSignInService } from '@functions/services/accounts/createSignInService';
import { createTestServiceContext } from '@tests/support/backend/createTestServiceContext';
import { invokeCallable } from '@tests/support/backend/invokeCallable';
import { createTestMember } from '@tests/support/fixtures/createTestMember';

interface ChallengeOptions {
  memberNo?: string;
  language?: Language;
  forwardedFor?: string;
}

const mailServers: Awaited<ReturnType<typeof listenForMail>>[] = [];

afterAll(() => Promise.all(mailServers.map((mailServer) => mailServer.close())));

/** The account callables on an emulator project with the member `mira`, mailing through a loopback SMTP server. */
export async function setUpAccountTest(memberOverrides: Partial<Member> = {}) {
  const mails: Mail[] = [];
  const mailServer = await listenForMail(0, (mail) => mails.push(mail));
  mailServers.push(mailServer);

  const accounts = createLoopbackAccountDependencies(mailServer.port, 'test');
  const context = { ...createTestServiceContext(), accounts };
  const callables = createAccountCallables(context);
  const { sendCode } = createSignInService(context);
  await writeMemberRecord(context.firestore, createTestMember(memberOverrides));

  function requestChallenge({ memberNo = '48213', language = 'en', forwardedFor }: ChallengeOptions = {}) {
    return invokeCallable(callables.requestSignInCode, { memberNo, language }, { forwardedFor });
  }

  /** Requests a challenge and does the work of its trigger. */
  async function requestCode(options?: ChallengeOptions) {
    const { challengeId } = await requestChallenge(options);
    await sendCode(challengeId);
    return { challengeId, code: findSignInCode(mails.at(-1)?.text ?? '') ?? '' };
  }

  function verifyCode(attempt: unknown) {
    return invokeCallable(callables.verifySignInCode, attempt);
  }

  return { ...context, context, callables, mails, requestChallenge, sendCode, requestCode, verifyCode };
}
