import type { Clock } from '@favonio/domain';

/** Friday 16 April 2027, 09:46 in Zurich. */
export const TEST_NOW_MS = Date.parse('2027-04-16T09:46:00+02:00');

export class FakeClock implements Clock {
  constructor(private nowMs = TEST_NOW_MS) {}

  getNowMs(): number {
    return this.nowMs;
  }

  setTime(nowMs: number): void {
    this.nowMs = nowMs;
  }

  advanceTime(durationMs: number): void {
    this.nowMs += durationMs;
  }
}
