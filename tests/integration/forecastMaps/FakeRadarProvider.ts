import { createGrid, FORECAST_PRODUCTS } from '@favonio/domain';

import type { RadarFile, RadarProvider, RadarScan } from '@functions/providers/RadarProvider';

const GRID = createGrid(FORECAST_PRODUCTS.radar.bounds, 2);

export class FakeRadarProvider implements RadarProvider {
  readonly productName = 'TEST';
  readonly credit = { text: 'Test data', url: null };
  readonly downloadedFileNames: string[] = [];
  readonly errorsByFileName = new Map<string, Error>();
  files: RadarFile[] = [];

  async listFiles(startTimeMs: number): Promise<RadarFile[]> {
    return this.files.filter((file) => file.time >= startTimeMs);
  }

  async fetchScan(file: RadarFile): Promise<RadarScan> {
    this.downloadedFileNames.push(file.name);
    const error = this.errorsByFileName.get(file.name);
    if (error) {
      throw error;
    }
    return { grid: GRID, ratesMmPerHour: new Float32Array(GRID.columnCount * GRID.rowCount) };
  }
}
