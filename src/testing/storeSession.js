import { clearPersistedCache } from '../services/persistedCache';
import { apiMock } from './apiMock';
import './FakeWebSocket';
import './instantAnimations';
import './queryEnvironment';

beforeEach(clearPersistedCache);

/** Makes the next launch on `platform` start signed in as `user`. */
export async function storeSession(platform, user) {
  const session = { token: `token-${user.id}`, user };
  await platform.secureStorage.setItem('session', JSON.stringify(session));
  apiMock.onGet('/me').reply(200, user);
}
