import { signInAttemptSchema, signInRequestSchema } from '@favonio/domain';
import { z } from 'zod';

import type { AccountContext } from '../../services/accounts/AccountContext';
import { createCardService } from '../../services/accounts/createCardService';
import { createSignInService } from '../../services/accounts/createSignInService';
import { deleteAccount } from '../../services/accounts/deleteAccount';
import { createCallable } from './createCallable';
import { createMemberCallable } from './createMemberCallable';
import { getClientAddress } from './getClientAddress';

export function createAccountCallables(context: AccountContext) {
  const { secrets } = context.accounts;
  const signInService = createSignInService(context);
  const cardService = createCardService(context);

  return {
    requestSignInCode: createCallable(
      context,
      { inputSchema: signInRequestSchema, secrets: secrets.signIn },
      (input, { rawRequest }) =>
        signInService.createChallenge(input, getClientAddress(rawRequest.get('X-Forwarded-For'))),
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
