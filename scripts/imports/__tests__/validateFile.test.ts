import fc from 'fast-check';

import { memberImport } from '../kinds/memberImport';
import { siteImport } from '../kinds/siteImport';
import { validateFile } from '../validateFile';

const SITE_HEADER = 'id,clubId,name,type,lat,lon,altitudeM,orientations';
const MEMBER_HEADER = 'id,memberNo,firstName,lastName,birthDate,membershipStatus,validUntil,email,roles';

describe('validateFile', () => {
  it('reads a Swiss spreadsheet like a clean file', () => {
    const cleanText = `${SITE_HEADER}\nniesen,club-a,Niesen,takeoff,46.644,7.649,2290,S SW`;
    const swissText = `Fluggebiete;;\r\n${SITE_HEADER.toUpperCase().replaceAll(',', ';')}\r\n;;\r\nniesen;club-a;Niesen;TAKEOFF;46,644;7,649;2'290;s, sw\r\n`;

    const [swissRow] = validateFile(siteImport, swissText).validRows;

    expect(swissRow?.fields).toMatchObject({
      type: 'takeoff',
      lat: 46.644,
      altitudeM: 2290,
      orientations: ['S', 'SW'],
    });
    expect(swissRow?.fields).toEqual(validateFile(siteImport, cleanText).validRows[0]?.fields);
  });

  it.each([
    ['a/b,club-a,Niesen,takeoff,46.6,7.6,2290,S', 'id', 'received "a/b"'],
    ['a,club-a,Ni,takeoff,46.6,7.6,2290,S', 'name', '>=3 characters'],
    ['a,club-a,Niesen,takeoff,,7.6,2290,S', 'lat', 'A value is required'],
    ['a,club-a,Niesen,takeoff,1165000,7.6,2290,S', 'lat', '<=90'],
    ['a,club-a,Niesen,takeoff,46.6,7.6,4801,S', 'altitudeM', '<=4800'],
    ['a,club-a,Niesen,takeoff,46.6,7.6,2290,', 'orientations', 'must not be empty when type is takeoff'],
    ['a,club-a,Niesen,takeoff,46.6,7.6,2290,S,SW', '9', 'The header has only 8 columns'],
  ])('refuses the site %s', (line, columnName, expectedCause) => {
    expect(validateFile(siteImport, `${SITE_HEADER}\n${line}`).invalidRows).toMatchObject([
      { rowNumber: 2, errors: [{ columnName, cause: expect.stringContaining(expectedCause) }] },
    ]);
  });

  it.each([
    ['m2,2,Eva,Roth,30.02.1990,active,31.12.2027,,', 'birthDate'],
    ['m2,2,Eva,Roth,1.2.1990,active,31.12.2027,eva.example.org,', 'email'],
    ['m2,2,Eva,Roth,1.2.1990,active,31.12.2027,,owner', 'roles'],
    ['m2,2,Eva,Roth,1.2.1990,active,31.12.2027,,editor', 'editorClubIds'],
    ['m2,1,Eva,Roth,1.2.1990,active,31.12.2027,,', 'memberNo'],
    ['M1,2,Eva,Roth,1.2.1990,active,31.12.2027,,', 'id'],
  ])('refuses only the second member in %s', (line, columnName) => {
    const text = `${MEMBER_HEADER}\nm1,1,Urs,Keller,1.2.1980,active,31.12.2027,,\n${line}`;

    expect(validateFile(memberImport, text).invalidRows).toMatchObject([{ rowNumber: 3, errors: [{ columnName }] }]);
  });

  it('names the missing columns and suggests --club', () => {
    expect(() => validateFile(siteImport, 'id,name,type,lat,lon\na,Lehn,landing,46.6,7.8')).toThrow(
      'The header lacks the required columns: clubId, altitudeM. --club <id> supplies clubId for all rows.',
    );
  });

  it('applies the clubId option only to rows without a club', () => {
    const text = `${SITE_HEADER}\na,,Lehn,landing,46.6,7.8,562,\nb,club-b,Grund,landing,46.6,8,950,`;

    const { validRows } = validateFile(siteImport, text, { clubId: 'club-a' });

    expect(validRows.map(({ fields }) => fields.clubId)).toEqual(['club-a', 'club-b']);
  });

  it('accepts a row with one arbitrary cell only if the result satisfies the schema', () => {
    fc.assert(
      fc.property(fc.nat(7), fc.string({ unit: 'binary-ascii' }), (cellIndex, text) => {
        const cells = ['a', 'club-a', 'Niesen', 'takeoff', '46.6', '7.6', '2290', 'S'];
        cells[cellIndex] = `"${text.replaceAll('"', '""')}"`;

        const { validRows, invalidRows } = validateFile(siteImport, `${SITE_HEADER}\n${cells.join(',')}`);

        expect(validRows.length + invalidRows.length).toBe(1);
        expect(validRows.every(({ fields }) => siteImport.schema.safeParse(fields).success)).toBe(true);
      }),
    );
  });
});
