import {icons as iconSet} from '@iconify-json/game-icons';
import type {Layout} from './layout.js';
import {drawElement} from './svg.js';

const ICON_VIEWBOX_SIZE = 512;
// Stacked strokes give a glow at a fraction of the cost of a blur filter.
const GLOW_STROKES = [
  {width: 26, opacity: 0.1},
  {width: 13, opacity: 0.18},
];

/** Draws a game-icons silhouette, filled with the gradient `#subject`, with a glow and a rim light. */
export function drawSubject(
  iconName: string,
  {x, y, size}: Layout['subject'],
  glowColor: string,
  rimColor: string,
): string {
  const icon = iconSet.icons[iconName];
  if (!icon) {
    throw new RangeError(`iconName must be a game-icons name, received "${iconName}"`);
  }
  const drawLayer = (attributes: string): string =>
    icon.body.replaceAll('fill="currentColor"', attributes);
  const transform = `translate(${x - size / 2} ${y - size / 2}) scale(${size / ICON_VIEWBOX_SIZE})`;
  return drawElement(
    'g',
    {transform, 'stroke-linejoin': 'round'},
    ...GLOW_STROKES.map(({width, opacity}) =>
      drawLayer(
        `fill="none" stroke="${glowColor}" stroke-width="${width}" stroke-opacity="${opacity}"`,
      ),
    ),
    drawElement('g', {transform: 'translate(-3 -4)'}, drawLayer(`fill="${rimColor}"`)),
    drawLayer('fill="url(#subject)"'),
  );
}
