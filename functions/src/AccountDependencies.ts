import type { KeyObject } from 'node:crypto';

import type { SecretParam } from 'firebase-functions/params';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** Keys are read through functions, because a secret has a value only inside a function that binds it. */
export interface AccountDependencies {
  sendMail(mail: Mail): Promise<void>;
  /** The HMAC key for sign-in codes and rate-limit keys. */
  getSignInSecret(): string;
  /** Ed25519. */
  getCardPrivateKey(): KeyObject;
  getCardPublicKey(): KeyObject;
  /** What a function must bind to call `sendMail`, `getSignInSecret` and `getCardPrivateKey`. */
  secrets: Record<'mail' | 'signIn' | 'card', SecretParam[]>;
}
