import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { getPreviewUrl, getStackPorts, LOOPBACK_HOST } from '../stackAddresses';
import { createStackEnvironment } from './createStackEnvironment';
import { PROJECT_DIRECTORY } from './createStackSettings';
import type { StackSettings } from './StackSettings';
import type { Supervisor } from './Supervisor';

const POLL_INTERVAL_MS = 500;

function isReachable(url: string): Promise<boolean> {
  return fetch(url).then(
    (response) => response.ok,
    () => false,
  );
}

/** Serves the dev entry points to the browser and to a development build. Resolves when Metro answers. */
export async function startMetro(supervisor: Supervisor, settings: StackSettings): Promise<void> {
  const hostFlag = settings.host === LOOPBACK_HOST ? '--localhost' : '--lan';
  const args = ['start', '--dev-client', hostFlag, '--port', String(getStackPorts(settings).app)];
  supervisor.startServer('expo', args, {
    cwd: path.join(PROJECT_DIRECTORY, 'dev'),
    environment: { ...createStackEnvironment(settings), REACT_NATIVE_PACKAGER_HOSTNAME: settings.host },
    exitMessage: 'Metro stopped.',
  });
  while (!(await isReachable(`${getPreviewUrl(settings)}/status`))) {
    await sleep(POLL_INTERVAL_MS);
  }
}
