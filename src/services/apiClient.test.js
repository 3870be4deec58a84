import { apiMock } from '../testing/apiMock';
import { apiClient, getFileRequest, setApiUrl, setCredentials } from './apiClient';

const UNAUTHORIZED = { code: 'unauthorized', message: 'Sign in again.' };

test('resolves to the response body', async () => {
  apiMock.onGet('/me').reply(200, { id: 'user-1' });

  await expect(apiClient.get('/me')).resolves.toEqual({ id: 'user-1' });
});

test('sends the token as a bearer header', async () => {
  setCredentials({ token: 'abc', onUnauthorized: jest.fn() });
  apiMock.onGet('/me').reply(200);

  await apiClient.get('/me');

  expect(apiMock.history.get[0].headers.Authorization).toBe('Bearer abc');
});

test("rejects with the server's error and its status", async () => {
  const body = { code: 'invalid', message: 'Check the form.', fields: { email: 'Required.' } };
  apiMock.onPost('/auth/login').reply(422, body);

  await expect(apiClient.post('/auth/login')).rejects.toMatchObject({ ...body, status: 422 });
});

test.each([
  ['a network error', (handler) => handler.networkError()],
  ['a timeout', (handler) => handler.timeout()],
  ["a proxy's 502", (handler) => handler.reply(502, '<h1>Bad Gateway</h1>')],
])('reports %s as unreachable', async (_name, arrangeFailure) => {
  arrangeFailure(apiMock.onGet('/me'));

  await expect(apiClient.get('/me')).rejects.toMatchObject({ code: 'unreachable' });
});

test('hides a response body that is not an API error', async () => {
  apiMock.onGet('/me').reply(500, 'panic: nil pointer');

  await expect(apiClient.get('/me')).rejects.toThrow('Something went wrong. Please try again.');
});

test('reports a 401 for the current token', async () => {
  const onUnauthorized = jest.fn();
  setCredentials({ token: 'current', onUnauthorized });
  apiMock.onGet('/me').reply(401, UNAUTHORIZED);

  await Promise.allSettled([apiClient.get('/me')]);

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test('ignores a 401 for a previous token', async () => {
  const onUnauthorized = jest.fn();
  setCredentials({ token: 'previous', onUnauthorized });
  apiMock.onGet('/me').reply(401, UNAUTHORIZED);

  const request = apiClient.get('/me');
  setCredentials({ token: 'current', onUnauthorized });
  await Promise.allSettled([request]);

  expect(onUnauthorized).not.toHaveBeenCalled();
});

test('describes a file request with the token in a header', () => {
  setApiUrl('https://api.example.com');
  setCredentials({ token: 'abc', onUnauthorized: jest.fn() });

  expect(getFileRequest('/invoices/1/file')).toEqual({
    url: 'https://api.example.com/invoices/1/file',
    headers: { Authorization: 'Bearer abc' },
  });
});
