import { getClientAddress } from '../getClientAddress';

describe('getClientAddress', () => {
  it.each([
    [undefined, 'unknown'],
    ['198.51.100.7, 192.0.2.1', '192.0.2.1'],
    ['::ffff:192.0.2.1', '::ffff:192.0.2.1'],
    ['2001:db8:1:2:a:b:c:d', '2001:db8:1:2'],
    ['2001:db8::a:b:c:d', '2001:db8:0:0'],
    ['2001:db8:1:2::', '2001:db8:1:2'],
  ])('maps X-Forwarded-For %s to %s', (forwardedFor, expected) => {
    expect(getClientAddress(forwardedFor)).toBe(expected);
  });
});
