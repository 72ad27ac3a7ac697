import { getMonthStart, listMonthWeeks } from '../calendar/calendarMonths';
import { moveRangeBound } from '../calendar/dateRange';

describe('getMonthStart', () => {
  it.each([
    ['2027-04-16', 0, '2027-04-01'],
    ['2027-01-31', 1, '2027-02-01'],
    ['2027-01-31', -1, '2026-12-01'],
  ])('of %s with monthOffset %d is %s', (date, monthOffset, expectedDate) => {
    expect(getMonthStart(date, monthOffset)).toBe(expectedDate);
  });
});

describe('listMonthWeeks', () => {
  it.each([
    ['2027-02-01', '2027-02-01', '2027-02-28'],
    ['2027-08-01', '2027-07-26', '2027-09-05'],
    ['2027-10-01', '2027-09-27', '2027-10-31'],
  ])('for %s runs from Monday %s to Sunday %s', (monthStart, expectedFirstDate, expectedLastDate) => {
    const dates = listMonthWeeks(monthStart).flat();

    expect([dates[0], dates.at(-1)]).toEqual([expectedFirstDate, expectedLastDate]);
  });
});

describe('moveRangeBound', () => {
  it.each([
    ['start', '2027-04-12', { start: '2027-04-12', end: '2027-04-20' }],
    ['start', '2027-04-25', { start: '2027-04-25', end: '2027-04-25' }],
    ['end', '2027-04-25', { start: '2027-04-10', end: '2027-04-25' }],
    ['end', '2027-04-05', { start: '2027-04-05', end: '2027-04-05' }],
  ] as const)('moves the %s to %s', (bound, date, expectedRange) => {
    expect(moveRangeBound({ start: '2027-04-10', end: '2027-04-20' }, bound, date)).toEqual(expectedRange);
  });
});
