import { getWindLevel } from '../windLevel';

describe('getWindLevel', () => {
  it.each([
    [6.4, 'calm'],
    [6.5, 'light'],
    [15, 'moderate'],
    [25, 'fresh'],
    [31, 'strong'],
    [37, 'severe'],
  ])('classifies a mean of %p km/h as %s', (speedKmh, expected) => {
    expect(getWindLevel(speedKmh, 'mean')).toBe(expected);
  });

  it.each([
    [14, 'calm'],
    [15, 'light'],
    [25, 'moderate'],
    [33, 'fresh'],
    [39, 'strong'],
    [45, 'severe'],
  ])('classifies a gust of %p km/h as %s', (speedKmh, expected) => {
    expect(getWindLevel(speedKmh, 'gust')).toBe(expected);
  });
});
