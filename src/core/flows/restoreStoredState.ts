import { restorePersistedStores } from '../cache/createPersistedStore';
import { logStorageFailure } from '../cache/logStorageFailure';
import type { AppServices } from '../services/AppServices';

/** Reads everything that the first screen needs from storage. Awaits no request and never rejects. */
export async function restoreStoredState({ clock, cache }: Pick<AppServices, 'clock' | 'cache'>): Promise<void> {
  const restorations = [clock.restoreState(), cache.restoreEntries(), restorePersistedStores()];
  await Promise.all(restorations.map((restoration) => restoration.catch(logStorageFailure)));
}
