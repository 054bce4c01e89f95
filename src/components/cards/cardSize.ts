import type {Card} from '../../domain/cards/card';
import type {Size} from '../../domain/common/geometry';
import {CARD_ASPECT_RATIO} from '../../theme/artCrop';

/** The width of the upright card over its height. */
export function getCardAspectRatio(card: Card): number {
  return card.type === 'Battlefield' ? 1 / CARD_ASPECT_RATIO : CARD_ASPECT_RATIO;
}

/** The greatest width at which the whole card, upright, fits inside `bounds`. */
export function getFittingCardWidth(card: Card, bounds: Size): number {
  return Math.min(bounds.width, bounds.height * getCardAspectRatio(card));
}
