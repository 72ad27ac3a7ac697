import { sum } from 'd3-array';

import type { ApiClient } from '../services/createApiClient';
import type { FileStorage, StoredFile } from '../services/FileStorage';
import { createFileName } from './createFileName';
import { logStorageFailure } from './logStorageFailure';
import { selectOverflow } from './selectOverflow';

/** Each category has its own budget, so that playing forecasts never evicts terrain or obstacles. */
const MAX_BYTES_BY_CATEGORY = { frames: 80_000_000, geodata: 60_000_000 };
const WRITES_PER_EVICTION = 100;
const PINNED_DIRECTORY = 'downloads/pinned';

type Bytes = Uint8Array<ArrayBuffer>;

/** Immutable API content. `path` includes the content's version. */
export interface Download {
  category: keyof typeof MAX_BYTES_BY_CATEGORY;
  path: string;
}

/** Each `load` method reads the stored file. It downloads the file if that is missing, or if parsing it throws. */
export interface DownloadCache {
  loadBytes<Value>(download: Download, parseBytes: (bytes: Bytes) => Value): Promise<Value>;
  loadText<Value>(download: Download, parseText: (text: string) => Value): Promise<Value>;
  loadUri(download: Download): Promise<string>;
  hasFile(download: Download): Promise<boolean>;
  /** Stores a file exempt from eviction, and resolves with its size in bytes. Rejects if storage is full. */
  pinFile(download: Download): Promise<number>;
  unpinFilesExcept(retainedDownloads: Download[]): Promise<void>;
  /** The size of the files that are not pinned. */
  getStoredBytes(): Promise<number>;
  deleteUnpinnedFiles(): Promise<void>;
}

function getDirectory(category: string): string {
  return `downloads/${category}`;
}

function getFilePath({ category, path }: Download): string {
  return `${getDirectory(category)}/${createFileName(path)}`;
}

function getPinnedFilePath({ path }: Download): string {
  return `${PINNED_DIRECTORY}/${createFileName(path)}`;
}

/** Resolves with null for a file that is missing, unreadable or corrupt. */
async function parseStoredFile<Content, Value>(
  download: Download,
  readFile: (path: string) => Promise<Content | null>,
  parseContent: (content: Content) => Value,
): Promise<Value | null> {
  for (const path of [getFilePath(download), getPinnedFilePath(download)]) {
    try {
      const content = await readFile(path);
      if (content !== null) {
        return parseContent(content);
      }
    } catch (error) {
      logStorageFailure(error);
    }
  }
  return null;
}

export function createDownloadCache(api: ApiClient, fileStorage: FileStorage): DownloadCache {
  const readBytes = (path: string) => fileStorage.readBytes(path);
  const readText = (path: string) => fileStorage.readText(path);
  const findUri = (download: Download) => parseStoredFile(download, (path) => fileStorage.getUri(path), String);
  let writeCount = 0;

  async function deleteFiles(files: StoredFile[]): Promise<void> {
    await Promise.all(files.map((file) => fileStorage.deleteFile(file.path)));
  }

  async function listUnpinnedFiles(): Promise<StoredFile[]> {
    const directories = Object.keys(MAX_BYTES_BY_CATEGORY).map(getDirectory);
    return (await Promise.all(directories.map((directory) => fileStorage.listFiles(directory)))).flat();
  }

  async function evictFiles(): Promise<void> {
    for (const [category, maxBytes] of Object.entries(MAX_BYTES_BY_CATEGORY)) {
      const files = await fileStorage.listFiles(getDirectory(category));
      await deleteFiles(selectOverflow(files, (file) => file.modifiedAtMs, maxBytes));
    }
  }

  async function storeFile(download: Download, bytes: Bytes): Promise<void> {
    const isEvictionDue = writeCount % WRITES_PER_EVICTION === 0;
    writeCount += 1;
    if (isEvictionDue) {
      await evictFiles();
    }
    await fileStorage.writeFile(getFilePath(download), bytes);
  }

  async function downloadFile(download: Download): Promise<Bytes> {
    const bytes = await api.fetchBytes(download.path);
    await storeFile(download, bytes).catch(logStorageFailure);
    return bytes;
  }

  return {
    async loadBytes(download, parseBytes) {
      return (await parseStoredFile(download, readBytes, parseBytes)) ?? parseBytes(await downloadFile(download));
    },

    async loadText(download, parseText) {
      const storedValue = await parseStoredFile(download, readText, parseText);
      return storedValue ?? parseText(new TextDecoder().decode(await downloadFile(download)));
    },

    async loadUri(download) {
      const storedUri = await findUri(download);
      if (storedUri !== null) {
        return storedUri;
      }
      await downloadFile(download);
      // With full storage there is no file, and the map loads the content from the backend.
      return (await findUri(download)) ?? api.getUrl(download.path);
    },

    hasFile: async (download) => (await findUri(download)) !== null,

    async pinFile(download) {
      const pinnedBytes = await readBytes(getPinnedFilePath(download));
      if (pinnedBytes) {
        return pinnedBytes.length;
      }
      const bytes = (await readBytes(getFilePath(download))) ?? (await api.fetchBytes(download.path));
      await fileStorage.writeFile(getPinnedFilePath(download), bytes);
      return bytes.length;
    },

    async unpinFilesExcept(retainedDownloads) {
      const retainedPaths = new Set(retainedDownloads.map(getPinnedFilePath));
      const pinnedFiles = await fileStorage.listFiles(PINNED_DIRECTORY);
      await deleteFiles(pinnedFiles.filter((file) => !retainedPaths.has(file.path)));
    },

    getStoredBytes: async () => sum(await listUnpinnedFiles(), (file) => file.sizeBytes),
    deleteUnpinnedFiles: async () => deleteFiles(await listUnpinnedFiles()),
  };
}
