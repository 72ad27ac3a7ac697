import { isDeepStrictEqual } from 'node:util';

import type { Firestore } from 'firebase-admin/firestore';

import type { Fields, ImportKind, InvalidRow, PlannedWrite } from './ImportKind';
import type { ImportOptions } from './ImportOptions';
import { listSchemaErrors, type ValidatedFile, type ValidRow } from './validateFile';

export interface ImportPlan {
  writes: PlannedWrite[];
  unchangedCount: number;
  /** Stored entities that only `--update` would change. */
  skippedIds: string[];
  /** Stored entities that the file does not list. */
  missingIds: string[];
  invalidRows: InvalidRow[];
}

function pickFields(fields: Fields, columnNames: string[]): Fields {
  return Object.fromEntries(columnNames.map((name) => [name, fields[name]]));
}

function planRow(
  kind: ImportKind,
  row: ValidRow,
  updatableColumnNames: string[],
  storedFields?: Fields,
): PlannedWrite | InvalidRow {
  const { rowNumber, id, fields } = row;
  const result = kind.schema.safeParse(
    storedFields ? { ...storedFields, ...pickFields(fields, updatableColumnNames), id } : fields,
  );
  if (!result.success) {
    return { rowNumber, errors: listSchemaErrors(result.error) };
  }
  const entity = result.data;
  const changedColumnNames = storedFields
    ? updatableColumnNames.filter((name) => !isDeepStrictEqual(entity[name], storedFields[name]))
    : Object.keys(entity);
  const changedFields = pickFields(
    entity,
    changedColumnNames.filter((name) => name !== 'id'),
  );
  return { rowNumber, isNew: !storedFields, entity, changedFields };
}

/** Gives a row the stored spelling of its id, so that another letter case does not create a second entity. */
function matchStoredIds(rows: ValidRow[], storedFieldsById: Map<string, Fields>): ValidRow[] {
  const storedIds = new Map([...storedFieldsById.keys()].map((id) => [id.toLowerCase(), id]));
  return rows.map((row) => ({ ...row, id: storedIds.get(row.id.toLowerCase()) ?? row.id }));
}

/** Compares the file with the database. Writes nothing. */
export async function planImport(
  firestore: Firestore,
  kind: ImportKind,
  file: ValidatedFile,
  options: ImportOptions,
): Promise<ImportPlan> {
  const storedFieldsById = await kind.readStoredFields(firestore);
  const rows = matchStoredIds(file.validRows, storedFieldsById);
  const updatableColumnNames = file.suppliedColumnNames.filter((name) => !kind.createOnlyColumnNames.includes(name));
  const isSkipped = ({ id }: ValidRow) => kind.isEditableInApp && !options.shouldUpdate && storedFieldsById.has(id);

  const results = rows
    .filter((row) => !isSkipped(row))
    .map((row) => planRow(kind, row, updatableColumnNames, storedFieldsById.get(row.id)));
  const validResults = results.filter((result) => 'entity' in result);
  const writes = validResults.filter(({ changedFields }) => Object.keys(changedFields).length > 0);
  const validateReferences = await kind.createReferenceValidator?.(firestore, writes, storedFieldsById);
  const checkedWrites = writes.map((write) => ({ ...write, errors: validateReferences?.(write) ?? [] }));

  return {
    writes: checkedWrites.filter(({ errors }) => errors.length === 0),
    unchangedCount: validResults.length - writes.length,
    skippedIds: rows.filter(isSkipped).map(({ id }) => id),
    missingIds: [...storedFieldsById.keys()].filter((id) => !file.listedIds.has(id.toLowerCase())),
    invalidRows: [
      ...file.invalidRows,
      ...results.filter((result) => 'errors' in result),
      ...checkedWrites.filter(({ errors }) => errors.length > 0),
    ].sort((first, second) => first.rowNumber - second.rowNumber),
  };
}
