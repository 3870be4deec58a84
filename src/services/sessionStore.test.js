import AsyncStorage from '@react-native-async-storage/async-storage';
import { apiMock } from '../testing/apiMock';
import { buildStaffUser, buildUser } from '../testing/builders/user';
import { createDeferred } from '../testing/createDeferred';
import { createFakePlatform } from '../testing/fakePlatform';
import { getCurrentUser } from './auth';
import { SessionStore } from './sessionStore';

const firstUser = buildUser();
const secondUser = buildUser({ id: 'user-2', fullName: 'Andre Campbell' });
const queryKey = ['packages'];

let platform;
let store;

const flushStorageWrites = () => jest.advanceTimersByTimeAsync(5000);

async function launchApp() {
  store = new SessionStore(platform, jest.fn());
  await store.restore();
}

async function signIn(user) {
  apiMock.onPost('/auth/login').reply(200, { token: `token-${user.id}`, user });
  await store.signIn({ email: user.email, password: 'a long password' });
}

function fetchPackages(queryFn = async () => ['shoes']) {
  const { queryClient } = store.getState();
  return Promise.allSettled([
    queryClient.query({ queryKey, queryFn, meta: { isPersisted: true } }),
  ]);
}

async function receiveUnauthorized() {
  apiMock.onGet('/me').reply(401, { code: 'unauthorized', message: 'Sign in again.' });
  await Promise.allSettled([getCurrentUser()]);
}

jest.useFakeTimers();

beforeEach(async () => {
  platform = createFakePlatform();
  await launchApp();
});

test('restores the user after a restart without a request', async () => {
  await signIn(firstUser);
  apiMock.reset();

  await launchApp();

  expect(store.getState().user).toEqual(firstUser);
});

test('starts signed out when secure storage is unreadable', async () => {
  platform.secureStorage.getItem = jest.fn().mockRejectedValue(new Error('decryption failed'));

  await launchApp();

  expect(store.getState().user).toBeNull();
});

test("revokes the session's token on sign-out", async () => {
  await signIn(firstUser);

  await store.signOut();

  const request = apiMock.history.post.find(({ url }) => url === '/auth/logout');
  expect(request.headers.Authorization).toBe('Bearer token-user-1');
});

test('stays signed out after an offline sign-out', async () => {
  await signIn(firstUser);
  apiMock.onPost('/auth/logout').networkError();

  await store.signOut();
  await launchApp();

  expect(store.getState().user).toBeNull();
});

test.each([
  ['sign-out', () => store.signOut()],
  ['a 401', receiveUnauthorized],
])("%s removes the account's data from the device", async (_name, endSession) => {
  await signIn(firstUser);
  await fetchPackages();
  platform.downloads.clearDownloads.mockClear();
  platform.pushService.dismissNotifications.mockClear();

  await endSession();
  await flushStorageWrites();

  expect(store.getState().queryClient.getQueryData(queryKey)).toBeUndefined();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(await platform.secureStorage.getItem('session')).toBeNull();
  expect(platform.downloads.clearDownloads).toHaveBeenCalled();
  expect(platform.pushService.dismissNotifications).toHaveBeenCalled();
});

test('shows the next account nothing when the cache outlasts a sign-out', async () => {
  await signIn(firstUser);
  await fetchPackages();
  await flushStorageWrites();
  AsyncStorage.removeItem.mockResolvedValueOnce().mockResolvedValueOnce();
  await store.signOut();
  await launchApp();
  expect(await AsyncStorage.getItem('queryCache')).toContain('shoes');

  await signIn(secondUser);

  expect(store.getState().queryClient.getQueryData(queryKey)).toBeUndefined();
});

test("keeps a late response out of the next account's cache", async () => {
  const response = createDeferred();
  await signIn(firstUser);
  const request = fetchPackages(() => response.promise);
  await store.signOut();
  await signIn(secondUser);

  response.resolve(['shoes']);
  await request;

  expect(store.getState().queryClient.getQueryData(queryKey)).toBeUndefined();
});

test('ignores a late update of the previous user', async () => {
  await signIn(firstUser);
  await store.signOut();
  await signIn(secondUser);

  await store.updateUser(firstUser);

  expect(store.getState().user).toEqual(secondUser);
});

test('never persists the queries of staff', async () => {
  await signIn(buildStaffUser());

  await fetchPackages();
  await flushStorageWrites();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('marks a registered account as new until the app restarts', async () => {
  apiMock.onPost('/auth/register').reply(201, { token: 'token', user: firstUser });

  await store.register({ email: firstUser.email });
  const stateAfterRegistration = store.getState();
  await launchApp();

  expect(stateAfterRegistration.isNewAccount).toBe(true);
  expect(store.getState().isNewAccount).toBe(false);
});
