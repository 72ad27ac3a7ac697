import { formatMemberNo, getEffectiveMembershipStatus } from '../membershipCard';

describe('getEffectiveMembershipStatus', () => {
  it.each([
    ['active', '2027-04-16', 'active'],
    ['active', '2027-04-15', 'lapsed'],
    ['lapsed', '2027-12-31', 'lapsed'],
    ['suspended', '2027-12-31', 'suspended'],
  ] as const)('treats %s until %s as %s on 2027-04-16', (membershipStatus, validUntil, expectedStatus) => {
    expect(getEffectiveMembershipStatus({ membershipStatus, validUntil }, '2027-04-16')).toBe(expectedStatus);
  });
});

describe('formatMemberNo', () => {
  it.each([
    ['48213', '48\u00A0213'],
    ['0048213', '0\u00A0048\u00A0213'],
    ['213', '213'],
    ['A-48213', 'A-48213'],
  ])('formats %s as %s', (memberNo, expectedText) => {
    expect(formatMemberNo(memberNo)).toBe(expectedText);
  });
});
