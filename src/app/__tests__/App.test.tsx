import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@favonio/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import { AppText } from '@/components/AppText';
import type { FakeBackend } from '@dev/fakes/FakeBackend';
import { advanceTime, flushUpdates } from '@tests/support/app/advanceTime';
import { createFlyingDayServices, SUMMIT_STATION } from '@tests/support/app/createFlyingDayServices';
import { restartTestServices, type TestServices } from '@tests/support/app/createTestServices';
import { getMapFeatures, layOutMap } from '@tests/support/app/mapHelpers';
import { renderWithServices } from '@tests/support/app/renderWithServices';
import { createTestStation, setBackendStations } from '@tests/support/fixtures/createTestStation';

import { ErrorBoundary } from '../ErrorBoundary';
import { changeAppState, renderApp } from './renderApp';

const SITE_LINK = 'favonio://sites/niederhorn';
const STATION_LINK = `favonio://stations/${SUMMIT_STATION.id}`;

function countStationRequests({ backend }: TestServices): number {
  return backend.requestedPaths.filter((path) => /^\/stations(\?|$)/.test(path)).length;
}

async function runAndRestart(services: TestServices): Promise<TestServices> {
  await renderApp(services);
  screen.unmount();
  return restartTestServices(services);
}

describe('start-up', () => {
  it('shows the five tabs', async () => {
    await renderApp(createFlyingDayServices());

    expect(screen.getAllByRole('tab', { name: /^(Map|Forecasts|Outlook|Favourites|Profile)$/ })).toHaveLength(5);
  });

  it('draws stored pins while every request is pending', async () => {
    const services = await runAndRestart(createFlyingDayServices());
    services.backend.setPending(/.*/);
    jest.spyOn(services.repositories.sites, 'fetchChanges').mockReturnValue(new Promise(() => {}));

    await renderApp(services);
    await layOutMap();

    expect([getMapFeatures('sites').length, getMapFeatures('stations').length]).toEqual([2, 1]);
  });

  it('completes a sync during which the app was killed', async () => {
    const firstServices = createFlyingDayServices();
    jest.spyOn(firstServices.repositories.sites, 'fetchChanges').mockReturnValueOnce(new Promise(() => {}));

    await renderApp(await runAndRestart(firstServices));
    await layOutMap();

    expect(getMapFeatures('sites')).toHaveLength(2);
  });

  it.each([
    [SITE_LINK, 'Niederhorn'],
    [STATION_LINK, 'Gemmenalp'],
  ])('opens %s', async (deepLink, expected) => {
    await renderApp(createFlyingDayServices(), deepLink);

    expect(screen.getByRole('heading', { name: expected })).toBeOnTheScreen();
  });
});

describe('polling', () => {
  it('refreshes the stations each minute on the map', async () => {
    const services = createFlyingDayServices();
    await renderApp(services);

    await advanceTime(services, MINUTE_MS);

    expect(countStationRequests(services)).toBe(2);
  });

  it('stops while the map is hidden', async () => {
    const services = createFlyingDayServices();
    await renderApp(services);
    fireEvent.press(screen.getByRole('tab', { name: 'Profile' }));

    await advanceTime(services, 3 * MINUTE_MS);

    expect(countStationRequests(services)).toBe(1);
  });

  it('sends no request in the background', async () => {
    const services = createFlyingDayServices();
    await renderApp(services);
    await changeAppState('background');
    const requestCount = services.backend.requestedPaths.length;

    await advanceTime(services, 2 * HOUR_MS);

    expect(services.backend.requestedPaths).toHaveLength(requestCount);
  });

  it('refreshes on return to the foreground', async () => {
    const services = createFlyingDayServices();
    await renderApp(services);
    await changeAppState('background');
    await advanceTime(services, 5 * MINUTE_MS);

    await changeAppState('active');

    expect(countStationRequests(services)).toBe(2);
  });
});

describe('a phone clock that is an hour behind', () => {
  function createServicesWithWrongClock(readingAgeMs: number): TestServices {
    const services = createFlyingDayServices();
    const reading = { time: services.serverClock.getNowMs() - readingAgeMs };
    setBackendStations(services.backend, [createTestStation({ ...SUMMIT_STATION, reading })]);
    services.deviceClock.advanceTime(-HOUR_MS);
    return services;
  }

  it('does not make a 65-minute-old reading look fresh', async () => {
    await renderApp(createServicesWithWrongClock(65 * MINUTE_MS), STATION_LINK);

    expect(screen.getAllByText(/last seen/i)).not.toHaveLength(0);
  });

  it('does not stop a stored reading from ageing after an offline restart', async () => {
    const services = await runAndRestart(createServicesWithWrongClock(5 * MINUTE_MS));
    services.network.setOnline(false);
    services.deviceClock.advanceTime(HOUR_MS);

    await renderApp(services, STATION_LINK);

    expect(screen.getAllByText(/last seen/i)).not.toHaveLength(0);
  });
});

describe('a failing source on Site detail', () => {
  const PANEL_TEXT_BY_PATH = {
    '/stations': 'From S at Gemmenalp',
    '/site-forecasts': /^Today 09:00 · /,
    '/point-forecasts/profile': 'Thermals',
    '/point-forecasts/outlook': /\d\s?%$/,
  };
  const FAULTS = {
    down: (backend: FakeBackend, path: string) => backend.setStatus(path, 502),
    slow: (backend: FakeBackend, path: string) => backend.setPending(path),
    malformed: (backend: FakeBackend, path: string) => backend.setJson(path, { unexpected: true }),
  };
  const paths = Object.keys(PANEL_TEXT_BY_PATH);

  describe.each(Object.entries(FAULTS))('that is %s', (_faultName, applyFault) => {
    it.each(paths)('affects only the panel of %s', async (failingPath) => {
      const services = createFlyingDayServices();
      applyFault(services.backend, failingPath);

      await renderApp(services, SITE_LINK);
      await advanceTime(services, 8 * SECOND_MS);

      const emptyPanels = Object.entries(PANEL_TEXT_BY_PATH).filter(
        ([, text]) => screen.queryAllByText(text).length === 0,
      );
      expect(emptyPanels.map(([path]) => path)).toEqual([failingPath]);
      expect(screen.getAllByText('Retry')).not.toHaveLength(0);
    });
  });
});

describe('ErrorBoundary', () => {
  it('renders its children again after Restart', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    let isBroken = true;
    function Content() {
      if (isBroken) {
        throw new Error('render failed');
      }
      return <AppText>Content</AppText>;
    }
    await renderWithServices(
      <ErrorBoundary>
        <Content />
      </ErrorBoundary>,
      createFlyingDayServices(),
    );
    isBroken = false;

    fireEvent.press(screen.getByRole('button', { name: 'Restart Favonio' }));
    await flushUpdates();

    expect(screen.getByText('Content')).toBeOnTheScreen();
  });
});
