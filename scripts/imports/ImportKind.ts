import type { Firestore, WriteBatch } from 'firebase-admin/firestore';
import type { z } from 'zod';

import type { CellParser } from './csv/cellParsers';

export type Fields = Record<string, unknown>;
type ImportedEntity = Fields & { id: string };

export interface ColumnError {
  columnName: string;
  cause: string;
}

export interface InvalidRow {
  rowNumber: number;
  errors: ColumnError[];
}

export interface PlannedWrite<Entity extends ImportedEntity = ImportedEntity> {
  rowNumber: number;
  isNew: boolean;
  /** The state after the write. */
  entity: Entity;
  /** Every column of a new entity. Otherwise those whose value differs from the stored one. */
  changedFields: Fields;
}

/** Describes how one kind of CSV file maps to Firestore. */
export interface ImportKind<Entity extends ImportedEntity = ImportedEntity> {
  schema: z.ZodType<Entity>;
  cellParsers: Record<string, CellParser>;
  /** The value of an empty cell or an absent column. Columns without one are required. */
  defaultFields: Fields;
  uniqueColumnNames: string[];
  /** Columns that the app maintains once the entity exists. */
  createOnlyColumnNames: string[];
  /** If true, a stored entity is skipped unless `--update` is given. */
  isEditableInApp: boolean;
  /** Describes a value that is allowed but probably a mistake. */
  findWarning?(fields: Fields): string | null;
  readStoredFields(firestore: Firestore): Promise<Map<string, Fields>>;
  /** Returns a function that checks one write against the database and the other writes. */
  createReferenceValidator?(
    firestore: Firestore,
    writes: PlannedWrite<Entity>[],
    storedFieldsById: Map<string, Fields>,
  ): Promise<(write: PlannedWrite) => ColumnError[]>;
  addWrite(firestore: Firestore, batch: WriteBatch, write: PlannedWrite<Entity>): void;
}
