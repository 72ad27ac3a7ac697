import { readFileSync } from 'node:fs';

import { createDaylightLookup, getZurichTimeMs, MINUTE_MS } from '@favonio/domain';

import { getRecordingPath } from './getRecordingPath';

interface DaylightCase {
  latitudeDeg: number;
  longitudeDeg: number;
  date: string;
  expectedSunriseIso: string;
  expectedSunsetIso: string;
}

const { daylight } = JSON.parse(readFileSync(getRecordingPath('expected/meteorology.json'), 'utf8'));
const toleranceMs = daylight.tolerance.sunriseAndSunsetMinutes * MINUTE_MS;

describe('createDaylightLookup', () => {
  it.each<DaylightCase>(daylight.cases)(
    'matches the reference at $latitudeDeg, $longitudeDeg on $date',
    (reference) => {
      const findDaylight = createDaylightLookup(getZurichTimeMs(reference.date, 12));

      const { sunriseMs, sunsetMs } = findDaylight({ lat: reference.latitudeDeg, lon: reference.longitudeDeg });

      expect(Math.abs(sunriseMs - Date.parse(reference.expectedSunriseIso))).toBeLessThanOrEqual(toleranceMs);
      expect(Math.abs(sunsetMs - Date.parse(reference.expectedSunsetIso))).toBeLessThanOrEqual(toleranceMs);
    },
  );
});
