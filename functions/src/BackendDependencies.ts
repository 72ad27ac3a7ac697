import type { Clock } from '@favonio/domain';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { AccountDependencies } from './AccountDependencies';
import type { Logger } from './Logger';
import type { Providers } from './providers/createProviders';

/** What nearly every service needs. */
export interface ServiceContext {
  clock: Clock;
  firestore: Firestore;
  logger: Logger;
}

/** Everything that an entry point hands to the backend. */
export interface BackendDependencies extends ServiceContext {
  auth: Auth;
  accounts: AccountDependencies;
  providers: Providers;
  /** The address under which clients reach the functions, without a trailing slash. */
  functionsUrl: string;
  /** Browser origins that may read API responses. Phones send no origin. */
  allowedOrigins: string[];
}
