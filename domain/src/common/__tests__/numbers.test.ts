import { clampNumber, roundToDecimals } from '../numbers';

describe('roundToDecimals', () => {
  it.each([
    [1024.1 - 1020.1, 4],
    [0.25, 0.3],
    [-0.25, -0.3],
    [-0.01, 0],
  ])('rounds %p to %p', (value, expected) => {
    expect(roundToDecimals(value, 1)).toBe(expected);
  });
});

describe('clampNumber', () => {
  it.each([
    [-1, 0],
    [50, 50],
    [101, 100],
  ])('clamps %p to %p', (value, expected) => {
    expect(clampNumber(value, 0, 100)).toBe(expected);
  });
});
