import type { Credit, Grid } from '@favonio/domain';

export interface RadarFile {
  name: string;
  /** The end of the measurement interval. Two files can share one time. */
  time: number;
}

export interface RadarScan {
  /** Covers the radar product's bounds, at a resolution of the provider's choice. */
  grid: Grid;
  /** 0 is dry, and NaN is outside coverage. */
  ratesMmPerHour: Float32Array;
}

export interface RadarProvider {
  productName: string;
  credit: Credit;
  /** The files from `startTimeMs` on, ascending by time. */
  listFiles(startTimeMs: number): Promise<RadarFile[]>;
  /** Rejects with a DamagedFileError when the download succeeds and its content is unusable. */
  fetchScan(file: RadarFile): Promise<RadarScan>;
}
