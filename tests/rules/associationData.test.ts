import { collection, deleteDoc, doc, getDocs, serverTimestamp, setDoc, Timestamp } from 'firebase/firestore';

import { createTestClub } from '@tests/support/fixtures/createTestSite';
import { createTestStationPair } from '@tests/support/fixtures/createTestStation';

import { getAccessResult } from './support/getAccessResult';
import { setUpRulesTest, type Actor } from './support/setUpRulesTest';
import { createClientFields, storeSyncedEntity } from './support/syncedDocuments';

const { getClient, adminFirestore } = setUpRulesTest();

const VALID_ENTITIES = {
  clubs: createTestClub(),
  stationPairs: createTestStationPair({ northStationId: 'north', southStationId: 'south' }),
  emagramPoints: { id: 'thun', name: 'Thun', lat: 46.745, lon: 7.615 },
};

function writeEntity(actor: Actor, collectionName: keyof typeof VALID_ENTITIES, overrides: object = {}) {
  const entity = VALID_ENTITIES[collectionName];
  const fields = { ...createClientFields(entity), ...overrides };
  return getAccessResult(setDoc(doc(getClient(actor), collectionName, entity.id), fields));
}

describe.each(['clubs', 'stationPairs', 'emagramPoints'] as const)('access to %s', (collectionName) => {
  const entity = VALID_ENTITIES[collectionName];

  it('lets a guest list them', async () => {
    expect(await getAccessResult(getDocs(collection(getClient('guest'), collectionName)))).toBe('allowed');
  });

  it.each([
    ['guest', 'denied'],
    ['editor', 'denied'],
    ['admin', 'allowed'],
  ] as const)('creation by %s is %s', async (actor, expectedResult) => {
    expect(await writeEntity(actor, collectionName)).toBe(expectedResult);
  });

  it.each([
    ['editor', 'denied'],
    ['admin', 'allowed'],
  ] as const)('an update by %s is %s', async (actor, expectedResult) => {
    await storeSyncedEntity(adminFirestore, collectionName, entity);

    expect(await writeEntity(actor, collectionName)).toBe(expectedResult);
  });

  it('denies the removal of a document', async () => {
    expect(await getAccessResult(deleteDoc(doc(getClient('admin'), collectionName, entity.id)))).toBe('denied');
  });
});

describe('fields written by an admin', () => {
  it.each([
    ['clubs', 'denied'],
    ['stationPairs', 'allowed'],
    ['emagramPoints', 'allowed'],
  ] as const)('deletedAt in %s is %s', async (collectionName, expectedResult) => {
    expect(await writeEntity('admin', collectionName, { deletedAt: serverTimestamp() })).toBe(expectedResult);
  });

  it('an https address of a club is allowed', async () => {
    expect(await writeEntity('admin', 'clubs', { websiteUrl: 'https://club.example' })).toBe('allowed');
  });

  it.each([
    ['clubs', 'a name of 2 characters', { name: 'GC' }],
    ['clubs', 'a region of 81 characters', { region: 'a'.repeat(81) }],
    ['clubs', 'a contact note of 1001 characters', { contactNote: 'a'.repeat(1001) }],
    ['clubs', 'an http address', { websiteUrl: 'http://club.example' }],
    ['clubs', 'a client time as updatedAt', { updatedAt: Timestamp.fromMillis(0) }],
    ['stationPairs', 'the same station twice', { southStationId: 'north' }],
    ['stationPairs', 'an empty label', { label: '' }],
    ['stationPairs', 'a threshold of 0', { thresholdsHpa: { possible: 0, likely: 8 } }],
    ['stationPairs', 'equal thresholds', { thresholdsHpa: { possible: 4, likely: 4 } }],
    ['stationPairs', 'a threshold above 30', { thresholdsHpa: { possible: 4, likely: 30.1 } }],
    ['stationPairs', 'an unknown type', { pairType: 'mistral' }],
    ['stationPairs', 'a negative sortIndex', { sortIndex: -1 }],
    ['emagramPoints', 'a name of 1 character', { name: 'T' }],
    ['emagramPoints', 'a longitude of 181°', { lon: 181 }],
    ['emagramPoints', 'an additional field', { altitudeM: 560 }],
  ] as const)('in %s, %s is denied', async (collectionName, _description, overrides) => {
    expect(await writeEntity('admin', collectionName, overrides)).toBe('denied');
  });
});
