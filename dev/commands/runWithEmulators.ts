import { checkPrerequisites } from '../stack/checkPrerequisites';
import { createStackEnvironment } from '../stack/createStackEnvironment';
import { createTestStackSettings } from '../stack/createStackSettings';
import { startEmulators } from '../stack/startEmulators';
import { Supervisor } from '../stack/Supervisor';
import { writeEmulatorProject } from '../stack/writeEmulatorProject';
import { parseWrappedCommand } from './parseWrappedCommand';

// Runs the command in the arguments against empty Auth and Firestore emulators.
Supervisor.runCommand(async (supervisor) => {
  const { command, args } = parseWrappedCommand(process.argv);
  const settings = createTestStackSettings();

  await checkPrerequisites(settings);
  await writeEmulatorProject(settings);
  await startEmulators(supervisor, settings, ['auth', 'firestore']);
  await supervisor.runProcess(command, args, { environment: createStackEnvironment(settings) });
});
