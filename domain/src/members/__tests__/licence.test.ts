import { createTestLicence } from '@tests/support/fixtures/createTestMember';

import { isLicenceExpired, sortLicences } from '../licence';

describe('isLicenceExpired', () => {
  it.each([
    [null, false],
    ['2027-04-16', false],
    ['2027-04-15', true],
  ])('with validUntil %s returns %s on 2027-04-16', (validUntil, expectedResult) => {
    expect(isLicenceExpired(createTestLicence({ validUntil }), '2027-04-16')).toBe(expectedResult);
  });
});

describe('sortLicences', () => {
  it('puts the newest valid licence first and expired ones last', () => {
    const licences = [
      createTestLicence({ id: 'expired', issuedOn: '2024-01-01', validUntil: '2026-01-01' }),
      createTestLicence({ id: 'older', issuedOn: '2012-01-01' }),
      createTestLicence({ id: 'newer', issuedOn: '2019-01-01' }),
    ];

    expect(sortLicences(licences, '2027-04-16').map(({ id }) => id)).toEqual(['newer', 'older', 'expired']);
  });
});
