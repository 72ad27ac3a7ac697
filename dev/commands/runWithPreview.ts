import { checkPrerequisites } from '../stack/checkPrerequisites';
import { createStackEnvironment } from '../stack/createStackEnvironment';
import { createTestStackSettings } from '../stack/createStackSettings';
import { servePreviewBuild } from '../stack/servePreviewBuild';
import { startBackend } from '../stack/startBackend';
import { Supervisor } from '../stack/Supervisor';
import { writeEmulatorProject } from '../stack/writeEmulatorProject';
import { parseWrappedCommand } from './parseWrappedCommand';

// Runs the command in the arguments against the seeded backend and the browser preview.
Supervisor.runCommand(async (supervisor) => {
  const { command, args } = parseWrappedCommand(process.argv);
  const settings = createTestStackSettings();

  await checkPrerequisites(settings);
  await writeEmulatorProject(settings);
  await Promise.all([startBackend(supervisor, settings), servePreviewBuild(supervisor, settings)]);
  await supervisor.runProcess(command, args, { environment: createStackEnvironment(settings) });
});
