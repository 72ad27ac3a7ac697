import { parseArgs } from 'node:util';

import { formatTestLogins } from '../seed/testLogins';
import { checkPrerequisites } from '../stack/checkPrerequisites';
import { createDevStackSettings } from '../stack/createStackSettings';
import { startBackend } from '../stack/startBackend';
import { startMetro } from '../stack/startMetro';
import { Supervisor } from '../stack/Supervisor';
import { writeEmulatorProject } from '../stack/writeEmulatorProject';
import { getPreviewUrl } from '../stackAddresses';

Supervisor.runCommand(async (supervisor) => {
  const { values } = parseArgs({ options: { live: { type: 'boolean', default: false } } });
  const settings = createDevStackSettings({ isLive: values.live });

  await checkPrerequisites(settings);
  await writeEmulatorProject(settings, { isWatching: true });
  await Promise.all([startBackend(supervisor, settings), startMetro(supervisor, settings)]);

  console.log(`\n${formatTestLogins()}\n`);
  console.log(`Favonio is running. Open ${getPreviewUrl(settings)} in a browser. Ctrl-C stops everything.\n`);
  await supervisor.waitForInterrupt();
});
