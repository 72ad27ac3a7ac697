import { signInAttemptSchema, signInRequestSchema } from '@favonio/domain';
import type { Request } from 'firebase-functions/https';
import { z } from 'zod';

import type { AccountContext } from '../../services/accounts/AccountContext';
import { createCardService } from '../../services/accounts/createCardService';
import { createSignInService } from '../../services/accounts/createSignInService';
import { deleteAccount } from '../../services/accounts/deleteAccount';
import { createCallable } from './createCallable';
import { createMemberCallable } from './createMemberCallable';

/** The platform appends the address that it saw to X-Forwarded-For. Earlier entries come from the client. */
function getClientAddress(request: Request): string {
  return request.get('X-Forwarded-For')?.split(',').at(-1)?.trim() ?? 'unknown';
}

export function createAccountCallables(context: AccountContext) {
  const { secrets } = context.accounts;
  const signInService = createSignInService(context);
  const cardService = createCardService(context);

  return {
    requestSignInCode: createCallable(
      context,
      { inputSchema: signInRequestSchema, secrets: secrets.signIn },
      (input, { rawRequest }) => signInService.createChallenge(input, getClientAddress(rawRequest)),
    ),
    verifySignInCode: createCallable(
      context,
      { inputSchema: signInAttemptSchema, secrets: secrets.signIn },
      signInService.verifyCode,
    ),
    issueMembershipCard: createMemberCallable(
      context,
      { inputSchema: z.null(), secrets: secrets.card },
      async (_input, caller) => cardService.issueCard(caller),
    ),
    deleteAccount: createMemberCallable(context, { inputSchema: z.null() }, (_input, caller) =>
      deleteAccount(context, caller.id),
    ),
  };
}
