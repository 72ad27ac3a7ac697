import { generateKeyPairSync, sign, verify } from 'node:crypto';

import { listenForMail } from '@dev/mail/listenForMail';
import { LOOPBACK_HOST } from '@dev/stackAddresses';

import { createProductionAccountDependencies } from '../createProductionAccountDependencies';

function createDependencies(environment: Record<string, string>) {
  jest.replaceProperty(process, 'env', { ...process.env, ...environment });
  return createProductionAccountDependencies();
}

afterEach(() => jest.restoreAllMocks());

describe('createProductionAccountDependencies', () => {
  it('reads a PEM private key and a base64 public key', () => {
    const { privateKey, publicKey } = generateKeyPairSync('ed25519');
    const accounts = createDependencies({
      CARD_PRIVATE_KEY: privateKey.export({ format: 'pem', type: 'pkcs8' }).toString(),
      CARD_PUBLIC_KEY: publicKey.export({ format: 'der', type: 'spki' }).toString('base64'),
    });
    const payload = Buffer.from('payload');

    const signature = sign(null, payload, accounts.getCardPrivateKey());

    expect(verify(null, payload, accounts.getCardPublicKey(), signature)).toBe(true);
  });

  it('refuses a short SIGN_IN_SECRET', () => {
    const accounts = createDependencies({ SIGN_IN_SECRET: 'short' });

    expect(() => accounts.getSignInSecret()).toThrow('SIGN_IN_SECRET needs at least 32 characters, has 5');
  });

  it('refuses an SMTP server without TLS', async () => {
    const mailServer = await listenForMail(0, () => {});
    const accounts = createDependencies({
      SMTP_HOST: LOOPBACK_HOST,
      SMTP_PORT: String(mailServer.port),
      SMTP_USER: 'test-user',
      SMTP_PASSWORD: 'test-password',
      MAIL_FROM: 'sign-in@favonio.example',
    });

    const delivery = accounts.sendMail({ to: 'mira@members.example', subject: 'Code', text: '12345678' });

    await expect(delivery.finally(mailServer.close)).rejects.toMatchObject({ code: 'ETLS' });
  });
});
