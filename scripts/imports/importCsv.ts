import { range } from 'd3-array';
import type { Firestore } from 'firebase-admin/firestore';

import type { ImportKind, InvalidRow, PlannedWrite } from './ImportKind';
import type { ImportOptions } from './ImportOptions';
import { planImport, type ImportPlan } from './planImport';
import { validateFile, type ValidatedFile } from './validateFile';

/** A member takes two writes, and a batch holds at most 500. */
const ROWS_PER_BATCH = 250;

interface ImportRequest extends ImportOptions {
  kind: ImportKind;
  csvText: string;
  printLine(line: string): void;
}

function printValidation(file: ValidatedFile, invalidRows: InvalidRow[], { kind, printLine }: ImportRequest): void {
  if (file.unknownColumnNames.length > 0) {
    printLine(`Ignored unknown columns: ${file.unknownColumnNames.join(', ')}`);
  }
  for (const { rowNumber, fields } of file.validRows) {
    const warning = kind.findWarning?.(fields);
    if (warning) {
      printLine(`Warning for row ${rowNumber}: ${warning}`);
    }
  }
  for (const { rowNumber, errors } of invalidRows) {
    errors.forEach(({ columnName, cause }) => printLine(`Row ${rowNumber}, column ${columnName}: ${cause}`));
  }
  const rowCount = file.validRows.length + file.invalidRows.length;
  printLine(`${rowCount - invalidRows.length} valid, ${invalidRows.length} invalid`);
}

function printOutcome(
  { writes, unchangedCount, skippedIds, missingIds }: ImportPlan,
  { kind, printLine }: ImportRequest,
): void {
  if (skippedIds.length > 0) {
    printLine(`Skipped because they exist (--update changes them): ${skippedIds.join(', ')}`);
  }
  // Entities that can be created in the app are expected to be absent from a file.
  if (missingIds.length > 0 && !kind.isEditableInApp) {
    printLine(`Missing from the file and left unchanged: ${missingIds.join(', ')}`);
  }
  const createdCount = writes.filter(({ isNew }) => isNew).length;
  printLine(
    `${createdCount} created, ${writes.length - createdCount} updated, ${unchangedCount} unchanged, ${skippedIds.length} skipped`,
  );
}

async function commitWrites(
  firestore: Firestore,
  writes: PlannedWrite[],
  { kind, printLine }: ImportRequest,
): Promise<void> {
  for (const startIndex of range(0, writes.length, ROWS_PER_BATCH)) {
    const batchWrites = writes.slice(startIndex, startIndex + ROWS_PER_BATCH);
    const batch = firestore.batch();
    batchWrites.forEach((write) => kind.addWrite(firestore, batch, write));
    await batch.commit().catch((cause: unknown) => {
      throw new Error(`Writing failed after ${startIndex} of ${writes.length} rows; repeat the import to continue`, {
        cause,
      });
    });
    printLine(`Wrote ${startIndex + batchWrites.length} of ${writes.length} rows`);
  }
}

/** The dry run. Returns false if invalid rows would stop the import. */
export function checkCsv(request: ImportRequest): boolean {
  const { kind, csvText, shouldSkipInvalid = false } = request;
  const file = validateFile(kind, csvText, request);
  printValidation(file, file.invalidRows, request);
  return shouldSkipInvalid || file.invalidRows.length === 0;
}

/** Returns false if invalid rows stopped the import. */
export async function importCsv(firestore: Firestore, request: ImportRequest): Promise<boolean> {
  const { kind, csvText, printLine, shouldSkipInvalid } = request;
  const file = validateFile(kind, csvText, request);
  const plan = await planImport(firestore, kind, file, request);
  printValidation(file, plan.invalidRows, request);
  if (plan.invalidRows.length > 0 && !shouldSkipInvalid) {
    printLine('Nothing was written. Correct the invalid rows, or pass --skip-invalid to import the others.');
    return false;
  }
  await commitWrites(firestore, plan.writes, request);
  printOutcome(plan, request);
  return true;
}
