import { getZurichDate, isNoticeActive, type Notice, type Site } from '@favonio/domain';

import { createListenerSet } from '@/utils/createListenerSet';

import type { CachedQuery, CacheEntry } from '../cache/CachedQuery';
import type { OfflineCache } from '../cache/createOfflineCache';
import { getFavouriteSiteIds } from '../models/Favourite/Favourite';
import { noticesQuery } from '../models/Notice/Notice';
import { sitesQuery } from '../models/Site/Site';
import type { AppServices } from '../services/AppServices';
import type { PushMessage, PushService } from '../services/PushService';

/** Reports each entity that enters the selection. The baseline is the stored copy, or else the first sync. */
function subscribeToAdditions<Entity extends { id: string }>(
  cache: OfflineCache,
  query: CachedQuery<Entity[]>,
  selectEntities: (entry: CacheEntry<Entity[]>) => Entity[],
  listener: (entity: Entity) => void,
): void {
  const storedEntry = cache.getEntry(query);
  let previousSelection = storedEntry && selectEntities(storedEntry);

  cache.subscribeToEntry(query, (entry) => {
    const selection = selectEntities(entry);
    const knownIds = new Set((previousSelection ?? selection).map(({ id }) => id));
    previousSelection = selection;
    selection.filter(({ id }) => !knownIds.has(id)).forEach((entity) => listener(entity));
  });
}

function selectClosedSites({ value: sites }: CacheEntry<Site[]>): Site[] {
  return sites.filter(({ status }) => status === 'closed' || status === 'retired');
}

/** Uses the date of the sync, so that a notice that began while the app was closed is not in the baseline. */
function selectActiveNotices({ value: notices, syncedAtMs }: CacheEntry<Notice[]>): Notice[] {
  const syncDate = getZurichDate(syncedAtMs);
  return notices.filter((notice) => isNoticeActive(notice, syncDate));
}

/** Derives messages from the synced sites and notices, so it delivers only while the app runs. */
export function createInAppPushService({ cache }: Pick<AppServices, 'cache'>): PushService {
  const messages = createListenerSet<PushMessage>();
  let isRegistered = false;

  function deliverIfFavourite(type: PushMessage['type'], siteId: string): void {
    const site = cache.getEntry(sitesQuery)?.value.find(({ id }) => id === siteId);
    if (site && getFavouriteSiteIds(cache).includes(siteId)) {
      messages.notifyListeners({ type, siteId, siteName: site.name });
    }
  }

  return {
    onMessage: messages.addListener,

    async register() {
      if (isRegistered) {
        return;
      }
      isRegistered = true;
      subscribeToAdditions(cache, sitesQuery, selectClosedSites, (site) => deliverIfFavourite('siteClosed', site.id));
      subscribeToAdditions(cache, noticesQuery, selectActiveNotices, (notice) =>
        deliverIfFavourite('noticeAdded', notice.siteId),
      );
    },
  };
}
