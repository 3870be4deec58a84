import { apiClient } from './apiClient';
import { uploadFile } from './upload';

/** @import { Message, MessageList, SupportThread, SupportThreadList } from './schema' */

/**
 * @typedef {object} OutgoingMessage
 * @property {string} clientId The server stores one message for each, so a retry is safe.
 * @property {string} text
 * @property {import('../platform/types').PickedFile | null} file
 * @property {string} [packageId]
 * @property {string} [packageLabel]
 * @property {string} at
 * @property {string} [errorMessage] The cause of the last failure, for the user.
 */

/**
 * @param {string | null} cursor
 * @returns {Promise<SupportThreadList>} Unread first.
 */
export const listThreads = (cursor) => apiClient.get('/support-threads', { params: { cursor } });

/**
 * @param {string} threadId The customer's user id.
 * @returns {Promise<SupportThread>}
 */
export const getThread = (threadId) => apiClient.get(`/support-threads/${threadId}`);

/**
 * @param {string} threadId
 * @returns {Promise<void>}
 */
export const markThreadRead = (threadId) => apiClient.post(`/support-threads/${threadId}/read`);

/**
 * @param {string} threadId
 * @param {string | null} cursor
 * @returns {Promise<MessageList>} Newest first.
 */
export function listMessages(threadId, cursor) {
  return apiClient.get(`/support-threads/${threadId}/messages`, { params: { cursor } });
}

/**
 * @param {string} threadId
 * @param {OutgoingMessage} message
 * @returns {Promise<Message>}
 */
export function sendMessage(threadId, { clientId, text, packageId, file }) {
  return uploadFile(`/support-threads/${threadId}/messages`, { clientId, text, packageId, file });
}
