import { ORIENTATIONS, SITE_TYPES } from '@favonio/domain';
import fc from 'fast-check';

import {
  createEnumListParser,
  createEnumParser,
  parseDate,
  parseDigitString,
  parseInteger,
  parseMultilineText,
  parseNumber,
  parseText,
} from '../csv/cellParsers';

const PARSERS = {
  number: parseNumber,
  integer: parseInteger,
  date: parseDate,
  digits: parseDigitString,
  text: parseText,
  multilineText: parseMultilineText,
  type: createEnumParser(SITE_TYPES),
  orientations: createEnumListParser(ORIENTATIONS),
};

describe('cell parsers', () => {
  it.each<[keyof typeof PARSERS, string, unknown]>([
    ['number', '46.71', 46.71],
    ['number', '46,712', 46.712],
    ['number', '−7,5', -7.5],
    ['number', '4.671E+01', 46.71],
    ['integer', "1'566", 1566],
    ['integer', '1’566.00', 1566],
    ['integer', '1\u202F566', 1566],
    ['date', '2027-12-31', '2027-12-31'],
    ['date', '2027/12/31', '2027-12-31'],
    ['date', '31.12.2027', '2027-12-31'],
    ['date', '1.2.2027 00:00', '2027-02-01'],
    ['digits', '00417', '00417'],
    ['digits', "048'213", '048213'],
    ['text', 'Ho\u0308hi\u00A0Wispile\nNord', 'Höhi Wispile Nord'],
    ['multilineText', 'First\r\nSecond', 'First\nSecond'],
    ['type', 'Take-Off', 'takeoff'],
    ['orientations', 'sw, N/n;E', ['N', 'E', 'SW']],
  ])('parses the %s cell %j as %j', (parserName, text, expectedValue) => {
    expect(PARSERS[parserName](text)).toEqual(expectedValue);
  });

  it.each<[keyof typeof PARSERS, string, string]>([
    ['number', '0x10', 'Expected a number'],
    ['number', '46 71', 'Expected a number'],
    ['number', '#DIV/0!', 'Expected a number'],
    ['integer', '1.566', 'Expected a whole number'],
    ['integer', '2,000', 'Expected a whole number'],
    ['date', '01/02/2027', 'Expected a date'],
    ['date', '31.12.27', 'Expected a date'],
    ['text', 'Niesen\u0000', 'Expected text without control characters'],
    ['type', 'launch', 'Expected one of takeoff, landing'],
    ['orientations', 'SO', 'Expected a list of N, NE'],
    ['orientations', 'S-W', 'Expected a list of N, NE'],
  ])('refuses the %s cell %j', (parserName, text, expectedMessage) => {
    expect(() => PARSERS[parserName](text)).toThrow(expectedMessage);
  });

  it('reads every integer that a Swiss locale formats', () => {
    fc.assert(
      fc.property(fc.nat(), fc.constantFrom('de-CH', 'fr-CH', 'it-CH'), (value, locale) => {
        expect(parseInteger(value.toLocaleString(locale))).toBe(value);
      }),
    );
  });

  it('reads every date that a Swiss locale formats', () => {
    const dates = fc.date({ min: new Date('1900-01-01'), max: new Date('2100-01-01'), noInvalidDate: true });
    fc.assert(
      fc.property(dates, fc.constantFrom('de-CH', 'fr-CH'), (date, locale) => {
        expect(parseDate(date.toLocaleDateString(locale, { timeZone: 'UTC' }))).toBe(date.toISOString().slice(0, 10));
      }),
    );
  });
});
