import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { getStackPorts, type StackAddress } from '../stackAddresses';
import { OFFLINE_CLI_ENVIRONMENT } from './createStackEnvironment';

function checkCommand(command: string, versionFlag: string, remedy: string): void {
  const result = spawnSync(command, [versionFlag], { env: { ...process.env, ...OFFLINE_CLI_ENVIRONMENT } });
  if (result.status !== 0) {
    throw new Error(`The command "${command}" is not available on PATH. ${remedy}`);
  }
}

async function checkPort(host: string, port: number, serviceName: string): Promise<void> {
  const server = createServer().listen(port, host);
  await once(server, 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    throw new Error(
      code === 'EADDRINUSE'
        ? `Port ${port} (${serviceName}) is in use. Stop the process that listens on it and try again.`
        : `Cannot listen on ${host}:${port} (${code}). DEV_HOST must be an address of this computer.`,
    );
  });
  await once(server.close(), 'close');
}

/** Throws a one-line error for the first busy port or missing command. */
export async function checkPrerequisites(address: StackAddress): Promise<void> {
  for (const [serviceName, port] of Object.entries(getStackPorts(address))) {
    await checkPort(address.host, port, serviceName);
  }
  checkCommand('java', '-version', 'Install Java 17 or later, which the Firestore emulator needs.');
  checkCommand('firebase', '--version', 'Install it with: npm install --global firebase-tools@14');
}
