import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'd3-array';
import { openBrowserAsync } from 'expo-web-browser';

import { renderScreen } from '@tests/support/app/renderWithServices';
import { createTestClub, createTestNotice, createTestSite } from '@tests/support/fixtures/createTestSite';

import { ClubScreen } from '../screens/ClubScreen';
import { createSiteServices } from './createSiteServices';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({ type: 'opened' })) }));

function renderClub(services = createSiteServices(), clubId = 'club-a') {
  return renderScreen(ClubScreen, services, { clubId });
}

describe('ClubScreen', () => {
  it('shows the region and the contact note', async () => {
    await renderClub();

    expect(screen.getByText('Berner Oberland')).toBeOnTheScreen();
    expect(screen.getByText('Club evening on Fridays.')).toBeOnTheScreen();
  });

  it('opens the website in the in-app browser', async () => {
    await renderClub();

    fireEvent.press(screen.getByRole('button', { name: 'Open website' }));

    expect(openBrowserAsync).toHaveBeenCalledWith('https://club.test');
  });

  it('lists only its own sites that are not retired', async () => {
    const services = createSiteServices({ status: 'retired' });
    services.repositories.sites.putEntities(createTestSite({ id: 'niesen', name: 'Niesen', clubId: 'club-b' }));

    await renderClub(services);

    expect(screen.getByRole('button', { name: 'Lehn' })).toBeOnTheScreen();
    expect(screen.queryByText(/Niederhorn|Niesen/)).toBeNull();
  });

  it('lists only the active notices of its own sites', async () => {
    const services = createSiteServices();
    services.repositories.notices.putEntities(
      createTestNotice(),
      createTestNotice({ id: 'past', validTo: '2027-04-15' }),
      createTestNotice({ id: 'other-club', siteId: 'niesen' }),
    );

    await renderClub(services);

    expect(screen.getAllByText('The lower meadow is fenced.')).toHaveLength(1);
  });

  it('pages a long list of sites', async () => {
    const services = createSiteServices();
    services.repositories.sites.putEntities(...range(30).map((index) => createTestSite({ id: `site-${index}` })));
    await renderClub(services);
    expect(screen.queryByText('Lehn')).toBeNull();

    fireEvent.press(screen.getByLabelText('Show more sites'));

    expect(screen.getByText('Lehn')).toBeOnTheScreen();
  });

  it('says that a new club has no sites', async () => {
    const services = createSiteServices();
    services.repositories.clubs.putEntities(createTestClub({ id: 'club-b' }));

    await renderClub(services, 'club-b');

    expect(screen.getByText('This club has no sites yet.')).toBeOnTheScreen();
  });

  it('says that an id is unknown', async () => {
    await renderClub(createSiteServices(), 'unknown');

    expect(screen.getByRole('heading', { name: 'Club not found' })).toBeOnTheScreen();
  });
});
