import {MAX_CONTENT_WIDTH, SCREEN_MARGIN} from '../theme/tokens';
import {useContentFrame} from './useContentFrame';

/** The width inside `CONTENT_COLUMN_STYLE`, and the space on each side of it. */
export function useContentColumn(): {width: number; margin: number} {
  const frameWidth = useContentFrame().width;
  const width = Math.min(frameWidth, MAX_CONTENT_WIDTH - 2 * SCREEN_MARGIN);
  return {width, margin: SCREEN_MARGIN + (frameWidth - width) / 2};
}
