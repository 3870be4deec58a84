const MAX_TAG_COUNT = 20;
const MAX_TAG_LENGTH = 40;

/** @type {(tags: string[], tag: string) => boolean} */
export const includesTag = (tags, tag) =>
  tags.some((candidate) => candidate.toLowerCase() === tag.toLowerCase());

/**
 * Appends the comma-separated tags in `text`, except those that `tags` has in any letter case.
 * @type {(tags: string[], text: string) => string[]}
 */
export function appendTags(tags, text) {
  const typedTags = text.split(',').map((tag) => tag.trim().replace(/\s+/g, ' '));
  return [...tags, ...typedTags].filter(
    (tag, index, allTags) => tag && !includesTag(allTags.slice(0, index), tag),
  );
}

/** @type {(tags: string[]) => true | string} */
export function validateTags(tags) {
  if (tags.length > MAX_TAG_COUNT) return `A package can have up to ${MAX_TAG_COUNT} tags.`;
  const isTooLong = tags.some((tag) => [...tag].length > MAX_TAG_LENGTH);
  return !isTooLong || `Keep each tag to ${MAX_TAG_LENGTH} characters.`;
}
