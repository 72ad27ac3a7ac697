import { SECOND_MS } from '@favonio/domain';
import { createTransport } from 'nodemailer';

import type { Mail } from '../../AccountDependencies';

const SMTP_TIMEOUT_MS = 15 * SECOND_MS;
const IMPLICIT_TLS_PORT = 465;

interface SmtpSettings {
  host: string;
  port: number;
  from: string;
  credentials?: { user: string; pass: string };
}

export async function sendSmtpMail({ host, port, from, credentials }: SmtpSettings, mail: Mail): Promise<void> {
  const transport = createTransport({
    host,
    port,
    auth: credentials,
    secure: port === IMPLICIT_TLS_PORT,
    // Credentials never cross an unencrypted connection.
    requireTLS: credentials !== undefined,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  await transport.sendMail({ ...mail, from });
}
