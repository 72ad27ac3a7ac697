import type { Clock } from '@favonio/domain';

import type { Logger } from '../Logger';
import type { HttpClient } from './createHttpClient';

/** What every adapter is created from. */
export interface ProviderContext {
  http: HttpClient;
  clock: Clock;
  logger: Logger;
  /** Environment variables, which override each adapter's default address. */
  environment: Readonly<Record<string, string | undefined>>;
}
