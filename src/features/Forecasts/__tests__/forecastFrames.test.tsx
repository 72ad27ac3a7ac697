import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@favonio/domain';
import { act, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { advanceTime } from '@tests/support/app/advanceTime';
import { restartTestServices, type TestServices } from '@tests/support/app/createTestServices';
import { pressControl } from '@tests/support/app/controlActions';
import {
  createForecastServices,
  getNativeImageSources,
  listNativeImageFrames,
  moveTimeSlider,
  renderForecastsScreen,
  selectRegionalLayer,
} from '@tests/support/app/forecastScreenHelpers';
import { findMapOverlay, getMapFeatures, pressMap } from '@tests/support/app/mapHelpers';
import { setForecastManifest, setForecastMaps } from '@tests/support/fixtures/setForecastMaps';

const BERN = { lat: 46.95, lon: 7.45 };

async function restartApp(services: TestServices): Promise<TestServices> {
  screen.unmount();
  return renderForecastsScreen(await restartTestServices(services));
}

/** The cover has a hole wherever the map has data. */
function isWholeMapCovered(): boolean {
  const geometry = getMapFeatures('noData')[0]?.geometry;
  return geometry?.type === 'Polygon' && geometry.coordinates.length === 1;
}

function setAppState(status: AppStateStatus): void {
  AppState.currentState = status;
  act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(status)));
}

describe('time slider', () => {
  it('changes the native source and the label with the time', async () => {
    const services = await renderForecastsScreen();

    await moveTimeSlider(services, 10);

    expect(listNativeImageFrames()).toContain('europePrecipitation/04-16T00:00/04-17T12:00');
    expect(screen.getByRole('heading')).toHaveTextContent('Sat 17 Apr, 14:00');
  });

  it('neither remounts the image source nor rebuilds the geography', async () => {
    const services = await renderForecastsScreen();
    const [imageSource] = getNativeImageSources();
    const landOverlay = findMapOverlay('land');

    await moveTimeSlider(services, 10);

    expect(getNativeImageSources()[0] === imageSource).toBe(true);
    expect(findMapOverlay('land') === landOverlay).toBe(true);
  });

  it('keeps the previous frame and its label until every layer of the next one has loaded', async () => {
    const services = await renderForecastsScreen();
    services.backend.setPending(/totalClouds/);

    await moveTimeSlider(services, 10);

    expect(listNativeImageFrames()).toContain('europePrecipitation/04-16T00:00/04-16T09:00');
    expect(screen.getByRole('heading')).toHaveTextContent('Fri 16 Apr, 11:00');
  });

  it('has the next step loaded before it is selected', async () => {
    const services = await renderForecastsScreen();
    services.backend.setPending(/forecast-frames/);

    await moveTimeSlider(services, 2);

    expect(screen.getByRole('heading')).toHaveTextContent('Fri 16 Apr, 14:00');
  });

  it('keeps the chosen time through the radar and a layer with longer steps', async () => {
    const services = await renderForecastsScreen();
    await selectRegionalLayer('Wind');
    await moveTimeSlider(services, 30);

    await pressControl('radio', 'Radar');
    await moveTimeSlider(services, 3);
    await pressControl('tab', 'Europe');
    expect(screen.getByRole('heading')).toHaveTextContent('Sat 17 Apr, 14:00');

    await selectRegionalLayer('Precipitation');
    expect(screen.getByRole('heading')).toHaveTextContent('Sat 17 Apr, 15:00');
  });
});

describe('playback', () => {
  it.each([
    { startIndex: 1, expectedTime: 'Fri 16 Apr, 14:00' },
    { startIndex: 46, expectedTime: 'Fri 16 Apr, 08:00' },
  ])('advances from step $startIndex to $expectedTime', async ({ startIndex, expectedTime }) => {
    const services = await renderForecastsScreen();
    await moveTimeSlider(services, startIndex);

    await pressControl('button', 'Play');
    await advanceTime(services, 1500);
    await advanceTime(services, 100);

    expect(screen.getByRole('heading')).toHaveTextContent(expectedTime);
  });

  it('stops when the screen is hidden', async () => {
    await renderForecastsScreen();
    await pressControl('button', 'Play');

    setAppState('background');
    setAppState('active');

    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  it('stops when the slider is moved', async () => {
    const services = await renderForecastsScreen();
    await pressControl('button', 'Play');

    await moveTimeSlider(services, 10);

    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });
});

describe('age of the data', () => {
  it('marks an overdue run', async () => {
    const services = createForecastServices();
    setForecastManifest(services.backend, 'europe', { runOffsetMs: -12 * HOUR_MS });

    await renderForecastsScreen(services);

    expect(screen.getByText('Overdue · 19 h old')).toBeOnTheScreen();
  });

  it('follows the latest radar scan', async () => {
    const services = await renderForecastsScreen();
    await selectRegionalLayer('Radar');
    expect(screen.getByText('6 min ago')).toBeOnTheScreen();
    setForecastManifest(services.backend, 'radar', { runOffsetMs: 5 * MINUTE_MS });

    await advanceTime(services, MINUTE_MS);

    expect(listNativeImageFrames()).toEqual(['radar/04-16T07:45/04-16T07:45']);
  });

  it('returns from a chosen scan to the latest one after the screen was hidden', async () => {
    const services = await renderForecastsScreen();
    await selectRegionalLayer('Radar');
    await moveTimeSlider(services, 3);

    setAppState('background');
    setAppState('active');
    await advanceTime(services, 100);

    expect(listNativeImageFrames()).toEqual(['radar/04-16T07:40/04-16T07:40']);
  });

  it('marks the radar as overdue after 20 minutes without a scan', async () => {
    const services = await renderForecastsScreen();
    await selectRegionalLayer('Radar');

    await advanceTime(services, 14 * MINUTE_MS);

    expect(screen.getByText('Overdue · last scan 20 min ago')).toBeOnTheScreen();
  });
});

describe('without a connection', () => {
  it('opens a viewed frame after a restart, with its values and the offline label', async () => {
    const services = await renderForecastsScreen();
    act(() => services.network.setOnline(false));

    await restartApp(services);
    await pressMap(BERN);

    expect(listNativeImageFrames()).toHaveLength(2);
    expect(screen.getByLabelText(/Precipitation 1\.2 mm\/h/)).toBeOnTheScreen();
    expect(screen.getByText('Offline – last updated at 09:46')).toBeOnTheScreen();
  });

  it('covers the map and says so when the frame is not stored', async () => {
    const services = await renderForecastsScreen();
    act(() => services.network.setOnline(false));

    await moveTimeSlider(services, 10);

    expect(listNativeImageFrames()).toEqual([]);
    expect(isWholeMapCovered()).toBe(true);
    expect(screen.getByText('You are offline, and this is not stored on your phone.')).toBeOnTheScreen();
  });

  it('treats a request that hangs for 8 seconds as offline', async () => {
    const services = await renderForecastsScreen();
    services.backend.setPending(/forecast-frames/);
    await moveTimeSlider(services, 10);

    await advanceTime(services, 8 * SECOND_MS);

    expect(isWholeMapCovered()).toBe(true);
    expect(screen.getByText('You are offline, and this is not stored on your phone.')).toBeOnTheScreen();
  });

  it('shows the stored frame of the previous run, under the name of that run', async () => {
    const services = await renderForecastsScreen();
    await moveTimeSlider(services, 10);
    await moveTimeSlider(services, 1);
    setForecastManifest(services.backend, 'europe', { runOffsetMs: 6 * HOUR_MS });
    await advanceTime(services, 10 * MINUTE_MS);
    expect(screen.getByText('TEST · run Fri 08:00')).toBeOnTheScreen();
    act(() => services.network.setOnline(false));

    await moveTimeSlider(services, 10);

    expect(listNativeImageFrames()).toContain('europePrecipitation/04-16T00:00/04-17T12:00');
    expect(screen.getByText('TEST · run Fri 02:00')).toBeOnTheScreen();
    expect(screen.getByText('Offline – last updated at 09:46')).toBeOnTheScreen();
  });
});

describe('when the backend fails', () => {
  it('shows a skeleton over a covered map while the first manifest loads', async () => {
    const services = createForecastServices();
    services.backend.setPending('/forecast-maps/europe');

    await renderForecastsScreen(services);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(isWholeMapCovered()).toBe(true);
  });

  it.each([/forecast-maps/, /forecast-frames/])('recovers from an error of %s with Retry', async (pathPattern) => {
    const services = createForecastServices();
    services.backend.setStatus(pathPattern, 503);
    await renderForecastsScreen(services);
    expect(screen.getByText('Forecast map did not load')).toBeOnTheScreen();
    setForecastMaps(services.backend);

    await pressControl('button', 'Retry');

    expect(listNativeImageFrames()).toHaveLength(2);
    expect(isWholeMapCovered()).toBe(false);
  });

  it('keeps the other products working when the radar is down', async () => {
    const services = await renderForecastsScreen();
    services.backend.setStatus('/forecast-maps/radar', 503);
    await selectRegionalLayer('Radar');
    expect(screen.getByText('Radar image did not load')).toBeOnTheScreen();

    await pressControl('radio', 'Precipitation');

    expect(listNativeImageFrames()).toEqual(['alpsPrecipitation/04-16T03:00/04-16T08:00']);
  });

  it('names a layer that the run lacks, and draws the others', async () => {
    const services = createForecastServices();
    setForecastManifest(services.backend, 'europe', { missingFieldId: 'precipitation' });

    await renderForecastsScreen(services);

    expect(screen.getByText('Not available: Precipitation')).toBeOnTheScreen();
    expect(screen.queryByText('Precipitation · mm/h')).toBeNull();
    expect(listNativeImageFrames()).toEqual(['totalClouds/04-16T00:00/04-16T09:00']);
  });
});
