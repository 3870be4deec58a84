import { expect } from '@playwright/test';

const STABLE_FRAME_COUNT = 4;
const MIN_DRAWN_PDF_BRIGHTNESS = 128;
const PDF_TIMEOUT_MS = 90_000;

/** Waits for consecutive frames in which the DOM does not change and no finite animation runs. */
export function waitForStableLayout(page) {
  return page.evaluate(async (requiredFrameCount) => {
    const isTransition = ({ playState, effect }) =>
      playState === 'running' && Number.isFinite(effect.getComputedTiming().endTime);
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => (stableFrameCount = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    while (stableFrameCount < requiredFrameCount) {
      await new Promise(requestAnimationFrame);
      stableFrameCount = document.getAnimations().some(isTransition) ? 0 : stableFrameCount + 1;
    }
    observer.disconnect();
  }, STABLE_FRAME_COUNT);
}

/** Waits for the API's responses and, unless `allowLoading`, for every skeleton to be replaced. */
export async function waitForContent(page, { waitForResponses, allowLoading }) {
  await waitForStableLayout(page);
  if (!allowLoading) {
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  }
  await waitForResponses();
  await waitForPdfFrames(page);
}

/** Returns the mean of the green channel of `locator`'s pixels, from 0 to 255. */
async function measureBrightness(locator) {
  const png = await locator.page().screenshot({ clip: await locator.boundingBox() });
  return locator.page().evaluate(async (base64) => {
    const blob = await (await fetch(`data:image/png;base64,${base64}`)).blob();
    const resizeOptions = { resizeWidth: 1, resizeHeight: 1, resizeQuality: 'high' };
    const context = new OffscreenCanvas(1, 1).getContext('2d');
    context.drawImage(await createImageBitmap(blob, resizeOptions), 0, 0);
    return context.getImageData(0, 0, 1, 1).data[1];
  }, png.toString('base64'));
}

/** Chromium's PDF frame is dark until it has drawn a page, and emits no event when it has. */
export async function waitForPdfFrames(page) {
  for (const frame of await page.getByTitle('PDF document').filter({ visible: true }).all()) {
    await expect
      .poll(() => measureBrightness(frame), { timeout: PDF_TIMEOUT_MS })
      .toBeGreaterThan(MIN_DRAWN_PDF_BRIGHTNESS);
  }
}
