import type { BackendDependencies } from '../../BackendDependencies';

export type AccountContext = Omit<BackendDependencies, 'providers' | 'allowedOrigins'>;
