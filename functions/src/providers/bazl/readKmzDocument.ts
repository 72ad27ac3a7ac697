import { StringDecoder } from 'node:string_decoder';
import { crc32 } from 'node:zlib';

import { fromBufferPromise, type Entry, type ZipFile } from 'yauzl';

async function* readEntryText(zipFile: ZipFile, entry: Entry): AsyncGenerator<string> {
  const decoder = new StringDecoder('utf8');
  let checksum = 0;
  for await (const bytes of await zipFile.openReadStreamPromise(entry)) {
    checksum = crc32(bytes, checksum);
    yield decoder.write(bytes);
  }
  // yauzl verifies the size of an entry but not its checksum.
  if (checksum !== entry.crc32) {
    throw new Error(`The CRC-32 of ${entry.fileName} must be ${entry.crc32}, received ${checksum}`);
  }
}

/** Streams the text of the first KML file in a KMZ archive. */
export async function* readKmzDocument(archive: Buffer): AsyncGenerator<string> {
  const zipFile = await fromBufferPromise(archive);
  for await (const entry of zipFile.eachEntry()) {
    if (entry.fileName.toLowerCase().endsWith('.kml')) {
      yield* readEntryText(zipFile, entry);
      return;
    }
  }
  throw new Error('The archive has no .kml entry');
}
