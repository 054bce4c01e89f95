import type {Size} from '../../domain/common/geometry';

/**
 * - `tall`: name, score, point track and a row of buttons, one below the other.
 * - `compact`: as `tall`, with the track beside the score.
 * - `wide`: as `compact`, with the buttons 2 × 2 at the side.
 * - `narrow`: as `tall`, with the buttons 2 × 2.
 */
export type FrameShape = 'tall' | 'compact' | 'wide' | 'narrow';

/** Lengths in dp, for a frame as its player sees it. */
export interface FrameMetrics {
  shape: FrameShape;
  /** 1 on a phone, more on a tablet. */
  scale: number;
  padding: number;
  gap: number;
  buttonHeight: number;
  /** Of all four buttons together. */
  buttonsWidth: number;
  hasLegendLabel: boolean;
  /** Of the name and the Legend's label. */
  headerHeight: number;
  scoreHeight: number;
  /** Of the area with the name, the score and the track. */
  infoWidth: number;
}

export const MIN_TOUCH_SIZE = 44;
/** A frame's header and the toolbar have fixed sizes. */
export const MAX_LABEL_FONT_SCALE = 1.15;

const PHONE_FRAME = {width: 380, height: 240};
const MAX_SCALE = 1.7;
const MIN_BUTTON_ROW_WIDTH = 236;
const SMALL_FRAME_SIZE = 160;
const MIN_TALL_HEIGHT = 250;
const MIN_COMPACT_HEIGHT = 148;
const MAX_COMPACT_ASPECT_RATIO = 3;

function getShape({width, height}: Size): FrameShape {
  if (width < MIN_BUTTON_ROW_WIDTH && height > width) {
    return 'narrow';
  }
  if (height < MIN_COMPACT_HEIGHT || width / height > MAX_COMPACT_ASPECT_RATIO) {
    return 'wide';
  }
  return height < MIN_TALL_HEIGHT ? 'compact' : 'tall';
}

export function getFrameMetrics(size: Size): FrameMetrics {
  const fittingScale = Math.min(size.width / PHONE_FRAME.width, size.height / PHONE_FRAME.height);
  const scale = Math.min(MAX_SCALE, Math.max(1, fittingScale));
  const shape = getShape({width: size.width / scale, height: size.height / scale});
  const isSmall = Math.min(size.width, size.height) < SMALL_FRAME_SIZE;
  const gap = (isSmall ? 6 : 8) * scale;
  const padding = gap * (shape === 'tall' ? 1.75 : 1.35);
  const width = size.width - 2 * padding;
  const height = size.height - 2 * padding;
  const hasLegendLabel = shape !== 'narrow' && height > (shape === 'wide' ? 140 : 190);
  const headerHeight = (hasLegendLabel ? 46 : 28) * scale;
  const common = {shape, scale, padding, gap, hasLegendLabel, headerHeight};

  if (shape === 'wide') {
    const buttonsWidth = Math.min(236 * scale, width * 0.44);
    const infoWidth = width - buttonsWidth - gap;
    return {
      ...common,
      buttonsWidth,
      infoWidth,
      buttonHeight: (height - gap) / 2,
      scoreHeight: height - headerHeight,
    };
  }
  const buttonHeight = Math.max(
    MIN_TOUCH_SIZE,
    Math.min(66 * scale, height * (shape === 'narrow' ? 0.17 : 0.2)),
  );
  const buttonsHeight = (buttonHeight + gap) * (shape === 'narrow' ? 2 : 1);
  const trackHeight = shape === 'compact' ? 0 : 36 * scale;
  const freeHeight = height - headerHeight - buttonsHeight - trackHeight;
  // Two digits are about 1.2 times as wide as they are tall.
  const scoreHeight = Math.min(freeHeight, width / 1.25, 150 * scale);
  return {...common, buttonsWidth: width, infoWidth: width, buttonHeight, scoreHeight};
}
