import { apiClient } from './apiClient';

/** @import { Session, User } from './schema' */

/**
 * @param {{ email: string, password: string }} credentials
 * @returns {Promise<Session>}
 */
export const createSession = (credentials) => apiClient.post('/auth/login', credentials);

/** @returns {Promise<void>} */
export const revokeSession = () => apiClient.post('/auth/logout');

/**
 * @param {object} registration
 * @returns {Promise<Session>}
 */
export const registerAccount = (registration) => apiClient.post('/auth/register', registration);

/**
 * @param {{ email: string }} body
 * @returns {Promise<void>}
 */
export const requestResetCode = (body) => apiClient.post('/auth/reset-request', body);

/**
 * @param {{ email: string, code: string, password: string }} body
 * @returns {Promise<void>}
 */
export const resetPassword = (body) => apiClient.post('/auth/reset', body);

/** @returns {Promise<User>} */
export const getCurrentUser = () => apiClient.get('/me');
