import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { z } from 'zod';

import type { Mail } from '@functions/AccountDependencies';

import { LOOPBACK_HOST } from '../stackAddresses';

/** Starts a loopback SMTP server that relays nothing. Port 0 selects a free port. */
export async function listenForMail(port: number, onMail: (mail: Mail) => void) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream)
        .then(({ subject = '', text = '' }) => {
          envelope.rcptTo.forEach(({ address }) => onMail({ to: address, subject, text }));
        })
        .then(() => callback(), callback);
    },
  });
  smtpServer.on('error', (error) => console.error(`SMTP server on port ${port}: ${error.message}`));

  const socketServer = smtpServer.listen(port, LOOPBACK_HOST);
  await once(socketServer, 'listening');
  return {
    port: z.object({ port: z.int() }).parse(socketServer.address()).port,
    close: () => new Promise<void>((resolve) => smtpServer.close(() => resolve())),
  };
}
