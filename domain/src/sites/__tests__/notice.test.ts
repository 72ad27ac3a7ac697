import { createTestNotice } from '@tests/support/fixtures/createTestSite';

import { canEndNotice, endNotice, getNoticePeriod, groupNoticesByPeriod, noticeInputSchema } from '../notice';

const notice = createTestNotice({ validFrom: '2027-04-12', validTo: '2027-05-25' });

describe('noticeInputSchema', () => {
  it.each([
    ['a single day', { validTo: '2027-04-12' }, true],
    ['validTo before validFrom', { validTo: '2027-04-11' }, false],
    ['a date that does not exist', { validTo: '2027-04-31' }, false],
    ['blank text', { text: '    ' }, false],
    ['text of 1001 characters', { text: 'a'.repeat(1001) }, false],
  ])('validates %s', (_description, overrides, expectedValidity) => {
    expect(noticeInputSchema.safeParse({ ...notice, ...overrides }).success).toBe(expectedValidity);
  });
});

describe('getNoticePeriod', () => {
  it.each([
    ['2027-04-11', 'upcoming'],
    ['2027-04-12', 'active'],
    ['2027-05-25', 'active'],
    ['2027-05-26', 'past'],
  ])('on %s returns %s', (date, expectedPeriod) => {
    expect(getNoticePeriod(notice, date)).toBe(expectedPeriod);
  });
});

describe('groupNoticesByPeriod', () => {
  it('omits empty periods, and puts the notice nearest to today first', () => {
    const notices = ['2027-03-01', '2027-06-01', '2027-04-01', '2027-05-01'].map((date) =>
      createTestNotice({ id: date, validFrom: date, validTo: date }),
    );

    expect(groupNoticesByPeriod(notices, '2027-04-16')).toMatchObject([
      { period: 'upcoming', notices: [{ id: '2027-05-01' }, { id: '2027-06-01' }] },
      { period: 'past', notices: [{ id: '2027-04-01' }, { id: '2027-03-01' }] },
    ]);
  });
});

describe('canEndNotice', () => {
  it.each([
    ['2027-04-11', false],
    ['2027-04-12', false],
    ['2027-04-13', true],
    ['2027-05-25', true],
    ['2027-05-26', false],
  ])('on %s returns %s', (today, expected) => {
    expect(canEndNotice(notice, today)).toBe(expected);
  });
});

describe('endNotice', () => {
  it('sets validTo to the previous day', () => {
    expect(endNotice(notice, '2027-05-01')).toMatchObject({ validFrom: '2027-04-12', validTo: '2027-04-30' });
  });
});
