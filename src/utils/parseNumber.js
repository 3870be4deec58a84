const AFFIXES = /^(US ?\$|USD|J ?\$|JMD|\$)?\s*(.*?)\s*(USD|JMD|LBS?|CU ?FT|IN|%)?$/s;
const CURRENCIES = { U: 'US$', J: 'J$' };
const MAX_LENGTH = 24;

const PLAIN = /^(\d+\.?\d*|\.\d+)$/;
const GROUPED_THOUSANDS = /^[1-9]\d{0,2}([, ]\d{3})+(\.\d*)?$/;
// A comma before exactly three digits groups thousands, unless the integer part is 0.
const DECIMAL_COMMA = /^(\d+,\d{0,2}|0?,\d+)$/;

function parseDigits(digits) {
  if (PLAIN.test(digits)) return Number(digits);
  if (GROUPED_THOUSANDS.test(digits)) return Number(digits.replace(/[, ]/g, ''));
  if (DECIMAL_COMMA.test(digits)) return Number(digits.replace(',', '.'));
  return null;
}

function describeError(digits) {
  if (/^[-−]/.test(digits)) return 'This can’t be negative.';
  if (/^\d[\d., ]*$/.test(digits)) return 'Check the commas, points and spaces.';
  return 'Enter a number in digits, like 12.5.';
}

/**
 * Parses a non-negative number as people type it: `1,250.50`, `US$ 45`, `3,2` or `3.2 lb`.
 * @param {string} [text]
 * @returns {{ value: number|null, currency?: 'US$'|'J$', error?: string }} `value` is null for
 *   blank and for invalid text. Only invalid text has an `error`, which is worded for the user.
 */
export function parseNumber(text) {
  const normalized = (text ?? '').normalize('NFKC').trim().toUpperCase();
  if (normalized === '') return { value: null };
  if (normalized.length > MAX_LENGTH) return { value: null, error: 'That number is too long.' };

  const [, prefix = '', digits, suffix = ''] = normalized.match(AFFIXES);
  const value = parseDigits(digits);
  if (value === null) return { value, error: describeError(digits) };
  return { value, currency: CURRENCIES[prefix[0]] ?? CURRENCIES[suffix[0]] };
}
