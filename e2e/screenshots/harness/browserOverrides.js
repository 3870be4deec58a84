const MAX_TIMER_DELAY_MS = 2000;

/** Disables long timers and request timeouts, so that a toast or a skeleton lasts for every variant. */
export function disableTimeouts(page) {
  return page.addInitScript((maxDelayMs) => {
    if (window !== window.top) return;
    const { setTimeout } = window;
    window.setTimeout = (callback, delayMs, ...args) =>
      delayMs > maxDelayMs ? 0 : setTimeout(callback, delayMs, ...args);
    Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} });
  }, MAX_TIMER_DELAY_MS);
}

/** Keeps the page's color scheme queries for `setColorScheme`. */
export function recordMediaQueries(page) {
  return page.addInitScript(() => {
    const { matchMedia } = window;
    window.colorSchemeQueries = [];
    window.matchMedia = (media) => {
      const query = matchMedia(media);
      if (media.includes('prefers-color-scheme')) window.colorSchemeQueries.push(query);
      return query;
    };
  });
}

/** Chromium omits the `change` event of a query whose `matches` is read before the next frame. */
export async function setColorScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(() => {
    for (const query of window.colorSchemeQueries) {
      query.dispatchEvent(new MediaQueryListEvent('change', { matches: query.matches }));
    }
  });
}
