/** Starts a new line after each time range of a branch's `hours`, which is free text. */
export function formatHours(hours) {
  return hours.replace(/([AP]M)[,;]\s*/gi, '$1\n');
}
