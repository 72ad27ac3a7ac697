import { addDays, clubSchema, getZurichDate, noticeSchema, siteInputSchema, type IsoDate } from '@favonio/domain';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';

import type { ServiceContext } from '@functions/BackendDependencies';

import { importDefaults } from '../../scripts/imports/importDefaults';
import sampleClubs from '../sampleData/clubs.json';
import sampleNotices from '../sampleData/notices.json';
import sampleSites from '../sampleData/sites.json';
import type { StackSettings } from '../stack/StackSettings';

const SEED_AUTHOR = 'seed';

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

export async function seedPublicCollections({ firestore, clock }: ServiceContext, _settings: StackSettings) {
  await writeCollection(firestore, 'clubs', clubSchema.array().parse(sampleClubs));
  await importDefaults(firestore);
  await writeCollection(firestore, 'sites', createSampleSites());
  await writeCollection(firestore, 'notices', createSampleNotices(getZurichDate(clock.getNowMs())));
}
