import {mdiRotateRight, mdiShieldSword} from '@mdi/js';
import {getPalette, NEAR_BLACK, WHITE} from './palette.js';
import {drawElement} from './svg.js';
import {drawCenteredText, TITLE_FONT} from './text.js';

const MDI_VIEWBOX_SIZE = 24;

/** Draws a symbol of the rules notation, such as "might" or "rune:fury", centered on the origin. */
export function drawSymbol(symbol: string, diameter: number): string {
  const [kind, value] = symbol.split(':');
  const drawDisc = (fill: string): string => drawElement('circle', {r: diameter / 2, fill});
  switch (kind) {
    case 'might':
      return drawIcon(mdiShieldSword, diameter * 1.08, WHITE);
    case 'exhaust':
      return drawDisc(WHITE) + drawIcon(mdiRotateRight, diameter * 0.85, NEAR_BLACK);
    case 'energy':
      return (
        drawDisc(WHITE) +
        drawCenteredText(value, {font: TITLE_FONT, size: diameter * 0.85, fill: NEAR_BLACK})
      );
    case 'rune': {
      const {base, iconPath} = getPalette(value);
      return drawDisc(base) + drawIcon(iconPath, diameter * 0.68, WHITE);
    }
    default:
      throw new RangeError(`symbol must be might, exhaust, energy or rune, received "${symbol}"`);
  }
}

function drawIcon(pathData: string, size: number, fill: string): string {
  const transform = `translate(${-size / 2} ${-size / 2}) scale(${size / MDI_VIEWBOX_SIZE})`;
  return drawElement('path', {d: pathData, fill, transform});
}
