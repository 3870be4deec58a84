/** A failure of a device capability that the user can act on. */
export class PlatformError extends Error {
  /**
   * @param {'permission_denied' | 'unreadable_image' | 'timeout' | 'unavailable'} code
   * @param {string} message Text to show to the user.
   * @param {object} [details]
   * @param {boolean} [details.canAskAgain] For `permission_denied`: false when only the system
   *   settings can grant the permission.
   * @param {unknown} [details.cause]
   */
  constructor(code, message, { canAskAgain, cause } = {}) {
    super(message, { cause });
    this.name = 'PlatformError';
    this.code = code;
    this.canAskAgain = canAskAgain;
  }
}

/**
 * @param {{ status: import('./types').PermissionStatus, canAskAgain: boolean }} permission
 * @param {string} message Text to show to the user when `permission` is not granted.
 */
export function assertGranted({ status, canAskAgain }, message) {
  if (status !== 'granted') throw new PlatformError('permission_denied', message, { canAskAgain });
}
