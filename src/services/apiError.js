import { isCancel } from 'axios';

const GATEWAY_STATUSES = [502, 503, 504];

const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Please try again.';

/** The error that every service throws. */
export class ApiError extends Error {
  /**
   * @param {object} error
   * @param {string} error.code The server's code, or one of the app's such as `unreachable`.
   * @param {string} error.message Text to show to the user.
   * @param {number} [error.status] HTTP status; absent when there was no response.
   * @param {Record<string, string>} [error.fields] Messages by field name.
   * @param {object} [error.details] Data particular to `code`.
   */
  constructor({ code, message, status, fields, details }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fields = fields;
    this.details = details;
  }
}

/**
 * @param {import('axios').AxiosError} error
 * @returns {ApiError}
 */
export function toApiError(error) {
  if (isCancel(error)) {
    return new ApiError({ code: 'cancelled', message: 'Cancelled.' });
  }
  const { status, data } = error.response ?? {};
  if (data?.code && data.message) {
    return new ApiError({ ...data, status });
  }
  if (!status || GATEWAY_STATUSES.includes(status)) {
    const message = 'We can’t reach Swallowtail. Check your connection and try again.';
    return new ApiError({ code: 'unreachable', message, status });
  }
  return new ApiError({ code: 'unexpected', message: UNEXPECTED_ERROR_MESSAGE, status });
}

/**
 * @param {Error} error
 * @returns {string} Text for the user, which is never the message of a technical error.
 */
export function getErrorMessage(error) {
  return error instanceof ApiError ? error.message : UNEXPECTED_ERROR_MESSAGE;
}
