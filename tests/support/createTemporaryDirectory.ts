import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Call it at the top level of a test file. The directory is removed when the file's tests end. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'favonio-test-'));
  afterAll(() => rmSync(directory, { recursive: true }));
  return directory;
}
