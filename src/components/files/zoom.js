const MAX_SCALE = 5;

/** @typedef {{ scale: number, x: number, y: number }} Transform `x` and `y` offset the centre. */
/** @typedef {{ width: number, height: number }} Size */

export const IDENTITY_TRANSFORM = { scale: 1, x: 0, y: 0 };

/**
 * Moves the content by `delta`, as far as it still covers `viewport`.
 * @param {Transform} transform
 * @param {{ x: number, y: number }} delta
 * @param {Size} viewport
 * @returns {Transform}
 */
export function applyPan({ scale, x, y }, delta, viewport) {
  'worklet';
  const maxX = (viewport.width * (scale - 1)) / 2;
  const maxY = (viewport.height * (scale - 1)) / 2;
  return {
    scale,
    x: Math.min(Math.max(x + delta.x, -maxX), maxX),
    y: Math.min(Math.max(y + delta.y, -maxY), maxY),
  };
}

/**
 * Multiplies the scale by `factor`, keeping the content under `focus` stationary.
 * @param {Transform} transform
 * @param {number} factor
 * @param {{ x: number, y: number }} focus Relative to the top left corner of `viewport`.
 * @param {Size} viewport
 * @returns {Transform}
 */
export function applyZoom(transform, factor, focus, viewport) {
  'worklet';
  const scale = Math.min(Math.max(transform.scale * factor, 1), MAX_SCALE);
  const growth = scale / transform.scale - 1;
  const delta = {
    x: (viewport.width / 2 + transform.x - focus.x) * growth,
    y: (viewport.height / 2 + transform.y - focus.y) * growth,
  };
  return applyPan({ ...transform, scale }, delta, viewport);
}
