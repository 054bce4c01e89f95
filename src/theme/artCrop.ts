import type {CardType} from '../domain/cards/card';
import type {Rectangle, Size} from '../domain/common/geometry';

/** Width over height of a portrait card. */
export const CARD_ASPECT_RATIO = 744 / 1039;

/** The part of the image without text or frame, as fractions of its size. */
const PORTRAIT_CROP = {left: 0.23, top: 0.065, width: 0.69, height: 0.555};
const LANDSCAPE_CROP = {left: 0.12, top: 0.21, width: 0.76, height: 0.4};

// Faces are near the top, so a wide view loses mostly the bottom of the crop.
const TOP_SHARE_OF_OVERFLOW = 0.12;
// The card's center lies left of the crop's, so a narrow view loses mostly the right.
const LEFT_SHARE_OF_OVERFLOW = 0.33;

/** Where to put the whole card image so that its art covers `view`. */
export function getArtFrame(cardType: CardType, view: Size, isTopAligned = false): Rectangle {
  const isLandscape = cardType === 'Battlefield';
  const crop = isLandscape ? LANDSCAPE_CROP : PORTRAIT_CROP;
  const aspectRatio = isLandscape ? 1 / CARD_ASPECT_RATIO : CARD_ASPECT_RATIO;
  const width = Math.max(view.width / crop.width, (view.height / crop.height) * aspectRatio);
  const height = width / aspectRatio;
  const topShare = isTopAligned ? 0 : TOP_SHARE_OF_OVERFLOW;
  return {
    width,
    height,
    left: -(crop.left * width + (crop.width * width - view.width) * LEFT_SHARE_OF_OVERFLOW),
    top: -(crop.top * height + (crop.height * height - view.height) * topShare),
  };
}
