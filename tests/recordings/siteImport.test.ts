import { seedPublicCollections } from '@dev/seed/seedPublicCollections';
import { createTestServiceContext } from '@tests/support/backend/createTestServiceContext';

import { executeImportCommand } from '../../scripts/imports/executeImportCommand';
import { getRecordingPath } from './getRecordingPath';

describe('the recorded site collection', () => {
  it('ends a dry run with "544 valid, 74 invalid"', async () => {
    const printLine = jest.fn();
    const commandArguments = ['sites', getRecordingPath('sites/sites.csv'), '--club', 'club-a', '--dry-run'];

    await executeImportCommand(commandArguments, { printLine, connectToFirestore: jest.fn() });

    expect(printLine).toHaveBeenLastCalledWith('544 valid, 74 invalid');
  });

  it('seeds the development database with its valid rows', async () => {
    const context = createTestServiceContext();

    await seedPublicCollections(context, { dataSource: { type: 'recordings', directory: getRecordingPath() } });

    expect((await context.firestore.collection('sites').count().get()).data().count).toBe(544);
  });
});
