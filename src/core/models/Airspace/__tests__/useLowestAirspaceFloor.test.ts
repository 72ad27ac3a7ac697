import type { Airspace } from '@favonio/domain';

import { createGeodataServices } from '@tests/support/app/renderAirspaceSheet';
import { renderHookWithServices } from '@tests/support/app/renderHookWithServices';
import { createTestAirspace, createTestLimit } from '@tests/support/fixtures/createTestAirspace';
import { createTestSite } from '@tests/support/fixtures/createTestSite';

import { useLowestAirspaceFloor } from '../Airspace';

describe('useLowestAirspaceFloor', () => {
  it.each<[string, Partial<Airspace>, object]>([
    [
      'measures a floor above the ground from the site',
      { floor: createTestLimit(300, 'm', 'AGL') },
      { altitudeM: 1500 },
    ],
    ['never returns a floor below the site', { activations: ['hx'] }, { altitudeM: 1205, isConditional: true }],
  ])('%s', async (_title, overrides, expected) => {
    const services = createGeodataServices({ airspaces: [createTestAirspace(overrides)] });
    const site = createTestSite({ altitudeM: 1205 });

    const getResult = await renderHookWithServices(() => useLowestAirspaceFloor(site, '2027-04-16'), services);

    expect(getResult().data).toMatchObject(expected);
  });
});
