import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { pressControl } from '@tests/support/app/controlActions';
import {
  listNativeImageFrames,
  renderForecastsScreen,
  selectRegionalLayer,
} from '@tests/support/app/forecastScreenHelpers';
import {
  getMapFeatures,
  getMapProps,
  pressMap,
  pressMapFeature,
  validateOverlays,
} from '@tests/support/app/mapHelpers';
import { selectPickerValue } from '@tests/support/app/selectPickerValue';

const BERN = { lat: 46.95, lon: 7.45 };
const POSITION_WITHOUT_VALUE = { lat: 45, lon: 7 };

function setFontScale(fontScale: number): void {
  act(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } }));
}

function getPointValueLabel(): unknown {
  return getMapFeatures('pointValue')[0]?.properties?.label;
}

beforeEach(() => setFontScale(1));

describe('Europe', () => {
  it('opens with clouds below precipitation at the step nearest to now', async () => {
    await renderForecastsScreen();

    expect(listNativeImageFrames()).toEqual([
      'totalClouds/04-16T00:00/04-16T09:00',
      'europePrecipitation/04-16T00:00/04-16T09:00',
    ]);
    expect(screen.getByRole('heading', { name: 'Fri 16 Apr, 11:00' })).toBeOnTheScreen();
  });

  it('shows the legend, the model, the run time and the credit', async () => {
    await renderForecastsScreen();

    expect(screen.getByText('Precipitation · mm/h')).toBeOnTheScreen();
    expect(screen.getByText('Clouds · %')).toBeOnTheScreen();
    expect(screen.getByText('TEST · run Fri 02:00')).toBeOnTheScreen();
    expect(screen.getByText('Natural Earth · Test data')).toBeOnTheScreen();
  });

  it('labels isobars and marks the low', async () => {
    await renderForecastsScreen();

    expect(getMapFeatures('isobars')[0]?.properties?.label).toBe('1012');
    expect(getMapFeatures('pressureCenters')[0]?.properties?.letter).toBe('L');
  });

  it('combines theta-E colours with isotherms and isobars', async () => {
    await renderForecastsScreen();

    await pressControl('checkbox', 'Theta-E');
    await pressControl('checkbox', 'Temp.');

    expect(listNativeImageFrames()).toEqual(['thetaE/04-16T00:00/04-16T09:00']);
    expect(getMapFeatures('isotherms')).toHaveLength(1);
    expect(getMapFeatures('isobars')).toHaveLength(1);
    expect(validateOverlays(getMapProps().overlays)).toEqual([]);
  });

  it("shows each layer's value at a tapped point, also to a screen reader", async () => {
    await renderForecastsScreen();

    await pressMap(BERN);

    expect(getPointValueLabel()).toBe('Clouds 80 %\nPrecipitation 1.2 mm/h\nPressure 1012 hPa');
    expect(screen.getByLabelText(/At the selected point: Clouds 80 %/)).toBeOnTheScreen();
  });

  it('removes the value when its label is tapped', async () => {
    await renderForecastsScreen();
    await pressMap(BERN);

    await pressMapFeature('pointValue', 'pointValue');

    expect(getMapFeatures('pointValue')).toEqual([]);
  });
});

describe('Regional', () => {
  it('changes the native source and the legend with the altitude', async () => {
    await renderForecastsScreen();
    await selectRegionalLayer('Wind');
    expect(listNativeImageFrames()).toEqual(['wind-2000/04-16T03:00/04-16T08:00']);

    await pressControl('radio', '3000 m');

    expect(listNativeImageFrames()).toEqual(['wind-3000/04-16T03:00/04-16T08:00']);
    expect(screen.getByText('Wind at 3000 m AMSL · km/h')).toBeOnTheScreen();
  });

  it("offers the altitudes in the platform's picker with large system text", async () => {
    setFontScale(1.5);
    await renderForecastsScreen();
    await selectRegionalLayer('Wind');

    await selectPickerValue('Altitude', 'surface');

    expect(listNativeImageFrames()).toEqual(['wind-surface/04-16T03:00/04-16T08:00']);
  });

  it('names the displayed altitude in the legend while the selected one loads', async () => {
    const services = await renderForecastsScreen();
    await selectRegionalLayer('Wind');
    services.backend.setPending(/wind-3000/);

    await pressControl('radio', '3000 m');

    expect(listNativeImageFrames()).toEqual(['wind-2000/04-16T03:00/04-16T08:00']);
    expect(screen.getByText('Wind at 2000 m')).toBeOnTheScreen();
  });

  it('shows a west wind as "W" with arrows that point east', async () => {
    await renderForecastsScreen();
    await selectRegionalLayer('Wind');

    await pressMap(BERN);

    expect(getPointValueLabel()).toBe('W 20 km/h');
    expect(getMapFeatures('windArrows')[0]?.properties?.downwindDeg).toBe(90);
    expect(validateOverlays(getMapProps().overlays)).toEqual([]);
  });

  it('shows the three cloud layers together, or one alone', async () => {
    await renderForecastsScreen();
    await selectRegionalLayer('Cloud layers');
    expect(listNativeImageFrames()).toHaveLength(3);

    await pressControl('radio', 'Middle');

    expect(listNativeImageFrames()).toEqual(['middleClouds/04-16T03:00/04-16T08:00']);
  });

  it.each([
    ['Wind', POSITION_WITHOUT_VALUE, 'Below terrain'],
    ['Radar', POSITION_WITHOUT_VALUE, 'No radar coverage'],
    ['Precipitation', POSITION_WITHOUT_VALUE, 'Precipitation — mm/h'],
    ['Wind', { lat: 52, lon: 7 }, 'Outside the covered area'],
  ])('labels a %s tap at %j "%s"', async (layerName, position, expectedLabel) => {
    await renderForecastsScreen();
    await selectRegionalLayer(layerName);

    await pressMap(position);

    expect(getPointValueLabel()).toBe(expectedLabel);
  });
});
