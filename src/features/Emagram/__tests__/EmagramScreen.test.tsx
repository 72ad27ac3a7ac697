import { fireEvent, screen } from '@testing-library/react-native';

import { getChartTexts, tapChart } from '@tests/support/app/chartHelpers';
import { createTestServices } from '@tests/support/app/createTestServices';
import { renderScreen } from '@tests/support/app/renderWithServices';
import {
  createTestProfileForecast,
  PROFILE_PATH,
  TEST_SOUNDING_LEVELS,
} from '@tests/support/fixtures/createTestPointForecasts';

import { EmagramScreen } from '../screens/EmagramScreen';

const THUN = { name: 'Thun', lat: 46.745, lon: 7.615 };

function createServices(forecast = createTestProfileForecast()) {
  const services = createTestServices();
  services.backend.setJson(PROFILE_PATH, forecast);
  return services;
}

describe('EmagramScreen values', () => {
  it('shows cloud base, cloud top and freezing level', async () => {
    await renderScreen(EmagramScreen, createServices(), THUN);

    expect(screen.root).toHaveTextContent(/Cloud base2450 mCloud top3100 m0 °C level2850 m/);
  });

  it('names the inversion in the text summary', async () => {
    await renderScreen(EmagramScreen, createServices(), THUN);

    expect(screen.getByRole('img', { name: /Inversion from 3000 to 3400 m/ })).toBeOnTheScreen();
  });

  it('shows dashes, not "None", when the temperatures are null', async () => {
    const levels = TEST_SOUNDING_LEVELS.map((level) => ({ ...level, temperatureC: null }));

    await renderScreen(EmagramScreen, createServices(createTestProfileForecast(levels)), THUN);

    expect(screen.getAllByText('—')).toHaveLength(3);
  });

  it('reads out the values at a tapped altitude', async () => {
    await renderScreen(EmagramScreen, createServices(), THUN);

    tapChart('emagram-chart', { x: 100, y: 249 });

    expect(getChartTexts('emagram-chart').slice(-2)).toEqual([
      '2500 m · 2.5 °C · dew point −0.5 °C',
      'Wind W 20 km/h · 0.70 °C per 100 m',
    ]);
  });
});

describe('EmagramScreen time steps', () => {
  it.each([
    ['2027-04-16T16:20:00+02:00', 'Fri 16 Apr, 16:00'],
    ['2027-04-16T21:00:00+02:00', 'Sat 17 Apr, 14:00'],
    ['2027-04-19T08:00:00+02:00', 'This forecast has run out'],
  ])('at server time %s starts with "%s"', async (serverTime, expectedText) => {
    const services = createServices();
    services.serverClock.setTime(Date.parse(serverTime));

    await renderScreen(EmagramScreen, services, THUN);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['button', 'Next hour', 'Fri 16 Apr, 15:00'],
    ['radio', '11:00', 'Fri 16 Apr, 11:00'],
    ['tab', 'Sunday', 'Sun 18 Apr, 14:00'],
  ])('moves with the %s "%s" to %s without a request', async (role, name, expectedTime) => {
    const services = createServices();
    await renderScreen(EmagramScreen, services, THUN);

    fireEvent.press(screen.getByRole(role, { name }));

    expect(screen.getByText(expectedTime)).toBeOnTheScreen();
    expect(services.backend.requestedPaths).toEqual([`${PROFILE_PATH}?lat=46.7&lon=7.6`]);
  });

  it('does not step into hours that have passed', async () => {
    await renderScreen(EmagramScreen, createServices(), { ...THUN, timeMs: 0 });

    expect(screen.getByText('Fri 16 Apr, 09:00')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Previous hour' })).toBeDisabled();
  });
});

describe('EmagramScreen links', () => {
  it.each([[undefined], [{ ...THUN, lat: NaN }], [{ ...THUN, lon: 200 }]])(
    'refuses the parameters %j',
    async (params) => {
      await renderScreen(EmagramScreen, createServices(), params);

      expect(screen.getByRole('heading', { name: 'This link has no valid position' })).toBeOnTheScreen();
    },
  );

  it('ignores an overlong name and an invalid time', async () => {
    await renderScreen(EmagramScreen, createServices(), { ...THUN, name: 'x'.repeat(81), timeMs: NaN });

    expect(screen.getByRole('heading', { name: 'Emagram · 46.7450° N, 7.6150° E' })).toBeOnTheScreen();
  });

  it('says that a position is outside the region', async () => {
    const services = createServices();
    services.backend.setStatus(PROFILE_PATH, 422);

    await renderScreen(EmagramScreen, services, { ...THUN, lat: 60 });

    expect(screen.getByText('This position is outside the covered region.')).toBeOnTheScreen();
  });
});
