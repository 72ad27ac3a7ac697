import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const recordingIndexSchema = z.object({
  recordedAt: z.iso.datetime(),
  sitesFile: z.string(),
  /** From a provider address without its query to a file. */
  files: z.record(z.string(), z.string()),
  /** From a provider address prefix to a directory. */
  directories: z.record(z.string(), z.string()),
});
export type RecordingIndex = z.infer<typeof recordingIndexSchema>;

export function readRecordingIndex(recordingsDirectory: string): RecordingIndex {
  const indexFile = path.join(recordingsDirectory, 'index.json');
  if (!existsSync(indexFile)) {
    throw new Error(`RECORDINGS_DIRECTORY must contain index.json, but ${indexFile} does not exist.`);
  }
  return recordingIndexSchema.parse(JSON.parse(readFileSync(indexFile, 'utf8')));
}
