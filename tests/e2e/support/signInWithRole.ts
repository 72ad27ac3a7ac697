import type { Member } from '@favonio/domain';
import type { Page } from '@playwright/test';
import type { i18n } from 'i18next';

import { createTemporaryMember } from './createTemporaryMember';
import { signIn } from './signIn';

const ROLE_FIELDS: Record<'editor' | 'admin', Partial<Member>> = {
  editor: { roles: ['member', 'editor'], editorClubIds: ['wolkenleiter'] },
  admin: { roles: ['member', 'admin'] },
};

/** Signs in as a new admin, or as a new editor of the sample club Wolkenleiter. */
export async function signInWithRole(page: Page, role: keyof typeof ROLE_FIELDS, translator?: i18n): Promise<Member> {
  const member = await createTemporaryMember(ROLE_FIELDS[role]);
  await signIn(page, member, translator);
  return member;
}
