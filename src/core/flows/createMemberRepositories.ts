import type { FirebaseClients } from '../config/createFirebaseClients';
import { createFavouriteRepository } from '../models/Favourite/Favourite';
import { createFeedbackRepository } from '../models/Feedback/Feedback';
import { createAccountRepository, createMemberRepository } from '../models/Member/Member';
import { createSiteNoteRepository } from '../models/SiteNote/SiteNote';

export function createMemberRepositories(firebase: FirebaseClients) {
  return {
    account: createAccountRepository(firebase),
    members: createMemberRepository(firebase),
    favourites: createFavouriteRepository(firebase.firestore),
    siteNotes: createSiteNoteRepository(firebase.firestore),
    feedback: createFeedbackRepository(firebase.firestore),
  };
}
