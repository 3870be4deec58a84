import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { IPHONE_INSETS } from '../../support/app';
import { setColorScheme } from './browserOverrides';
import { waitForPdfFrames, waitForStableLayout } from './readiness';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../screenshots');
const FAILING_IMPACTS = ['serious', 'critical'];
const AXE_OPTIONS = {
  iframes: false,
  resultTypes: ['violations'],
  // This autofill hint is valid on Android, but is not a term of HTML.
  checks: { 'autocomplete-valid': { options: { standaloneTerms: ['postal-address-locality'] } } },
};
const LARGE_PHONE = { viewport: { width: 390, height: 844 }, insets: IPHONE_INSETS };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

// A scene's later steps run in the last variant.
const VARIANTS = [
  { name: '320-light', colorScheme: 'light', ...SMALL_PHONE },
  { name: '320-dark', colorScheme: 'dark', ...SMALL_PHONE },
  { name: '390-dark', colorScheme: 'dark', isAudited: true, ...LARGE_PHONE },
  { name: '390-light', colorScheme: 'light', isAudited: true, ...LARGE_PHONE },
];
const variantPattern = new RegExp(process.env.SCREENSHOT_VARIANTS ?? '');

async function listAxeViolations(page) {
  // Legacy mode audits in the page itself, instead of opening a second page for each audit.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options(AXE_OPTIONS)
    .analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** Writes screenshots/<variant>/<fileName>.png for each variant, and audits both themes. */
export async function captureVariants(page, fileName) {
  const cdpSession = await page.context().newCDPSession(page);
  const variants = VARIANTS.filter(({ name }) => variantPattern.test(name));

  for (const { name, colorScheme, viewport, insets, isAudited } of variants) {
    await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(viewport);
    await setColorScheme(page, colorScheme);
    await waitForStableLayout(page);
    await waitForPdfFrames(page);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, name, `${fileName}.png`) });
    if (isAudited) {
      const violations = await listAxeViolations(page);
      expect.soft(violations, `axe violations in ${name}/${fileName}`).toEqual([]);
    }
  }
}
