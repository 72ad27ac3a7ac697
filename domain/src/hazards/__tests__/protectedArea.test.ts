import { createSquareRings, createTestAirspace, TEST_POSITION } from '@tests/support/fixtures/createTestAirspace';

import { createAirspaceIndex, type Airspace } from '../../airspace';
import { findWildlifeZonesNear } from '../protectedArea';

function findZones(overrides: Partial<Airspace>) {
  return findWildlifeZonesNear(createAirspaceIndex([createTestAirspace(overrides)]), TEST_POSITION, '2027-04-16');
}

describe('findWildlifeZonesNear', () => {
  it('gives no bearing inside a zone', () => {
    expect(findZones({})).toMatchObject([{ distanceM: 0, bearingDeg: null }]);
  });

  it('measures to the nearest edge outside a zone', () => {
    expect(findZones({ rings: createSquareRings({ lat: 46.708, lon: 7.777 }, 100) })).toMatchObject([
      { distanceM: expect.closeTo(233.5, 0), bearingDeg: expect.closeTo(180) },
    ]);
  });

  it('omits an expired zone', () => {
    expect(findZones({ validityPeriods: [{ validFrom: null, validTo: '2026-07-31' }] })).toEqual([]);
  });
});
