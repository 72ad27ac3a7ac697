import { createBoundsAround, HOUR_MS } from '@favonio/domain';
import { featureFilter } from '@maplibre/maplibre-gl-style-spec';

import type { MapOverlay } from '@/components/map/MapOverlay';
import { advanceTime } from '@tests/support/app/advanceTime';
import { validateOverlays } from '@tests/support/app/mapHelpers';
import { createGeodataServices } from '@tests/support/app/renderAirspaceSheet';
import { renderHookWithServices } from '@tests/support/app/renderHookWithServices';
import {
  createTestAirspace,
  createTestFlightLevel,
  createTestLimit,
  createTestObstacle,
  TEST_POSITION,
} from '@tests/support/fixtures/createTestAirspace';

import { useAirspaceOverlays } from '../hooks/useAirspaceOverlays';
import { useObstacleOverlays } from '../hooks/useObstacleOverlays';
import { useProtectedAreaOverlays } from '../hooks/useProtectedAreaOverlays';

/** The ids of the polygons that pass the filter of one layer. */
function listDrawnIds([overlay]: MapOverlay[] = [], layerId: string): unknown[] {
  const features = overlay?.source.type === 'geojson' ? overlay.source.data.features : [];
  const { filter } = featureFilter(overlay?.layers.find((layer) => layer.id === layerId)?.filter, 'filter');
  return features
    .filter(({ geometry }) => geometry.type === 'Polygon')
    .filter(({ properties }) => filter({ zoom: 10 }, { type: 'Polygon', properties: { ...properties } }))
    .map(({ properties }) => properties?.id);
}

describe('useAirspaceOverlays', () => {
  const airspaces = [
    createTestAirspace({ id: 'ground', activations: ['hx'] }),
    createTestAirspace({ id: 'aboveGround', floor: createTestLimit(600, 'm', 'AGL') }),
    createTestAirspace({ id: 'FL100', floor: createTestFlightLevel(100, 3050), activations: ['dabs'] }),
    createTestAirspace({ id: 'FL130', floor: createTestFlightLevel(130, 3950) }),
    createTestAirspace({ id: 'expired', validityPeriods: [{ validFrom: null, validTo: '2027-04-15' }] }),
  ];

  function renderOverlays(belowAltitudeM: number | null, services = createGeodataServices({ airspaces })) {
    return renderHookWithServices(() => useAirspaceOverlays({ isEnabled: true, belowAltitudeM }), services);
  }

  it.each([
    ['airspace-inner-band', null, ['ground', 'aboveGround', 'FL100', 'FL130']],
    ['airspace-inner-band', 3000, ['ground', 'aboveGround', 'FL100']],
    ['airspace-inner-band', 1000, ['ground', 'aboveGround']],
    ['airspace-fill', null, ['ground']],
    ['airspace-conditional-outline', null, ['ground', 'FL100']],
  ])('draws %s below %s m for %j', async (layerId, belowAltitudeM, expectedIds) => {
    const getResult = await renderOverlays(belowAltitudeM);

    expect(listDrawnIds(getResult().data, layerId)).toEqual(expectedIds);
  });

  it('follows the style specification', async () => {
    const getResult = await renderOverlays(2500);

    expect(validateOverlays(getResult().data ?? [])).toEqual([]);
  });

  it('keeps its overlays across clock ticks and an unchanged refresh', async () => {
    const services = createGeodataServices({ airspaces });
    const getResult = await renderOverlays(null, services);
    const overlays = getResult().data;

    await advanceTime(services, 3 * HOUR_MS);

    expect(getResult().data).toBe(overlays);
  });
});

describe('useObstacleOverlays', () => {
  function renderOverlays(zoom: number, services = createGeodataServices({ obstacles: [createTestObstacle()] })) {
    const viewport = { center: TEST_POSITION, zoom, bearingDeg: 0, bounds: createBoundsAround(TEST_POSITION, 5000) };
    return renderHookWithServices(() => useObstacleOverlays({ isEnabled: true, viewport }), services);
  }

  it('draws a cable as a line with valid layers', async () => {
    const { data = [] } = (await renderOverlays(11))();

    expect(data[0]?.source).toHaveProperty('data.features.0.geometry', {
      type: 'MultiLineString',
      coordinates: [createTestObstacle().path],
    });
    expect(validateOverlays(data)).toEqual([]);
  });

  it('loads no cell below zoom 11', async () => {
    expect((await renderOverlays(10.9))()).toMatchObject({ data: [], isIncomplete: false });
  });

  it('reports a cell that failed to load', async () => {
    const services = createGeodataServices({ obstacles: [createTestObstacle()] });
    services.backend.setStatus(/^\/obstacles\/cells/, 503);

    expect((await renderOverlays(12, services))()).toMatchObject({ status: 'error', isIncomplete: true });
  });
});

describe('useProtectedAreaOverlays', () => {
  it.each([
    [true, ['huntingBans', 'restZones', 'wildlifeZones']],
    [false, []],
  ])('returns valid overlays for isEnabled=%s', async (isEnabled, expectedIds) => {
    const services = createGeodataServices({ wildlifeZones: [createTestAirspace()] });

    const { data = [] } = (await renderHookWithServices(() => useProtectedAreaOverlays({ isEnabled }), services))();

    expect(data.map(({ id }) => id)).toEqual(expectedIds);
    expect(validateOverlays(data)).toEqual([]);
  });
});
