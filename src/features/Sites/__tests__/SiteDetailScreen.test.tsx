import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform, Share } from 'react-native';

import { flushUpdates } from '@tests/support/app/advanceTime';
import { restartTestServices } from '@tests/support/app/createTestServices';
import { getMapFeatures } from '@tests/support/app/mapHelpers';
import { renderScreen, renderWithServices } from '@tests/support/app/renderWithServices';
import { createTestNotice } from '@tests/support/fixtures/createTestSite';

import { OrientationRose } from '../components/OrientationRose';
import { SiteDetailScreen } from '../screens/SiteDetailScreen';
import { createSiteServices } from './createSiteServices';

function renderSite(services = createSiteServices(), siteId = 'niederhorn') {
  return renderScreen(SiteDetailScreen, services, { siteId });
}

describe('SiteDetailScreen', () => {
  it('shows the site and its club information although every weather source fails', async () => {
    await renderSite(createSiteServices({ orientations: ['SW', 'S'], restrictions: 'No top landing.' }));

    expect(screen.getByRole('heading', { name: 'Niederhorn' })).toBeOnTheScreen();
    expect(screen.getByText('Take-off · 1920 m · faces S, SW')).toBeOnTheScreen();
    expect(screen.getByText('No top landing.')).toBeOnTheScreen();
  });

  it('draws the site and its landing in the banner', async () => {
    await renderSite();

    expect(getMapFeatures('sites').map((feature) => feature.properties?.id)).toEqual(['niederhorn', 'lehn']);
  });

  it('says that the banner lacks the airspace', async () => {
    await renderSite();

    expect(screen.getByText('Not loaded: Airspace')).toBeOnTheScreen();
  });

  it('lists a landing with its distance, height difference and glide ratio', async () => {
    await renderSite();

    expect(screen.getByText('4.9 km · 1358 m lower · glide 3.6')).toBeOnTheScreen();
  });

  it('lists the take-offs of a landing and leaves out the take-off cards', async () => {
    await renderSite(createSiteServices(), 'lehn');

    expect(screen.getByRole('button', { name: /^Niederhorn/ })).toBeOnTheScreen();
    expect(screen.queryByText(/^(Windgram|Wind by hour|Wind now)$/)).toBeNull();
  });

  it.each([
    ['2027-04-12', '2027-04-25', 'Notice · 12 to 25 April'],
    ['2027-03-30', '2027-04-16', 'Notice · 30 March to 16 April'],
    ['2027-04-16', '2027-04-16', 'Notice · 16 April'],
    ['2027-04-16', '2028-04-20', 'Notice · 16 Apr 2027 to 20 Apr 2028'],
  ])('titles a notice from %s to %s as %p', async (validFrom, validTo, expectedTitle) => {
    const services = createSiteServices();
    services.repositories.notices.putEntities(createTestNotice({ validFrom, validTo }));

    await renderSite(services);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('hides past and upcoming notices', async () => {
    const services = createSiteServices();
    services.repositories.notices.putEntities(
      createTestNotice({ id: 'past', validTo: '2027-04-15' }),
      createTestNotice({ id: 'upcoming', validFrom: '2027-04-17' }),
    );

    await renderSite(services);

    expect(screen.queryByText('The lower meadow is fenced.')).toBeNull();
  });

  it.each([
    ['restricted', 'Restrictions apply'],
    ['closed', 'This site is closed'],
    ['retired', 'This site is no longer in use'],
  ] as const)('warns about a %s site', async (status, expectedWarning) => {
    await renderSite(createSiteServices({ status }));

    expect(screen.getByText(expectedWarning)).toBeOnTheScreen();
  });

  it.each([
    ['Club A', 'Club', { clubId: 'club-a' }],
    ['Lehn', 'SiteDetail', { siteId: 'lehn' }],
    ['Show on map', 'Tabs', { screen: 'LiveMap', params: { lat: 46.711, lon: 7.777 } }],
  ])('the button %p opens %s', async (buttonName, name, params) => {
    const { getCurrentRoute } = await renderSite();

    fireEvent.press(screen.getByRole('button', { name: buttonName }));

    expect(getCurrentRoute()).toMatchObject({ name, params });
  });

  it('shares a deep link', async () => {
    const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await renderSite();

    fireEvent.press(screen.getByRole('button', { name: 'Share' }));

    expect(shareSpy).toHaveBeenCalledWith({ title: 'Niederhorn', message: 'Niederhorn\nfavonio://sites/niederhorn' });
  });

  it('opens directions in the maps app of the platform', async () => {
    const openUrlSpy = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderSite(createSiteServices({ name: 'Alp & Horn (Süd)' }));

    fireEvent.press(screen.getByRole('button', { name: 'Directions' }));

    expect(openUrlSpy).toHaveBeenCalledWith(
      Platform.select({
        ios: 'https://maps.apple.com/?daddr=46.711,7.777',
        android: 'geo:46.711,7.777?q=46.711,7.777(Alp%20%26%20Horn%20S%C3%BCd)',
      }),
    );
  });

  it('reports a missing maps app', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity handles the URL'));
    await renderSite();

    fireEvent.press(screen.getByRole('button', { name: 'Directions' }));
    await flushUpdates();

    expect(screen.getByText('No maps app could be opened.')).toBeOnTheScreen();
  });

  it('says that an id is unknown', async () => {
    await renderSite(createSiteServices(), 'unknown');

    expect(screen.getByRole('heading', { name: 'Site not found' })).toBeOnTheScreen();
  });

  it('shows the stored copy with its sync time after a restart offline', async () => {
    const services = createSiteServices();
    await renderSite(services);
    screen.unmount();
    services.network.setOnline(false);

    await renderSite(await restartTestServices(services));

    expect(screen.getByText('Last edited 16 Apr 2027 · Synced at 09:46')).toBeOnTheScreen();
  });

  it('offers a retry when it is offline without a copy', async () => {
    const services = createSiteServices();
    services.network.setOnline(false);

    await renderSite(services);

    expect(screen.getByText('Site did not load')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

describe('OrientationRose', () => {
  it.each([
    [false, 'Faces S, SW, wind from W'],
    [true, 'Faces S, SW'],
  ])('with isWindStale %p is summarised as %p', async (isWindStale, expectedSummary) => {
    const wind = { windKmh: 12, gustKmh: 20, dirDeg: 270 };

    await renderWithServices(
      <OrientationRose orientations={['S', 'SW']} wind={wind} isWindStale={isWindStale} />,
      createSiteServices(),
    );

    expect(screen.getByRole('img', { name: expectedSummary })).toBeOnTheScreen();
  });
});
