import { gunzipSync, gzipSync } from 'node:zlib';

import { decodeField, encodeField, type Field } from '@favonio/domain';

export function compressField(field: Field): Buffer {
  return gzipSync(encodeField(field));
}

export function decompressField(bytes: Buffer): Field {
  return decodeField(gunzipSync(bytes));
}
