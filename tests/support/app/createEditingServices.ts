import type { Member } from '@favonio/domain';

import { createTestMember } from '../fixtures/createTestMember';
import { createTestClub, createTestSite } from '../fixtures/createTestSite';
import { createTestServices, type TestServices } from './createTestServices';
import { signInTestMember } from './signInTestMember';

const MEMBERS_BY_ROLE = {
  guest: null,
  member: createTestMember(),
  editor: createTestMember({ roles: ['member', 'editor'], editorClubIds: ['club-a'] }),
  otherEditor: createTestMember({ roles: ['member', 'editor'], editorClubIds: ['club-b'] }),
  admin: createTestMember({ roles: ['member', 'admin'] }),
} satisfies Record<string, Member | null>;

export type TestRole = keyof typeof MEMBERS_BY_ROLE;

/** A backend with Club A, which has the take-off Niederhorn, and Club B, which has no site. */
export async function createEditingServices(role: TestRole): Promise<TestServices> {
  const services = createTestServices();
  services.repositories.clubs.putEntities(
    createTestClub(),
    createTestClub({ id: 'club-b', name: 'Club B', region: 'Jura' }),
  );
  services.repositories.sites.putEntities(createTestSite());
  const member = MEMBERS_BY_ROLE[role];
  if (member) {
    await signInTestMember(services, member);
  }
  return services;
}
