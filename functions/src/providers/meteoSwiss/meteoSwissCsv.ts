import { parse } from 'csv-parse/sync';
import { z } from 'zod';

export const METEOSWISS_SOURCE_ID = 'meteoswiss';

export const numberCellSchema = z
  .string()
  .regex(/^-?\d+(\.\d+)?$/)
  .transform(Number);

/** VQHA80 marks a missing value with "-", the other files with an empty cell. */
export const optionalNumberCellSchema = z.union([numberCellSchema, z.enum(['-', '']).transform(() => null)]).optional();

/** One record per line, keyed by column name. A line with the wrong cell count, such as a truncated one, gives null. */
export function parseCsvRecords(csvText: string): (Record<string, string | undefined> | null)[] {
  // These files quote no cell, and a stray quotation mark would otherwise consume all following lines.
  const [columnNames = [], ...lines] = parse(csvText, {
    delimiter: ';',
    quote: false,
    relax_column_count: true,
    skip_empty_lines: true,
  });
  return lines.map((cells) =>
    cells.length === columnNames.length
      ? Object.fromEntries(columnNames.map((columnName, columnIndex) => [columnName, cells[columnIndex]]))
      : null,
  );
}
