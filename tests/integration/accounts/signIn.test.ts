import { DAY_MS, HOUR_MS, MINUTE_MS } from '@favonio/domain';
import { range } from 'd3-array';

import { invokeCallable } from '@tests/support/backend/invokeCallable';

import { setUpAccountTest } from './setUpAccountTest';

const RATE_LIMIT_ERROR = { code: 'resource-exhausted' };

function createWrongAttempt({ challengeId, code }: { challengeId: string; code: string }) {
  return { challengeId, code: code === '00000000' ? '11111111' : '00000000' };
}

async function repeatCall<Result>(callCount: number, sendCall: (callIndex: number) => Promise<Result>) {
  const results: Result[] = [];
  for (const callIndex of range(callCount)) {
    results.push(await sendCall(callIndex));
  }
  return results;
}

describe('sign-in mail', () => {
  it.each([
    ['en', 'Your Favonio sign-in code', 'valid for 10 minutes'],
    ['de', 'Dein Anmeldecode für Favonio', '10 Minuten gültig'],
    ['fr', 'Votre code de connexion Favonio', 'à usage unique et valable 10 minutes'],
    ['it', 'Il tuo codice di accesso a Favonio', 'è valido per 10 minuti'],
  ] as const)('carries an 8-digit code to the contact address in %s', async (language, subject, expectedText) => {
    const { requestCode, mails } = await setUpAccountTest();

    const { code } = await requestCode({ language });

    expect(code).toMatch(/^\d{8}$/);
    expect(mails).toEqual([{ to: 'mira@members.example', subject, text: expect.stringContaining(expectedText) }]);
  });

  it('is sent once when the trigger fires twice', async () => {
    const { requestCode, sendCode, mails } = await setUpAccountTest();

    await sendCode((await requestCode()).challengeId);

    expect(mails).toHaveLength(1);
  });

  it('is sent for a member number that is typed in lower case', async () => {
    const { requestCode, mails } = await setUpAccountTest({ memberNo: 'D-417' });

    await requestCode({ memberNo: 'd-417' });

    expect(mails).toHaveLength(1);
  });

  it('is not sent for an unknown member number', async () => {
    const { requestCode, mails } = await setUpAccountTest();

    await requestCode({ memberNo: '99999' });

    expect(mails).toEqual([]);
  });

  it('fails in the trigger, not in the callable, when the contact address is invalid', async () => {
    const { firestore, requestChallenge, sendCode } = await setUpAccountTest();
    await firestore.doc('memberContacts/mira').set({ email: 'mira@members.example\r\nBcc: other@members.example' });

    const { challengeId } = await requestChallenge();

    await expect(sendCode(challengeId)).rejects.toThrow('memberContacts/mira has no valid email');
  });
});

describe('verifySignInCode', () => {
  it('links the member and returns a custom token', async () => {
    const { requestCode, verifyCode } = await setUpAccountTest({ authSubject: null });

    const result = await verifyCode(await requestCode());

    expect(result).toMatchObject({
      status: 'verified',
      customToken: expect.any(String),
      member: { id: 'mira', authSubject: 'mira' },
    });
  });

  it.each([
    [10 * MINUTE_MS - 1, 'verified'],
    [10 * MINUTE_MS, 'expired'],
  ])('answers a code of age %i ms with %s', async (ageMs, expectedStatus) => {
    const { clock, requestCode, verifyCode } = await setUpAccountTest();
    const attempt = await requestCode();

    clock.advanceTime(ageMs);

    expect(await verifyCode(attempt)).toMatchObject({ status: expectedStatus });
  });

  it.each([
    [4, 'verified'],
    [5, 'expired'],
  ])('answers the right code after %i wrong ones with %s', async (wrongCount, expectedStatus) => {
    const { requestCode, verifyCode } = await setUpAccountTest();
    const attempt = await requestCode();

    await repeatCall(wrongCount, () => verifyCode(createWrongAttempt(attempt)));

    expect(await verifyCode(attempt)).toMatchObject({ status: expectedStatus });
  });

  it('accepts a code once under concurrent requests', async () => {
    const { requestCode, verifyCode } = await setUpAccountTest();
    const attempt = await requestCode();

    const results = await Promise.all(range(3).map(() => verifyCode(attempt)));

    expect(results.map(({ status }) => status).sort()).toEqual(['expired', 'expired', 'verified']);
  });

  it('counts each of several concurrent wrong attempts', async () => {
    const { requestCode, verifyCode } = await setUpAccountTest();
    const attempt = await requestCode();

    const results = await Promise.all(range(7).map(() => verifyCode(createWrongAttempt(attempt))));

    expect(results.filter(({ status }) => status === 'wrongCode')).toHaveLength(4);
    expect(await verifyCode(attempt)).toEqual({ status: 'expired' });
  });

  it('keeps a code valid when another client exhausts a later challenge for the same member', async () => {
    const { requestCode, verifyCode } = await setUpAccountTest();
    const attempt = await requestCode();
    const otherAttempt = createWrongAttempt(await requestCode());

    await repeatCall(5, () => verifyCode(otherAttempt));

    expect(await verifyCode(attempt)).toMatchObject({ status: 'verified' });
  });

  it('rejects the code of another challenge', async () => {
    const { requestChallenge, requestCode, verifyCode } = await setUpAccountTest();
    const { code } = await requestCode();

    expect(await verifyCode({ ...(await requestChallenge()), code })).toMatchObject({ status: 'wrongCode' });
  });

  it('answers an unknown challengeId with expired', async () => {
    const { verifyCode } = await setUpAccountTest();

    const result = await verifyCode({ challengeId: '3f2b8c1e-5d4a-4b6c-9e7f-0a1b2c3d4e5f', code: '12345678' });

    expect(result).toEqual({ status: 'expired' });
  });
});

describe.each([
  ['a known member number', '48213'],
  ['an unknown member number', '99999'],
])('responses for %s', (_description, memberNo) => {
  it('hold only a challengeId', async () => {
    const { requestChallenge } = await setUpAccountTest();

    expect(await requestChallenge({ memberNo })).toEqual({ challengeId: expect.stringMatching(/^[\da-f-]{36}$/) });
  });

  it('count wrong codes down', async () => {
    const { requestCode, verifyCode } = await setUpAccountTest();

    const result = await verifyCode(createWrongAttempt(await requestCode({ memberNo })));

    expect(result).toEqual({ status: 'wrongCode', remainingAttemptCount: 4 });
  });

  it('refuse the sixth request of an hour from one address', async () => {
    const { requestChallenge } = await setUpAccountTest();

    await repeatCall(5, () => requestChallenge({ memberNo }));

    await expect(requestChallenge({ memberNo })).rejects.toMatchObject(RATE_LIMIT_ERROR);
  });
});

describe('requestSignInCode', () => {
  it('stores neither the code nor the client address', async () => {
    const { firestore, requestCode } = await setUpAccountTest();
    const { code } = await requestCode({ forwardedFor: '192.0.2.1' });

    const collectionNames = ['signInChallenges', 'signInRateLimits'];
    const snapshots = await Promise.all(collectionNames.map((name) => firestore.collection(name).get()));
    const storedJson = JSON.stringify(snapshots.flatMap(({ docs }) => docs.map((document) => document.data())));

    expect(storedJson).toMatch(/"codeHmac":"[\da-f]{64}"/);
    expect(storedJson).not.toContain(code);
    expect(storedJson).not.toContain('192.0.2.1');
  });

  it('limits by the last X-Forwarded-For entry only', async () => {
    const { requestChallenge } = await setUpAccountTest();

    await repeatCall(5, (callIndex) => requestChallenge({ forwardedFor: `198.51.100.${callIndex}, 192.0.2.1` }));

    await expect(requestChallenge({ forwardedFor: '192.0.2.1' })).rejects.toMatchObject(RATE_LIMIT_ERROR);
    await expect(requestChallenge({ forwardedFor: '192.0.2.1, 192.0.2.2' })).resolves.toHaveProperty('challengeId');
  });

  it('accepts an address again after an hour', async () => {
    const { clock, requestChallenge } = await setUpAccountTest();
    await repeatCall(5, () => requestChallenge());

    clock.advanceTime(HOUR_MS);

    await expect(requestChallenge()).resolves.toHaveProperty('challengeId');
  });

  it('accepts 20 requests in 24 hours across all addresses', async () => {
    const { clock, requestChallenge } = await setUpAccountTest();
    await repeatCall(20, (callIndex) => requestChallenge({ forwardedFor: `192.0.2.${callIndex}` }));

    clock.advanceTime(DAY_MS - 1);
    await expect(requestChallenge()).rejects.toMatchObject(RATE_LIMIT_ERROR);
    clock.advanceTime(1);
    await expect(requestChallenge()).resolves.toHaveProperty('challengeId');
  });

  it('accepts 300 requests in 24 hours from one address across all member numbers', async () => {
    const { clock, firestore, requestChallenge } = await setUpAccountTest();
    await requestChallenge({ memberNo: '1' });
    // Copying the logged request is much faster than sending 298 more.
    for (const log of (await firestore.collection('signInRateLimits').get()).docs) {
      await log.ref.update({ requests: range(299).flatMap(() => log.get('requests')) });
    }
    await requestChallenge({ memberNo: '2' });

    clock.advanceTime(DAY_MS - 1);
    await expect(requestChallenge()).rejects.toMatchObject(RATE_LIMIT_ERROR);
    await expect(requestChallenge({ forwardedFor: '192.0.2.2' })).resolves.toHaveProperty('challengeId');
    clock.advanceTime(1);
    await expect(requestChallenge()).resolves.toHaveProperty('challengeId');
  });

  it('accepts 5 of 7 concurrent requests', async () => {
    const { requestChallenge } = await setUpAccountTest();

    const results = await Promise.allSettled(range(7).map(() => requestChallenge()));

    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(5);
  });

  it.each([null, { memberNo: '../members', language: 'en' }, { memberNo: '48213', language: 'rm' }])(
    'refuses the input %j',
    async (input) => {
      const { callables } = await setUpAccountTest();

      const call = invokeCallable(callables.requestSignInCode, input);

      await expect(call).rejects.toMatchObject({ code: 'invalid-argument' });
    },
  );
});
