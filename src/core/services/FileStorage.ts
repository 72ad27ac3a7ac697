export interface StoredFile {
  path: string;
  sizeBytes: number;
  /** By the device's clock, so it is only good for ordering files. */
  modifiedAtMs: number;
}

/** The app's private files. Paths are relative and use forward slashes. Reads return null for a missing file. */
export interface FileStorage {
  /** Atomic: an interrupted write never leaves a partial file at `path`. */
  writeFile(path: string, content: string | Uint8Array<ArrayBuffer>): Promise<void>;
  readText(path: string): Promise<string | null>;
  readBytes(path: string): Promise<Uint8Array<ArrayBuffer> | null>;
  /** An address from which the map can load the file. */
  getUri(path: string): Promise<string | null>;
  /** The files directly inside `directory`. */
  listFiles(directory: string): Promise<StoredFile[]>;
  deleteFile(path: string): Promise<void>;
}
