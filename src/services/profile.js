import { apiClient } from './apiClient';

/** @import { ProfileInput, User } from './schema' */

/**
 * @param {ProfileInput} changes Only the given fields change.
 * @returns {Promise<User>}
 */
export const updateProfile = (changes) => apiClient.patch('/me', changes);
