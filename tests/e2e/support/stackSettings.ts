import { stackSettingsSchema } from '@dev/stack/StackSettings';

if (!process.env.STACK_SETTINGS) {
  throw new Error('STACK_SETTINGS is not set. Run Playwright with npm run test:e2e or npm run screenshots.');
}

/** The settings of the stack that the tests run against. */
export const stackSettings = stackSettingsSchema.parse(JSON.parse(process.env.STACK_SETTINGS));
