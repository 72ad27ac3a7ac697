import { MINUTE_MS, type Reading } from '@favonio/domain';
import { act } from '@testing-library/react-native';

import { NativeMapView } from '@/components/map/NativeMapView';
import { TEST_NOW_MS } from '@dev/fakes/FakeClock';
import { advanceTime } from '@tests/support/app/advanceTime';
import { createTestServices } from '@tests/support/app/createTestServices';
import { findMapOverlay, getMapFeatures, getMapProps, validateOverlays } from '@tests/support/app/mapHelpers';
import { renderWithServices } from '@tests/support/app/renderWithServices';
import { createTestStation, getTimeBeforeNowMs, setBackendStations } from '@tests/support/fixtures/createTestStation';

import { useStationOverlays } from '../hooks/useStationOverlays';
import { createStationFeatures } from '../map/createStationFeatures';
import { createSiteGrid } from '../map/pinPlacements';

function StationMap({ isEnabled }: { isEnabled: boolean }) {
  const overlays = useStationOverlays({ isEnabled }).data ?? [];
  const initialCamera = { center: { lat: 46.7, lon: 7.8 } };
  return <NativeMapView testID="map" accessibilityLabel="Map" overlays={overlays} initialCamera={initialCamera} />;
}

async function renderMap(reading: Partial<Reading>, isEnabled = true) {
  const services = createTestServices();
  setBackendStations(services.backend, [createTestStation({ reading })]);
  await renderWithServices(<StationMap isEnabled={isEnabled} />, services);
  return services;
}

function getPinProperties() {
  return getMapFeatures('stations').map((feature) => feature.properties);
}

describe('useStationOverlays', () => {
  it('describes valid MapLibre layers', async () => {
    await renderMap({});

    expect(validateOverlays(getMapProps().overlays)).toEqual([]);
  });

  it('colours the arrow by the mean and the dot by the gust', async () => {
    await renderMap({ windKmh: 12, gustKmh: 34 });

    expect(getPinProperties()).toMatchObject([
      { id: 'meteoswiss-INT', label: '12/34', arrowImage: 'stationArrow-light', gustColor: '#FF9226' },
    ]);
  });

  it('points a wind from 270° east, also on a rotated map', async () => {
    await renderMap({ dirDeg: 270 });

    expect(getPinProperties()).toMatchObject([{ rotationDeg: 90 }]);
    expect(findMapOverlay('stations')?.layers.find(({ id }) => id === 'stations-arrow')?.layout).toMatchObject({
      'icon-rotate': ['get', 'rotationDeg'],
      'icon-rotation-alignment': 'map',
    });
  });

  it('draws no arrow without a direction', async () => {
    await renderMap({ dirDeg: null });

    expect(getPinProperties()[0]).not.toHaveProperty('rotationDeg');
  });

  it('keeps the overlay through clock ticks and unchanged refreshes', async () => {
    const services = await renderMap({});
    const overlay = findMapOverlay('stations');

    await advanceTime(services, 3 * MINUTE_MS);

    expect(findMapOverlay('stations')).toBe(overlay);
  });

  it.each([
    ['greys out', 60, [{ label: '(12/22)', arrowImage: 'stationArrow-stale' }]],
    ['hides', 1439, []],
  ])('%s a pin offline once its reading is over %d minutes old', async (_description, ageMinutes, expected) => {
    const services = await renderMap({ time: getTimeBeforeNowMs(ageMinutes) });
    act(() => services.network.setOnline(false));

    await advanceTime(services, MINUTE_MS);

    expect(getPinProperties()).toMatchObject(expected);
  });

  it('sends no request and draws nothing while disabled', async () => {
    const services = await renderMap({}, false);

    expect(services.backend.requestedPaths).toEqual([]);
    expect(getMapProps().overlays).toEqual([]);
  });
});

describe('createStationFeatures', () => {
  it('shows the strongest current wind first and its neighbours as room appears', () => {
    const stations = [
      createTestStation({ id: 'stale', lon: 7.871, reading: { gustKmh: 90, time: getTimeBeforeNowMs(90) } }),
      createTestStation({ id: 'weak', lon: 7.97, reading: { gustKmh: 15 } }),
      createTestStation({ id: 'strong', lon: 7.87, reading: { gustKmh: 50 } }),
    ];

    const { features } = createStationFeatures(stations, TEST_NOW_MS, createSiteGrid([]));

    expect(features.map((feature) => feature.properties)).toMatchObject([
      { id: 'strong', minZoom: 4 },
      { id: 'weak', minZoom: 9 },
      { id: 'stale', minZoom: 13 },
    ]);
  });
});
