import { calculateAngleDifferenceDeg, getCompassPoint, getOrientation } from '../compass';

describe('getCompassPoint', () => {
  it.each([
    [0, 'N'],
    [360, 'N'],
    [349, 'N'],
    [110, 'ESE'],
    [270, 'W'],
  ])('names %p° %s', (angleDeg, expected) => {
    expect(getCompassPoint(angleDeg)).toBe(expected);
  });

  it('throws for NaN', () => {
    expect(() => getCompassPoint(NaN)).toThrow('angleDeg must be finite, received NaN');
  });
});

describe('getOrientation', () => {
  it('returns the nearest of 8 sectors', () => {
    expect(getOrientation(110)).toBe('E');
  });
});

describe('calculateAngleDifferenceDeg', () => {
  it('measures across north', () => {
    expect(calculateAngleDifferenceDeg(350, 10)).toBe(20);
  });
});
