import type { FileStorage, StoredFile } from '@/core/services/FileStorage';

export class FakeFileStorage implements FileStorage {
  readonly files = new Map<string, { content: Buffer; modifiedAtMs: number }>();
  isFull = false;
  private writeCount = 0;

  async writeFile(path: string, content: string | Uint8Array): Promise<void> {
    if (this.isFull) {
      throw new Error(`ENOSPC: no space left for ${path}`);
    }
    this.writeCount += 1;
    this.files.set(path, { content: Buffer.from(content), modifiedAtMs: this.writeCount });
  }

  async readText(path: string): Promise<string | null> {
    return this.files.get(path)?.content.toString() ?? null;
  }

  async readBytes(path: string): Promise<Uint8Array<ArrayBuffer> | null> {
    const file = this.files.get(path);
    return file ? new Uint8Array(file.content) : null;
  }

  async getUri(path: string): Promise<string | null> {
    return this.files.has(path) ? `file:///${path}` : null;
  }

  async listFiles(directory: string): Promise<StoredFile[]> {
    return [...this.files]
      .filter(([path]) => path.slice(0, path.lastIndexOf('/')) === directory)
      .map(([path, { content, modifiedAtMs }]) => ({ path, sizeBytes: content.length, modifiedAtMs }));
  }

  async deleteFile(path: string): Promise<void> {
    this.files.delete(path);
  }
}
