import { HOUR_MS } from '@favonio/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, flushUpdates } from '@tests/support/app/advanceTime';
import { getChartTexts, tapChart } from '@tests/support/app/chartHelpers';
import { createTestServices } from '@tests/support/app/createTestServices';
import { renderScreen } from '@tests/support/app/renderWithServices';
import { createTestPairForecast, FOEHN_PATH, setFoehnForecast } from '@tests/support/fixtures/createTestFoehnForecast';
import { TEST_RUN } from '@tests/support/fixtures/createTestPointForecasts';
import {
  createTestPairStations,
  createTestStation,
  createTestStationPair,
  getTimeBeforeNowMs,
  setBackendStations,
} from '@tests/support/fixtures/createTestStation';

import { FoehnScreen } from '../screens/FoehnScreen';

/** From 09:00, hour by hour. */
const SOUTH_FOEHN_HPA = [1, 5, 8, 9.4, 6, 1];
const MEASURED_SOUTH_FOEHN = createTestPairStations({ pressureHpa: 1008 }, { pressureHpa: 1012.6 });

function createServices(surfaceHpa: number[] = [], stations = createTestPairStations({}, {})) {
  const services = createTestServices();
  services.repositories.stationPairs.putEntities(createTestStationPair());
  setBackendStations(services.backend, stations);
  setFoehnForecast(services.backend, { getSurfaceHpa: (hourOffset) => surfaceHpa[hourOffset] ?? 0 });
  return services;
}

describe('FoehnScreen indicator', () => {
  it.each([
    [8, 'South Föhn likely', 'Lee side: north of the Alps'],
    [-4, 'North Föhn possible', 'Lee side: south of the Alps'],
    [2, 'South Föhn tendency', 'Lee side: north of the Alps'],
    [0, 'No Föhn indicated', /Local Föhn can still occur/],
  ])('for %d hPa shows "%s"', async (surfaceHpa, title, text) => {
    await renderScreen(FoehnScreen, createServices([surfaceHpa]));

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('describes onset, peak and end', async () => {
    await renderScreen(FoehnScreen, createServices(SOUTH_FOEHN_HPA));

    const expectedText =
      'Possible from 10:00. Likely from 11:00. Peak 12:00, with Lugano 9.4 hPa above Zürich at the surface. ' +
      'It fades around 14:00.';
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('names the second direction when both occur', async () => {
    await renderScreen(FoehnScreen, createServices([9, 0, -5]));

    expect(screen.getByText('Also: North Föhn possible')).toBeOnTheScreen();
  });

  it('shows unknown and the age once an offline copy is overdue and its Föhn has passed', async () => {
    const services = createServices(SOUTH_FOEHN_HPA);
    await renderScreen(FoehnScreen, services);
    services.backend.setPending(/./);

    services.serverClock.advanceTime(10 * HOUR_MS);
    services.deviceClock.advanceTime(10 * HOUR_MS);
    await advanceTime(services, 10_000);

    expect(screen.getByRole('heading', { name: 'Föhn unknown' })).toBeOnTheScreen();
    expect(screen.getAllByText('Overdue · 14 h old')).toHaveLength(2);
  });
});

describe('FoehnScreen chart', () => {
  it('starts with the values at the peak', async () => {
    await renderScreen(FoehnScreen, createServices(SOUTH_FOEHN_HPA));

    expect(screen.getByText('+9.4 hPa')).toBeOnTheScreen();
  });

  it('moves the cursor no further back than the current hour', async () => {
    await renderScreen(FoehnScreen, createServices(SOUTH_FOEHN_HPA));

    tapChart('foehn-chart', { x: 0, y: 100 });

    expect(getChartTexts('foehn-chart')).toContain('09:00');
    expect(screen.getByText('+1 hPa')).toBeOnTheScreen();
  });

  it('switches to the chosen pair', async () => {
    const services = createServices();
    const pair = createTestStationPair({ id: 'altdorf', label: 'Altdorf – Lugano', northStationId: 'meteoswiss-ALT' });
    const pairs = [createTestPairForecast(), createTestPairForecast({ pair, getSurfaceHpa: () => -9 })];
    services.backend.setJson(FOEHN_PATH, { ...TEST_RUN, pairs });
    await renderScreen(FoehnScreen, services);

    fireEvent.press(screen.getByRole('button', { name: 'Lugano − Zürich' }));
    fireEvent.press(screen.getByRole('radio', { name: 'Lugano − Altdorf' }));
    await flushUpdates();

    expect(screen.getByRole('heading', { name: 'North Föhn likely' })).toBeOnTheScreen();
  });
});

describe('FoehnScreen measurement', () => {
  it('shows south minus north although the forecast failed', async () => {
    const services = createServices([], MEASURED_SOUTH_FOEHN);
    services.backend.setStatus(FOEHN_PATH, 503);

    await renderScreen(FoehnScreen, services);

    expect(screen.getByText('Föhn forecast did not load')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Measured now' })).toHaveTextContent(/Lugano − Zürich.*\+4\.6 hPa/);
  });

  it('warns when the stations measure Föhn that the forecast lacks', async () => {
    await renderScreen(FoehnScreen, createServices([], MEASURED_SOUTH_FOEHN));

    expect(screen.getByText('South Föhn possible')).toBeOnTheScreen();
  });

  it('shows no value for a reading that is 45 minutes old', async () => {
    await renderScreen(FoehnScreen, createServices([], createTestPairStations({ time: getTimeBeforeNowMs(45) }, {})));

    expect(screen.getByRole('button', { name: 'Measured now' })).toHaveTextContent(/data stale.*— hPa/);
  });

  it('shows the wind of the high station, not of a nearer valley station', async () => {
    const valleyStation = createTestStation({ id: 'valley', lat: 46.74, lon: 8.75 });
    const crestStation = createTestStation({ id: 'crest', name: 'Gütsch', lat: 46.65, lon: 8.62, altitudeM: 2286 });

    await renderScreen(FoehnScreen, createServices([], [valleyStation, crestStation]));

    expect(screen.getByRole('button', { name: /Crest wind/ })).toHaveTextContent(/Gütsch.*12\/22/);
  });
});
