import type { SourceResult } from './checkProviders';

export function formatSourceResult(result: SourceResult): string {
  const heading = `${result.status.toUpperCase().padEnd(8)}${result.sourceName.padEnd(24)}`;
  if (result.status === 'failed') {
    return `${heading}${result.cause}`;
  }
  const { recordCount, newestTimeMs } = result;
  const timestamp = newestTimeMs === undefined ? 'no timestamp' : `newest: ${new Date(newestTimeMs).toISOString()}`;
  return `${heading}records: ${String(recordCount).padEnd(8)}${timestamp}`;
}
