import { z } from 'zod';

import { epochMsSchema } from '../common';
import { SECOND_MS } from '../time';
import { PRESSURE_REDUCTIONS, type Reading } from './reading';
import { findNewestTimeMs } from './readingHistory';

const cellSchema = z.number().nullable();

const readingRowSchema = z.tuple([
  z.number(), // seconds before baseTimeMs
  cellSchema, // windKmh
  cellSchema, // gustKmh
  cellSchema, // dirDeg
  cellSchema, // tempC
  cellSchema, // humidityPct
  cellSchema, // pressureHpa
  cellSchema, // index in PRESSURE_REDUCTIONS
  cellSchema, // qnhHpa
]);
type ReadingRow = z.infer<typeof readingRowSchema>;

/** Readings without field names and station ids: under 50 bytes each as JSON. */
export const readingTableSchema = z.object({ baseTimeMs: epochMsSchema, rows: z.array(readingRowSchema.nullable()) });
export type ReadingTable = z.infer<typeof readingTableSchema>;

function encodeRow(reading: Reading, baseTimeMs: number): ReadingRow {
  return [
    Math.ceil((baseTimeMs - reading.time) / SECOND_MS),
    reading.windKmh,
    reading.gustKmh,
    reading.dirDeg,
    reading.tempC,
    reading.humidityPct,
    reading.pressureHpa,
    reading.pressureReduction === null ? null : PRESSURE_REDUCTIONS.indexOf(reading.pressureReduction),
    reading.qnhHpa,
  ];
}

export function encodeReadingTable(readings: (Reading | null)[]): ReadingTable {
  const baseTimeMs = findNewestTimeMs(readings);
  return { baseTimeMs, rows: readings.map((reading) => reading && encodeRow(reading, baseTimeMs)) };
}

/** Reads the cells by index, because array destructuring is slow on Hermes. */
export function decodeReading(table: ReadingTable, rowIndex: number, stationId: string): Reading | null {
  const row = table.rows[rowIndex];
  if (!row) {
    return null;
  }
  return {
    stationId,
    time: table.baseTimeMs - row[0] * SECOND_MS,
    windKmh: row[1],
    gustKmh: row[2],
    dirDeg: row[3],
    tempC: row[4],
    humidityPct: row[5],
    pressureHpa: row[6],
    pressureReduction: row[7] === null ? null : (PRESSURE_REDUCTIONS[row[7]] ?? null),
    qnhHpa: row[8],
  };
}

/** Decodes a table whose rows all belong to one station. */
export function decodeReadingHistory(table: ReadingTable, stationId: string): Reading[] {
  return table.rows.flatMap((_row, rowIndex) => decodeReading(table, rowIndex, stationId) ?? []);
}
