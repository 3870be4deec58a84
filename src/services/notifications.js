import { apiClient } from './apiClient';

/**
 * @param {string | null} cursor
 * @returns {Promise<import('./schema').NotificationList>} Newest first.
 */
export const listNotifications = (cursor) =>
  apiClient.get('/notifications', { params: { cursor } });

/**
 * @param {import('./schema').NotificationReadInput} selection Without `ids`, marks all.
 * @returns {Promise<void>}
 */
export const markNotificationsRead = (selection) =>
  apiClient.post('/notifications/read', selection);

/**
 * @param {string} token
 * @returns {Promise<void>}
 */
export const savePushToken = (token) => apiClient.put('/me/push-token', { token });
