import { readFileSync } from 'node:fs';

import { calculatePressureDifference, DEFAULT_THRESHOLDS_HPA, getPairSignal, type Reading } from '@favonio/domain';
import { parse } from 'csv-parse/sync';
import { greatest } from 'd3-array';
import { z } from 'zod';

import { parseMeteoSwissReadings } from '@functions/providers/meteoSwiss/parseMeteoSwissReadings';
import { createTestReading } from '@tests/support/fixtures/createTestStation';

import { getRecordingPath } from './getRecordingPath';

const bozenInnsbruckSchema = z.object({
  bozenInnsbruck: z.object({
    rows: z.array(z.object({ wertLeft: z.number().nullable(), wertRight: z.number().nullable() })),
  }),
});

function readRecordedText(relativePath: string): string {
  return readFileSync(getRecordingPath(`stations/${relativePath}`), 'utf8');
}

function evaluatePair(northReading: Reading | null, southReading: Reading | null) {
  const nowMs = northReading?.time ?? 0;
  const difference = calculatePressureDifference({
    northReading,
    southReading,
    thresholdsHpa: DEFAULT_THRESHOLDS_HPA,
    nowMs,
  });
  return difference.status === 'current'
    ? { differenceHpa: difference.differenceHpa, signal: getPairSignal('foehn', difference) }
    : null;
}

function evaluatePressures(northHpa: number | null, southHpa: number | null) {
  return evaluatePair(createTestReading({ pressureHpa: northHpa }), createTestReading({ pressureHpa: southHpa }));
}

function evaluateKlotenLugano(csvText: string) {
  const readings = parseMeteoSwissReadings(csvText);
  const findReading = (stationId: string) => readings.find((reading) => reading.stationId === stationId) ?? null;
  return evaluatePair(findReading('meteoswiss-KLO'), findReading('meteoswiss-LUG'));
}

describe('recorded pressure differences', () => {
  it.each([
    ['202311172120', 5.3, 'northFoehn'],
    ['202611220750', -3.2, 'southFoehnTendency'],
    ['202611061330', 0.7, 'noFoehnSignal'],
    ['202610051020', 0.5, 'noFoehnSignal'],
  ])('reads Kloten − Lugano at %s as %d hPa, %s', (timestamp, differenceHpa, signal) => {
    const csvText = readRecordedText(`meteoswiss/vqha80/VQHA80_${timestamp}.csv`);

    expect(evaluateKlotenLugano(csvText)).toEqual({ differenceHpa, signal });
  });

  it('reads south Föhn on 2020-02-13, when Altdorf gusted 73 km/h from 157°', () => {
    const oldLayoutText = readRecordedText('meteoswiss/vqha80-old-layout/VQHA80_202002131810.csv');
    const csvText = oldLayoutText.replace(/^.*stn;time/s, 'Station/Location;Date');

    expect(evaluateKlotenLugano(csvText)).toEqual({ differenceHpa: -4.6, signal: 'southFoehn' });
  });

  it.each([
    ['south-2025-03-21', -11.9, 'southFoehn'],
    ['north-2025-02-14', 11.9, 'northFoehn'],
  ])('reads the peak of the episode %s as %d hPa, %s', (episode, differenceHpa, signal) => {
    const csvText = readRecordedText(`meteoswiss/foehn/${episode}/pressure_qnh.csv`);
    const results = parse<Record<string, string>>(csvText, { columns: true }).flatMap(
      (row) => evaluatePressures(Number(row['Zürich / Affoltern']) || null, Number(row.Lugano) || null) ?? [],
    );

    expect(greatest(results, (result) => Math.abs(result.differenceHpa))).toEqual({ differenceHpa, signal });
  });

  it('reads south Föhn throughout the Bozen–Innsbruck episode', () => {
    const recording = JSON.parse(readRecordedText('bozen-innsbruck/south-foehn_2026-12-18.json'));
    const signals = bozenInnsbruckSchema
      .parse(recording)
      .bozenInnsbruck.rows.flatMap(
        ({ wertLeft: bozenHpa, wertRight: innsbruckHpa }) => evaluatePressures(innsbruckHpa, bozenHpa)?.signal ?? [],
      );

    expect(new Set(signals)).toEqual(new Set(['southFoehn']));
  });
});
