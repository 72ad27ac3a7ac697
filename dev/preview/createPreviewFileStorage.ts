import type { FileStorage, StoredFile } from '@/core/services/FileStorage';

const MODIFIED_AT_HEADER = 'X-Modified-At';

/** Keeps files in the browser's Cache Storage, so that they survive a reload. */
export function createPreviewFileStorage(): FileStorage {
  const openCache = () => caches.open('files');
  const findResponse = async (path: string) => (await openCache()).match(`/${path}`);

  async function describeFile(path: string): Promise<StoredFile> {
    const headers = (await findResponse(path))?.headers;
    return {
      path,
      sizeBytes: Number(headers?.get('Content-Length') ?? 0),
      modifiedAtMs: Number(headers?.get(MODIFIED_AT_HEADER) ?? 0),
    };
  }

  return {
    async writeFile(path, content) {
      const blob = new Blob([content]);
      const headers = { 'Content-Length': String(blob.size), [MODIFIED_AT_HEADER]: String(Date.now()) };
      await (await openCache()).put(`/${path}`, new Response(blob, { headers }));
    },

    readText: async (path) => (await findResponse(path))?.text() ?? null,

    async readBytes(path) {
      const response = await findResponse(path);
      return response ? new Uint8Array(await response.arrayBuffer()) : null;
    },

    async getUri(path) {
      const response = await findResponse(path);
      return response ? URL.createObjectURL(await response.blob()) : null;
    },

    async listFiles(directory) {
      const requests = await (await openCache()).keys();
      const paths = requests.map((request) => new URL(request.url).pathname.slice(1));
      return Promise.all(paths.filter((path) => path.slice(0, path.lastIndexOf('/')) === directory).map(describeFile));
    },

    async deleteFile(path) {
      await (await openCache()).delete(`/${path}`);
    },
  };
}
