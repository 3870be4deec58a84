// Tests and the browser console control the stand-ins through JSON values in localStorage, under
// `preview.<name>`, and through `preview:<name>` events on the window.

export function readSetting(name) {
  return JSON.parse(localStorage.getItem(`preview.${name}`));
}

export function writeSetting(name, value) {
  localStorage.setItem(`preview.${name}`, JSON.stringify(value));
  emitEvent('settingChange');
}

export function emitEvent(name, detail) {
  window.dispatchEvent(new CustomEvent(`preview:${name}`, { detail }));
}

/** Calls `handler` with the detail of each event, and returns the unsubscribe function. */
export function subscribeToEvent(name, handler) {
  const listener = (event) => handler(event.detail);
  window.addEventListener(`preview:${name}`, listener);
  return () => window.removeEventListener(`preview:${name}`, listener);
}
