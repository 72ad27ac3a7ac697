import { ProviderError } from './ProviderError';

/** A file arrived whole and cannot be decoded, so downloading it again would not help. */
export class DamagedFileError extends ProviderError {}
