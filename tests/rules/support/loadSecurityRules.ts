import { readFileSync } from 'node:fs';
import path from 'node:path';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';

const RULES_FILE = path.resolve(__dirname, '../../../firestore.rules');

/** Applies firestore.rules to one project of the emulator at FIRESTORE_EMULATOR_HOST. */
export function loadSecurityRules(projectId: string): Promise<RulesTestEnvironment> {
  return initializeTestEnvironment({ projectId, firestore: { rules: readFileSync(RULES_FILE, 'utf8') } });
}
