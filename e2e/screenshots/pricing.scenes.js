import { getDemoCustomer } from './customerData';
import { createSceneDefiner } from './harness/defineScene';
import { fillFields, pressButton, pressTab, waitForText } from './harness/steps';

const defineScene = createSceneDefiner({ getAccount: () => null });

/** Returns steps that enter a weight and a value, and then wait for `expectedText`. */
function buildEstimateSteps(expectedText, weight = '3.2') {
  return async ({ page }) => {
    await pressButton(page, 'Calculator');
    await fillFields(page, { Value: '150.00', Weight: weight });
    await waitForText(page, expectedText);
  };
}

defineScene('calculator', buildEstimateSteps('US$150.00'), { getAccount: getDemoCustomer });
defineScene('calculator-empty', ({ page }) => pressButton(page, 'Calculator'));
defineScene('calculator-loading', buildEstimateSteps('Calculating'), { hold: '/estimate' });
defineScene('calculator-error', buildEstimateSteps('Try again'), { fail: '/estimate' });
defineScene('calculator-invalid', buildEstimateSteps('Check the numbers', '1200'));
defineScene('calculator-offline', buildEstimateSteps('US$150.00'), { offline: true });

defineScene('calculator-dimensions', async ({ page }) => {
  await pressButton(page, 'Calculator');
  await pressTab(page, 'Sea USA');
  await pressButton(page, 'box size');
  await fillFields(page, { Length: '24', Width: '24', Height: '35.5' });
  await waitForText(page, 'Billed as');
});

const openRateSheet = ({ page }) => pressButton(page, 'Rate sheet');

defineScene('rate-sheet', openRateSheet);
defineScene('rate-sheet-loading', openRateSheet, { hold: '/rate-cards' });
defineScene('rate-sheet-error', openRateSheet, { fail: '/rate-cards' });
defineScene('rate-sheet-empty', openRateSheet, { empty: '/rate-cards' });
defineScene('rate-sheet-offline', openRateSheet, { offline: true });
