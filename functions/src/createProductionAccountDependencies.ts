import { createPrivateKey, createPublicKey } from 'node:crypto';

import { defineInt, defineSecret, defineString } from 'firebase-functions/params';

import type { AccountDependencies } from './AccountDependencies';
import { sendSmtpMail } from './providers/smtp/sendSmtpMail';

const SMTP_SUBMISSION_PORT = 587;
const MIN_SECRET_LENGTH = 32;

export function createProductionAccountDependencies(): AccountDependencies {
  const smtpHost = defineString('SMTP_HOST');
  const smtpPort = defineInt('SMTP_PORT', { default: SMTP_SUBMISSION_PORT });
  const smtpUser = defineString('SMTP_USER');
  const smtpPassword = defineSecret('SMTP_PASSWORD');
  const mailFrom = defineString('MAIL_FROM');
  const signInSecret = defineSecret('SIGN_IN_SECRET');
  const cardPrivateKey = defineSecret('CARD_PRIVATE_KEY');
  const cardPublicKey = defineString('CARD_PUBLIC_KEY');

  return {
    sendMail(mail) {
      const credentials = { user: smtpUser.value(), pass: smtpPassword.value() };
      const server = { host: smtpHost.value(), port: smtpPort.value() };
      return sendSmtpMail({ ...server, from: mailFrom.value(), credentials }, mail);
    },
    getSignInSecret() {
      const secret = signInSecret.value();
      if (secret.length < MIN_SECRET_LENGTH) {
        throw new RangeError(`SIGN_IN_SECRET needs at least ${MIN_SECRET_LENGTH} characters, has ${secret.length}`);
      }
      return secret;
    },
    getCardPrivateKey: () => createPrivateKey(cardPrivateKey.value()),
    getCardPublicKey: () =>
      createPublicKey({ key: Buffer.from(cardPublicKey.value(), 'base64'), format: 'der', type: 'spki' }),
    secrets: { mail: [smtpPassword], signIn: [signInSecret], card: [cardPrivateKey] },
  };
}
