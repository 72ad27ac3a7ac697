import type { Member } from '@favonio/domain';
import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';

import type { ServiceContext } from '../../BackendDependencies';
import { findSessionMember } from '../../services/accounts/sessions';
import { parseRequest } from '../http/parseRequest';
import { createCallable, type CallableSettings } from './createCallable';

interface MemberCallableSettings<Input> extends CallableSettings<Input> {
  requiredRole?: Member['roles'][number];
}

/** A callable for signed-in members. The caller is checked before the input. */
export function createMemberCallable<Input, Output>(
  context: ServiceContext,
  { inputSchema, secrets, requiredRole }: MemberCallableSettings<Input>,
  handleCall: (input: Input, caller: Member) => Promise<Output>,
) {
  return createCallable(context, { inputSchema: z.unknown(), secrets }, async (input, { auth }) => {
    const caller = auth && (await findSessionMember(context, { ...auth.token, uid: auth.uid }));
    if (!caller) {
      throw new HttpsError('unauthenticated', 'The request has no valid member session');
    }
    if (requiredRole && !caller.roles.includes(requiredRole)) {
      throw new HttpsError('permission-denied', `The caller's roles do not include ${requiredRole}`);
    }
    return handleCall(parseRequest(inputSchema, input), caller);
  });
}
