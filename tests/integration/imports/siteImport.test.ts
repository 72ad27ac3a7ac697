import { range } from 'd3-array';
import { Timestamp } from 'firebase-admin/firestore';

import { importDefaults } from '../../../scripts/imports/importDefaults';
import { clubImport } from '../../../scripts/imports/kinds/clubImport';
import { siteImport } from '../../../scripts/imports/kinds/siteImport';
import { createImportContext } from './createImportContext';

const HEADER = 'id,clubId,name,type,lat,lon,altitudeM,orientations,landingSiteIds';
const TAKEOFF = 'niesen,club-a,Niesen,takeoff,46.644,7.649,2290,S SW,lehn';
const LANDING = 'lehn,club-a,Lehn,landing,46.681,7.824,562,,';

async function createContextWithSites() {
  const context = await createImportContext();
  await context.runImport(siteImport, [HEADER, TAKEOFF, LANDING]);
  return context;
}

describe('the site import', () => {
  it('writes exactly the fields that the security rules require', async () => {
    const { readDocument } = await createContextWithSites();

    expect(await readDocument('sites/niesen')).toEqual({
      clubId: 'club-a',
      name: 'Niesen',
      type: 'takeoff',
      lat: 46.644,
      lon: 7.649,
      altitudeM: 2290,
      orientations: ['S', 'SW'],
      description: '',
      restrictions: '',
      status: 'open',
      landingSiteIds: ['lehn'],
      revision: 1,
      updatedAt: expect.any(Timestamp),
      updatedBy: 'import',
    });
  });

  it('writes nothing if one row is invalid', async () => {
    const { runImport, readDocument } = await createImportContext();

    const { isSuccessful } = await runImport(siteImport, [HEADER, LANDING, TAKEOFF.replace('2290', '12')]);

    expect(isSuccessful).toBe(false);
    expect(await readDocument('sites/lehn')).toBeUndefined();
  });

  it('writes the valid rows with --skip-invalid', async () => {
    const { runImport, firestore } = await createImportContext();

    await runImport(siteImport, [HEADER, LANDING, TAKEOFF.replace('2290', '12')], { shouldSkipInvalid: true });

    expect((await firestore.collection('sites').get()).docs.map(({ id }) => id)).toEqual(['lehn']);
  });

  it('refuses an unknown club, and a link to the landing that it invalidates', async () => {
    const { runImport } = await createImportContext();

    const { lines } = await runImport(siteImport, [HEADER, TAKEOFF, LANDING.replace('club-a', 'club-x')]);

    expect(lines.slice(0, 3)).toEqual([
      'Row 2, column landingSiteIds: No landing has the id "lehn"',
      'Row 3, column clubId: No club has the id "club-x"',
      '0 valid, 2 invalid',
    ]);
  });

  it('skips and lists existing sites, whatever the letter case of their ids', async () => {
    const { runImport } = await createContextWithSites();

    const { lines } = await runImport(siteImport, [
      HEADER,
      TAKEOFF.replace('2290', '2300'),
      LANDING.replace('lehn', 'LEHN'),
    ]);

    expect(lines.slice(1)).toEqual([
      'Skipped because they exist (--update changes them): niesen, lehn',
      '0 created, 0 updated, 0 unchanged, 2 skipped',
    ]);
  });

  it('changes only the supplied columns with --update, and never the status', async () => {
    const { firestore, runImport, readDocument } = await createContextWithSites();
    await firestore.doc('sites/niesen').update({ status: 'closed', description: 'Edited in the app', revision: 2 });

    await runImport(siteImport, ['id,type,altitudeM,status', 'niesen,takeoff,2300,open'], {
      shouldUpdate: true,
      clubId: 'club-b',
    });

    expect(await readDocument('sites/niesen')).toMatchObject({
      altitudeM: 2300,
      status: 'closed',
      description: 'Edited in the app',
      clubId: 'club-a',
      revision: 3,
    });
  });

  it('leaves the revision alone when --update changes nothing', async () => {
    const { runImport, readDocument } = await createContextWithSites();

    await runImport(siteImport, [HEADER, TAKEOFF], { shouldUpdate: true });

    expect(await readDocument('sites/niesen')).toMatchObject({ revision: 1 });
  });

  it.each([
    ['would break a site rule', 'lehn,takeoff', 'Row 2, column orientations'],
    ['would create an incomplete site', 'grund,landing', 'Row 2, column name'],
  ])('refuses an update that %s', async (_description, line, expectedText) => {
    const { runImport } = await createContextWithSites();

    const { lines } = await runImport(siteImport, ['id,type', line], { shouldUpdate: true });

    expect(lines).toContainEqual(expect.stringContaining(expectedText));
  });

  it('prints the progress after each batch', async () => {
    const { runImport } = await createImportContext();

    const { lines } = await runImport(siteImport, [HEADER, ...range(260).map((index) => `${index}${LANDING}`)]);

    expect(lines.slice(1, 3)).toEqual(['Wrote 250 of 260 rows', 'Wrote 260 of 260 rows']);
  });
});

describe('the club import', () => {
  it('writes the defaults of absent columns and a server timestamp', async () => {
    const { readDocument } = await createImportContext();

    expect(await readDocument('clubs/club-a')).toEqual({
      name: 'Club A',
      region: '',
      contactNote: '',
      websiteUrl: null,
      updatedAt: expect.any(Timestamp),
    });
  });

  it('does not make a deleted club available again', async () => {
    const { firestore, runImport } = await createImportContext();
    await firestore.doc('clubs/club-a').update({ deletedAt: Timestamp.now() });
    await runImport(clubImport, ['id,name', 'club-a,Renamed'], { shouldUpdate: true });

    const { lines } = await runImport(siteImport, [HEADER, LANDING]);

    expect(lines[0]).toBe('Row 2, column clubId: No club has the id "club-a"');
  });
});

describe('importDefaults', () => {
  it('creates the main station pair and the emagram points', async () => {
    const { firestore, readDocument } = await createImportContext();

    await importDefaults(firestore);

    expect(await readDocument('stationPairs/zurich-lugano')).toMatchObject({
      northStationId: 'meteoswiss-KLO',
      sortIndex: 0,
    });
    expect(await readDocument('emagramPoints/payerne')).toEqual({
      name: 'Payerne',
      lat: 46.812,
      lon: 6.943,
      updatedAt: expect.any(Timestamp),
    });
  });

  it('keeps the changes of an administrator', async () => {
    const { firestore, readDocument } = await createImportContext();
    await importDefaults(firestore);
    await firestore.doc('stationPairs/zurich-lugano').update({ sortIndex: 9 });

    expect(await importDefaults(firestore)).toBe(0);
    expect(await readDocument('stationPairs/zurich-lugano')).toMatchObject({ sortIndex: 9 });
  });
});
