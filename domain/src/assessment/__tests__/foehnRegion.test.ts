import { findFoehnRegion, isNearMainRidge } from '../foehnRegion';

describe('findFoehnRegion', () => {
  it.each([
    ['Interlaken', 46.69, 7.86, 'northAlps'],
    ['Altdorf', 46.88, 8.64, 'northAlps'],
    ['Ebenalp', 47.28, 9.41, 'northAlps'],
    ['Sion', 46.23, 7.36, 'northAlps'],
    ['Lugano', 46, 8.95, 'southAlps'],
    ['Poschiavo', 46.32, 10.06, 'southAlps'],
    ['Weissenstein', 47.25, 7.51, 'outsideAlps'],
    ['Zürich', 47.38, 8.54, 'outsideAlps'],
  ])('locates %s', (_name, lat, lon, expected) => {
    expect(findFoehnRegion({ lat, lon })).toBe(expected);
  });
});

describe('isNearMainRidge', () => {
  it.each([
    ['Andermatt', 46.64, 8.59, true],
    ['Airolo', 46.53, 8.61, true],
    ['Interlaken', 46.69, 7.86, false],
  ])('classifies %s', (_name, lat, lon, expected) => {
    expect(isNearMainRidge({ lat, lon })).toBe(expected);
  });
});
