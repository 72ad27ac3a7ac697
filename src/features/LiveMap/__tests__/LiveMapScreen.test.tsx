import { fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';

import { flushUpdates } from '@tests/support/app/advanceTime';
import {
  getLastCameraStop,
  getMapFeatures,
  getMapProps,
  layOutMap,
  longPressMap,
  moveMap,
  pressMap,
  pressMapFeature,
} from '@tests/support/app/mapHelpers';
import { renderScreen, renderWithServices } from '@tests/support/app/renderWithServices';

import { PositionPicker } from '../components/PositionPicker';
import { LiveMapScreen } from '../screens/LiveMapScreen';
import { createLiveMapServices, renderLiveMap, restartOffline } from './renderLiveMap';

jest.mock('expo-haptics');

const POSITION = { lat: 46.712, lon: 7.8759 };

async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushUpdates();
}

async function enterQuery(query: string): Promise<void> {
  fireEvent(screen.getByRole('searchbox'), 'focus');
  fireEvent.changeText(screen.getByRole('searchbox'), query);
  await flushUpdates();
}

describe('pins', () => {
  it.each([
    ['sites', 'niederhorn', 'SiteDetail', { siteId: 'niederhorn' }],
    ['stations', 'meteoswiss-KLO', 'StationDetail', { stationId: 'meteoswiss-KLO' }],
    ['foehnPoints', 'zurich-lugano', 'Foehn', { pairId: 'zurich-lugano' }],
    ['emagramPoints', 'thun', 'Emagram', { name: 'Thun', lat: 46.75, lon: 7.63 }],
  ])('a tap on the %s feature %s opens %s', async (overlayId, featureId, name, params) => {
    const { getCurrentRoute } = await renderLiveMap();

    await pressMapFeature(overlayId, featureId);

    expect(getCurrentRoute()).toMatchObject({ name, params });
  });
});

describe('camera', () => {
  it('starts on the whole country', async () => {
    await renderLiveMap();

    expect(getMapProps().initialCamera).toEqual({ bounds: { west: 5.8, south: 45.5, east: 10.6, north: 48 } });
  });

  it('survives a restart', async () => {
    const { services } = await renderLiveMap();
    await moveMap({ center: POSITION, zoom: 12, bearingDeg: 30 });

    await restartOffline(services);

    expect(getMapProps().initialCamera).toEqual({ center: POSITION, zoom: 12, bearingDeg: 30 });
  });

  it('moves to the position of the route once the map is ready', async () => {
    await renderScreen(LiveMapScreen, createLiveMapServices(), POSITION);
    expect(getLastCameraStop()).toBeUndefined();

    await layOutMap();

    expect(getLastCameraStop()).toMatchObject({ center: [7.8759, 46.712], zoom: 11.5, duration: 0 });
  });

  it.each([{ lat: NaN, lon: 7 }, { lat: 120, lon: 7 }, { lat: 46 }])(
    'ignores the route parameters %p',
    async (params) => {
      await renderLiveMap(createLiveMapServices(), params);

      expect(getLastCameraStop()).toBeUndefined();
    },
  );

  it('has no compass while north is up', async () => {
    await renderLiveMap();

    expect(screen.queryByRole('button', { name: 'Turn the map to north' })).toBeNull();
  });

  it('turns a rotated map back to north', async () => {
    await renderLiveMap();
    await moveMap({ bearingDeg: 40 });

    await pressButton('Turn the map to north');

    expect(getLastCameraStop()).toMatchObject({ bearing: 0, duration: 600 });
  });
});

describe('locate', () => {
  it('marks and centres the position', async () => {
    const { services } = await renderLiveMap();
    services.location.result = { status: 'found', position: POSITION };

    await pressButton('Show my position');

    expect(getLastCameraStop()).toMatchObject({ center: [7.8759, 46.712] });
    expect(getMapFeatures('userPosition')).toMatchObject([{ geometry: { coordinates: [7.8759, 46.712] } }]);
  });

  it('shows the country and says why when the permission is denied', async () => {
    await renderLiveMap();

    await pressButton('Show my position');

    expect(getLastCameraStop()).toMatchObject({ bounds: [5.8, 45.5, 10.6, 48] });
    expect(screen.getByText('Location access is off. Showing the whole country.')).toBeOnTheScreen();
  });

  it('keeps the camera when no position is available', async () => {
    const { services } = await renderLiveMap();
    services.location.result = { status: 'unavailable' };

    await pressButton('Show my position');

    expect(getLastCameraStop()).toBeUndefined();
    expect(screen.getByText(/Your position could not be found/)).toBeOnTheScreen();
  });
});

describe('long press', () => {
  it('opens the airspace sheet with a marker and a haptic', async () => {
    await renderLiveMap();

    await longPressMap(POSITION);

    expect(screen.getByRole('heading', { name: 'Airspace here' })).toBeOnTheScreen();
    expect(getMapFeatures('queryPoint')).toMatchObject([{ geometry: { coordinates: [7.8759, 46.712] } }]);
    expect(impactAsync).toHaveBeenCalledWith('medium');
  });

  it('closes on a tap and releases the padding of the camera', async () => {
    await renderLiveMap();
    await longPressMap(POSITION);

    await pressMap(POSITION);

    expect(screen.queryByRole('heading', { name: 'Airspace here' })).toBeNull();
    expect(getLastCameraStop()).toMatchObject({ padding: { bottom: 0 } });
  });

  it('has a button as its accessible alternative', async () => {
    await renderLiveMap();

    await pressButton('Map layers');
    await pressButton('Airspace at the map’s centre');

    expect(screen.getByText('46.7000° N, 7.8000° E')).toBeOnTheScreen();
  });
});

describe('search', () => {
  it.each([
    ['zuerich', /^Zürich/, 'StationDetail'],
    ['NIEDER', /^Niederhorn/, 'SiteDetail'],
  ])('finds %p and opens it', async (query, resultName, expectedRouteName) => {
    const { getCurrentRoute } = await renderLiveMap();

    await enterQuery(query);
    await pressButton(resultName);

    expect(getCurrentRoute()?.name).toBe(expectedRouteName);
  });

  it('lists the nearest first while the query is blank', async () => {
    await renderLiveMap();
    await moveMap({ center: { lat: 46, lon: 9 } });

    await enterQuery('');

    expect(screen.getAllByRole('button', { name: /on the map$/ })[0]).toHaveAccessibleName('Show Lugano on the map');
  });

  it('closes and shows a result on the map', async () => {
    await renderLiveMap();

    await enterQuery('nieder');
    await pressButton('Show Niederhorn on the map');

    expect(getLastCameraStop()).toMatchObject({ center: [7.777, 46.711] });
    expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
  });

  it('says that stations were not searched when they did not load', async () => {
    const services = createLiveMapServices();
    services.backend.setStatus('/stations', 503);
    await renderLiveMap(services);

    await enterQuery('lugano');

    expect(screen.getByText('No match for “lugano”')).toBeOnTheScreen();
    expect(screen.getByText('Not loaded: Stations')).toBeOnTheScreen();
  });
});

describe('PositionPicker', () => {
  it('confirms the centre of the map, rounded to five decimals', async () => {
    const onConfirm = jest.fn();
    await renderWithServices(
      <PositionPicker title="Position" initialPosition={null} onConfirm={onConfirm} onCancel={jest.fn()} />,
      createLiveMapServices(),
    );
    await layOutMap({ center: { lat: 46.7123456, lon: 7.8765432 } });

    await pressButton('Use this position');

    expect(onConfirm).toHaveBeenCalledWith({ lat: 46.71235, lon: 7.87654 });
  });
});
