// CommonJS, because app.config.js also runs this check in Node when a release is built.

/**
 * @param {string | undefined} value The value of EXPO_PUBLIC_API_URL.
 * @param {{ isRelease: boolean }} build
 * @returns {string} The URL without a trailing slash.
 */
function parseApiUrl(value = '', { isRelease }) {
  const pattern = isRelease ? /^https:\/\/[^\s/]\S*$/ : /^https?:\/\/[^\s/]\S*$/;
  if (!pattern.test(value)) {
    const expected = isRelease ? 'an https:// URL in a release build' : 'an http(s):// URL';
    throw new Error(`EXPO_PUBLIC_API_URL must be ${expected}, but is "${value}".`);
  }
  return value.replace(/\/+$/, '');
}

module.exports = { parseApiUrl };
