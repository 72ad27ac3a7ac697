import { calculateBearingDeg, calculateDistanceM, COUNTRY_BOUNDS, isInsideBounds } from '../position';

describe('calculateDistanceM', () => {
  it('measures one degree of latitude as 111.2 km', () => {
    expect(calculateDistanceM({ lat: 46, lon: 8 }, { lat: 47, lon: 8 }) / 1000).toBeCloseTo(111.2, 1);
  });
});

describe('calculateBearingDeg', () => {
  it('returns 270 for a destination due west', () => {
    expect(calculateBearingDeg({ lat: 46, lon: 8 }, { lat: 46, lon: 7 })).toBe(270);
  });
});

describe('isInsideBounds', () => {
  it.each([
    [{ lat: 45.5, lon: 5.8 }, true],
    [{ lat: 48.01, lon: 8 }, false],
  ])('for %p returns %p', (position, expected) => {
    expect(isInsideBounds(position, COUNTRY_BOUNDS)).toBe(expected);
  });
});
