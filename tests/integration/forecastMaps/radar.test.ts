import { getFramePath, HOUR_MS, MINUTE_MS } from '@favonio/domain';

import { TEST_NOW_MS } from '@dev/fakes/FakeClock';
import { DamagedFileError } from '@functions/providers/DamagedFileError';
import { ProviderError } from '@functions/providers/ProviderError';
import type { RadarFile } from '@functions/providers/RadarProvider';

import { createForecastBackend, type ForecastBackend } from './createForecastBackend';

function createFile(name: string, offsetMinutes: number): RadarFile {
  return { name, time: TEST_NOW_MS + offsetMinutes * MINUTE_MS };
}

function ingestFiles(backend: ForecastBackend, ...files: RadarFile[]): Promise<void> {
  backend.radar.files.push(...files);
  return backend.runJob('ingestRadar');
}

async function fetchOffsetsMinutes(backend: ForecastBackend): Promise<number[]> {
  return (await backend.fetchManifest('radar')).steps.map((step) => (step.time - TEST_NOW_MS) / MINUTE_MS);
}

async function fetchFrameStatus(backend: ForecastBackend, { time }: RadarFile): Promise<number> {
  return (await backend.sendRequest(getFramePath({ layerId: 'radar', runTime: time, time }, 'values.bin'))).status;
}

describe('ingestion of the radar', () => {
  it('downloads each file once', async () => {
    const backend = createForecastBackend();
    await ingestFiles(backend, createFile('first', -11));

    await ingestFiles(backend, createFile('second', -6), createFile('future', 60));

    expect(backend.radar.downloadedFileNames).toEqual(['first', 'second']);
    expect(await fetchOffsetsMinutes(backend)).toEqual([-11, -6]);
  });

  it('lists two hours of frames, and deletes a frame half an hour after it has left the list', async () => {
    const backend = createForecastBackend();
    const [expiredFile, unlistedFile] = [createFile('expired', -100), createFile('unlisted', -70)];
    await ingestFiles(backend, expiredFile, unlistedFile, createFile('listed', -60));
    backend.clock.advanceTime(HOUR_MS);

    await ingestFiles(backend, createFile('latest', 60));

    expect(await fetchOffsetsMinutes(backend)).toEqual([-60, 60]);
    expect(await fetchFrameStatus(backend, unlistedFile)).toBe(200);
    expect(await fetchFrameStatus(backend, expiredFile)).toBe(404);
  });

  it('logs a damaged file, stores the others, and does not download it again', async () => {
    const backend = createForecastBackend();
    backend.radar.errorsByFileName.set('damaged', new DamagedFileError('The dataset is missing'));
    await ingestFiles(backend, createFile('valid', -11), createFile('damaged', -6));

    await ingestFiles(backend);

    expect(backend.radar.downloadedFileNames).toEqual(['damaged', 'valid']);
    expect(await fetchOffsetsMinutes(backend)).toEqual([-11]);
    expect(backend.logger.getText()).toContain('The dataset is missing');
  });

  it('retries a failed download in the next invocation', async () => {
    const backend = createForecastBackend();
    backend.radar.errorsByFileName.set('first', new ProviderError('HTTP 503'));
    await ingestFiles(backend, createFile('first', -6));
    backend.radar.errorsByFileName.clear();

    await ingestFiles(backend);

    expect(await fetchOffsetsMinutes(backend)).toEqual([-6]);
  });

  it('downloads only one file of a time that is listed twice', async () => {
    const backend = createForecastBackend();

    await ingestFiles(backend, createFile('first', -6), createFile('duplicate', -6));

    expect(backend.radar.downloadedFileNames).toHaveLength(1);
  });

  it('keeps the last frames while the listing has no recent file', async () => {
    const backend = createForecastBackend();
    await ingestFiles(backend, createFile('first', -6));
    backend.clock.advanceTime(5 * HOUR_MS);

    await ingestFiles(backend);

    expect(await fetchOffsetsMinutes(backend)).toEqual([-6]);
  });
});
