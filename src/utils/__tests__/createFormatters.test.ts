import { MINUTE_MS } from '@favonio/domain';
import { Settings } from 'luxon';

import { createTranslator } from '@/locales/createTranslator';

import { createFormatters } from '../createFormatters';

const formatters = createFormatters(createTranslator('en').t);

afterEach(() => {
  Settings.defaultZone = 'system';
});

describe('createFormatters', () => {
  it('prints 12:00 UTC in July as 14:00 on a phone set to London time', () => {
    Settings.defaultZone = 'Europe/London';

    expect(formatters.formatTime(Date.parse('2027-07-01T12:00:00Z'))).toBe('14:00');
  });

  it('adds the date to a time before today', () => {
    expect(formatters.formatPastTime(Date.parse('2027-04-15T07:40:00Z'), '2027-04-16')).toBe('09:40, 15 Apr 2027');
  });

  it.each([
    [0.5, 'just now'],
    [6.9, '6 min ago'],
    [125, '2 h 5 min ago'],
    [3 * 24 * 60, '3 days ago'],
  ])('prints an age of %p minutes as "%s"', (ageMinutes, expected) => {
    expect(formatters.formatAge(ageMinutes * MINUTE_MS)).toBe(expected);
  });

  it.each([
    ['en', 'W'],
    ['de', 'W'],
    ['fr', 'O'],
    ['it', 'O'],
  ] as const)('in %s names a wind from 270° "%s"', (language, expected) => {
    expect(createFormatters(createTranslator(language).t).formatDirection(270)).toBe(expected);
  });
});
