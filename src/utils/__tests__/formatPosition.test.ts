import { formatPosition } from '../formatPosition';

describe('formatPosition', () => {
  it.each([
    [{ lat: 46.712, lon: 7.87594 }, '46.7120° N, 7.8759° E'],
    [{ lat: -12.1, lon: -77.04 }, '12.1000° S, 77.0400° W'],
  ])('formats %p as %p', (position, expectedText) => {
    expect(formatPosition(position)).toBe(expectedText);
  });
});
