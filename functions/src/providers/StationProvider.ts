import type { Reading, Station, StationSource } from '@favonio/domain';

export interface StationFeed {
  readings: Reading[];
  /** Set by a source whose feed also describes its stations. */
  stations?: Station[];
  etag?: string | null;
}

/** One measurement network. Every method rejects with a ProviderError if the response is unusable. */
export interface StationProvider {
  source: StationSource;
  /** The time between two calls of `fetchFeed`. */
  pollIntervalMs: number;
  /** Called once a day. Absent if the feed describes the stations. */
  fetchStations?(): Promise<Station[]>;
  /** The latest readings, or null if the feed still matches `etag`. */
  fetchFeed(request: { stations: Station[]; etag: string | null }): Promise<StationFeed | null>;
  /** Fills the history after an outage. Absent if that would take more than one request. */
  fetchHistory?(request: { stations: Station[]; startMs: number }): Promise<Reading[]>;
}
