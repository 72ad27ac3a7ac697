import { startSession } from '@/core/flows/sessionLifecycle';

import { createTestMember } from '../fixtures/createTestMember';
import type { TestServices } from './createTestServices';

/** Stores a session for `member`, as an earlier sign-in would have. Call it before rendering, while online. */
export async function signInTestMember(services: TestServices, member = createTestMember()): Promise<void> {
  services.repositories.members.putMember(member);
  await startSession(services, member, member.id);
  await services.cache.waitForWrites();
}
