/** Builds the body of a list response. */
export function buildPage(items, nextCursor = null) {
  return { items, nextCursor };
}
