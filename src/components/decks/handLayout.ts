import type {Size} from '../../domain/common/geometry';
import {createRange} from '../../domain/common/lists';
import {CARD_ASPECT_RATIO} from '../../theme/artCrop';
import {TILE_GAP} from '../cards/useGridLayout';

/** Narrower cards cannot be recognized, so the hand scrolls instead. */
const MIN_CARD_WIDTH = 84;
const MAX_CARD_WIDTH = 320;

/** The greatest card width at which `cardCount` cards, in rows, fit inside `bounds`. */
export function getHandCardWidth(cardCount: number, bounds: Size): number {
  const widths = createRange(cardCount).map(index => {
    const columnCount = index + 1;
    const rowCount = Math.ceil(cardCount / columnCount);
    const columnWidth = (bounds.width + TILE_GAP) / columnCount - TILE_GAP;
    const rowHeight = (bounds.height + TILE_GAP) / rowCount - TILE_GAP;
    return Math.min(columnWidth, rowHeight * CARD_ASPECT_RATIO, MAX_CARD_WIDTH);
  });
  return Math.floor(Math.max(MIN_CARD_WIDTH, ...widths));
}
