import { DAY_MS, HOUR_MS, SECOND_MS } from '@favonio/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, flushUpdates } from '@tests/support/app/advanceTime';
import { pressButton, pressControl } from '@tests/support/app/controlActions';
import { createTestServices, restartTestServices } from '@tests/support/app/createTestServices';
import { layOutMap } from '@tests/support/app/mapHelpers';
import { renderScreen, renderWithServices } from '@tests/support/app/renderWithServices';
import { createTestOutlookForecast, OUTLOOK_PATH, TEST_RUN } from '@tests/support/fixtures/createTestPointForecasts';
import { createTestSite } from '@tests/support/fixtures/createTestSite';

import { NextDaysCard } from '../components/NextDaysCard';
import { OutlookScreen } from '../screens/OutlookScreen';

const SITE_PARAMS = { siteId: 'niederhorn' };

function createServices(forecast = createTestOutlookForecast()) {
  const services = createTestServices();
  services.repositories.sites.putEntities(
    createTestSite(),
    createTestSite({ id: 'niesen', name: 'Niesen', lon: 7.64 }),
  );
  services.backend.setJson(OUTLOOK_PATH, forecast);
  return services;
}

async function searchSites(query: string): Promise<void> {
  fireEvent.changeText(screen.getByRole('searchbox'), query);
  await flushUpdates();
}

function getDayTabs() {
  return screen.getAllByRole('tab', { name: /Sunshine/ });
}

describe('OutlookScreen location', () => {
  it.each([[undefined], [{ siteId: 'unknown' }]])(
    'asks for a location on first use with parameters %j',
    async (params) => {
      await renderScreen(OutlookScreen, createServices(), params);

      expect(screen.getByRole('heading', { name: 'Where do you want to fly?' })).toBeOnTheScreen();
    },
  );

  it('replaces a linked site with a searched one', async () => {
    const services = createServices();
    await renderScreen(OutlookScreen, services, SITE_PARAMS);

    await searchSites('niesen');
    await pressButton('Niesen');

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('Niesen');
    expect(services.backend.requestedPaths).toContain(`${OUTLOOK_PATH}?lat=46.7&lon=7.6`);
  });

  it('says when no site matches', async () => {
    await renderScreen(OutlookScreen, createServices());

    await searchSites('Atlantis');

    expect(screen.getByText(/No site matches “Atlantis”/)).toBeOnTheScreen();
  });

  it('keeps the location when the search is cancelled', async () => {
    await renderScreen(OutlookScreen, createServices(), SITE_PARAMS);

    await searchSites('nies');
    await pressButton('Cancel');

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('Niederhorn');
  });

  it('names the current position after the nearest site', async () => {
    const services = createServices();
    services.location.result = { status: 'found', position: { lat: 46.7, lon: 7.62 } };
    await renderScreen(OutlookScreen, services, SITE_PARAMS);

    await pressButton('Use my position');

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('Near Niesen');
  });

  it('keeps a site that was chosen while the position was pending', async () => {
    const services = createServices();
    const position = { lat: 47.2, lon: 9.1 };
    services.location.requestPosition = () =>
      new Promise((resolve) => setTimeout(() => resolve({ status: 'found', position }), 10 * SECOND_MS));
    await renderScreen(OutlookScreen, services, SITE_PARAMS);
    await pressButton('Use my position');
    await searchSites('niesen');
    await pressButton('Niesen');

    await advanceTime(services, 10 * SECOND_MS);

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('Niesen');
  });

  it.each([
    ['denied', 'Location access is off'],
    ['unavailable', 'Your position was not found'],
  ] as const)('explains a position that is %s', async (status, expectedText) => {
    const services = createServices();
    services.location.result = { status };
    await renderScreen(OutlookScreen, services, SITE_PARAMS);

    await pressButton('Use my position');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the coordinates of a point picked far from every site', async () => {
    await renderScreen(OutlookScreen, createServices());

    await pressButton('Pick on the map');
    await layOutMap({ center: { lat: 47.2, lon: 9.1 } });
    await pressButton('Use this position');

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('47.2000° N, 9.1000° E');
  });

  it('shows the last choice after an offline restart', async () => {
    const services = createServices();
    await renderScreen(OutlookScreen, services, SITE_PARAMS);
    screen.unmount();
    services.network.setOnline(false);

    await renderScreen(OutlookScreen, await restartTestServices(services));

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('Niederhorn');
    expect(getDayTabs()).toHaveLength(7);
  });
});

describe('OutlookScreen days', () => {
  it('passes the tapped day to Where to fly', async () => {
    await renderScreen(OutlookScreen, createServices(), SITE_PARAMS);

    fireEvent.press(screen.getByRole('tab', { name: /Saturday 17 April/ }));

    expect(screen.getByText('Saturday 17 April')).toBeOnTheScreen();
  });

  it('offers the days for Where to fly when the outlook is down', async () => {
    const services = createServices();
    services.backend.setStatus(OUTLOOK_PATH, 503);
    await renderScreen(OutlookScreen, services, SITE_PARAMS);

    await pressControl('tab', 'Saturday');

    expect(screen.getByText('Saturday 17 April')).toBeOnTheScreen();
  });

  it('selects tomorrow once the flying hours have ended', async () => {
    const services = createServices();
    services.serverClock.advanceTime(11 * HOUR_MS);

    await renderScreen(OutlookScreen, services, SITE_PARAMS);

    expect(screen.getByText('Saturday 17 April')).toBeOnTheScreen();
  });

  it('shows dashes for null values', async () => {
    const days = [{ date: '2027-04-16', precipProbPct: null, sunshinePct: null, upperWind: null }];

    await renderScreen(OutlookScreen, createServices({ ...TEST_RUN, days }), SITE_PARAMS);

    expect(getDayTabs()[0]).toHaveTextContent(/———$/);
  });

  it('starts an old forecast at today and marks it overdue', async () => {
    const services = createServices();
    services.serverClock.advanceTime(2 * DAY_MS);

    await renderScreen(OutlookScreen, services, SITE_PARAMS);

    expect(getDayTabs()[0]).toHaveAccessibleName(
      'Sunday 18 April: Sunny. Sunshine 65 %, chance of rain 22 %, upper wind W 24 km/h',
    );
    expect(screen.getByText('Overdue · 2 days old')).toBeOnTheScreen();
  });
});

describe('NextDaysCard', () => {
  it('shows three days with model, run time and credit', async () => {
    await renderWithServices(<NextDaysCard site={createTestSite()} />, createServices());

    expect(screen.getAllByRole('button', { name: /Sunshine/ })).toHaveLength(3);
    expect(screen.getByText('ICON-EU · run Fri 05:00')).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: 'Open-Meteo.com' })).toBeOnTheScreen();
  });

  it("opens the site's outlook", async () => {
    const { getCurrentRoute } = await renderWithServices(<NextDaysCard site={createTestSite()} />, createServices());

    fireEvent.press(screen.getByRole('button', { name: /Saturday/ }));

    expect(getCurrentRoute()?.params).toEqual({ screen: 'Outlook', params: SITE_PARAMS });
  });
});
