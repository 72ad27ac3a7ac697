import { createBoundsAround, MINUTE_MS, type Bounds, type FederalArea } from '@favonio/domain';

import { FakeClock } from '@dev/fakes/FakeClock';
import { createSquareRings, TEST_POSITION } from '@tests/support/fixtures/createTestAirspace';

import { createProtectedAreaService } from '../createProtectedAreaService';

const AREA: FederalArea = {
  id: 'restZone-1',
  type: 'restZone',
  name: 'Testwald',
  rules: {},
  season: '',
  polygons: [createSquareRings(TEST_POSITION, 50)],
};

function createService() {
  const clock = new FakeClock();
  const fetchAreas = jest.fn(async (_bounds: Bounds) => [AREA]);
  const service = createProtectedAreaService(clock, { credit: { text: 'Test', url: null }, fetchAreas });
  const queryDistinctCells = (cellCount: number) =>
    Promise.all(
      Array.from({ length: cellCount }, (_, index) => service.findAreasNear({ lat: 47, lon: 8 + index / 100 })),
    );
  return { clock, fetchAreas, service, queryDistinctCells };
}

describe('createProtectedAreaService', () => {
  it('answers two positions in one cell from one provider request, each with its own areas', async () => {
    const { service, fetchAreas } = createService();

    const inside = await service.findAreasNear(TEST_POSITION);
    const distant = await service.findAreasNear({ lat: 46.706, lon: 7.784 });

    expect([inside.areas.length, distant.areas.length]).toEqual([1, 0]);
    expect(fetchAreas).toHaveBeenCalledTimes(1);
  });

  it('requests bounds that cover the search radius from the edge of a cell', async () => {
    const { service, fetchAreas } = createService();
    const edgePosition = { lat: 46.71499, lon: 7.78 };

    await service.findAreasNear(edgePosition);

    expect(fetchAreas.mock.calls[0]?.[0].north).toBeGreaterThan(createBoundsAround(edgePosition, 300).north);
  });

  it('refuses the 21st uncached query within a minute', async () => {
    await expect(createService().queryDistinctCells(21)).rejects.toMatchObject({ code: 'rateLimited' });
  });

  it('accepts uncached queries again after a minute', async () => {
    const { clock, queryDistinctCells } = createService();
    await queryDistinctCells(20);

    clock.advanceTime(MINUTE_MS);

    await expect(queryDistinctCells(21)).resolves.toHaveLength(21);
  });
});
