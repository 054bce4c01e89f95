import type {Card} from '../../domain/cards/card';
import {CARD_ASPECT_RATIO, type Size} from '../../theme/artCrop';

/** The greatest width at which the whole card, upright, fits inside `bounds`. */
export function getFittingCardWidth(card: Card, bounds: Size): number {
  const aspectRatio = card.type === 'Battlefield' ? 1 / CARD_ASPECT_RATIO : CARD_ASPECT_RATIO;
  return Math.min(bounds.width, bounds.height * aspectRatio);
}
