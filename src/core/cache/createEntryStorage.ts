import { epochMsSchema } from '@favonio/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { parseStoredJson } from '@/utils/parseStoredJson';

import type { FileStorage } from '../services/FileStorage';
import { STORED_RETENTIONS, type CacheEntry, type CacheKey } from './CachedQuery';
import { createFileName } from './createFileName';
import { logStorageFailure } from './logStorageFailure';

/** A change to the record, or to the shape of any cached value, needs a new version and a migration here. */
const FORMAT_VERSION = 1;
const STORAGE_KEY_PREFIX = 'query:';

/** Android fails to read an AsyncStorage value over about 2 MB, so a longer record goes to a file. */
const MAX_INLINE_LENGTH = 600_000;
const FILE_MARKER = 'file';

export interface KeyedEntry {
  key: CacheKey;
  entry: CacheEntry<unknown>;
}

export const keyedEntrySchema: z.ZodType<KeyedEntry> = z.object({
  key: z.array(z.union([z.string(), z.number()])),
  entry: z.object({
    value: z.unknown().refine((value) => value !== undefined),
    syncToken: z.string().optional(),
    retention: z.enum(STORED_RETENTIONS),
    syncedAtMs: epochMsSchema,
  }),
});

const recordSchema = keyedEntrySchema.and(z.object({ formatVersion: z.literal(FORMAT_VERSION) }));

export interface StoredEntry extends KeyedEntry {
  sizeBytes: number;
}

function getStorageKey(key: CacheKey): string {
  return STORAGE_KEY_PREFIX + key.join('/');
}

function getFilePath(storageKey: string): string {
  return `queries/${createFileName(storageKey)}.json`;
}

/** Keeps one AsyncStorage record per query. */
export function createEntryStorage(fileStorage: FileStorage) {
  async function readEntry(storageKey: string): Promise<StoredEntry | null> {
    const storedValue = await AsyncStorage.getItem(storageKey);
    const json = storedValue === FILE_MARKER ? await fileStorage.readText(getFilePath(storageKey)) : storedValue;
    const record = parseStoredJson(json, recordSchema);
    return record && json ? { key: record.key, entry: record.entry, sizeBytes: json.length } : null;
  }

  return {
    /** Skips each record that is unreadable or corrupt. */
    async readEntries(): Promise<StoredEntry[]> {
      const storageKeys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(STORAGE_KEY_PREFIX));
      const entries = await Promise.all(storageKeys.map((key) => readEntry(key).catch(logStorageFailure)));
      return entries.flatMap((entry) => entry ?? []);
    },

    async writeEntry(key: CacheKey, entry: CacheEntry<unknown>): Promise<StoredEntry> {
      const storageKey = getStorageKey(key);
      const json = JSON.stringify({ formatVersion: FORMAT_VERSION, key, entry });
      if (json.length > MAX_INLINE_LENGTH) {
        await fileStorage.writeFile(getFilePath(storageKey), json);
        await AsyncStorage.setItem(storageKey, FILE_MARKER);
      } else {
        await AsyncStorage.setItem(storageKey, json);
        await fileStorage.deleteFile(getFilePath(storageKey));
      }
      return { key, entry, sizeBytes: json.length };
    },

    async deleteEntry(key: CacheKey): Promise<void> {
      await AsyncStorage.removeItem(getStorageKey(key));
      await fileStorage.deleteFile(getFilePath(getStorageKey(key)));
    },
  };
}
