import { ProviderError } from '../../providers/ProviderError';

/** A register that loses more than half of its records from one day to the next is taken to be incomplete. */
const MIN_RETAINED_FRACTION = 0.5;

export function assertPlausibleCount(datasetId: string, recordCount: number, previousRecordCount: number): void {
  const minRecordCount = Math.max(1, Math.ceil(previousRecordCount * MIN_RETAINED_FRACTION));
  if (recordCount < minRecordCount) {
    throw new ProviderError(`recordCount of ${datasetId} must be at least ${minRecordCount}, received ${recordCount}`);
  }
}
