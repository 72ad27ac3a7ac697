import { sum } from 'd3-array';

import type { ApiClient } from '../services/createApiClient';
import type { FileStorage, StoredFile } from '../services/FileStorage';
import { createFileName } from './createFileName';
import { logStorageFailure } from './logStorageFailure';
import { selectOverflow } from './selectOverflow';

/** Each category has its own budget, so that playing forecasts never evicts terrain or obstacles. */
const MAX_BYTES_BY_CATEGORY = { frames: 80_000_000, geodata: 60_000_000 };
const WRITES_PER_EVICTION = 100;

/** Immutable API content. `path` includes the content's version. */
export interface Download {
  category: keyof typeof MAX_BYTES_BY_CATEGORY;
  path: string;
}

/** Each `load` method reads the stored file, or downloads and stores it. */
export interface DownloadCache {
  loadBytes(download: Download): Promise<Uint8Array<ArrayBuffer>>;
  /** Downloads again when `parseText` throws for the stored file. */
  loadText<Value>(download: Download, parseText: (text: string) => Value): Promise<Value>;
  loadUri(download: Download): Promise<string>;
  getStoredBytes(): Promise<number>;
  deleteAllFiles(): Promise<void>;
}

function getDirectory(category: string): string {
  return `downloads/${category}`;
}

function getFilePath({ category, path }: Download): string {
  return `${getDirectory(category)}/${createFileName(path)}`;
}

export function createDownloadCache(api: ApiClient, fileStorage: FileStorage): DownloadCache {
  let writeCount = 0;

  async function deleteFiles(files: StoredFile[]): Promise<void> {
    await Promise.all(files.map((file) => fileStorage.deleteFile(file.path)));
  }

  async function evictFiles(): Promise<void> {
    for (const [category, maxBytes] of Object.entries(MAX_BYTES_BY_CATEGORY)) {
      const files = await fileStorage.listFiles(getDirectory(category));
      await deleteFiles(selectOverflow(files, (file) => file.modifiedAtMs, maxBytes));
    }
  }

  async function storeFile(download: Download, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
    const isEvictionDue = writeCount % WRITES_PER_EVICTION === 0;
    writeCount += 1;
    if (isEvictionDue) {
      await evictFiles();
    }
    await fileStorage.writeFile(getFilePath(download), bytes);
  }

  async function downloadFile(download: Download): Promise<Uint8Array<ArrayBuffer>> {
    const bytes = await api.fetchBytes(download.path);
    await storeFile(download, bytes).catch(logStorageFailure);
    return bytes;
  }

  async function listAllFiles(): Promise<StoredFile[]> {
    const directories = Object.keys(MAX_BYTES_BY_CATEGORY).map(getDirectory);
    return (await Promise.all(directories.map((directory) => fileStorage.listFiles(directory)))).flat();
  }

  return {
    loadBytes: async (download) => (await fileStorage.readBytes(getFilePath(download))) ?? downloadFile(download),

    async loadText(download, parseText) {
      try {
        const storedText = await fileStorage.readText(getFilePath(download));
        if (storedText !== null) {
          return parseText(storedText);
        }
      } catch (error) {
        logStorageFailure(error);
      }
      return parseText(new TextDecoder().decode(await downloadFile(download)));
    },

    async loadUri(download) {
      const storedUri = await fileStorage.getUri(getFilePath(download));
      if (storedUri !== null) {
        return storedUri;
      }
      await downloadFile(download);
      // With full storage there is no file, and the map loads the content from the backend.
      return (await fileStorage.getUri(getFilePath(download))) ?? api.getUrl(download.path);
    },

    getStoredBytes: async () => sum(await listAllFiles(), (file) => file.sizeBytes),
    deleteAllFiles: async () => deleteFiles(await listAllFiles()),
  };
}
