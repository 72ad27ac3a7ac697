import { DAY_MS, MINUTE_MS, type Licence, type Member } from '@favonio/domain';
import { screen } from '@testing-library/react-native';

import { advanceTime } from '@tests/support/app/advanceTime';
import { pressButton, pressControl } from '@tests/support/app/controlActions';
import { createTestServices } from '@tests/support/app/createTestServices';
import { renderWithSession, restartWithSession, setOnline } from '@tests/support/app/renderWithSession';
import { signInTestMember } from '@tests/support/app/signInTestMember';
import { createTestLicence, createTestMember } from '@tests/support/fixtures/createTestMember';
import { createTestClub } from '@tests/support/fixtures/createTestSite';

import { ProfileScreen } from '../screens/ProfileScreen';

async function renderProfile(memberOverrides: Partial<Member> = {}, licences: Licence[] = []) {
  const services = createTestServices();
  services.repositories.clubs.putEntities(createTestClub());
  services.repositories.members.licences = licences;
  await signInTestMember(services, createTestMember(memberOverrides));
  return { services, ...(await renderWithSession(<ProfileScreen />, services)) };
}

function queryQrCode() {
  return screen.queryByRole('img', { name: 'QR code of your membership card' });
}

describe('navigation', () => {
  it('offers sign-in to a guest', async () => {
    const { getCurrentRoute } = await renderWithSession(<ProfileScreen />, createTestServices());

    await pressButton('Sign in');

    expect(getCurrentRoute()?.name).toBe('SignIn');
  });

  it.each([
    [/^Preferences/, { name: 'Preferences' }],
    [/^Club A/, { name: 'Club', params: { clubId: 'club-a' } }],
    [/^Administration/, { name: 'Administration' }],
    [/^Send feedback/, { name: 'Feedback' }],
    [/^Your feedback/, { name: 'SentFeedback' }],
    [/^About/, { name: 'About' }],
    [/^Account/, { name: 'Account' }],
  ])('opens %s', async (buttonName, expectedRoute) => {
    const { getCurrentRoute } = await renderProfile({ roles: ['editor', 'admin'], editorClubIds: ['club-a'] });

    await pressButton(buttonName);

    expect(getCurrentRoute()).toMatchObject(expectedRoute);
  });

  it('shows no management entry to a member without a role', async () => {
    await renderProfile();

    expect(screen.queryByRole('button', { name: /^(Administration|Club A)/ })).toBeNull();
  });
});

describe('Card tab', () => {
  it.each<Partial<Member>>([
    { membershipStatus: 'lapsed' },
    { membershipStatus: 'suspended' },
    { validUntil: '2027-04-15' },
  ])('shows the banner and no QR code for %j', async (memberOverrides) => {
    await renderProfile(memberOverrides);

    expect(screen.getByText('Membership not valid')).toBeVisible();
    expect(queryQrCode()).toBeNull();
  });

  it('refreshes on each opening', async () => {
    const { services } = await renderProfile();
    await pressControl('tab', 'Details');
    await advanceTime(services, 2 * MINUTE_MS);

    await pressControl('tab', 'Card');

    expect(screen.getByText('Synced today, 09:48')).toBeVisible();
  });

  it('hides a stored QR code once the record is suspended, even if the card does not load', async () => {
    const { members } = (await renderProfile()).services.repositories;
    await pressControl('tab', 'Details');
    members.putMember(createTestMember({ membershipStatus: 'suspended' }));
    jest.spyOn(members, 'fetchCard').mockRejectedValue(new Error('HTTP 500'));

    await pressControl('tab', 'Card');

    expect(queryQrCode()).toBeNull();
  });

  it('shows the stored card after an offline restart, before Firebase Auth has restored its user', async () => {
    const { services } = await renderProfile();
    await setOnline(services, false);
    services.deviceClock.advanceTime(DAY_MS);
    jest.spyOn(services.repositories.account, 'subscribeToAuthSubject').mockReturnValue(() => {});

    await restartWithSession(<ProfileScreen />, services);

    expect(queryQrCode()).toBeVisible();
    expect(screen.getByText('Synced 16 Apr 2027, 09:46')).toBeVisible();
  });

  it('treats a stored card past validUntil as lapsed', async () => {
    const { services } = await renderProfile({ validUntil: '2027-04-16' });
    await setOnline(services, false);
    services.deviceClock.advanceTime(DAY_MS);

    await restartWithSession(<ProfileScreen />, services);

    expect(screen.getByText('Membership not valid')).toBeVisible();
    expect(queryQrCode()).toBeNull();
  });

  it('loads the QR code on retry', async () => {
    const services = createTestServices();
    const fetchCard = jest.spyOn(services.repositories.members, 'fetchCard').mockRejectedValue(new Error('HTTP 500'));
    await signInTestMember(services);
    await renderWithSession(<ProfileScreen />, services);
    fetchCard.mockRestore();

    await pressButton('Retry');

    expect(queryQrCode()).toBeVisible();
  });
});

describe('Details tab', () => {
  it('shows the record with its sync time', async () => {
    await renderProfile();

    await pressControl('tab', 'Details');

    expect(screen.getAllByText(/^(12 Jun 1991|Club A|Synced today, 09:46)$/)).toHaveLength(3);
  });
});

describe('Licence tab', () => {
  it('lists valid and expired licences offline, without having been opened before', async () => {
    const expiredLicence = createTestLicence({ id: 'expired', level: 'student', validUntil: '2025-12-31' });
    const { services } = await renderProfile({}, [expiredLicence, createTestLicence()]);
    await setOnline(services, false);

    await pressControl('tab', 'Licence');

    const texts = screen.getAllByText(/^(Pilot|Student|Valid|Expired)$/).map((element) => element.props.children);
    expect(texts).toEqual(['Pilot', 'Valid', 'Student', 'Expired']);
  });

  it('has an empty state', async () => {
    await renderProfile();

    await pressControl('tab', 'Licence');

    expect(screen.getByRole('heading', { name: 'No licence on record' })).toBeVisible();
  });
});
