import { once } from 'node:events';

import { LOOPBACK_HOST } from '../stackAddresses';
import { createSampleMapApp } from './createSampleMapApp';

/** The upstream of the sample tile and terrain providers. It runs once, because each emulator worker is a process. */
export async function startSampleMapServer(port: number): Promise<void> {
  await once(createSampleMapApp().listen(port, LOOPBACK_HOST), 'listening');
}
