import { MINUTE_MS, type Reading } from '@favonio/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from '@tests/support/app/advanceTime';
import {
  createFlyingDayServices,
  niederhorn,
  setSiteForecasts,
  SUMMIT_STATION,
} from '@tests/support/app/createFlyingDayServices';
import { renderWithServices } from '@tests/support/app/renderWithServices';
import { createTestFoehnForecast, FOEHN_PATH, setFoehnForecast } from '@tests/support/fixtures/createTestFoehnForecast';
import { createTestSiteForecasts, getTestHourMs } from '@tests/support/fixtures/createTestSiteForecasts';
import {
  createTestPairStations,
  createTestStation,
  createTestStationPair,
  setBackendStations,
} from '@tests/support/fixtures/createTestStation';

import { NextWindowSummary } from '../components/NextWindowSummary';
import { WhereToFly } from '../components/WhereToFly';
import { WindByHourCard } from '../components/WindByHourCard';
import { WindNowCard } from '../components/WindNowCard';

function createSummitStation(reading: Partial<Reading>) {
  return createTestStation({ ...SUMMIT_STATION, reading: { windKmh: 12, gustKmh: 18, dirDeg: 180, ...reading } });
}

describe('WindNowCard', () => {
  it("shows and assesses the representative station's wind", async () => {
    await renderWithServices(<WindNowCard site={niederhorn} />, createFlyingDayServices());

    expect(screen.getByText('12/18 km/h')).toBeOnTheScreen();
    expect(screen.getByText('From S at Gemmenalp')).toBeOnTheScreen();
    expect(screen.getByText('Suits')).toBeOnTheScreen();
  });

  it('is unknown when only a valley station is near', async () => {
    const services = createFlyingDayServices();
    setBackendStations(services.backend, [createTestStation({ ...SUMMIT_STATION, altitudeM: 570 })]);

    await renderWithServices(<WindNowCard site={niederhorn} />, services);

    expect(screen.getByText('Unknown')).toBeOnTheScreen();
  });

  it('turns unknown when the reading becomes stale', async () => {
    const services = createFlyingDayServices();
    setBackendStations(services.backend, [createSummitStation({ time: services.clock.getNowMs() - 59 * MINUTE_MS })]);
    await renderWithServices(<WindNowCard site={niederhorn} />, services);

    await advanceTime(services, 2 * MINUTE_MS);

    expect(screen.getByText('Unknown')).toBeOnTheScreen();
  });

  it('names south Föhn when Lugano measures 5 hPa more than Zürich', async () => {
    const services = createFlyingDayServices();
    services.repositories.stationPairs.putEntities(createTestStationPair());
    const pairStations = createTestPairStations({ pressureHpa: 1010 }, { pressureHpa: 1015 });
    setBackendStations(services.backend, [...pairStations, createSummitStation({})]);

    await renderWithServices(<WindNowCard site={niederhorn} />, services);

    expect(screen.getByText('South Föhn')).toBeOnTheScreen();
  });

  it('rejects a measured tailwind although the forecast is down', async () => {
    const services = createFlyingDayServices();
    services.backend.setStatus('/site-forecasts', 503);
    setBackendStations(services.backend, [createSummitStation({ dirDeg: 0 })]);

    await renderWithServices(<WindNowCard site={niederhorn} />, services);

    expect(screen.getByText('Does not suit')).toBeOnTheScreen();
  });

  it.each([
    [24, ['Gemmenalp is 12 km/h above the forecast']],
    [2, ['Gemmenalp is 10 km/h below the forecast']],
    [21, []],
  ])('compares a measured %d km/h with a forecast of 12 km/h', async (windKmh, expected) => {
    const services = createFlyingDayServices();
    setBackendStations(services.backend, [createSummitStation({ windKmh, gustKmh: 30 })]);
    services.backend.setJson(`/station-forecasts/${SUMMIT_STATION.id}`, createTestSiteForecasts([SUMMIT_STATION.id]));

    await renderWithServices(<WindNowCard site={niederhorn} />, services);

    expect(screen.queryAllByText(/the forecast$/).map((text) => text.props.children)).toEqual(expected);
  });
});

describe('WindByHourCard', () => {
  it('gives the reason for a tapped hour', async () => {
    const services = createFlyingDayServices();
    setSiteForecasts(services, (_siteId, hour) => (hour === 17 ? { windKmh: 18, gustKmh: 27 } : {}));
    await renderWithServices(<WindByHourCard site={niederhorn} />, services);

    fireEvent.press(screen.getByRole('button', { name: 'Today 17:00 · wind is marginal' }));

    expect(screen.getByText('Gusts to 27 km/h.')).toBeOnTheScreen();
  });

  it('steps from the last hour of a day to the first of the next', async () => {
    await renderWithServices(<WindByHourCard site={niederhorn} />, createFlyingDayServices());
    fireEvent.press(screen.getByRole('button', { name: 'Today 19:00 · wind suits' }));

    fireEvent.press(screen.getByRole('button', { name: 'Next hour' }));

    expect(screen.getByText('Sat 08:00 · wind suits')).toBeOnTheScreen();
  });

  it("marks an hour beyond the model's range as unknown", async () => {
    await renderWithServices(<WindByHourCard site={niederhorn} />, createFlyingDayServices());

    expect(screen.getByRole('button', { name: 'Sun 12:00 · unknown' })).toBeOnTheScreen();
  });

  it('shows no suitable hour when the Föhn forecast is down', async () => {
    const services = createFlyingDayServices();
    services.backend.setStatus('/foehn', 503);

    await renderWithServices(<WindByHourCard site={niederhorn} />, services);

    expect(screen.getByText('The Föhn forecast is missing.')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/wind suits/)).toBeNull();
  });

  it('offers a retry when the forecast fails', async () => {
    const services = createFlyingDayServices();
    services.backend.setStatus('/site-forecasts', 503);

    await renderWithServices(<WindByHourCard site={niederhorn} />, services);

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

describe('NextWindowSummary', () => {
  it("names today's reason and the next window", async () => {
    const services = createFlyingDayServices();
    setFoehnForecast(services.backend, { getSurfaceHpa: (hourOffset) => (hourOffset < 27 ? 6 : 0) });

    await renderWithServices(<NextWindowSummary site={niederhorn} />, services);

    expect(screen.getByText('Today: South Föhn')).toBeOnTheScreen();
    expect(screen.getByText('Sat: Wind suits 12–20')).toBeOnTheScreen();
  });

  it('names the next marginal window if no day suits', async () => {
    const services = createFlyingDayServices();
    setFoehnForecast(services.backend, { getSurfaceHpa: (hourOffset) => (hourOffset < 27 ? 6 : 3) });

    await renderWithServices(<NextWindowSummary site={niederhorn} />, services);

    expect(screen.getByText('Sat: Marginal 12–20')).toBeOnTheScreen();
  });
});

describe('an overdue Föhn run beside a current wind forecast', () => {
  it.each([
    ['WindByHourCard', () => <WindByHourCard site={niederhorn} />],
    ['NextWindowSummary', () => <NextWindowSummary site={niederhorn} />],
    ['WhereToFly', () => <WhereToFly origin={niederhorn} date="2027-04-16" />],
  ])('is marked in %s', async (_componentName, createElement) => {
    const services = createFlyingDayServices();
    services.backend.setJson(FOEHN_PATH, { ...createTestFoehnForecast(), runTime: getTestHourMs(-11) });

    await renderWithServices(createElement(), services);

    expect(screen.getByText('Overdue · 20 h old')).toBeOnTheScreen();
  });
});
