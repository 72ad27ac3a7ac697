import { writeMemberRecord } from '@dev/seed/writeMemberRecord';
import { createAdministrationCallables } from '@functions/handlers/callables/createAdministrationCallables';
import { createTestServiceContext } from '@tests/support/backend/createTestServiceContext';
import { createTestMember } from '@tests/support/fixtures/createTestMember';

export const AS_ADMIN = { claims: { uid: 'admin' } };

/** The callables on an empty project with the admin Ada Amstutz, and Mira Zurfluh as the editor of club-a. */
export async function setUpAdministration() {
  const context = createTestServiceContext();
  const members = [
    createTestMember({
      id: 'admin',
      memberNo: '00420',
      firstName: 'Ada',
      lastName: 'Amstutz',
      roles: ['member', 'admin'],
    }),
    createTestMember({ roles: ['member', 'editor'], editorClubIds: ['club-a'] }),
  ];
  await Promise.all(members.map((member) => writeMemberRecord(context.firestore, member)));
  return { firestore: context.firestore, callables: createAdministrationCallables(context) };
}
