import { hash } from 'node:crypto';

const HASH_LENGTH = 16;

/** Names immutable content in API paths and in Firestore. */
export function calculateContentHash(content: string | Buffer): string {
  return hash('sha256', content).slice(0, HASH_LENGTH);
}
