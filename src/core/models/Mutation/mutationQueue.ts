import { mutationSchema, type Mutation } from '@favonio/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { logStorageFailure } from '@/core/cache/logStorageFailure';
import { parseStoredJson } from '@/utils/parseStoredJson';

const STORAGE_KEY_PREFIX = 'mutation:';

/** Mirrors the stored queue: one record per document, so a later change replaces an earlier one. */
export const useMutationQueue = create<{ mutations: Mutation[] }>(() => ({ mutations: [] }));

let lastOperation: Promise<unknown> = Promise.resolve();

/** Runs queue operations one at a time, so that a removal cannot delete the record of a newer mutation. */
function runExclusively(operation: (mutations: Mutation[]) => Promise<Mutation[]>): Promise<void> {
  const result = lastOperation.then(async () => {
    useMutationQueue.setState({ mutations: await operation(useMutationQueue.getState().mutations) });
  });
  lastOperation = Promise.allSettled([result]);
  return result;
}

function getStorageKey({ collectionName, documentId }: Mutation): string {
  return `${STORAGE_KEY_PREFIX}${collectionName}/${documentId}`;
}

function writeMutation(mutation: Mutation): Promise<void> {
  return AsyncStorage.setItem(getStorageKey(mutation), JSON.stringify(mutation));
}

/** Skips a corrupt record and keeps the others. */
export function restoreMutationQueue(): Promise<void> {
  return runExclusively(async () => {
    const storageKeys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(STORAGE_KEY_PREFIX));
    const records = await Promise.all(storageKeys.map((key) => AsyncStorage.getItem(key)));
    return records.flatMap((json) => parseStoredJson(json, mutationSchema) ?? []);
  });
}

/** Resolves once the mutation is on disk. Rejects, and changes nothing, if it cannot be stored. */
export function enqueueMutation(mutation: Mutation): Promise<void> {
  return runExclusively(async (mutations) => {
    await writeMutation(mutation);
    return [...mutations.filter((queued) => getStorageKey(queued) !== getStorageKey(mutation)), mutation];
  });
}

/** Does nothing if a newer mutation has replaced `mutation`. */
export function markMutationRefused(mutation: Mutation): Promise<void> {
  return runExclusively(async (mutations) => {
    if (!mutations.includes(mutation)) {
      return mutations;
    }
    const refusedMutation = { ...mutation, isRefused: true };
    await writeMutation(refusedMutation).catch(logStorageFailure);
    return mutations.map((queued) => (queued === mutation ? refusedMutation : queued));
  });
}

export function removeMutations(shouldRemove: (mutation: Mutation) => boolean): Promise<void> {
  return runExclusively(async (mutations) => {
    const storageKeys = mutations.filter(shouldRemove).map(getStorageKey);
    await Promise.all(storageKeys.map((key) => AsyncStorage.removeItem(key).catch(logStorageFailure)));
    return mutations.filter((mutation) => !shouldRemove(mutation));
  });
}
