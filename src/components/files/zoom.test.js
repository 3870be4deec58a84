import { applyPan, applyZoom, IDENTITY_TRANSFORM } from './zoom';

const viewport = { width: 400, height: 600 };
const centre = { x: 200, y: 300 };

test('keeps the content under the focus stationary', () => {
  const transform = applyZoom(IDENTITY_TRANSFORM, 2, { x: 100, y: 500 }, viewport);

  expect(transform).toEqual({ scale: 2, x: 100, y: -200 });
});

test('limits the scale to 5', () => {
  expect(applyZoom(IDENTITY_TRANSFORM, 50, centre, viewport).scale).toBe(5);
});

test('centres the content when it is zoomed out fully', () => {
  const transform = applyZoom({ scale: 2, x: 150, y: 80 }, 0.1, centre, viewport);

  expect(transform).toEqual(IDENTITY_TRANSFORM);
});

test('stops a drag at the edges of the content', () => {
  const transform = applyPan({ scale: 2, x: 0, y: 0 }, { x: 900, y: -900 }, viewport);

  expect(transform).toEqual({ scale: 2, x: 200, y: -300 });
});
