import path from 'node:path';

import { TEST_NOW_MS } from '../fakes/FakeClock';
import { readRecordingIndex } from '../recordings/readRecordingIndex';
import { LOOPBACK_HOST } from '../stackAddresses';
import type { StackSettings } from './StackSettings';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const TEST_PORT_OFFSET = 10_000;

function createClockSettings(startTimeMs: number) {
  return { startTimeMs, clockOffsetMs: startTimeMs - Date.now() };
}

export function createDevStackSettings({ isLive }: { isLive: boolean }): StackSettings {
  const settings: StackSettings = {
    host: process.env.DEV_HOST || LOOPBACK_HOST,
    portOffset: 0,
    buildDirectory: path.join(PROJECT_DIRECTORY, 'dev/build/dev'),
    dataSource: { type: isLive ? 'live' : 'samples' },
    ...createClockSettings(Date.now()),
  };
  if (isLive || !process.env.RECORDINGS_DIRECTORY) {
    return settings;
  }
  const directory = path.resolve(process.env.RECORDINGS_DIRECTORY);
  const recordedAtMs = Date.parse(readRecordingIndex(directory).recordedAt);
  return { ...settings, dataSource: { type: 'recordings', directory }, ...createClockSettings(recordedAtMs) };
}

/** The clock starts at a fixed time, so results do not depend on when the tests run. */
export function createTestStackSettings(): StackSettings {
  return {
    host: LOOPBACK_HOST,
    portOffset: TEST_PORT_OFFSET,
    buildDirectory: path.join(PROJECT_DIRECTORY, 'dev/build/test'),
    dataSource: { type: 'samples' },
    ...createClockSettings(TEST_NOW_MS),
  };
}
