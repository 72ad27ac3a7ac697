import { copyFileSync, mkdirSync, rmSync, symlinkSync, watchFile, writeFileSync } from 'node:fs';
import path from 'node:path';

import { context } from 'esbuild';

import functionsPackage from '../../functions/package.json';
import { createBundleOptions } from '../../scripts/functionsBundle/createBundleOptions';
import { writeGlyphs } from '../../scripts/glyphs/writeGlyphs';
import { getStackPorts, LOOPBACK_HOST } from '../stackAddresses';
import { PROJECT_DIRECTORY } from './createStackSettings';
import { STACK_SETTINGS_FILE_NAME, type StackSettings } from './StackSettings';

const RULES_FILE_NAME = 'firestore.rules';

function createFirebaseConfig(settings: StackSettings) {
  const { host } = settings;
  const ports = getStackPorts(settings);
  return {
    firestore: { rules: RULES_FILE_NAME },
    functions: { source: 'functions', runtime: 'nodejs22' },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
      functions: { host, port: ports.functions },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
      ui: { enabled: false },
      // Each emulator test file uses a project id of its own.
      singleProjectMode: false,
    },
  };
}

function writeJsonFile(directory: string, fileName: string, content: object): void {
  writeFileSync(path.join(directory, fileName), JSON.stringify(content, null, 2));
}

/** Generates the Firebase project that the emulators run. With `isWatching`, source edits are applied to it. */
export async function writeEmulatorProject(settings: StackSettings, { isWatching = false } = {}): Promise<void> {
  const { buildDirectory } = settings;
  const functionsDirectory = path.join(buildDirectory, 'functions');
  rmSync(buildDirectory, { recursive: true, force: true });
  mkdirSync(functionsDirectory, { recursive: true });
  // The bundle must resolve the functions' own versions of packages that npm did not hoist.
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'functions/node_modules'),
    path.join(functionsDirectory, 'node_modules'),
    'junction',
  );

  writeJsonFile(buildDirectory, 'firebase.json', createFirebaseConfig(settings));
  writeJsonFile(functionsDirectory, 'package.json', { main: 'index.js', dependencies: functionsPackage.dependencies });
  writeJsonFile(functionsDirectory, STACK_SETTINGS_FILE_NAME, settings);
  writeGlyphs(path.join(functionsDirectory, 'glyphs'));

  const rulesFile = path.join(PROJECT_DIRECTORY, RULES_FILE_NAME);
  const copyRules = () => copyFileSync(rulesFile, path.join(buildDirectory, RULES_FILE_NAME));
  copyRules();

  const entryFile = path.join(PROJECT_DIRECTORY, 'dev/functions/index.ts');
  const bundler = await context(createBundleOptions(entryFile, path.join(functionsDirectory, 'index.js')));
  await bundler.rebuild();

  if (isWatching) {
    watchFile(rulesFile, copyRules);
    await bundler.watch();
  } else {
    await bundler.dispose();
  }
}
