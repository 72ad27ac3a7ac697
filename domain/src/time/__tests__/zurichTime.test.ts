import { addDays, getZurichDate, getZurichTimeMs } from '../zurichTime';

describe('getZurichDate', () => {
  it.each([
    ['2027-01-09T22:59:00Z', '2027-01-09'],
    ['2027-01-09T23:00:00Z', '2027-01-10'],
    ['2027-07-09T22:00:00Z', '2027-07-10'],
  ])('maps %s to %s', (isoTime, expected) => {
    expect(getZurichDate(Date.parse(isoTime))).toBe(expected);
  });
});

describe('getZurichTimeMs', () => {
  it('applies the winter offset after the October clock change', () => {
    expect(getZurichTimeMs('2026-10-25', 14)).toBe(Date.parse('2026-10-25T13:00:00Z'));
  });
});

describe('addDays', () => {
  it('crosses the end of a year', () => {
    expect(addDays('2026-12-31', 1)).toBe('2027-01-01');
  });

  it('throws for a date that does not exist', () => {
    expect(() => addDays('2027-02-30', 1)).toThrow(RangeError);
  });
});
