/** Returns the card, in the list that is on screen, whose text contains `text`. */
export function getPackageCard(page, text) {
  return page.getByRole('button').filter({ hasText: text });
}

/** Screens below the top of the stack stay in the document, so their text has to be excluded. */
export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true });
}

export async function openPackagesTab(page) {
  await page.getByRole('tab', { name: 'Packages' }).click();
  await page.getByRole('searchbox').waitFor();
}
