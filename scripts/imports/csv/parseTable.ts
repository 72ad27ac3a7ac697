import { CsvError, parse } from 'csv-parse/sync';
import { greatest } from 'd3-array';

import { normaliseKeyword } from './cellParsers';

const DELIMITERS = [',', ';', '\t'];
const CSV_OPTIONS = { record_delimiter: ['\r\n', '\n', '\r'], relax_column_count: true, trim: true };
const MAX_ROW_COUNT = 500_000;
const MAX_HEADER_ROW_NUMBER = 20;

export interface TableRow {
  /** As a spreadsheet shows it: from 1, counting title rows and empty rows. */
  rowNumber: number;
  cells: string[];
}

export interface Table {
  /** The cell index of each known column that the file has. */
  columnIndexes: Map<string, number>;
  unknownColumnNames: string[];
  headerCellCount: number;
  rows: TableRow[];
}

/** The header is the line that yields the most known column names under any of the delimiters. */
function findHeader(text: string, columnNames: string[]) {
  const keywords = new Set(columnNames.map(normaliseKeyword));
  const lines = text.split(/(?<=\n|\r(?!\n))/, MAX_HEADER_ROW_NUMBER);
  const candidates = lines.flatMap((line, lineIndex) =>
    DELIMITERS.map((delimiter) => {
      const matchCount = line.split(delimiter).filter((cell) => keywords.has(normaliseKeyword(cell))).length;
      return { lineIndex, delimiter, matchCount };
    }),
  );
  const header = greatest(candidates, ({ matchCount }) => matchCount);
  if (!header?.matchCount) {
    throw new Error(
      `The first ${MAX_HEADER_ROW_NUMBER} rows contain no header. Expected these column names, ` +
        `separated by commas, semicolons or tabs: ${columnNames.join(', ')}.`,
    );
  }
  const offset = lines.slice(0, header.lineIndex).join('').length;
  return { rowNumber: header.lineIndex + 1, delimiter: header.delimiter, offset };
}

function parseRows(text: string, delimiter: string, firstRowNumber: number): TableRow[] {
  const rows: TableRow[] = [];
  let rowNumber = firstRowNumber;

  function collectRow(record: string[]): null {
    const cells = record.map((cell) => cell.trim());
    if (cells.some((cell) => cell !== '')) {
      rows.push({ rowNumber, cells });
    }
    if (rows.length > MAX_ROW_COUNT) {
      throw new RangeError(`The file exceeds the limit of ${MAX_ROW_COUNT} rows.`);
    }
    rowNumber += 1;
    return null;
  }

  try {
    parse(text.trimEnd(), { ...CSV_OPTIONS, delimiter, on_record: collectRow });
  } catch (cause) {
    throw cause instanceof CsvError ? new SyntaxError(`Row ${rowNumber} is not valid CSV`, { cause }) : cause;
  }
  return rows;
}

/** Parses CSV text whose header uses some of `columnNames`, in any order and letter case. */
export function parseTable(text: string, columnNames: string[]): Table {
  const header = findHeader(text, columnNames);
  const [headerRow, ...rows] = parseRows(text.slice(header.offset), header.delimiter, header.rowNumber);
  if (!headerRow || rows.length === 0) {
    throw new Error(`The file has no rows below the header in row ${header.rowNumber}.`);
  }
  const headerCells = headerRow.cells;
  const columnIndexes = new Map<string, number>();
  const unknownColumnNames: string[] = [];

  for (const [cellIndex, cell] of headerCells.entries()) {
    const columnName = columnNames.find((name) => normaliseKeyword(name) === normaliseKeyword(cell));
    if (columnName && columnIndexes.has(columnName)) {
      throw new Error(`The header in row ${header.rowNumber} has the column ${columnName} twice.`);
    }
    if (columnName) {
      columnIndexes.set(columnName, cellIndex);
    } else if (cell !== '') {
      unknownColumnNames.push(cell);
    }
  }
  return { columnIndexes, unknownColumnNames, headerCellCount: headerCells.length, rows };
}
