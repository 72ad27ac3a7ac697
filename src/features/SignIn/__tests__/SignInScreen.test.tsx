import { screen } from '@testing-library/react-native';

import { getSessionMemberId } from '@/core/models/Member/Member';
import { RefusedRequestError } from '@/core/services/RefusedRequestError';
import { ConnectionError } from '@/core/services/requestErrors';
import { FAKE_SIGN_IN_CODE } from '@dev/fakes/FakeAccountBackend';
import { advanceTime } from '@tests/support/app/advanceTime';
import { enterText, pressButton } from '@tests/support/app/controlActions';
import { createTestServices } from '@tests/support/app/createTestServices';
import { renderWithSession } from '@tests/support/app/renderWithSession';
import { createTestMember } from '@tests/support/fixtures/createTestMember';

import { SignInScreen } from '../screens/SignInScreen';

async function renderSignIn() {
  const services = createTestServices();
  const { account } = services.repositories;
  account.putMember(createTestMember());
  return { services, account, ...(await renderWithSession(<SignInScreen />, services)) };
}

async function submitMemberNo(memberNo = '48213'): Promise<void> {
  await enterText('Member number', memberNo);
  await pressButton('Send code');
}

describe('member number step', () => {
  it('requests a code for the number without spaces, in the language of the app', async () => {
    const { account } = await renderSignIn();

    await submitMemberNo('48 213');

    expect(account.signInRequests).toEqual([{ memberNo: '48213', language: 'en' }]);
  });

  it('shows a field error for an empty number', async () => {
    await renderSignIn();

    await submitMemberNo('');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter the number as it is printed on your card.');
  });

  it.each([
    [new ConnectionError('offline'), /^Check your connection/],
    [new RefusedRequestError('rateLimited'), /^Too many codes were requested/],
    [new Error('HTTP 500'), /^Try again in a moment/],
  ])('explains %s and offers a retry', async (error, expectedMessage) => {
    const { account } = await renderSignIn();
    jest.spyOn(account, 'requestSignInCode').mockRejectedValueOnce(error);

    await submitMemberNo();
    expect(screen.getByText(expectedMessage)).toBeVisible();
    await pressButton('Retry');

    expect(screen.getByLabelText('One-time code')).toBeVisible();
  });

  it('offers a retry after 8 seconds without a response', async () => {
    const { services, account } = await renderSignIn();
    jest.spyOn(account, 'requestSignInCode').mockReturnValueOnce(new Promise(() => {}));
    await submitMemberNo();

    await advanceTime(services, 8000);
    await pressButton('Retry');

    expect(screen.getByLabelText('One-time code')).toBeVisible();
  });

  it('gives a retried request its own 8 seconds', async () => {
    const { services, account } = await renderSignIn();
    jest.spyOn(account, 'requestSignInCode').mockReturnValue(new Promise(() => {}));
    await submitMemberNo();
    await advanceTime(services, 8000);

    await pressButton('Retry');

    expect(screen.getByRole('button', { name: 'Send code' })).toBeBusy();
  });
});

describe('code step', () => {
  it('signs in with a pasted code and returns to the previous screen', async () => {
    const { getCurrentRoute } = await renderSignIn();
    await submitMemberNo();

    await enterText('One-time code', ' 1234 5678\n');

    expect(getSessionMemberId()).toBe('mira');
    expect(getCurrentRoute()?.name).toBe('Tabs');
  });

  it('shows the remaining attempts after a wrong code', async () => {
    await renderSignIn();
    await submitMemberNo();

    await enterText('One-time code', '00000000');

    expect(screen.getByRole('alert')).toHaveTextContent('That code is not right. 4 attempts left.');
  });

  it('signs in with a new code after the first has expired', async () => {
    const { account } = await renderSignIn();
    jest.spyOn(account, 'verifySignInCode').mockResolvedValueOnce({ status: 'expired' });
    await submitMemberNo();
    await enterText('One-time code', FAKE_SIGN_IN_CODE);
    expect(screen.getByRole('alert')).toHaveTextContent('This code no longer works. Ask for a new one.');

    await pressButton('Send a new code');
    await enterText('One-time code', FAKE_SIGN_IN_CODE);

    expect(getSessionMemberId()).toBe('mira');
  });

  it('retries a failed token exchange without using the code again', async () => {
    const { account } = await renderSignIn();
    jest.spyOn(account, 'signInWithToken').mockRejectedValueOnce(new ConnectionError('offline'));
    await submitMemberNo();
    await enterText('One-time code', FAKE_SIGN_IN_CODE);

    await pressButton('Retry');

    expect(getSessionMemberId()).toBe('mira');
  });

  it('returns to the member number step', async () => {
    await renderSignIn();
    await submitMemberNo();

    await pressButton('Use another number');

    expect(screen.getByLabelText('Member number')).toBeVisible();
  });
});
