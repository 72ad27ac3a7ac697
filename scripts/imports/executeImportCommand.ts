import { parseArgs } from 'node:util';

import { idSchema } from '@favonio/domain';
import type { Firestore } from 'firebase-admin/firestore';

import { readTextFile } from './csv/readTextFile';
import { checkCsv, importCsv } from './importCsv';
import { DEFAULT_EMAGRAM_POINTS, DEFAULT_STATION_PAIRS, importDefaults } from './importDefaults';
import type { ImportKind } from './ImportKind';
import { clubImport } from './kinds/clubImport';
import { licenceImport } from './kinds/licenceImport';
import { memberImport } from './kinds/memberImport';
import { siteImport } from './kinds/siteImport';

const IMPORT_KINDS: Record<string, ImportKind> = {
  sites: siteImport,
  clubs: clubImport,
  members: memberImport,
  licences: licenceImport,
};

const OPTIONS = {
  'dry-run': { type: 'boolean' },
  'skip-invalid': { type: 'boolean' },
  update: { type: 'boolean' },
  club: { type: 'string' },
  encoding: { type: 'string' },
  project: { type: 'string' },
  help: { type: 'boolean' },
} as const;

const USAGE = `Usage: npm run import:<sites|clubs|members|licences> -- <file> [options]
       npm run import:defaults -- [--dry-run] [--project <id>]

  --dry-run          Check the file without a database
  --skip-invalid     Import the valid rows although others are invalid
  --update           Change the supplied columns of existing entries
  --club <id>        The club of sites without a clubId
  --encoding <name>  The encoding of the file (default: utf-8)
  --project <id>     The Firebase project (default: GCLOUD_PROJECT)`;

interface CommandDependencies {
  connectToFirestore(projectId?: string): Firestore;
  printLine(line: string): void;
}

function parseArguments(commandArguments: string[]) {
  return parseArgs({ args: commandArguments, options: OPTIONS, allowPositionals: true });
}

type OptionValues = ReturnType<typeof parseArguments>['values'];

async function executeDefaultsImport(values: OptionValues, { connectToFirestore, printLine }: CommandDependencies) {
  const totalCount = DEFAULT_STATION_PAIRS.length + DEFAULT_EMAGRAM_POINTS.length;
  if (values['dry-run']) {
    printLine(`${totalCount} valid, 0 invalid`);
    return;
  }
  const createdCount = await importDefaults(connectToFirestore(values.project));
  printLine(`${createdCount} created, ${totalCount - createdCount} skipped`);
}

async function executeFileImport(
  kind: ImportKind,
  file: string,
  values: OptionValues,
  dependencies: CommandDependencies,
) {
  if (values.club !== undefined && (kind !== siteImport || !idSchema.safeParse(values.club).success)) {
    throw new Error(`--club takes a club id and applies only to import:sites, received "${values.club}".`);
  }
  const request = {
    kind,
    csvText: readTextFile(file, values.encoding),
    clubId: values.club,
    shouldUpdate: values.update,
    shouldSkipInvalid: values['skip-invalid'],
    printLine: dependencies.printLine,
  };
  return values['dry-run'] ? checkCsv(request) : importCsv(dependencies.connectToFirestore(values.project), request);
}

/** The first argument is the kind of import. Resolves with false if invalid rows stop it. */
export async function executeImportCommand(
  commandArguments: string[],
  dependencies: CommandDependencies,
): Promise<boolean> {
  const { values, positionals } = parseArguments(commandArguments);
  const [kindName = '', file, ...surplusArguments] = positionals;
  if (values.help) {
    dependencies.printLine(USAGE);
    return true;
  }
  if (kindName === 'defaults' && file === undefined) {
    await executeDefaultsImport(values, dependencies);
    return true;
  }
  const kind = IMPORT_KINDS[kindName];
  if (!kind || file === undefined || surplusArguments.length > 0) {
    throw new Error(USAGE);
  }
  return executeFileImport(kind, file, values, dependencies);
}
