/** A string `name` matches the whole accessible name. */
export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** @param {Record<string, string>} textByLabel */
export async function fillFields(page, textByLabel) {
  for (const [name, text] of Object.entries(textByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}

export async function openProfileRow(page, name) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name }).click();
}
