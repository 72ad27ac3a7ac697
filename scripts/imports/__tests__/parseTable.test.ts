import fc from 'fast-check';

import { parseTable } from '../csv/parseTable';

const COLUMN_NAMES = ['id', 'altitudeM'];

describe('parseTable', () => {
  it.each([
    ['commas', 'id,altitudeM\na,900'],
    ['semicolons and CRLF', 'id;altitudeM\r\na;900\r\n'],
    ['tabs and CR', 'id\taltitudeM\ra\t900'],
    ['a title row with a quote', '"Sites 2027;\nid;altitudeM\na;900'],
    ['a title row that equals a column name', 'ID\nid;altitudeM\na;900'],
    ['other spellings of the header', '"ID"; Altitude (m) \na; 900 '],
    ['empty rows', '\nid;altitudeM\n;\n\na;900\n;\n'],
  ])('reads a file with %s', (_description, text) => {
    const { columnIndexes, rows } = parseTable(text, COLUMN_NAMES);

    expect(Object.fromEntries(columnIndexes)).toEqual({ id: 0, altitudeM: 1 });
    expect(rows.map(({ cells }) => cells)).toEqual([['a', '900']]);
  });

  it('keeps the position of empty cells between tabs', () => {
    expect(parseTable('id\tnote\taltitudeM\na\t\t900', COLUMN_NAMES).rows[0]?.cells).toEqual(['a', '', '900']);
  });

  it('numbers rows as a spreadsheet does', () => {
    const { rows } = parseTable('Title\nid,altitudeM\n"a\nb",900\n\nc,800', COLUMN_NAMES);

    expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([3, 5]);
  });

  it.each([
    ['', 'The first 20 rows contain no header'],
    ['<html>Sign in</html>', 'The first 20 rows contain no header'],
    ['id,altitudeM\n', 'The file has no rows below the header in row 1'],
    ['id,ID\na,b', 'The header in row 1 has the column id twice'],
    ['id,altitudeM\na,900\n"b,800\nc,700', 'Row 3 is not valid CSV'],
    ['id,altitudeM\n"a,900\n"b",800', 'Row 2 is not valid CSV'],
  ])('refuses %j', (text, expectedMessage) => {
    expect(() => parseTable(text, COLUMN_NAMES)).toThrow(expectedMessage);
  });

  it('refuses more than 500,000 rows', () => {
    expect(() => parseTable(`id${'\na'.repeat(500_000)}`, COLUMN_NAMES)).toThrow('limit of 500000 rows');
  });

  it('returns any quoted text unchanged apart from trimming', () => {
    const cellTexts = fc.string({ unit: fc.constantFrom('a', 'ü', ' ', '"', ',', ';', '\t', '\n') });
    fc.assert(
      fc.property(cellTexts, fc.constantFrom(',', ';', '\t'), (cellText, delimiter) => {
        const text = `id${delimiter}altitudeM\na${delimiter}"${cellText.replaceAll('"', '""')}"`;

        expect(parseTable(text, COLUMN_NAMES).rows).toEqual([{ rowNumber: 2, cells: ['a', cellText.trim()] }]);
      }),
    );
  });
});
