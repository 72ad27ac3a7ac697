import fc from 'fast-check';

import { formatMemberNo } from '../membershipCard';
import { signInAttemptSchema, signInRequestSchema } from '../signIn';

describe('signInRequestSchema', () => {
  it('accepts every member number as the card prints it', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^(\d{1,20}|[A-Z\d-]{1,20})$/), (memberNo) => {
        expect(signInRequestSchema.shape.memberNo.parse(formatMemberNo(memberNo))).toBe(memberNo);
      }),
    );
  });
});

describe('signInAttemptSchema', () => {
  it.each([
    ['00123456', '00123456'],
    [' 1234 5678\n', '12345678'],
    ['1234567', undefined],
    ['123456789', undefined],
    ['1234567a', undefined],
  ])('parses the code %j as %j', (code, expectedCode) => {
    expect(signInAttemptSchema.shape.code.safeParse(code).data).toBe(expectedCode);
  });
});
