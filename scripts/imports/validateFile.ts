import type { z } from 'zod';

import { describeError } from '@functions/describeError';

import { parseTable, type Table, type TableRow } from './csv/parseTable';
import type { ColumnError, Fields, ImportKind, InvalidRow } from './ImportKind';
import type { ImportOptions } from './ImportOptions';

const MAX_QUOTED_LENGTH = 60;

export interface ValidRow {
  rowNumber: number;
  id: string;
  /** The supplied columns, and the defaults of the others. */
  fields: Fields;
}

export interface ValidatedFile {
  suppliedColumnNames: string[];
  unknownColumnNames: string[];
  /** The ids of all rows, valid or not, in lower case. */
  listedIds: Set<string>;
  validRows: ValidRow[];
  invalidRows: InvalidRow[];
}

interface RowContext {
  kind: ImportKind;
  table: Table;
  defaultFields: Fields;
  /** An update leaves absent columns alone, so only the stored entity can tell whether they are valid. */
  checkedColumnNames: string[];
}

export function listSchemaErrors(error: z.ZodError | undefined): ColumnError[] {
  return (error?.issues ?? []).map(({ path, message }) => ({ columnName: String(path[0]), cause: message }));
}

function getCell({ columnIndexes }: Table, { cells }: TableRow, columnName: string): string {
  const cellIndex = columnIndexes.get(columnName);
  return cellIndex === undefined ? '' : (cells[cellIndex] ?? '');
}

function describeCell(text: string): string {
  if (text === '') {
    return 'the cell is empty';
  }
  return `received ${JSON.stringify(text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text)}`;
}

function assertRequiredColumns(table: Table, requiredColumnNames: string[]): void {
  const missingNames = requiredColumnNames.filter((name) => !table.columnIndexes.has(name));
  if (missingNames.length > 0) {
    const hint = missingNames.includes('clubId') ? ' --club <id> supplies clubId for all rows.' : '';
    throw new Error(`The header lacks the required columns: ${missingNames.join(', ')}.${hint}`);
  }
}

/** Returns the row's values, and the first cause of failure for each invalid column. */
function parseFields(row: TableRow, { kind, table, defaultFields, checkedColumnNames }: RowContext) {
  const fields = { ...defaultFields };
  const causesByColumn = new Map<string, string>();

  for (const columnName of table.columnIndexes.keys()) {
    const text = getCell(table, row, columnName);
    try {
      if (text !== '') {
        fields[columnName] = kind.cellParsers[columnName]?.(text);
      } else if (!(columnName in defaultFields)) {
        causesByColumn.set(columnName, 'A value is required');
      }
    } catch (error) {
      causesByColumn.set(columnName, describeError(error));
    }
  }

  for (const { columnName, cause } of listSchemaErrors(kind.schema.safeParse(fields).error)) {
    if (checkedColumnNames.includes(columnName) && !causesByColumn.has(columnName)) {
      causesByColumn.set(columnName, cause);
    }
  }
  return { fields, causesByColumn };
}

function validateRow(row: TableRow, context: RowContext): ValidRow & InvalidRow {
  const { table } = context;
  const { fields, causesByColumn } = parseFields(row, context);
  const errors = [...causesByColumn].map(([columnName, cause]) => ({
    columnName,
    cause: `${cause} (${describeCell(getCell(table, row, columnName))})`,
  }));
  const surplusIndex = row.cells.findIndex((cell, cellIndex) => cellIndex >= table.headerCellCount && cell !== '');
  if (surplusIndex >= 0) {
    errors.push({
      columnName: String(surplusIndex + 1),
      cause: `The header has only ${table.headerCellCount} columns. Quote values that contain the delimiter`,
    });
  }
  return { rowNumber: row.rowNumber, id: String(fields.id), fields, errors };
}

function addDuplicateErrors(rows: (ValidRow & InvalidRow)[], columnName: string): void {
  const firstRowNumbers = new Map<string, number>();
  for (const { rowNumber, fields, errors } of rows.filter((row) => columnName in row.fields)) {
    const value = String(fields[columnName]);
    const firstRowNumber = firstRowNumbers.get(value.toLowerCase());
    if (firstRowNumber === undefined) {
      firstRowNumbers.set(value.toLowerCase(), rowNumber);
    } else {
      errors.push({
        columnName,
        cause: `Duplicates row ${firstRowNumber} (${describeCell(value)})`,
      });
    }
  }
}

/** Performs every check that needs no database. Throws if the file as a whole is unusable. */
export function validateFile(
  kind: ImportKind,
  csvText: string,
  { clubId, shouldUpdate }: ImportOptions = {},
): ValidatedFile {
  const columnNames = Object.keys(kind.cellParsers);
  const table = parseTable(csvText, columnNames);
  const defaultFields = clubId === undefined ? kind.defaultFields : { ...kind.defaultFields, clubId };
  assertRequiredColumns(table, shouldUpdate ? ['id'] : columnNames.filter((name) => !(name in defaultFields)));

  const suppliedColumnNames = [...table.columnIndexes.keys()];
  const context = { kind, table, defaultFields, checkedColumnNames: shouldUpdate ? suppliedColumnNames : columnNames };
  const rows = table.rows.map((row) => validateRow(row, context));
  kind.uniqueColumnNames.forEach((columnName) => addDuplicateErrors(rows, columnName));
  return {
    suppliedColumnNames,
    unknownColumnNames: table.unknownColumnNames,
    listedIds: new Set(rows.map(({ id }) => id.toLowerCase())),
    validRows: rows.filter(({ errors }) => errors.length === 0),
    invalidRows: rows.filter(({ errors }) => errors.length > 0),
  };
}
