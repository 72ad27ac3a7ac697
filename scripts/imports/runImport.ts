import { describeError } from '@functions/describeError';

import { connectToFirestore } from './connectToFirestore';
import { executeImportCommand } from './executeImportCommand';

// Without "--", npm consumes --dry-run itself and still runs the script, which would then write.
const npmOptions = process.env.npm_config_dry_run === 'true' ? ['--dry-run'] : [];

executeImportCommand([...process.argv.slice(2), ...npmOptions], { connectToFirestore, printLine: console.log }).then(
  (isSuccessful) => {
    process.exitCode = isSuccessful ? 0 : 1;
  },
  (error: unknown) => {
    console.error(describeError(error));
    process.exitCode = 1;
  },
);
