import assert from 'node:assert/strict';

import sampleClubs from '@dev/sampleData/clubs.json';
import { SAMPLE_CREDIT } from '@dev/sampleProviders/SampleContext';
import { sampleMembers } from '@dev/seed/sampleMembers';
import { DEV_PROJECT_ID, LOOPBACK_HOST } from '@dev/stackAddresses';

const DEV_MODULE_PATTERN =
  /^(dev|tests|benchmarks|scripts)\/|__tests__\/|node_modules\/(swiss-maps|maplibre-gl|expo-dev-)/;

const DEV_STRINGS = [
  DEV_PROJECT_ID,
  LOOPBACK_HOST,
  'localhost',
  'Emulator',
  'EMULATOR',
  SAMPLE_CREDIT.text,
  ...sampleClubs.map((club) => club.name),
  ...sampleMembers.map((member) => member.lastName),
];

export interface BundledModule {
  /** Relative to the repository. */
  path: string;
  source: string;
}

/** Libraries mention emulators and loopback addresses themselves, so only our own modules are searched for strings. */
export function assertProductionBundle(bundleName: string, modules: BundledModule[]): void {
  const ownModules = modules.filter((module) => !module.path.includes('node_modules/'));
  const devModulePaths = modules.map((module) => module.path).filter((path) => DEV_MODULE_PATTERN.test(path));
  const devStringMatches = ownModules.flatMap(({ path, source }) =>
    DEV_STRINGS.filter((text) => source.includes(text)).map((text) => `${path}: ${text}`),
  );

  assert.ok(
    ownModules.some((module) => module.path.startsWith('domain/src/')),
    `The module paths of the ${bundleName} bundle must be relative to the repository`,
  );
  assert.equal(devModulePaths.length, 0, `The ${bundleName} bundle holds dev modules: ${devModulePaths.join(', ')}`);
  assert.equal(
    devStringMatches.length,
    0,
    `The ${bundleName} bundle holds dev strings: ${devStringMatches.join(', ')}`,
  );
  console.log(`${bundleName}: ${modules.length} modules, without sample data, test logins or emulator addresses`);
}
