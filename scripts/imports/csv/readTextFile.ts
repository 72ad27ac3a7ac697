import { readFileSync, statSync } from 'node:fs';

const MAX_FILE_SIZE_MB = 50;
const BYTES_PER_MB = 1_000_000;

export function readTextFile(file: string, encoding = 'utf-8'): string {
  const fileStatus = statSync(file, { throwIfNoEntry: false });
  if (!fileStatus?.isFile()) {
    throw new Error(`${file} does not exist or is not a regular file.`);
  }
  if (fileStatus.size > MAX_FILE_SIZE_MB * BYTES_PER_MB) {
    throw new RangeError(`${file} has ${fileStatus.size} bytes, but the limit is ${MAX_FILE_SIZE_MB} MB.`);
  }

  const decoder = new TextDecoder(encoding, { fatal: true });
  const bytes = readFileSync(file);
  try {
    // Except in stream mode, Node 20 decodes windows-1252 as Latin-1, which lacks ’ and Œ.
    return decoder.decode(bytes, { stream: decoder.encoding === 'windows-1252' });
  } catch {
    throw new Error(`${file} is not valid ${encoding}. If a spreadsheet saved it as CSV, try --encoding windows-1252.`);
  }
}
