import { restorePersistedStores } from '../cache/createPersistedStore';
import { logStorageFailure } from '../cache/logStorageFailure';
import { restoreBriefing } from '../models/Briefing/Briefing';
import { restoreMutationQueue } from '../models/Mutation/Mutation';
import type { AppServices } from '../services/AppServices';

/** Reads everything that the first screen needs from storage. Awaits no request and never rejects. */
export async function restoreStoredState(
  services: Pick<AppServices, 'clock' | 'cache' | 'fileStorage'>,
): Promise<void> {
  const restorations = [
    services.clock.restoreState(),
    services.cache.restoreEntries(),
    restorePersistedStores(),
    restoreMutationQueue(),
    restoreBriefing(services),
  ];
  await Promise.all(restorations.map((restoration) => restoration.catch(logStorageFailure)));
}
