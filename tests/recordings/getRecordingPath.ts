import path from 'node:path';

export function getRecordingPath(relativePath = '.'): string {
  const recordingsDirectory = process.env.RECORDINGS_DIRECTORY;
  if (!recordingsDirectory) {
    throw new Error('RECORDINGS_DIRECTORY must name a directory of recorded provider responses.');
  }
  return path.resolve(recordingsDirectory, relativePath);
}
