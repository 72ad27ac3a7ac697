import { truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory } from '@tests/support/createTemporaryDirectory';

import { readTextFile } from '../csv/readTextFile';
import { executeImportCommand } from '../executeImportCommand';

const inputFile = path.join(createTemporaryDirectory(), 'input.csv');
const WINDOWS_1252_BYTES = Buffer.from('Ch\xE2teau-d\x92\x8Cx', 'latin1');

async function executeDryRun(...commandArguments: string[]) {
  const lines: string[] = [];
  const isSuccessful = await executeImportCommand([...commandArguments, '--dry-run'], {
    printLine: (line) => lines.push(line),
    connectToFirestore() {
      throw new Error('A dry run must not connect to Firestore');
    },
  });
  return { isSuccessful, lines };
}

describe('executeImportCommand', () => {
  it.each([
    ['clubs', '2 valid, 0 invalid'],
    ['sites', '3 valid, 0 invalid'],
    ['members', '3 valid, 0 invalid'],
    ['licences', '3 valid, 0 invalid'],
  ])('accepts the example file of %s', async (kindName, expectedLine) => {
    const result = await executeDryRun(kindName, path.join(__dirname, `../examples/${kindName}.csv`));

    expect(result).toEqual({ isSuccessful: true, lines: [expectedLine] });
  });

  it('lists unknown columns and the row, column and cause of each error', async () => {
    writeFileSync(inputFile, 'id,name,president\na,Aufwind,Eva\nb,,Urs');

    expect(await executeDryRun('clubs', inputFile)).toEqual({
      isSuccessful: false,
      lines: [
        'Ignored unknown columns: president',
        'Row 3, column name: A value is required (the cell is empty)',
        '1 valid, 1 invalid',
      ],
    });
  });

  it('accepts a site outside the country with a warning', async () => {
    writeFileSync(inputFile, 'id,name,type,lat,lon,altitudeM\na,Lehn,landing,7.8,46.6,562');

    expect((await executeDryRun('sites', inputFile, '--club', 'club-a')).lines).toEqual([
      'Warning for row 2: lat 7.8, lon 46.6 lies outside Switzerland and its border areas',
      '1 valid, 0 invalid',
    ]);
  });

  it.each([
    [['sites'], 'Usage:'],
    [['sites', 'a.csv', 'b.csv'], 'Usage:'],
    [['sites', 'a.csv', '--dryrun'], "Unknown option '--dryrun'"],
    [['sites', 'absent.csv'], 'absent.csv does not exist'],
    [['sites', 'a.csv', '--club', 'a/b'], '--club takes a club id'],
    [['members', 'a.csv', '--club', 'club-a'], 'applies only to import:sites'],
  ])('refuses the arguments %j', async (commandArguments, expectedMessage) => {
    await expect(executeDryRun(...commandArguments)).rejects.toThrow(expectedMessage);
  });
});

describe('readTextFile', () => {
  it('removes a byte-order mark', () => {
    writeFileSync(inputFile, '\uFEFFid');

    expect(readTextFile(inputFile)).toBe('id');
  });

  it('suggests windows-1252 for bytes that are not UTF-8', () => {
    writeFileSync(inputFile, WINDOWS_1252_BYTES);

    expect(() => readTextFile(inputFile)).toThrow('--encoding windows-1252');
  });

  it('decodes the characters that windows-1252 adds to Latin-1', () => {
    writeFileSync(inputFile, WINDOWS_1252_BYTES);

    expect(readTextFile(inputFile, 'windows-1252')).toBe('Château-d’Œx');
  });

  it('refuses a file over 50 MB', () => {
    writeFileSync(inputFile, '');
    truncateSync(inputFile, 50_000_001);

    expect(() => readTextFile(inputFile)).toThrow('the limit is 50 MB');
  });
});
