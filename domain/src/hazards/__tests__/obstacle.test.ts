import { createTestObstacle, TEST_POSITION } from '@tests/support/fixtures/createTestAirspace';

import { createObstacleIndex, findObstaclesNear, type Obstacle } from '../obstacle';

function findInCells(...cells: Obstacle[][]) {
  return findObstaclesNear(cells.map(createObstacleIndex), TEST_POSITION);
}

describe('findObstaclesNear', () => {
  it('finds a cable between its distant supports, with distance and bearing', () => {
    expect(findInCells([createTestObstacle()])).toMatchObject([
      { distanceM: expect.closeTo(222, 0), bearingDeg: expect.closeTo(0) },
    ]);
  });

  it('omits a point inside the search box but over 300 m away', () => {
    expect(findInCells([createTestObstacle({ path: [[7.7805, 46.7135]] })])).toEqual([]);
  });

  it('lists a structure once, with its nearest part and its greatest height', () => {
    const span = createTestObstacle({ heightAboveGroundM: 80 });
    const support = createTestObstacle({ path: [[7.778, 46.711]], heightAboveGroundM: null });

    expect(findInCells([span], [span, support])).toMatchObject([
      { distanceM: expect.closeTo(76, 0), heightAboveGroundM: 80 },
    ]);
  });

  it('keeps a cable apart from a nearer mast with the same registration number', () => {
    const mast = createTestObstacle({ type: 'mast', path: [[7.778, 46.711]] });

    expect(findInCells([createTestObstacle(), mast]).map(({ type }) => type)).toEqual(['mast', 'cable']);
  });
});
