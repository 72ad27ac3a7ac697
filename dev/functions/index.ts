import { readFileSync } from 'node:fs';
import path from 'node:path';

import { initializeApp } from 'firebase-admin/app';

import { createFunctions } from '@functions/createFunctions';

import { STACK_SETTINGS_FILE_NAME, stackSettingsSchema } from '../stack/StackSettings';
import { createDevDependencies } from './createDevDependencies';

const settingsJson = readFileSync(path.join(__dirname, STACK_SETTINGS_FILE_NAME), 'utf8');

export = createFunctions(createDevDependencies(stackSettingsSchema.parse(JSON.parse(settingsJson)), initializeApp()));
