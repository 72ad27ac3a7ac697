import type { Page } from '@playwright/test';
import type { i18n } from 'i18next';

import { openWithRole } from '../e2e/support/openWithRole';
import { defineScreenshot } from './defineScreenshot';

interface RoleScenario {
  role: 'member' | 'editor' | 'admin';
  path: string;
  height?: number;
  /** Runs in the signed-in app, which is then restarted. */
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
      await openWithRole(page, role, path, translator);
      if (prepareBackend) {
        await prepareBackend(page);
        await page.goto(path);
      }
      await prepareState(page, translator);
    },
    { height },
  );
}
