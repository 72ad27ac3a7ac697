import fc from 'fast-check';

import { createTestProviderContext } from '@tests/support/backend/createTestProviderContext';
import { createSquareRings, TEST_POSITION } from '@tests/support/fixtures/createTestAirspace';

import { ProviderError } from '../../ProviderError';
import { createBafuProvider } from '../createBafuProvider';
import { parseBafuAreas } from '../parseBafuAreas';

const RINGS = createSquareRings(TEST_POSITION, 500);

const REST_ZONE = {
  layerBodId: 'ch.bafu.wrz-wildruhezonen_portal',
  featureId: 7,
  geometry: { type: 'MultiPolygon', coordinates: [RINGS] },
  properties: {
    wrz_name: 'Testwald',
    best_de: 'Zutrittsverbot',
    schutzs_de: 'rechtsverbindlich',
    best_fr: 'Accès interdit',
    best_it: null,
    schutzzeit: 'En cas de neige',
  },
};

describe('createBafuProvider', () => {
  it('queries both layers with an envelope in WGS 84', async () => {
    const fetchUrl = jest.fn(async (_url: string) => Response.json({ results: [] }));

    await createBafuProvider(createTestProviderContext(fetchUrl)).fetchAreas({
      west: 7.7,
      south: 46.7,
      east: 7.72,
      north: 46.71,
    });

    expect(Object.fromEntries(new URL(fetchUrl.mock.calls[0]?.[0] ?? '').searchParams)).toMatchObject({
      layers: 'all:ch.bafu.wrz-wildruhezonen_portal,ch.bafu.bundesinventare-jagdbanngebiete',
      geometry: '7.70000,46.70000,7.72000,46.71000',
      sr: '4326',
    });
  });
});

describe('parseBafuAreas', () => {
  it('keeps a rest zone with its rules and an unreadable season', () => {
    expect(parseBafuAreas({ results: [REST_ZONE] })).toEqual([
      {
        id: 'restZone-7',
        type: 'restZone',
        name: 'Testwald',
        rules: { de: 'Zutrittsverbot · rechtsverbindlich', fr: 'Accès interdit', it: '' },
        season: 'En cas de neige',
        polygons: [RINGS],
      },
    ]);
  });

  it('parses a hunting-ban area', () => {
    const huntingBan = {
      layerBodId: 'ch.bafu.bundesinventare-jagdbanngebiete',
      featureId: '2',
      geometry: { type: 'Polygon', coordinates: RINGS },
      properties: { gebietsname: 'Testhorn', objektnummer: 2 },
    };

    expect(parseBafuAreas({ results: [huntingBan] })).toMatchObject([{ type: 'huntingBan', name: 'Testhorn' }]);
  });

  it('omits a permitted path', () => {
    const path = { ...REST_ZONE, geometry: { type: 'MultiLineString', coordinates: RINGS } };

    expect(parseBafuAreas({ results: [path] })).toEqual([]);
  });

  it('throws a ProviderError rather than omit a result with any invalid geometry', () => {
    fc.assert(
      fc.property(fc.jsonValue(), (geometry) => {
        expect(() => parseBafuAreas({ results: [{ ...REST_ZONE, geometry }] })).toThrow(ProviderError);
      }),
    );
  });
});
