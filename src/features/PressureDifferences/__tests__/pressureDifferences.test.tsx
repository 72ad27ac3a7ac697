import { MINUTE_MS, type Reading, type StationPair } from '@favonio/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { ThresholdBands } from '@/components/charts/ThresholdBands';
import { advanceTime } from '@tests/support/app/advanceTime';
import { createTestServices } from '@tests/support/app/createTestServices';
import { renderScreen } from '@tests/support/app/renderWithServices';
import {
  createTestPairStations,
  createTestReading,
  createTestStationPair,
  getTimeBeforeNowMs,
  setBackendStationHistory,
  setBackendStations,
} from '@tests/support/fixtures/createTestStation';

import { MainPairSummary } from '../components/MainPairSummary';
import { PressureDifferencesScreen } from '../screens/PressureDifferencesScreen';

/** The south station reads 1015 hPa. */
function createServices(northHpa = 1009.8, reading: Partial<Reading> = {}, pair: Partial<StationPair> = {}) {
  const services = createTestServices();
  services.repositories.stationPairs.putEntities(createTestStationPair(pair));
  const stations = createTestPairStations({ pressureHpa: northHpa, ...reading }, { pressureHpa: 1015, ...reading });
  setBackendStations(services.backend, stations);
  return services;
}

describe('PressureDifferencesScreen', () => {
  it.each([
    [1023, '+8 hPa', '#C62828', 'Likely', 'Zürich 8 hPa higher · north Föhn'],
    [1010.4, '−4.6 hPa', '#92400E', 'Possible', 'Lugano 4.6 hPa higher · south Föhn'],
    [1011.8, '−3.2 hPa', '#686868', 'Below 4', 'Lugano 3.2 hPa higher · south Föhn tendency'],
  ])('shows %d against 1015 hPa as %s', async (northHpa, value, color, level, headline) => {
    await renderScreen(PressureDifferencesScreen, createServices(northHpa));

    expect(screen.getByRole('heading', { name: headline })).toBeOnTheScreen();
    expect(screen.getByText(value)).toHaveStyle({ color });
    expect(screen.getByText(level)).toBeOnTheScreen();
  });

  it('states the subtraction, the measurement time and the source', async () => {
    await renderScreen(PressureDifferencesScreen, createServices());

    expect(screen.getByText('Zürich − Lugano')).toBeOnTheScreen();
    expect(screen.getByText('Measured 09:40 · 6 min ago')).toBeOnTheScreen();
    expect(screen.getByText('Source: MeteoSwiss')).toBeOnTheScreen();
  });

  it.each([
    ['foehn', -8, 'South Föhn'],
    ['bise', 8, 'Bise'],
  ] as const)('draws %s at %d hPa in the upper half, labelled %s', async (pairType, upperValueHpa, expectedLabel) => {
    await renderScreen(PressureDifferencesScreen, createServices(1020, {}, { pairType }));

    const { yScale, upperLabel } = screen.UNSAFE_getByType(ThresholdBands).props;

    expect(upperLabel).toBe(expectedLabel);
    expect(yScale(upperValueHpa)).toBeLessThan(yScale(0));
  });

  it('summarises the 24-hour trend', async () => {
    const services = createServices();
    const time = getTimeBeforeNowMs(1400);
    setBackendStationHistory(services.backend, 'meteoswiss-KLO', [createTestReading({ time, pressureHpa: 1016 })]);
    setBackendStationHistory(services.backend, 'meteoswiss-LUG', [createTestReading({ time, pressureHpa: 1015 })]);

    await renderScreen(PressureDifferencesScreen, services);

    expect(screen.getByRole('img', { name: /^Over 24 hours from \+1 to −5.2 hPa/ })).toBeOnTheScreen();
  });

  it('labels an undocumented reduction as approximate', async () => {
    await renderScreen(PressureDifferencesScreen, createServices(1010, { pressureReduction: 'providerReduced' }));

    expect(screen.getByText('≈ −5 hPa')).toBeOnTheScreen();
    expect(screen.getByText(/^Approximate/)).toBeOnTheScreen();
  });

  it('turns stale offline when the readings become 30 minutes old', async () => {
    const services = createServices(1009.8, { time: getTimeBeforeNowMs(29) });
    await renderScreen(PressureDifferencesScreen, services);
    act(() => services.network.setOnline(false));

    await advanceTime(services, MINUTE_MS);

    expect(screen.getByText('Offline – last updated at 09:46')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Last reading from Zürich 30 min ago' })).toBeOnTheScreen();
    expect(screen.getByText('data stale')).toBeOnTheScreen();
    expect(screen.queryByText('−5.2 hPa')).toBeNull();
  });

  it('keeps the difference when only the trend fails', async () => {
    const services = createServices();
    services.backend.setStatus(/history$/, 503);

    await renderScreen(PressureDifferencesScreen, services);

    expect(screen.getByText('Trend did not load')).toBeOnTheScreen();
    expect(screen.getByText('−5.2 hPa')).toBeOnTheScreen();
  });

  it('shows an error when the readings fail', async () => {
    await renderScreen(PressureDifferencesScreen, createTestServices());

    expect(screen.getByText('Pressure differences did not load')).toBeOnTheScreen();
  });

  it('shows an empty state without pairs', async () => {
    const services = createServices();
    services.repositories.stationPairs.deleteEntity('zurich-lugano');

    await renderScreen(PressureDifferencesScreen, services);

    expect(screen.getByRole('heading', { name: 'No station pairs yet' })).toBeOnTheScreen();
  });

  it('explains the sign in the info sheet', async () => {
    await renderScreen(PressureDifferencesScreen, createServices());

    fireEvent.press(screen.getByRole('button', { name: 'How to read this' }));

    expect(screen.getByText(/a negative value means south Föhn/)).toBeOnTheScreen();
  });

  it('opens the Föhn forecast', async () => {
    const { getCurrentRoute } = await renderScreen(PressureDifferencesScreen, createServices());

    fireEvent.press(screen.getByRole('button', { name: 'Föhn forecast, next 72 hours' }));

    expect(getCurrentRoute()?.name).toBe('Foehn');
  });
});

describe('MainPairSummary', () => {
  it('shows the difference and the higher side', async () => {
    await renderScreen(MainPairSummary, createServices());

    expect(screen.getByText('−5.2 hPa')).toBeOnTheScreen();
    expect(screen.getByText('Lugano higher · 09:40')).toBeOnTheScreen();
  });

  it('shows no number for stale readings', async () => {
    await renderScreen(MainPairSummary, createServices(1009.8, { time: getTimeBeforeNowMs(45) }));

    expect(screen.getByText('—')).toBeOnTheScreen();
    expect(screen.getByText('data stale')).toBeOnTheScreen();
  });

  it('says that the difference is not available when the readings fail', async () => {
    await renderScreen(MainPairSummary, createTestServices());

    expect(screen.getByText('not available')).toBeOnTheScreen();
  });

  it('opens Pressure differences', async () => {
    const { getCurrentRoute } = await renderScreen(MainPairSummary, createServices());

    fireEvent.press(screen.getByRole('button', { name: /Zürich − Lugano/ }));

    expect(getCurrentRoute()?.name).toBe('PressureDifferences');
  });
});
