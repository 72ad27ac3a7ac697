import type { StackSettings } from '../stack/StackSettings';
import { getStackPorts } from '../stackAddresses';
import { listenForMail } from './listenForMail';
import { findSignInCode, storeMail } from './mailbox';

/** Prints each sign-in code, and stores each mail for the end-to-end tests. */
export async function startMailServer(settings: StackSettings): Promise<void> {
  await listenForMail(getStackPorts(settings).smtp, (mail) => {
    storeMail(settings, mail);
    console.log(`Sign-in code for ${mail.to}: ${findSignInCode(mail.text)}`);
  });
}
