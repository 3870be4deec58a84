import { expect } from '@playwright/test';
import { serverUrls } from './servers';

async function listMail(address) {
  const messages = await (await fetch(`${serverUrls.inbox}/api/email`)).json();
  return messages
    .filter((message) => message.to.some((recipient) => recipient.address === address))
    .sort((first, second) => first.time.localeCompare(second.time));
}

/**
 * Waits until `address` has mail, and returns its newest message.
 * @returns {Promise<{ subject: string, text: string }>}
 */
export async function waitForMail(address) {
  await expect.poll(() => listMail(address), `mail to ${address}`).not.toEqual([]);
  return (await listMail(address)).at(-1);
}
