import {clamp} from 'react-native-reanimated';
import type {Size} from '../../domain/common/geometry';

const MAX_SCALE = 4;

/** `x` and `y` are the offset of the image's center from the viewport's center, in dp. */
export type ZoomTransform = {scale: number; x: number; y: number};

export const IDENTITY_TRANSFORM: ZoomTransform = {scale: 1, x: 0, y: 0};

/** Keeps the image's edges outside the viewport, or centers it along an axis where it fits. */
export function clampTransform(
  {scale, x, y}: ZoomTransform,
  image: Size,
  viewport: Size,
): ZoomTransform {
  'worklet';
  const maxX = Math.max(0, (image.width * scale - viewport.width) / 2);
  const maxY = Math.max(0, (image.height * scale - viewport.height) / 2);
  return {scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY)};
}

/** The point of the image at `focus`, relative to the viewport's center, stays where it is. */
export function scaleTransform(
  transform: ZoomTransform,
  factor: number,
  focus: {x: number; y: number},
): ZoomTransform {
  'worklet';
  const scale = clamp(transform.scale * factor, 1, MAX_SCALE);
  const ratio = scale / transform.scale;
  return {
    scale,
    x: focus.x - (focus.x - transform.x) * ratio,
    y: focus.y - (focus.y - transform.y) * ratio,
  };
}
