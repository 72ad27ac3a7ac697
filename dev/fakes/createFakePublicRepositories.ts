import type { Club, EmagramPoint, Notice, Site, StationPair } from '@favonio/domain';

import { SiteConflictError } from '@/core/models/Site/Site';

import { FakeAdministrationRepository } from './FakeAdministrationRepository';
import type { FakeNetworkService } from './FakeNetworkService';
import { FakeWritableCollection } from './FakeWritableCollection';

class FakeSiteRepository extends FakeWritableCollection<Site> {
  override async saveDocument(site: Site): Promise<void> {
    const currentSite = this.entitiesById.get(site.id);
    if (currentSite && currentSite.revision >= site.revision) {
      throw new SiteConflictError(currentSite);
    }
    await super.saveDocument(site);
  }
}

class FakeStationPairRepository extends FakeWritableCollection<StationPair> {
  async updateSortIndexes(pairs: StationPair[]): Promise<void> {
    this.network.throwIfOffline();
    this.putEntities(...pairs);
  }
}

export function createFakePublicRepositories(network: FakeNetworkService) {
  const clubs = new FakeWritableCollection<Club>(network);
  return {
    clubs,
    sites: new FakeSiteRepository(network),
    notices: new FakeWritableCollection<Notice>(network),
    stationPairs: new FakeStationPairRepository(network),
    emagramPoints: new FakeWritableCollection<EmagramPoint>(network),
    administration: new FakeAdministrationRepository(network, clubs),
  };
}
