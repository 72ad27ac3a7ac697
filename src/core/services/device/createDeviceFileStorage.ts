import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage } from '../FileStorage';

/** Uses the document directory, because the system may purge the cache directory while the pilot has no signal. */
export function createDeviceFileStorage(): FileStorage {
  function findFile(path: string): File | null {
    const file = new File(Paths.document, path);
    return file.exists ? file : null;
  }

  return {
    async writeFile(path, content) {
      const temporaryFile = new File(Paths.cache, `${randomUUID()}.partial`);
      const targetFile = new File(Paths.document, path);
      temporaryFile.create();
      try {
        temporaryFile.write(content);
        targetFile.parentDirectory.create({ intermediates: true, idempotent: true });
        await temporaryFile.move(targetFile, { overwrite: true });
      } catch (error) {
        temporaryFile.delete();
        throw error;
      }
    },

    readText: async (path) => findFile(path)?.text() ?? null,
    readBytes: async (path) => findFile(path)?.bytes() ?? null,
    getUri: async (path) => findFile(path)?.uri ?? null,
    deleteFile: async (path) => findFile(path)?.delete(),

    async listFiles(directoryPath) {
      const directory = new Directory(Paths.document, directoryPath);
      const entries = directory.exists ? directory.list() : [];
      return entries
        .filter((entry) => entry instanceof File)
        .map((file) => ({
          path: `${directoryPath}/${file.name}`,
          sizeBytes: file.size,
          modifiedAtMs: file.lastModified ?? 0,
        }));
    },
  };
}
