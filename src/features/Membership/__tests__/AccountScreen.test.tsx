import { MINUTE_MS } from '@favonio/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { getSessionMemberId, setSessionMemberId } from '@/core/models/Member/Member';
import { enqueueMutation } from '@/core/models/Mutation/Mutation';
import { RefusedRequestError } from '@/core/services/RefusedRequestError';
import { advanceTime, flushUpdates } from '@tests/support/app/advanceTime';
import { pressButton } from '@tests/support/app/controlActions';
import { createTestServices, type TestServices } from '@tests/support/app/createTestServices';
import { renderWithSession, restartWithSession, setOnline } from '@tests/support/app/renderWithSession';
import { signInTestMember } from '@tests/support/app/signInTestMember';
import { createTestMember, createTestSiteNote } from '@tests/support/fixtures/createTestMember';

import { AccountScreen } from '../screens/AccountScreen';

const MEMBER_DATA_PATTERN = /mira|48213|Stored note|Queued note/i;
const QUEUED_NOTE = createTestSiteNote('Queued note', 'niesen');

async function renderAccount(): Promise<TestServices> {
  const services = createTestServices();
  services.repositories.siteNotes.putEntities(createTestSiteNote('Stored note'));
  await signInTestMember(services);
  await renderWithSession(<AccountScreen />, services);
  return services;
}

async function queueNote(): Promise<void> {
  const { id: documentId, memberId } = QUEUED_NOTE;
  await act(() => enqueueMutation({ collectionName: 'siteNotes', documentId, memberId, document: QUEUED_NOTE }));
}

async function renderAccountWithQueuedNote(): Promise<TestServices> {
  const services = await renderAccount();
  await setOnline(services, false);
  await queueNote();
  return services;
}

async function readStorage(): Promise<string> {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

describe('sign-out', () => {
  it('signs out of Firebase Auth and removes the member from storage', async () => {
    const services = await renderAccount();
    expect(await readStorage()).toContain('Stored note');

    await pressButton('Sign out');

    expect(services.repositories.account.authSubject).toBeNull();
    expect(await readStorage()).not.toMatch(MEMBER_DATA_PATTERN);
  });

  it('warns while a change is queued', async () => {
    await renderAccountWithQueuedNote();

    await pressButton('Sign out');

    expect(screen.getByText(/^1 change has not reached the server yet/)).toBeVisible();
    expect(getSessionMemberId()).toBe('mira');
  });

  it('discards queued changes once the warning is confirmed', async () => {
    const services = await renderAccountWithQueuedNote();

    await pressButton('Sign out');
    await pressButton('Sign out anyway');
    await setOnline(services, true);

    expect(services.repositories.siteNotes.writeCount).toBe(0);
    expect(await readStorage()).not.toMatch(MEMBER_DATA_PATTERN);
  });

  it('stores nothing when a write is confirmed afterwards', async () => {
    const services = await renderAccount();
    const slowWrite = new Promise<typeof QUEUED_NOTE>((resolve) => setTimeout(resolve, 5000, QUEUED_NOTE));
    jest.spyOn(services.repositories.siteNotes, 'saveDocument').mockReturnValue(slowWrite);
    await queueNote();
    await pressButton('Sign out');
    await pressButton('Sign out anyway');

    await advanceTime(services, 5000);

    expect(await readStorage()).not.toMatch(MEMBER_DATA_PATTERN);
  });

  it('is completed at the next start if the app was killed before the stored copies were removed', async () => {
    const services = await renderAccount();
    act(() => setSessionMemberId(null));

    await restartWithSession(<AccountScreen />, services);

    expect(services.repositories.account.authSubject).toBeNull();
    expect(await readStorage()).not.toMatch(MEMBER_DATA_PATTERN);
  });
});

describe("a second member's sign-in", () => {
  it("neither keeps nor sends the first member's data", async () => {
    const services = await renderAccountWithQueuedNote();
    screen.unmount();
    services.network.setOnline(true);

    await signInTestMember(services, createTestMember({ id: 'jonas', firstName: 'Jonas', memberNo: '31877' }));
    await renderWithSession(<AccountScreen />, services);

    expect(services.repositories.siteNotes.writeCount).toBe(0);
    expect(await readStorage()).not.toMatch(MEMBER_DATA_PATTERN);
  });
});

describe('a revoked session', () => {
  it.each(['deleteAccount', 'signOut'] as const)('ends after an outside %s', async (methodName) => {
    const services = await renderAccount();

    await act(() => services.repositories.account[methodName]());
    await act(() => services.cache.queryClient.refetchQueries({ type: 'active' }));
    await flushUpdates();

    expect(screen.getByText('Your session has ended. Please sign in again.')).toBeVisible();
    expect(await readStorage()).not.toMatch(MEMBER_DATA_PATTERN);
  });

  it('is not assumed when the backend fails', async () => {
    const services = await renderAccount();
    jest.spyOn(services.repositories.members, 'fetchMember').mockRejectedValue(new Error('HTTP 500'));

    await advanceTime(services, 16 * MINUTE_MS);

    expect(getSessionMemberId()).toBe('mira');
  });
});

describe('a user that Firebase Auth drops after a server error', () => {
  async function signInAgain(services: TestServices): Promise<void> {
    await restartWithSession(<AccountScreen />, services);
    await setOnline(services, true);
    await act(() => signInTestMember(services));
    await flushUpdates();
  }

  it('has a queued change sent after the next sign-in', async () => {
    const services = await renderAccountWithQueuedNote();
    await act(() => services.repositories.account.signOut());

    await signInAgain(services);

    expect(services.repositories.siteNotes.getEntities()).toContainEqual(QUEUED_NOTE);
  });

  it('has a change sent again that the rules denied for lack of a token', async () => {
    const services = await renderAccount();
    jest.spyOn(services.repositories.siteNotes, 'saveDocument').mockImplementationOnce(async () => {
      await services.repositories.account.signOut();
      throw new RefusedRequestError('permissionDenied');
    });
    await queueNote();

    await signInAgain(services);

    expect(services.repositories.siteNotes.getEntities()).toContainEqual(QUEUED_NOTE);
  });
});

describe('account deletion', () => {
  it('says what goes and what stays before it deletes anything', async () => {
    const services = await renderAccount();

    await pressButton('Delete account');

    expect(screen.getAllByText(/^What (goes|stays)$/)).toHaveLength(2);
    expect(services.repositories.members.membersById.size).toBe(1);
  });

  it('deletes the account and the stored data', async () => {
    const services = await renderAccount();

    await pressButton('Delete account');
    await pressButton('Delete permanently');

    expect(services.repositories.members.membersById.size).toBe(0);
    expect(await readStorage()).not.toMatch(MEMBER_DATA_PATTERN);
  });

  it('reports a failure and keeps the session', async () => {
    await setOnline(await renderAccount(), false);

    await pressButton('Delete account');
    await pressButton('Delete permanently');

    expect(screen.getByText('Deletion not confirmed')).toBeVisible();
    expect(getSessionMemberId()).toBe('mira');
  });
});
