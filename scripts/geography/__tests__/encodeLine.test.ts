import { encodeLine } from '../encodeLine';

const ENCODING = { bounds: { west: 0, south: 0, east: 10, north: 10 }, resolutionDeg: 0.1 };

describe('encodeLine', () => {
  // prettier-ignore
  it.each([
    ['stores differences in lattice steps', [[1, 2], [2, 4], [1, 5]], [10, 20, 10, 20, -10, 10]],
    ['drops a point next to its predecessor', [[1, 2], [1.1, 2.1], [1, 5]], [10, 20, 0, 30]],
    ['reduces the part outside the bounds to their edge', [[9, 1], [15, 2], [30, 4], [15, 6], [9, 7]], [90, 10, 10, 10, 0, 40, -10, 10]],
  ])('%s', (_behaviour, line, expectedDifferences) => {
    expect(encodeLine(line, ENCODING)).toEqual(expectedDifferences);
  });
});
