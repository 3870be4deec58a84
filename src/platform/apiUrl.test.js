import { parseApiUrl } from './apiUrl';

test.each([undefined, '', 'http://api.example.com', 'api.example.com', 'https://'])(
  'a release build refuses the address %p',
  (value) => {
    expect(() => parseApiUrl(value, { isRelease: true })).toThrow(
      'EXPO_PUBLIC_API_URL must be an https:// URL',
    );
  },
);

test('a development build accepts HTTP', () => {
  expect(parseApiUrl('http://127.0.0.1:8080', { isRelease: false })).toBe('http://127.0.0.1:8080');
});

test('removes a trailing slash', () => {
  expect(parseApiUrl('https://example.com/api/', { isRelease: true })).toBe(
    'https://example.com/api',
  );
});
