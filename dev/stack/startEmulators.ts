import { createWriteStream } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { PassThrough } from 'node:stream';

import { z } from 'zod';

import { DEV_PROJECT_ID, getStackPorts, LOOPBACK_HOST } from '../stackAddresses';
import { OFFLINE_CLI_ENVIRONMENT } from './createStackEnvironment';
import type { StackSettings } from './StackSettings';
import type { Supervisor } from './Supervisor';

const READY_PATTERN = /All emulators ready/;
const PROBLEM_PATTERN = /"severity":"ERROR"|Failed to load function|Error: /;

const EMULATOR_ENVIRONMENT = {
  ...OFFLINE_CLI_ENVIRONMENT,
  FUNCTIONS_DISCOVERY_TIMEOUT: '60',
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  // Without a limit, each concurrent request forks a worker process.
  FUNCTIONS_EMULATOR_PARALLEL: '4',
};

type EmulatorName = 'auth' | 'firestore' | 'functions';

const hubResponseSchema = z.object({ firestore: z.object({ pid: z.int().positive() }) });

async function fetchFirestoreProcessId(settings: StackSettings): Promise<number> {
  const response = await fetch(`http://${LOOPBACK_HOST}:${getStackPorts(settings).hub}/emulators`);
  return hubResponseSchema.parse(await response.json()).firestore.pid;
}

/** Resolves when the emulators accept requests. Errors go to the console, and all output to a log file. */
export async function startEmulators(
  supervisor: Supervisor,
  settings: StackSettings,
  names: EmulatorName[],
): Promise<void> {
  const logFile = path.join(settings.buildDirectory, 'emulators.log');
  const args = ['emulators:start', '--only', names.join(','), '--project', DEV_PROJECT_ID];
  const child = supervisor.startServer('firebase', args, {
    cwd: settings.buildDirectory,
    stdio: ['ignore', 'pipe', 'pipe'],
    environment: EMULATOR_ENVIRONMENT,
    exitMessage: `The Firebase emulators stopped. See ${logFile}.`,
  });

  const output = new PassThrough();
  child.stdout?.pipe(output, { end: false });
  child.stderr?.pipe(output, { end: false });
  output.pipe(createWriteStream(logFile));

  await new Promise<void>((resolve) => {
    createInterface(output).on('line', (line) => {
      if (READY_PATTERN.test(line)) {
        resolve();
      } else if (PROBLEM_PATTERN.test(line)) {
        console.error(line);
      }
    });
  });
  supervisor.adoptProcess(await fetchFirestoreProcessId(settings));
}
