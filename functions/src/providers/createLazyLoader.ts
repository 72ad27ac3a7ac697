/** Calls `loadValue` on first use, and again only after it has failed. Concurrent callers share one call. */
export function createLazyLoader<Value>(loadValue: () => Promise<Value>): () => Promise<Value> {
  let pendingValue: Promise<Value> | undefined;
  return () => {
    pendingValue ??= loadValue().catch((error: unknown) => {
      pendingValue = undefined;
      throw error;
    });
    return pendingValue;
  };
}
