import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import logins from '../../dev/logins.json';
import { createApiClient } from './api';
import { databaseUrls, serverUrls } from './servers';

/**
 * @typedef {object} Account
 * @property {string} email
 * @property {string} password
 * @property {string} token
 * @property {import('../../src/services/schema').User} user
 * @property {string} apiUrl The server that the account is on.
 * @property {ReturnType<typeof createApiClient>} api A client that is signed in as the account.
 */

function buildAccount({ email, password }, { token, user }, apiUrl) {
  return { email, password, token, user, apiUrl, api: createApiClient({ token, apiUrl }) };
}

/** @param {'customer' | 'staff' | 'admin'} role */
export function getLogin(role) {
  return logins.find((login) => login.role === role);
}

/** @returns {Promise<Account>} */
export async function signIn({ email, password }, apiUrl = serverUrls.api) {
  const session = await createApiClient({ apiUrl }).post('/auth/login', { email, password });
  return buildAccount({ email, password }, session, apiUrl);
}

export function generateEmail() {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

/**
 * @param {object} [overrides] Fields of the registration request.
 * @returns {Promise<Account>}
 */
export async function registerCustomer(overrides, apiUrl = serverUrls.api) {
  const api = createApiClient({ apiUrl });
  const branches = await api.get('/branches');
  const registration = {
    fullName: 'Tamara Lindo',
    email: generateEmail(),
    password: randomUUID(),
    phone: '876-555-0142',
    parish: 'St. Andrew',
    defaultBranchId: branches.items[0].id,
    accountType: 'individual',
    ...overrides,
  };
  return buildAccount(registration, await api.post('/auth/register', registration), apiUrl);
}

/**
 * Runs `create-admin` against the empty server's database, and signs in as that admin.
 * @returns {Promise<Account>}
 */
export function createAdmin() {
  const login = { email: generateEmail(), password: randomUUID() };
  const flags = ['--email', login.email, '--name', 'Denise Walker'];
  execFileSync('go', ['-C', 'server', 'run', './cmd/swallowtail', 'create-admin', ...flags], {
    env: { ...process.env, DATABASE_URL: databaseUrls.emptyApi },
    input: `${login.password}\n`,
  });
  return signIn(login, serverUrls.emptyApi);
}
