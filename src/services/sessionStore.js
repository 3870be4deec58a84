import { setCredentials } from './apiClient';
import { createSession, registerAccount, revokeSession } from './auth';
import { clearPersistedCache, startPersistingCache } from './persistedCache';
import { createQueryClient } from './queryClient';

// The token and the user share one item, so that no crash can pair a token with another user.
const STORAGE_KEY = 'session';

/**
 * @typedef {object} SessionState
 * @property {string | null} token
 * @property {import('./schema').User | null} user
 * @property {boolean} isNewAccount True from registration until the app restarts.
 * @property {import('@tanstack/react-query').QueryClient} queryClient Each session has its own, so
 *   a late response for one account cannot reach the cache of the next.
 */

/** Holds the session, and starts and clears everything that belongs to the signed-in account. */
export class SessionStore {
  #platform;
  #onExpired;
  #state = null;
  #listeners = new Set();
  #stopPersisting = null;

  /**
   * @param {import('../platform/types').Platform} platform
   * @param {() => void} onExpired Called when the server, and not the user, ends the session.
   */
  constructor(platform, onExpired) {
    this.#platform = platform;
    this.#onExpired = onExpired;
  }

  /** @returns {SessionState | null} Null until `restore` has finished. */
  getState = () => this.#state;

  subscribe = (listener) => {
    this.#listeners.add(listener);
    return () => this.#listeners.delete(listener);
  };

  restore = async () => {
    const session = await this.#readSession();
    await (session ? this.#activate(session) : this.#deactivate());
  };

  signIn = async (credentials) => {
    const session = await createSession(credentials);
    await this.#writeSession(session);
    await this.#activate(session);
  };

  register = async (registration) => {
    const session = await registerAccount(registration);
    await this.#writeSession(session);
    await this.#activate({ ...session, isNewAccount: true });
  };

  signOut = async () => {
    if (!this.#state.token) return;
    // Sign-out also works offline; the server's session then lasts until it expires.
    revokeSession().catch(() => {});
    await this.#endSession();
  };

  expire = async () => {
    if (!this.#state.token) return;
    this.#onExpired();
    await this.#endSession();
  };

  updateUser = async (user) => {
    // A response can arrive after its account has signed out.
    if (user.id !== this.#state.user?.id) return;
    this.#setState({ ...this.#state, user });
    await this.#writeSession(this.#state);
  };

  async #activate({ token, user, isNewAccount = false }) {
    const queryClient = createQueryClient();
    this.#stopPersisting?.();
    this.#stopPersisting =
      user.role === 'customer' ? await startPersistingCache(queryClient, user.id) : null;
    setCredentials({ token, onUnauthorized: this.expire });
    this.#setState({ token, user, isNewAccount, queryClient });
  }

  // Also runs on a signed-out launch, which completes a sign-out that quitting the app interrupted.
  async #deactivate() {
    setCredentials(null);
    this.#stopPersisting?.();
    this.#state?.queryClient.clear();
    const queryClient = createQueryClient();
    this.#setState({ token: null, user: null, isNewAccount: false, queryClient });
    await Promise.all([
      clearPersistedCache(),
      this.#platform.downloads.clearDownloads(),
      this.#platform.pushService.dismissNotifications(),
    ]);
  }

  async #endSession() {
    await Promise.all([this.#platform.secureStorage.removeItem(STORAGE_KEY), this.#deactivate()]);
  }

  async #readSession() {
    try {
      return JSON.parse(await this.#platform.secureStorage.getItem(STORAGE_KEY));
    } catch {
      // An item that the keystore cannot decrypt must not keep the app on its splash screen.
      return null;
    }
  }

  #writeSession({ token, user }) {
    return this.#platform.secureStorage.setItem(STORAGE_KEY, JSON.stringify({ token, user }));
  }

  #setState(state) {
    this.#state = state;
    this.#listeners.forEach((listener) => listener());
  }
}
