import {clampTransform, IDENTITY_TRANSFORM, scaleTransform} from './zoomTransform';

const IMAGE = {width: 300, height: 400};
const VIEWPORT = {width: 400, height: 700};

it('keeps the focal point in position while it scales', () => {
  expect(scaleTransform({scale: 2, x: 10, y: 0}, 1.5, {x: 50, y: -20})).toEqual({
    scale: 3,
    x: -10,
    y: 10,
  });
});

it.each([
  [0.5, 1],
  [10, 4],
])('limits a factor of %d to scale %d', (factor, expectedScale) => {
  expect(scaleTransform(IDENTITY_TRANSFORM, factor, {x: 0, y: 0}).scale).toBe(expectedScale);
});

it('stops a drag at the edges of the image', () => {
  expect(clampTransform({scale: 2, x: 500, y: -500}, IMAGE, VIEWPORT)).toEqual({
    scale: 2,
    x: 100,
    y: -50,
  });
});

it('centers an image that fits the viewport', () => {
  expect(clampTransform({scale: 1, x: 30, y: 30}, IMAGE, VIEWPORT)).toEqual(IDENTITY_TRANSFORM);
});
