import { z } from 'zod';

import { writeMemberRecord } from '@dev/seed/writeMemberRecord';
import { createMemberCallable } from '@functions/handlers/callables/createMemberCallable';
import { ServiceError } from '@functions/services/ServiceError';
import { createTestServiceContext } from '@tests/support/backend/createTestServiceContext';
import { invokeCallable } from '@tests/support/backend/invokeCallable';
import { createTestMember } from '@tests/support/fixtures/createTestMember';

const context = createTestServiceContext();
const settings = { inputSchema: z.int(), requiredRole: 'admin' } as const;
const echoCallable = createMemberCallable(context, settings, async (input, caller) => [input, caller.id]);

beforeAll(async () => {
  await writeMemberRecord(context.firestore, createTestMember());
  await writeMemberRecord(context.firestore, createTestMember({ id: 'admin', roles: ['member', 'admin'] }));
});

describe('createMemberCallable', () => {
  it('passes the input and the calling member to the handler', async () => {
    expect(await invokeCallable(echoCallable, 7, { claims: { uid: 'admin' } })).toEqual([7, 'admin']);
  });

  it.each([
    [undefined, 'unauthenticated'],
    [{ uid: 'unknown' }, 'unauthenticated'],
    [{ uid: 'mira' }, 'permission-denied'],
    [{ uid: 'admin' }, 'invalid-argument'],
  ])('answers invalid input from %j with %s', async (claims, code) => {
    await expect(invokeCallable(echoCallable, 'text', { claims })).rejects.toMatchObject({ code });
  });

  it.each([
    [new ServiceError('notFound', 'clubId is unknown'), { code: 'not-found', message: 'clubId is unknown' }],
    [new Error('Internal detail'), { code: 'unknown', message: 'Internal server error' }],
  ])('converts %s to %j', async (error, expectedError) => {
    const failingCallable = createMemberCallable(context, settings, () => Promise.reject(error));

    await expect(invokeCallable(failingCallable, 7, { claims: { uid: 'admin' } })).rejects.toMatchObject(expectedError);
  });
});
