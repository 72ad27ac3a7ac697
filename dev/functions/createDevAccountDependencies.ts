import { createPrivateKey, createPublicKey, hash } from 'node:crypto';

import type { AccountDependencies } from '@functions/AccountDependencies';
import { sendSmtpMail } from '@functions/providers/smtp/sendSmtpMail';

import type { StackSettings } from '../stack/StackSettings';
import { getStackPorts, LOOPBACK_HOST } from '../stackAddresses';

/** The PKCS #8 header that precedes a 32-byte Ed25519 seed (RFC 8410). */
const ED25519_PKCS8_HEADER_HEX = '302e020100300506032b657004220420';

/** Mails through a loopback SMTP server. The keys derive from `keySeed`, so that all worker processes agree. */
export function createLoopbackAccountDependencies(smtpPort: number, keySeed: string): AccountDependencies {
  const keyBytes = Buffer.from(ED25519_PKCS8_HEADER_HEX + hash('sha256', `card ${keySeed}`), 'hex');
  const cardPrivateKey = createPrivateKey({ key: keyBytes, format: 'der', type: 'pkcs8' });
  const smtpSettings = { host: LOOPBACK_HOST, port: smtpPort, from: 'Favonio <sign-in@favonio.example>' };
  return {
    sendMail: (mail) => sendSmtpMail(smtpSettings, mail),
    getSignInSecret: () => hash('sha256', `sign-in ${keySeed}`),
    getCardPrivateKey: () => cardPrivateKey,
    getCardPublicKey: () => createPublicKey(cardPrivateKey),
    secrets: { mail: [], signIn: [], card: [] },
  };
}

export function createDevAccountDependencies(settings: StackSettings): AccountDependencies {
  return createLoopbackAccountDependencies(getStackPorts(settings).smtp, String(settings.startTimeMs));
}
