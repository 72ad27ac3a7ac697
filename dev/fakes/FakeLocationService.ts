import type { LocationResult, LocationService } from '@/core/services/LocationService';

export class FakeLocationService implements LocationService {
  result: LocationResult = { status: 'denied' };

  async requestPosition(): Promise<LocationResult> {
    return this.result;
  }
}
