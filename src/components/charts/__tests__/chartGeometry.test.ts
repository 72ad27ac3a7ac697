import { getZurichDateTime, MINUTE_MS } from '@favonio/domain';

import { createTimeTicks } from '../createTimeTicks';
import { createLinePath } from '../seriesPaths';

describe('createLinePath', () => {
  it.each([
    ['bridges one missing point', [0, 10, 30, 40], [1, 2, 3, 4], 1],
    ['stays open at a longer gap', [0, 10, 50, 60], [1, 2, 3, 4], 2],
    ['stays open at a null value', [0, 10, 20, 30], [1, null, 3, 4], 2],
    ['connects hourly points', [0, 60, 120], [1, 2, 3], 1],
    ['does not connect two points that are hours apart', [0, 300], [1, 2], 2],
  ])('%s', (_description, minutes, values, expectedSegmentCount) => {
    const points = minutes.map((minute, index) => ({ timeMs: minute * MINUTE_MS, value: values[index] ?? null }));

    expect(createLinePath(points, Number, Number).match(/M/g)).toHaveLength(expectedSegmentCount);
  });
});

describe('createTimeTicks', () => {
  it.each([
    ['2027-04-16T08:46+02:00', '2027-04-16T09:46+02:00', 15, ['09:00', '09:15', '09:30', '09:45']],
    ['2027-03-27T10:00+01:00', '2027-03-28T11:00+02:00', 360, ['12:00', '18:00', '00:00', '06:00']],
    ['2027-10-30T10:00+02:00', '2027-10-31T09:00+01:00', 360, ['12:00', '18:00', '00:00', '06:00']],
    ['2027-10-31T09:10+01:00', '2027-10-31T10:10+01:00', 30, ['09:30', '10:00']],
  ])('from %s to %s in steps of %d minutes gives %j', (start, end, stepMinutes, expected) => {
    const ticks = createTimeTicks(Date.parse(start), Date.parse(end), stepMinutes);

    expect(ticks.map(({ timeMs }) => getZurichDateTime(timeMs).toFormat('HH:mm'))).toEqual(expected);
  });
});
