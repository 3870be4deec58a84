/** Presses the first button whose accessible name matches, for each of `names` in turn. */
export async function pressButton(page, ...names) {
  for (const name of names) await page.getByRole('button', { name }).first().click();
}

/** Presses a bottom tab or a segment, for each of `names` in turn. */
export async function pressTab(page, ...names) {
  for (const name of names) await page.getByRole('tab', { name }).click();
}

/** @param {Record<string, string>} values Text by the exact label of its field. */
export async function fillFields(page, values) {
  for (const [label, text] of Object.entries(values)) {
    await page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
  }
}

const locateText = (page, text) => page.getByText(text).filter({ visible: true }).last();

export function waitForText(page, text) {
  return locateText(page, text).waitFor();
}

/** Scrolls the last match of `text` to the top of its scroll view. */
export function scrollToText(page, text) {
  return locateText(page, text).evaluate((element) => element.scrollIntoView());
}
