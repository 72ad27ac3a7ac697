import type { Favourite, Feedback, SiteNote } from '@favonio/domain';

import { FakeAccountBackend } from './FakeAccountBackend';
import type { FakeNetworkService } from './FakeNetworkService';
import { FakeOwnedCollection } from './FakeOwnedCollection';

export function createFakeMemberRepositories(network: FakeNetworkService) {
  const accountBackend = new FakeAccountBackend(network);
  return {
    account: accountBackend,
    members: accountBackend,
    favourites: new FakeOwnedCollection<Favourite>(network),
    siteNotes: new FakeOwnedCollection<SiteNote>(network),
    feedback: new FakeOwnedCollection<Feedback>(network),
  };
}
