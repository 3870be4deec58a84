import { createSceneDefiner } from './harness/defineScene';
import { pressButton } from './harness/steps';

export const defineStaffScene = createSceneDefiner({ getAccount: ({ staff }) => staff });
export const defineAdminScene = createSceneDefiner({ getAccount: ({ admin }) => admin });

/** Defines the `-loading` and `-error` scenes of the screen that reads `apiPath`. */
export function defineRequestScenes(name, runSteps, apiPath, defineScene = defineStaffScene) {
  defineScene(`${name}-loading`, runSteps, { hold: apiPath });
  defineScene(`${name}-error`, runSteps, { fail: apiPath });
}

/** Searches the current screen for `searchText`, and opens the first result that contains it. */
export async function openSearchResult(page, searchText) {
  await page.getByRole('searchbox').fill(searchText);
  await pressButton(page, searchText);
}
