import { createTestServiceContext } from '@tests/support/backend/createTestServiceContext';

import { importCsv } from '../../../scripts/imports/importCsv';
import type { ImportKind } from '../../../scripts/imports/ImportKind';
import type { ImportOptions } from '../../../scripts/imports/ImportOptions';
import { clubImport } from '../../../scripts/imports/kinds/clubImport';

/** A database that holds only the club `club-a`. */
export async function createImportContext() {
  const { firestore } = createTestServiceContext();

  async function runImport(kind: ImportKind, csvLines: string[], options?: ImportOptions) {
    const lines: string[] = [];
    const request = { ...options, kind, csvText: csvLines.join('\n'), printLine: (line: string) => lines.push(line) };
    return { isSuccessful: await importCsv(firestore, request), lines };
  }

  async function readDocument(documentPath: string) {
    return (await firestore.doc(documentPath).get()).data();
  }

  await runImport(clubImport, ['id,name', 'club-a,Club A']);
  return { firestore, runImport, readDocument };
}
