import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@favonio/domain';

import { FakeClock, TEST_NOW_MS } from '@dev/fakes/FakeClock';

import { createServerClock } from '../createServerClock';

describe('createServerClock', () => {
  it.each([-HOUR_MS, HOUR_MS])('corrects a device clock that is off by %d ms', (deviceErrorMs) => {
    const clock = createServerClock(new FakeClock(TEST_NOW_MS + deviceErrorMs), new FakeClock(0));

    clock.recordServerTime(TEST_NOW_MS);

    expect(clock.getNowMs()).toBe(TEST_NOW_MS);
  });

  it('applies the stored offset after a restart', async () => {
    const deviceClock = new FakeClock(TEST_NOW_MS - HOUR_MS);
    createServerClock(deviceClock, new FakeClock(0)).recordServerTime(TEST_NOW_MS);
    deviceClock.advanceTime(45 * MINUTE_MS);

    const restartedClock = createServerClock(deviceClock, new FakeClock(0));
    await restartedClock.restoreState();

    expect(restartedClock.getNowMs()).toBe(TEST_NOW_MS + 45 * MINUTE_MS);
  });

  it('keeps running when the device clock is set back while offline', () => {
    const deviceClock = new FakeClock();
    const monotonicClock = new FakeClock(0);
    const clock = createServerClock(deviceClock, monotonicClock);
    clock.recordServerTime(TEST_NOW_MS);

    deviceClock.advanceTime(-HOUR_MS);
    monotonicClock.advanceTime(10 * MINUTE_MS);

    expect(clock.getNowMs()).toBe(TEST_NOW_MS + 10 * MINUTE_MS);
  });

  it('is not set back by a slow response', () => {
    const clock = createServerClock(new FakeClock(), new FakeClock(0));

    clock.recordServerTime(TEST_NOW_MS - 40 * SECOND_MS);

    expect(clock.getNowMs()).toBe(TEST_NOW_MS);
  });
});
