import type { FirebaseClients } from '../config/createFirebaseClients';
import { createAdministrationRepository } from '../models/Administration/Administration';
import { createClubRepository } from '../models/Club/Club';
import { createEmagramPointRepository } from '../models/EmagramPoint/EmagramPoint';
import { createNoticeRepository } from '../models/Notice/Notice';
import { createSiteRepository } from '../models/Site/Site';
import { createStationPairRepository } from '../models/StationPair/StationPair';
import { createMemberRepositories } from './createMemberRepositories';

export type Repositories = ReturnType<typeof createRepositories>;

export function createRepositories(firebase: FirebaseClients) {
  return {
    sites: createSiteRepository(firebase.firestore),
    notices: createNoticeRepository(firebase.firestore),
    clubs: createClubRepository(firebase.firestore),
    stationPairs: createStationPairRepository(firebase.firestore),
    emagramPoints: createEmagramPointRepository(firebase.firestore),
    administration: createAdministrationRepository(firebase),
    ...createMemberRepositories(firebase),
  };
}
