import type { FirebaseOptions } from 'firebase/app';

export interface BackendConfig {
  firebaseOptions: FirebaseOptions;
  /** The address under which the HTTP functions are served, without a trailing slash. */
  functionsUrl: string;
}
