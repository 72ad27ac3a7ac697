import type { Member } from '@favonio/domain';
import type { BrowserContext, Page } from '@playwright/test';
import type { i18n } from 'i18next';

import { createTemporaryMember } from './createTemporaryMember';
import { signIn } from './signIn';

type Role = Member['roles'][number];
type StorageState = Awaited<ReturnType<BrowserContext['storageState']>>;

const ROLE_FIELDS: Record<Role, Partial<Member>> = {
  member: {},
  editor: { roles: ['member', 'editor'], editorClubIds: ['wolkenleiter'] },
  admin: { roles: ['member', 'admin'] },
};

/** Matches the storage key of every cached query except the member record. */
const CACHED_QUERY_PATTERN = /^query:(?!member\/.+\/record$)/;

const sessionsByRole = new Map<Role, { member: Member; storageState: StorageState }>();

/** Omits the cached queries, so that no test sees the data of an earlier one. */
async function readSessionState(page: Page): Promise<StorageState> {
  const { cookies, origins } = await page.context().storageState();
  return {
    cookies,
    origins: origins.map(({ origin, localStorage }) => ({
      origin,
      localStorage: localStorage.filter(({ name }) => !CACHED_QUERY_PATTERN.test(name)),
    })),
  };
}

/**
 * Opens `path` as a member, an editor of the sample club Wolkenleiter or an admin. Each role signs in once and later
 * tests reuse its session, so a test that changes a member's own data needs `signIn` instead.
 */
export async function openWithRole(page: Page, role: Role, path: string, translator?: i18n): Promise<Member> {
  const session = sessionsByRole.get(role);
  const member = session?.member ?? (await createTemporaryMember(ROLE_FIELDS[role]));
  if (session) {
    await page.context().setStorageState(session.storageState);
  } else {
    await signIn(page, member, translator);
    sessionsByRole.set(role, { member, storageState: await readSessionState(page) });
  }
  await page.goto(path);
  return member;
}
