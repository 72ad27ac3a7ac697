import path from 'node:path';

import { addDays, clubSchema, getZurichDate, noticeSchema, siteInputSchema, type IsoDate } from '@favonio/domain';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';

import type { ServiceContext } from '@functions/BackendDependencies';

import { readTextFile } from '../../scripts/imports/csv/readTextFile';
import { importCsv } from '../../scripts/imports/importCsv';
import { importDefaults } from '../../scripts/imports/importDefaults';
import { siteImport } from '../../scripts/imports/kinds/siteImport';
import { readRecordingIndex } from '../recordings/readRecordingIndex';
import sampleClubs from '../sampleData/clubs.json';
import sampleNotices from '../sampleData/notices.json';
import sampleSites from '../sampleData/sites.json';
import type { StackSettings } from '../stack/StackSettings';

const SEED_AUTHOR = 'seed';
const RECORDED_SITES_CLUB_ID = 'wolkenleiter';

function createSampleSites() {
  return sampleSites.map((site) => ({
    ...siteInputSchema.parse(site),
    id: site.id,
    revision: 1,
    updatedBy: SEED_AUTHOR,
  }));
}

function createSampleNotices(today: IsoDate) {
  return sampleNotices.map((notice) =>
    noticeSchema.parse({
      ...notice,
      validFrom: addDays(today, notice.validFromDayOffset),
      validTo: addDays(today, notice.validToDayOffset),
      createdBy: SEED_AUTHOR,
    }),
  );
}

async function writeCollection(firestore: Firestore, collectionName: string, entities: { id: string }[]) {
  const batch = firestore.batch();
  for (const { id, ...fields } of entities) {
    batch.set(firestore.collection(collectionName).doc(id), { ...fields, updatedAt: FieldValue.serverTimestamp() });
  }
  await batch.commit();
}

/** The recorded sites name no club, so they all go to the club of the first test editor. */
async function importRecordedSites(firestore: Firestore, recordingsDirectory: string): Promise<void> {
  await importCsv(firestore, {
    kind: siteImport,
    csvText: readTextFile(path.join(recordingsDirectory, readRecordingIndex(recordingsDirectory).sitesFile)),
    clubId: RECORDED_SITES_CLUB_ID,
    shouldSkipInvalid: true,
    printLine: () => {},
  });
}

export async function seedPublicCollections(
  { firestore, clock }: ServiceContext,
  { dataSource }: Pick<StackSettings, 'dataSource'>,
): Promise<void> {
  await writeCollection(firestore, 'clubs', clubSchema.array().parse(sampleClubs));
  await importDefaults(firestore);
  if (dataSource.type === 'recordings') {
    await importRecordedSites(firestore, dataSource.directory);
    return;
  }
  await writeCollection(firestore, 'sites', createSampleSites());
  await writeCollection(firestore, 'notices', createSampleNotices(getZurichDate(clock.getNowMs())));
}
