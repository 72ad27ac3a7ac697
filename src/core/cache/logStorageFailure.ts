/** Full or failing storage must not stop the app: the value stays in memory, and the older copy on disk. */
export function logStorageFailure(error: unknown): void {
  console.warn('Storage operation failed', error);
}
