import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { SIGN_IN_LIMITS } from '@favonio/domain';

import type { Mail } from '@functions/AccountDependencies';

import type { StackSettings } from '../stack/StackSettings';

const CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_LIMITS.codeLength}}\\b`);

function getMailboxDirectory({ buildDirectory }: StackSettings, emailAddress: string): string {
  return path.join(buildDirectory, 'mail', encodeURIComponent(emailAddress));
}

export function findSignInCode(mailText: string): string | undefined {
  return CODE_PATTERN.exec(mailText)?.[0];
}

export function storeMail(settings: StackSettings, { to, subject, text }: Mail): void {
  const directory = getMailboxDirectory(settings, to);
  mkdirSync(directory, { recursive: true });
  writeFileSync(path.join(directory, `${Date.now()}.txt`), `${subject}\n\n${text}`);
}

/** The codes mailed to `emailAddress`, oldest first. */
export function readSignInCodes(settings: StackSettings, emailAddress: string): string[] {
  const directory = getMailboxDirectory(settings, emailAddress);
  const fileNames = existsSync(directory) ? readdirSync(directory).sort() : [];
  return fileNames.flatMap((fileName) => findSignInCode(readFileSync(path.join(directory, fileName), 'utf8')) ?? []);
}
