import { pressButton, pressTab } from './harness/steps';

/** Opens the customer's package whose card contains `text`. */
export async function openPackage(page, text) {
  await pressTab(page, 'Packages', 'All');
  await pressButton(page, text);
}
