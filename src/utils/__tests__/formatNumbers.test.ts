import { formatDistance, formatMeanAndGust, formatSignedNumber } from '../formatNumbers';

describe('formatSignedNumber', () => {
  it.each([
    [8, '+8'],
    [-3.24, '−3.2'],
    [-0.04, '0'],
  ])('prints %p as %s', (value, expected) => {
    expect(formatSignedNumber(value)).toBe(expected);
  });
});

describe('formatMeanAndGust', () => {
  it('prints a dash for an absent gust', () => {
    expect(formatMeanAndGust({ windKmh: 11.6, gustKmh: null })).toBe('12/—');
  });
});

describe('formatDistance', () => {
  it.each([
    [234, '230 m'],
    [998, '1.0 km'],
    [2640, '2.6 km'],
    [17_200, '17 km'],
  ])('prints %p m as %s', (distanceM, expected) => {
    expect(formatDistance(distanceM)).toBe(expected);
  });
});
