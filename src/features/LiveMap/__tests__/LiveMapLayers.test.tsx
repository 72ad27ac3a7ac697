import { MINUTE_MS, SECOND_MS } from '@favonio/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { sitesQuery } from '@/core/models/Site/Site';
import { advanceTime, flushUpdates } from '@tests/support/app/advanceTime';
import {
  findMapOverlay,
  getMapFeatures,
  getMapProps,
  longPressMap,
  moveMap,
  validateOverlays,
} from '@tests/support/app/mapHelpers';
import { createTestSite } from '@tests/support/fixtures/createTestSite';
import { createTestPairStations, setBackendStations } from '@tests/support/fixtures/createTestStation';
import { setGeodata } from '@tests/support/fixtures/setGeodata';

import { createLiveMapServices, renderLiveMap, restartOffline } from './renderLiveMap';

function openLayerSheet(): void {
  fireEvent.press(screen.getByRole('button', { name: 'Map layers' }));
}

async function toggleLayers(...names: string[]): Promise<void> {
  openLayerSheet();
  names.forEach((name) => fireEvent.press(screen.getByRole('switch', { name })));
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  await flushUpdates();
}

async function listSerialisedOverlayIds(runAction: () => Promise<void>): Promise<string[]> {
  const stringifySpy = jest.spyOn(JSON, 'stringify');
  await runAction();
  const serialisedValues = stringifySpy.mock.calls.map(([value]) => value);
  stringifySpy.mockRestore();
  return getMapProps()
    .overlays.filter(({ source }) => source.type === 'geojson' && serialisedValues.includes(source.data))
    .map((overlay) => overlay.id);
}

describe('layer sheet', () => {
  it.each([
    ['Sites', 'sites', true],
    ['Stations', 'stations', true],
    ['Airspace', 'airspace', true],
    ['Föhn and emagrams', 'emagramPoints', true],
    ['Obstacles', 'obstacles', false],
    ['Protected areas', 'restZones', false],
    ['Glider chart', 'gliderChart', false],
  ])('%s toggles the overlay %s', async (name, overlayId, isInitiallyShown) => {
    await renderLiveMap();
    await moveMap({ zoom: 12 });
    const wasShown = findMapOverlay(overlayId) !== undefined;

    await toggleLayers(name);

    expect([wasShown, findMapOverlay(overlayId) !== undefined]).toEqual([isInitiallyShown, !isInitiallyShown]);
  });

  it('keeps its settings across a restart', async () => {
    const { services } = await renderLiveMap();
    await toggleLayers('Glider chart');
    openLayerSheet();
    fireEvent(screen.getByLabelText('Airspace below'), 'valueChange', 4000);

    await restartOffline(services);

    expect(findMapOverlay('gliderChart')).toBeDefined();
    expect(screen.getByText('Airspace above 4000 m is hidden')).toBeOnTheScreen();
  });

  it('removes the altitude limit at the last step of the slider', async () => {
    await renderLiveMap();
    openLayerSheet();

    fireEvent(screen.getByLabelText('Airspace below'), 'valueChange', 5000);

    expect(screen.getByLabelText('Airspace below')).toHaveAccessibilityValue({ text: 'All' });
  });

  it('says that airspace needs a closer zoom than the whole country', async () => {
    await renderLiveMap();

    await moveMap({ zoom: 6 });

    expect(screen.getByText('Zoom in to see airspace')).toBeOnTheScreen();
  });

  it('says that obstacles need a closer zoom', async () => {
    await renderLiveMap();

    await toggleLayers('Obstacles');

    expect(screen.getByText('Zoom in to see obstacles')).toBeOnTheScreen();
  });
});

describe('terrain', () => {
  it.each([
    [0, 10],
    [1, 11],
  ])('prefetches %d tiles at zoom %d', async (expectedTileCount, zoom) => {
    const { services } = await renderLiveMap();

    await moveMap({ zoom });

    expect(services.backend.requestedPaths.filter((path) => path.startsWith('/terrain/'))).toHaveLength(
      expectedTileCount,
    );
  });
});

describe('overlays', () => {
  it('conform to the style specification', async () => {
    await renderLiveMap();
    await moveMap({ zoom: 12 });
    await toggleLayers('Obstacles', 'Protected areas', 'Glider chart');
    await longPressMap({ lat: 46.7, lon: 7.8 });

    expect(validateOverlays(getMapProps().overlays)).toEqual([]);
  });

  it('lose the pin of a site that is retired', async () => {
    const { services } = await renderLiveMap();

    services.repositories.sites.putEntities(createTestSite({ status: 'retired' }));
    await act(() => services.cache.queryClient.refetchQueries({ queryKey: sitesQuery.key }));
    await flushUpdates();

    expect(getMapFeatures('sites')).toEqual([]);
  });

  it('are not serialised again on a clock tick', async () => {
    const { services } = await renderLiveMap();

    expect(await listSerialisedOverlayIds(() => advanceTime(services, 20 * SECOND_MS))).toEqual([]);
  });

  it('are not serialised again when the map moves', async () => {
    await renderLiveMap();

    expect(await listSerialisedOverlayIds(() => moveMap({ zoom: 8 }))).toEqual([]);
  });

  it('other than the stations are not serialised again on a station refresh', async () => {
    const { services } = await renderLiveMap();
    setBackendStations(services.backend, createTestPairStations({ windKmh: 30 }, {}));

    expect(await listSerialisedOverlayIds(() => advanceTime(services, 5 * MINUTE_MS))).toEqual(['stations']);
  });
});

describe('layer status', () => {
  it('draws the stored pins with the offline label after a restart', async () => {
    const { services } = await renderLiveMap();

    await restartOffline(services);

    expect(getMapFeatures('sites')).toHaveLength(1);
    expect(screen.getByText('Offline – last updated at 09:46')).toBeOnTheScreen();
  });

  it('names the layers that are not stored', async () => {
    const { services } = await renderLiveMap();
    await restartOffline(services);
    await moveMap({ zoom: 12 });

    await toggleLayers('Obstacles', 'Protected areas');

    expect(screen.getByText('Not on this phone: Obstacles, Protected areas')).toBeOnTheScreen();
  });

  it('names a layer that is slow to load', async () => {
    const services = createLiveMapServices();
    services.backend.setPending(/airspaces/);
    await renderLiveMap(services);

    await advanceTime(services, 2 * SECOND_MS);

    expect(screen.getByText('Loading: Airspace')).toBeOnTheScreen();
  });

  it('names a layer that failed while the others draw', async () => {
    const services = createLiveMapServices();
    services.backend.setStatus(/airspaces/, 503);

    await renderLiveMap(services);

    expect(screen.getByText('Not loaded: Airspace')).toBeOnTheScreen();
    expect(getMapFeatures('stations')).toHaveLength(2);
  });

  it('loads a failed layer on retry', async () => {
    const services = createLiveMapServices();
    services.backend.setStatus(/airspaces/, 503);
    await renderLiveMap(services);
    setGeodata(services.backend);

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
    await flushUpdates();

    expect(findMapOverlay('airspace')).toBeDefined();
  });

  it('keeps the stations and states their age when a refresh fails', async () => {
    const { services } = await renderLiveMap();
    services.backend.setStatus('/stations', 503);

    await advanceTime(services, 5 * MINUTE_MS);

    expect(screen.getByText('Not updated since 09:46: Stations')).toBeOnTheScreen();
    expect(getMapFeatures('stations')).toHaveLength(2);
  });
});
