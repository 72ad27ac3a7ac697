/** An injective mapping to characters that are safe in file names and file URIs. */
export function createFileName(key: string): string {
  return key.replace(/[^A-Za-z0-9.-]/g, (character) => `_${character.charCodeAt(0).toString(16)}_`);
}
