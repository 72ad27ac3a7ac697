import { z } from 'zod';

import { idSchema } from '../common';
import { MEMBER_ROLES, memberIdSchema, type Member } from '../members';

export const setEditorRoleRequestSchema = z.object({
  memberId: memberIdSchema,
  clubId: idSchema,
  isEditor: z.boolean(),
});
export type SetEditorRoleRequest = z.infer<typeof setEditorRoleRequestSchema>;

type RoleFields = Pick<Member, 'roles' | 'editorClubIds'>;

/** A member has the editor role exactly while `editorClubIds` is not empty. Other roles are kept. */
export function applyEditorRole(
  member: RoleFields,
  { clubId, isEditor }: Pick<SetEditorRoleRequest, 'clubId' | 'isEditor'>,
): RoleFields {
  const otherClubIds = member.editorClubIds.filter((editorClubId) => editorClubId !== clubId);
  const editorClubIds = isEditor ? [...otherClubIds, clubId] : otherClubIds;
  const roles = MEMBER_ROLES.filter((role) =>
    role === 'editor' ? editorClubIds.length > 0 : member.roles.includes(role),
  );
  return { roles, editorClubIds };
}
