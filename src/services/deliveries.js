import { apiClient } from './apiClient';
import { uploadFile } from './upload';

/** @import { BookingInput, DeliveryActionInput, DeliveryBoard, DeliveryOptions, DeliveryRequest, DeliveryRequestList } from './schema' */

/**
 * @param {string} [addressId] Without it, `feeJmd` is null.
 * @returns {Promise<DeliveryOptions>}
 */
export function getDeliveryOptions(addressId) {
  return apiClient.get('/delivery-options', { params: { addressId } });
}

/**
 * @param {BookingInput} booking
 * @returns {Promise<DeliveryRequest>}
 */
export function bookDelivery(booking) {
  return apiClient.post('/delivery-requests', booking);
}

/**
 * @param {{ period: 'upcoming' | 'past', cursor: string | null }} params
 * @returns {Promise<DeliveryRequestList>}
 */
export function listDeliveries(params) {
  return apiClient.get('/delivery-requests', { params });
}

/**
 * @param {{ view: 'overdue' | 'today' | 'upcoming', cursor: string | null }} params
 * @returns {Promise<DeliveryBoard>}
 */
export function getDeliveryBoard(params) {
  return apiClient.get('/delivery-board', { params });
}

/** @returns {Promise<DeliveryRequest>} */
export function getDelivery(deliveryRequestId) {
  return apiClient.get(`/delivery-requests/${deliveryRequestId}`);
}

/**
 * @param {string} deliveryRequestId
 * @param {DeliveryActionInput} input
 * @returns {Promise<DeliveryRequest>}
 */
export function applyDeliveryAction(deliveryRequestId, input) {
  return apiClient.post(`/delivery-requests/${deliveryRequestId}/actions`, input);
}

/**
 * @param {string} deliveryRequestId
 * @param {import('../platform/types').PickedFile} file
 * @param {import('./upload').UploadOptions} options
 * @returns {Promise<DeliveryRequest>}
 */
export function uploadDeliveryPhoto(deliveryRequestId, file, options) {
  return uploadFile(`/delivery-requests/${deliveryRequestId}/photo`, { file }, options);
}
