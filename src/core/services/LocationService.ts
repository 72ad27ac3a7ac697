import type { Position } from '@favonio/domain';

export type LocationResult = { status: 'found'; position: Position } | { status: 'denied' } | { status: 'unavailable' };

export interface LocationService {
  /** Asks for the permission if necessary. Never rejects. */
  requestPosition(): Promise<LocationResult>;
}
