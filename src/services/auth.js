import { apiClient } from './apiClient';

/** @import { LoginInput, PasswordResetInput, RegistrationInput, ResetRequestInput, Session, User } from './schema' */

/**
 * @param {LoginInput} credentials
 * @returns {Promise<Session>}
 */
export const createSession = (credentials) => apiClient.post('/auth/login', credentials);

/** @returns {Promise<void>} */
export const revokeSession = () => apiClient.post('/auth/logout');

/**
 * @param {RegistrationInput} registration
 * @returns {Promise<Session>}
 */
export const registerAccount = (registration) => apiClient.post('/auth/register', registration);

/**
 * @param {ResetRequestInput} body
 * @returns {Promise<void>}
 */
export const requestResetCode = (body) => apiClient.post('/auth/reset-request', body);

/**
 * @param {PasswordResetInput} body
 * @returns {Promise<void>}
 */
export const resetPassword = (body) => apiClient.post('/auth/reset', body);

/** @returns {Promise<User>} */
export const getCurrentUser = () => apiClient.get('/me');
