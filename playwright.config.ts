import { defineConfig } from '@playwright/test';

import { getPreviewUrl } from './dev/stackAddresses';
import { findChromium } from './tests/e2e/support/findChromium';
import { stackSettings } from './tests/e2e/support/stackSettings';

const CHROMIUM_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-quic',
  // Keeps the browser on loopback: the Firestore SDK probes a public host when its connection fails.
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
];

export default defineConfig({
  reporter: 'list',
  // The tests share one backend, and software WebGL uses every core.
  workers: 1,
  // The Firestore emulator occasionally leaves a query unanswered that starts during a commit.
  retries: 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    { name: 'screenshots', testDir: 'tests/screenshots' },
  ],
  use: {
    baseURL: getPreviewUrl(stackSettings),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
  },
});
