import { apiClient } from './apiClient';

/**
 * @param {import('./schema').PasswordChangeInput} passwords
 * @returns {Promise<void>}
 */
export const changePassword = (passwords) => apiClient.post('/me/password', passwords);

/** @returns {Promise<void>} Rejects with the code `deletion_blocked` and `details.packages`. */
export const requestDeletion = () => apiClient.post('/me/deletion-request');

/** @returns {Promise<void>} */
export const cancelDeletion = () => apiClient.delete('/me/deletion-request');
