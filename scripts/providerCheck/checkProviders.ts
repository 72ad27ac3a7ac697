import { DAY_MS, type Clock } from '@favonio/domain';

import { describeError } from '@functions/describeError';
import { createProviders } from '@functions/providers/createProviders';

import { createSourceChecks, type SourceCheck, type SourceSummary } from './createSourceChecks';

/** A feed that answers but has stopped updating must not pass. */
const MAX_DATA_AGE_MS = DAY_MS;

export type SourceResult = { sourceName: string } & (
  ({ status: 'ok' | 'stale' } & SourceSummary) | { status: 'failed'; cause: string }
);

type CheckOptions = Parameters<typeof createProviders>[0] & {
  /** Selects the sources whose names start with one of these. All are checked by default. */
  namePrefixes?: string[];
  /** Called as soon as each source has been checked. */
  onResult?(result: SourceResult): void;
};

async function runSourceCheck(sourceName: string, checkSource: SourceCheck, clock: Clock): Promise<SourceResult> {
  try {
    const { recordCount, newestTimeMs } = await checkSource();
    if (recordCount === 0) {
      return { sourceName, status: 'failed', cause: 'The response contains no records' };
    }
    const isStale = newestTimeMs !== undefined && clock.getNowMs() - newestTimeMs > MAX_DATA_AGE_MS;
    return { sourceName, status: isStale ? 'stale' : 'ok', recordCount, newestTimeMs };
  } catch (error) {
    return { sourceName, status: 'failed', cause: describeError(error) };
  }
}

function selectChecks(checks: Record<string, SourceCheck>, namePrefixes: string[]): [string, SourceCheck][] {
  const sourceNames = Object.keys(checks);
  const unknownPrefix = namePrefixes.find((prefix) => !sourceNames.some((name) => name.startsWith(prefix)));
  if (unknownPrefix !== undefined) {
    throw new RangeError(`No source name starts with "${unknownPrefix}". The names are: ${sourceNames.join(', ')}`);
  }
  return Object.entries(checks).filter(
    ([name]) => namePrefixes.length === 0 || namePrefixes.some((prefix) => name.startsWith(prefix)),
  );
}

/** Calls each real adapter once, in turn, through `options.fetch`. Nothing is stored. */
export async function checkProviders({
  namePrefixes = [],
  onResult,
  ...options
}: CheckOptions): Promise<SourceResult[]> {
  const checks = createSourceChecks(createProviders(options), options.clock);
  const results: SourceResult[] = [];
  for (const [sourceName, checkSource] of selectChecks(checks, namePrefixes)) {
    const result = await runSourceCheck(sourceName, checkSource, options.clock);
    onResult?.(result);
    results.push(result);
  }
  return results;
}
