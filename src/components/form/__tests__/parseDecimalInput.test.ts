import fc from 'fast-check';

import '@tests/support/seedPropertyTests';

import { parseDecimalInput } from '../parseDecimalInput';

describe('parseDecimalInput', () => {
  it.each([
    ['1566', 1566],
    ["1'566", 1566],
    [' 46,65 ', 46.65],
    ['46.', 46],
    ['-0.5', -0.5],
    ['', NaN],
    ['1e3', NaN],
    ['0x10', NaN],
    ['1,2,3', NaN],
    ['1566 m', NaN],
  ])('parses "%s" as %d', (text, expectedValue) => {
    expect(parseDecimalInput(text)).toBe(expectedValue);
  });

  it('reads back any coordinate typed with a decimal comma', () => {
    fc.assert(
      fc.property(fc.integer({ min: -18_000_000, max: 18_000_000 }), (scaledValue) => {
        const value = scaledValue / 100_000;

        expect(parseDecimalInput(value.toFixed(5).replace('.', ','))).toBe(value);
      }),
    );
  });
});
