import { MINUTE_MS, type Favourite } from '@favonio/domain';
import { screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import type { ReactElement } from 'react';

import { getFavouriteSiteIds } from '@/core/models/Favourite/Favourite';
import { RefusedRequestError } from '@/core/services/RefusedRequestError';
import { advanceTime } from '@tests/support/app/advanceTime';
import { pressButton } from '@tests/support/app/controlActions';
import { createFlyingDayServices, niederhorn } from '@tests/support/app/createFlyingDayServices';
import { renderWithSession, restartWithSession, setOnline } from '@tests/support/app/renderWithSession';
import { signInTestMember } from '@tests/support/app/signInTestMember';
import { createTestFavourite } from '@tests/support/fixtures/createTestMember';
import { createTestNotice } from '@tests/support/fixtures/createTestSite';
import { createTestStation, getTimeBeforeNowMs, setBackendStations } from '@tests/support/fixtures/createTestStation';

import { FavouriteButton } from '../components/FavouriteButton';
import { FavouritesScreen } from '../screens/FavouritesScreen';

jest.mock('expo-haptics');

const SITE_FAVOURITE = createTestFavourite('site', 'niederhorn');
const STATION_FAVOURITE = createTestFavourite('station', 'test-summit');

async function renderAsMember(element: ReactElement, favourites: Favourite[], services = createFlyingDayServices()) {
  const repository = services.repositories.favourites;
  repository.putEntities(...favourites);
  await signInTestMember(services);
  return { services, repository, ...(await renderWithSession(element, services)) };
}

describe('FavouriteButton', () => {
  const button = <FavouriteButton kind="site" targetId="niederhorn" />;

  it('offers sign-in to a guest', async () => {
    const { getCurrentRoute } = await renderWithSession(button, createFlyingDayServices());

    await pressButton('Add to favourites');
    await pressButton('Sign in');

    expect(getCurrentRoute()?.name).toBe('SignIn');
  });

  it('saves a favourite with haptic feedback', async () => {
    const { repository } = await renderAsMember(button, []);

    await pressButton('Add to favourites');

    expect(repository.getEntities()).toEqual([SITE_FAVOURITE]);
    expect(impactAsync).toHaveBeenCalled();
  });

  it('applies the change at once while offline', async () => {
    const { services } = await renderAsMember(button, []);
    await setOnline(services, false);

    await pressButton('Add to favourites');

    expect(screen.getByRole('button', { name: 'Remove from favourites' })).toBeVisible();
    expect(getFavouriteSiteIds(services.cache)).toEqual(['niederhorn']);
  });

  it('sends the change again after a server error', async () => {
    const { services, repository } = await renderAsMember(button, []);
    jest.spyOn(repository, 'saveDocument').mockRejectedValueOnce(new Error('HTTP 500'));
    await pressButton('Add to favourites');

    await advanceTime(services, MINUTE_MS);

    expect(repository.getEntities()).toEqual([SITE_FAVOURITE]);
  });

  it('reports and reverts a refused change', async () => {
    const { repository } = await renderAsMember(button, []);
    jest.spyOn(repository, 'saveDocument').mockRejectedValue(new RefusedRequestError('permissionDenied'));

    await pressButton('Add to favourites');

    expect(screen.getByText('The server refused a change to your favourites.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Add to favourites' })).toBeVisible();
  });
});

describe('FavouritesScreen', () => {
  const favouritesScreen = <FavouritesScreen />;

  it('offers sign-in to a guest', async () => {
    await renderWithSession(favouritesScreen, createFlyingDayServices());

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
  });

  it('shows a site with its notice badge and the nearby wind', async () => {
    const services = createFlyingDayServices();
    services.repositories.notices.putEntities(createTestNotice());

    await renderAsMember(favouritesScreen, [SITE_FAVOURITE], services);

    const row = screen.getByRole('button', { name: /^Niederhorn/ });
    expect(row).toHaveTextContent(/Notice12\/18S · Gemmenalp6\smin ago/);
  });

  it.each([
    ['closed', 'Closed'],
    ['retired', 'Retired'],
  ] as const)('keeps a %s site and says so', async (status, expectedLabel) => {
    const services = createFlyingDayServices();
    services.repositories.sites.putEntities({ ...niederhorn, status });

    await renderAsMember(favouritesScreen, [SITE_FAVOURITE], services);

    expect(screen.getByText(expectedLabel)).toBeVisible();
  });

  it('keeps a station that has been silent for 25 hours, with "last seen"', async () => {
    const services = createFlyingDayServices();
    const reading = { time: getTimeBeforeNowMs(25 * 60) };
    setBackendStations(services.backend, [createTestStation({ id: 'test-summit', reading })]);

    await renderAsMember(favouritesScreen, [STATION_FAVOURITE], services);

    expect(screen.getByText(/last seen 08:46, 15 Apr 2027/)).toBeVisible();
  });

  it('shows the empty state after the last favourite is removed', async () => {
    await renderAsMember(favouritesScreen, [STATION_FAVOURITE]);

    await pressButton('Edit');
    await pressButton('Remove Gemmenalp');

    expect(screen.getByText('Tap the star on a site or station to save it')).toBeVisible();
  });

  it('restores a removed favourite with undo', async () => {
    const favourite = { ...STATION_FAVOURITE, createdAt: 1 };
    const { repository } = await renderAsMember(favouritesScreen, [favourite]);
    await pressButton('Edit');
    await pressButton('Remove Gemmenalp');

    await pressButton('Undo');

    expect(repository.getEntities()).toEqual([favourite]);
  });

  it('lets the member remove a favourite whose target no longer exists', async () => {
    const { repository } = await renderAsMember(favouritesScreen, [createTestFavourite('station', 'slf-OLD1')]);

    await pressButton('Remove slf-OLD1');

    expect(repository.getEntities()).toEqual([]);
  });

  it('lists the sites without wind when the stations fail', async () => {
    const services = createFlyingDayServices();
    services.backend.setStatus('/stations', 503);

    await renderAsMember(favouritesScreen, [SITE_FAVOURITE], services);

    expect(screen.getByText('Wind did not load')).toBeVisible();
    expect(screen.getByRole('button', { name: /^Niederhorn/ })).toHaveTextContent(/—No reading/);
  });

  it('reports notices that did not load, since their badges are then missing', async () => {
    const services = createFlyingDayServices();
    jest.spyOn(services.repositories.notices, 'fetchChanges').mockRejectedValue(new Error('HTTP 500'));

    await renderAsMember(favouritesScreen, [SITE_FAVOURITE], services);

    expect(screen.getByText('Notices did not load')).toBeVisible();
  });

  it('shows the stored list with its sync time after an offline restart', async () => {
    const { services } = await renderAsMember(favouritesScreen, [STATION_FAVOURITE]);
    await setOnline(services, false);

    await restartWithSession(favouritesScreen, services);

    expect(screen.getByText('Offline – last updated at 09:46')).toBeVisible();
    expect(screen.getByRole('button', { name: /^Gemmenalp/ })).toBeVisible();
  });
});
