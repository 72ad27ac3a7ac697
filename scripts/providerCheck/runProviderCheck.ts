import { describeError } from '@functions/describeError';

import { checkProviders } from './checkProviders';
import { formatSourceResult } from './formatSourceResult';

async function runProviderCheck(): Promise<void> {
  const results = await checkProviders({
    fetch,
    clock: { getNowMs: Date.now },
    logger: console,
    environment: process.env,
    namePrefixes: process.argv.slice(2),
    onResult: (result) => console.log(formatSourceResult(result)),
  });
  const passedCount = results.filter(({ status }) => status === 'ok').length;
  console.log(`${passedCount} of ${results.length} sources passed`);
  process.exitCode = passedCount === results.length ? 0 : 1;
}

runProviderCheck().catch((error: unknown) => {
  console.error(describeError(error));
  process.exitCode = 1;
});
