/** Returns a promise and its resolver, to hold a response until the test releases it. */
export function createDeferred() {
  let resolve;
  const promise = new Promise((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}
