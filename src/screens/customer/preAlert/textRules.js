/**
 * Builds the rules of a required text field.
 * @param {string} requiredMessage Shown for blank text.
 * @param {number} maxLength
 * @returns {import('react-hook-form').RegisterOptions}
 */
export function buildTextRules(requiredMessage, maxLength) {
  return {
    validate: (text) => text.trim() !== '' || requiredMessage,
    maxLength: { value: maxLength, message: `Use ${maxLength} characters or fewer.` },
  };
}
