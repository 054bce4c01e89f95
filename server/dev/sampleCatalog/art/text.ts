import {fileURLToPath} from 'node:url';
import {openSync, type Font} from 'fontkit';
import {drawElement, drawTranslated} from './svg.js';

export const TITLE_FONT = openFont('BarlowCondensed-Bold.ttf');
export const BODY_FONT = openFont('Barlow-Medium.ttf');

export interface TextStyle {
  font: Font;
  size: number;
  fill: string;
  letterSpacing?: number;
}

/** SVG content whose origin is the left end of its baseline. */
export interface InlineBox {
  svg: string;
  width: number;
}

/** Converts `text` to paths, because the SVG renderer resolves `<text>` through system fonts. */
export function layOutText(text: string, style: TextStyle): InlineBox {
  const {font, size, fill, letterSpacing = 0} = style;
  const scale = size / font.unitsPerEm;
  const {glyphs, positions} = font.layout(text);
  let width = 0;
  let pathData = '';
  glyphs.forEach((glyph, index) => {
    pathData += glyph.path.transform(scale, 0, 0, -scale, width, 0).toSVG();
    width += positions[index].xAdvance * scale + letterSpacing;
  });
  return {svg: drawElement('path', {d: pathData, fill}), width};
}

/** Centers capitals and digits on the origin. */
export function drawCenteredText(text: string, style: TextStyle): string {
  const {svg, width} = layOutText(text, style);
  const capHeight = (style.font.capHeight / style.font.unitsPerEm) * style.size;
  return drawTranslated(-width / 2, capHeight / 2, svg);
}

export function joinBoxes(boxes: InlineBox[]): InlineBox {
  return boxes.reduce(
    (line, box) => ({
      svg: line.svg + drawTranslated(line.width, 0, box.svg),
      width: line.width + box.width,
    }),
    {svg: '', width: 0},
  );
}

function openFont(fileName: string): Font {
  const fontUrl = new URL(`../../../../assets/fonts/${fileName}`, import.meta.url);
  return openSync(fileURLToPath(fontUrl)) as Font;
}
