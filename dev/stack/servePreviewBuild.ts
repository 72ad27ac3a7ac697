import { once } from 'node:events';
import path from 'node:path';

import express from 'express';

import { getStackPorts, LOOPBACK_HOST } from '../stackAddresses';
import { createStackEnvironment } from './createStackEnvironment';
import { PROJECT_DIRECTORY } from './createStackSettings';
import type { StackSettings } from './StackSettings';
import type { Supervisor } from './Supervisor';

/** Exports the browser preview as an optimised bundle, which starts faster than Metro's, and serves it. */
export async function servePreviewBuild(supervisor: Supervisor, settings: StackSettings): Promise<void> {
  const outputDirectory = path.join(settings.buildDirectory, 'preview');
  await supervisor.runProcess('expo', ['export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory], {
    cwd: path.join(PROJECT_DIRECTORY, 'dev'),
    stdio: ['ignore', 'ignore', 'inherit'],
    environment: createStackEnvironment(settings),
  });

  const server = express()
    .use(express.static(outputDirectory))
    .use((_request, response) => response.sendFile('index.html', { root: outputDirectory }))
    .listen(getStackPorts(settings).app, LOOPBACK_HOST);
  await once(server, 'listening');
}
