import { findCoverage } from '../findCoverage';

describe('findCoverage', () => {
  it.each([
    ['Interlaken', 46.686, 7.863, 'inside'],
    ['Davos', 46.8, 9.83, 'inside'],
    ['Monte Generoso', 45.93, 9.02, 'border'],
    ['Basel', 47.56, 7.59, 'border'],
    ['Domodossola', 46.11, 8.29, 'outside'],
    ['Annecy', 45.9, 6.13, 'outside'],
    ['Innsbruck', 47.27, 11.4, 'outside'],
  ])('classifies %s (%d, %d) as %s', (_name, lat, lon, expected) => {
    expect(findCoverage({ lat, lon })).toBe(expected);
  });
});
