import { HOUR_MS, MINUTE_MS, type Reading } from '@favonio/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { advanceTime, flushUpdates } from '@tests/support/app/advanceTime';
import { getChartTexts, tapChart } from '@tests/support/app/chartHelpers';
import { createTestServices, restartTestServices, type TestServices } from '@tests/support/app/createTestServices';
import { renderScreen } from '@tests/support/app/renderWithServices';
import {
  createTestReading,
  createTestStation,
  createTestStationNetwork,
  getTimeBeforeNowMs,
  setBackendStationHistory,
  setBackendStations,
} from '@tests/support/fixtures/createTestStation';

import { StationDetailScreen } from '../screens/StationDetailScreen';

const STATION_ID = 'meteoswiss-INT';
const HISTORY = [
  createTestReading({ time: getTimeBeforeNowMs(1386), windKmh: 30, gustKmh: 48, dirDeg: 90, tempC: 3 }),
  createTestReading({ time: getTimeBeforeNowMs(66), windKmh: 6, gustKmh: 9 }),
];

function createServices(reading: Partial<Reading> = {}, history = HISTORY): TestServices {
  const services = createTestServices();
  setBackendStations(services.backend, [createTestStation({ exposure: 'valley', reading })]);
  setBackendStationHistory(services.backend, STATION_ID, history);
  return services;
}

function renderDetail(services = createServices(), stationId = STATION_ID) {
  return renderScreen(StationDetailScreen, services, { stationId });
}

describe('Station detail: latest reading', () => {
  it('names the station, its altitude and its source', async () => {
    await renderDetail();

    expect(screen.getByRole('heading', { name: 'Interlaken' })).toBeOnTheScreen();
    expect(screen.getByText('578 m · valley · MeteoSwiss')).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: 'Source: MeteoSwiss' })).toBeOnTheScreen();
  });

  it('shows mean, gust, direction and trend', async () => {
    await renderDetail(createServices({ dirDeg: 270 }));

    expect(screen.getByLabelText('Mean 12 km/h, gust 22 km/h')).toBeOnTheScreen();
    expect(screen.getByText('From W · 270°')).toBeOnTheScreen();
    expect(screen.getByText('Up 6 km/h in 1 hour')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'In the last hour the wind came mostly from W' })).toBeOnTheScreen();
  });

  it('shows absent values as a dash', async () => {
    await renderDetail(createServices({ gustKmh: null, dirDeg: null, tempC: null }));

    expect(screen.getByText('/—')).toBeOnTheScreen();
    expect(screen.getByText('Direction —')).toBeOnTheScreen();
    expect(screen.getByText('— °C')).toBeOnTheScreen();
  });

  it('counts the age from the measurement at 09:40, not from the fetch at 09:53', async () => {
    const services = createServices();
    services.serverClock.advanceTime(7 * MINUTE_MS);
    services.deviceClock.advanceTime(7 * MINUTE_MS);
    await renderDetail(services);
    services.backend.setPending('/stations');

    await advanceTime(services, 22 * MINUTE_MS);

    expect(screen.getByText('35 min ago · 09:40')).toBeOnTheScreen();
  });

  it.each([
    [61, 'Last seen 08:45'],
    [1500, 'Last seen 08:46, 15 Apr 2027'],
  ])(
    'shows a reading that is %d minutes old as "%s" although the phone clock is an hour behind',
    async (age, expected) => {
      const services = createServices({ time: getTimeBeforeNowMs(age) }, []);
      services.deviceClock.advanceTime(-HOUR_MS);

      await renderDetail(services);

      expect(screen.getByText(expected)).toBeOnTheScreen();
      expect(screen.getByText('12')).toHaveStyle({ color: '#686868' });
    },
  );

  it('keeps temperature and pressure on screen through a refresh without the catalog', async () => {
    const services = createServices();
    await renderDetail(services);
    const { latestReadings } = createTestStationNetwork([createTestStation({ reading: { windKmh: 18 } })]);
    services.backend.setJson('/stations?catalogVersion=v1', { latestReadings });

    await advanceTime(services, MINUTE_MS);

    expect(screen.getByLabelText('Mean 18 km/h, gust 22 km/h')).toBeOnTheScreen();
    expect(screen.getByText('14.2 °C')).toBeOnTheScreen();
    expect(screen.getByText('1014.9 hPa')).toBeOnTheScreen();
  });

  it('shares a deep link', async () => {
    const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
    await renderDetail();

    fireEvent.press(screen.getByRole('button', { name: 'Share' }));

    expect(shareSpy.mock.lastCall?.[0].message).toContain('favonio://stations/meteoswiss-INT');
  });
});

describe('Station detail: history', () => {
  it.each([
    ['24 h', /^Mean wind 6 to 30 km\/h, gusts up to 48 km\/h. Temperature 3.0 to 14.2 °C. Pressure · QFF/],
    ['6 h', /^Mean wind 6 to 12 km\/h, gusts up to 22 km\/h/],
  ])('summarises the period %s', async (period, expectedSummary) => {
    await renderDetail();

    fireEvent.press(screen.getByRole('tab', { name: period }));

    expect(screen.getByRole('img', { name: expectedSummary })).toBeOnTheScreen();
  });

  it('moves the cursor to the touched reading', async () => {
    await renderDetail();

    tapChart('station-history', { x: 40, y: 80 });

    expect(getChartTexts('station-history')).toEqual(expect.arrayContaining(['10:40', 'E 30/48 km/h', '3.0 °C']));
  });

  it('says so when the period has no readings', async () => {
    await renderDetail(createServices({ time: getTimeBeforeNowMs(1500) }, []));

    expect(screen.getByText('No readings in this period.')).toBeOnTheScreen();
  });

  it('keeps the latest reading when only the history fails', async () => {
    const services = createServices();
    services.backend.setStatus(/history$/, 503);

    await renderDetail(services);

    expect(screen.getByText('History did not load')).toBeOnTheScreen();
    expect(screen.getByLabelText('Mean 12 km/h, gust 22 km/h')).toBeOnTheScreen();
  });
});

describe('Station detail: states', () => {
  it('shows a skeleton while loading', async () => {
    const services = createServices();
    services.backend.setPending('/stations');

    await renderDetail(services);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('explains an unknown station id', async () => {
    await renderDetail(createServices(), 'meteoswiss-XXX');

    expect(screen.getByRole('heading', { name: 'Station not found' })).toBeOnTheScreen();
  });

  it('recovers from an error with Retry', async () => {
    const services = createTestServices();
    await renderDetail(services);
    setBackendStations(services.backend, [createTestStation()]);

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
    await flushUpdates();

    expect(screen.getByRole('img', { name: /^Mean wind 12 to 12/ })).toBeOnTheScreen();
  });

  it('keeps the stored copy when the rows do not match the catalog', async () => {
    const services = createServices();
    await renderDetail(services);
    services.backend.setJson('/stations', { latestReadings: { baseTimeMs: 0, rows: [] } });

    await advanceTime(services, MINUTE_MS);

    expect(screen.getByText('Showing the last update, from 09:46.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Mean 12 km/h, gust 22 km/h')).toBeOnTheScreen();
  });

  it('shows the stored copy as stale, with one offline label, after a restart two hours later', async () => {
    const services = createServices();
    await renderDetail(services);
    screen.unmount();
    services.network.setOnline(false);
    services.serverClock.advanceTime(2 * HOUR_MS);
    services.deviceClock.advanceTime(2 * HOUR_MS);

    await renderDetail(await restartTestServices(services));

    expect(screen.getByText('Offline – last updated at 09:46')).toBeOnTheScreen();
    expect(screen.getByText('Last seen 09:40')).toBeOnTheScreen();
  });
});
