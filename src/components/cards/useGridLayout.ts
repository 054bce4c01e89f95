import {useContentFrame} from '../../hooks/useContentFrame';
import {CARD_ASPECT_RATIO} from '../../theme/artCrop';

export const TILE_GAP = 8;

const MIN_TILE_WIDTH = 88;
const PHONE_TILE_WIDTH = 108;
const TABLET_TILE_WIDTH = 150;
const MIN_TABLET_SIDE = 600;

interface GridLayout {
  columnCount: number;
  tileWidth: number;
}

/** The columns of a card grid that spans the screen. */
export function useGridLayout(minTileWidth = MIN_TILE_WIDTH, isPortraitSlot = true): GridLayout {
  const {width, height} = useContentFrame();
  const shortSide =
    Math.min(width, height) < MIN_TABLET_SIDE ? PHONE_TILE_WIDTH : TABLET_TILE_WIDTH;
  const targetWidth = isPortraitSlot ? shortSide : shortSide / CARD_ASPECT_RATIO;
  const targetCount = Math.round((width + TILE_GAP) / (targetWidth + TILE_GAP));
  const maxCount = Math.floor((width + TILE_GAP) / (minTileWidth + TILE_GAP));
  const columnCount = Math.max(1, Math.min(targetCount, maxCount));
  return {columnCount, tileWidth: (width + TILE_GAP) / columnCount - TILE_GAP};
}
