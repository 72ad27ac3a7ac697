import type { Page } from '@playwright/test';
import type { i18n } from 'i18next';

import { signInWithRole } from '../e2e/support/signInWithRole';
import { defineScreenshot } from './defineScreenshot';

interface RoleScenario {
  role: 'editor' | 'admin';
  path: string;
  height?: number;
  /** Runs after the sign-in and before `path` is opened. */
  prepareBackend?: (page: Page) => Promise<unknown>;
}

/** defineScreenshot for a screen that needs a role. */
export function defineRoleScreenshot(
  name: string,
  { role, path, height, prepareBackend }: RoleScenario,
  prepareState: (page: Page, translator: i18n) => Promise<void>,
): void {
  defineScreenshot(
    name,
    async ({ page, translator }) => {
      await signInWithRole(page, role, translator);
      await prepareBackend?.(page);
      await page.goto(path);
      await prepareState(page, translator);
    },
    { height },
  );
}
