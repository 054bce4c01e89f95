import {GOLD, NEAR_BLACK} from './palette.js';
import {drawElement, drawTranslated} from './svg.js';
import {drawSymbol} from './symbols.js';
import {BODY_FONT, joinBoxes, layOutText, TITLE_FONT, type InlineBox} from './text.js';

const FONT_SIZE = 31;
const LINE_HEIGHT = 42;
const SYMBOL_SIZE = 30;
const KEYWORD_PADDING = 10;
const TEXT_STYLE = {font: BODY_FONT, size: FONT_SIZE, fill: '#F4F2F7'};
const SPACE = layOutText(' ', TEXT_STYLE);

// A keyword such as "[Shield 2]" contains a space but does not break across lines.
const WORD_PATTERN = /(?:\[[^\]]+\]|\S)+/g;
const TOKEN_PATTERN = /\{[^}]+\}|\[[^\]]+\]|[^{[]+/g;

/** The origin is the first line's baseline. Throws if `text` needs more than `maxLineCount` lines. */
export function drawRulesText(text: string, maxWidth: number, maxLineCount: number): string {
  const lines = text.split('\n').flatMap(paragraph => wrapParagraph(paragraph, maxWidth));
  if (lines.length > maxLineCount) {
    throw new RangeError(`text must fit ${maxLineCount} lines, needs ${lines.length}: "${text}"`);
  }
  return lines.map((line, index) => drawTranslated(0, index * LINE_HEIGHT, line.svg)).join('');
}

function wrapParagraph(paragraph: string, maxWidth: number): InlineBox[] {
  const lines: InlineBox[] = [];
  for (const [word] of paragraph.matchAll(WORD_PATTERN)) {
    const box = joinBoxes([...word.matchAll(TOKEN_PATTERN)].map(([token]) => layOutToken(token)));
    const lastLine = lines.at(-1);
    if (lastLine && lastLine.width + SPACE.width + box.width <= maxWidth) {
      lines[lines.length - 1] = joinBoxes([lastLine, SPACE, box]);
    } else {
      lines.push(box);
    }
  }
  return lines;
}

function layOutToken(token: string): InlineBox {
  if (token.startsWith('{')) {
    const width = SYMBOL_SIZE + 3;
    return {
      svg: drawTranslated(width / 2, -11, drawSymbol(token.slice(1, -1), SYMBOL_SIZE)),
      width,
    };
  }
  return token.startsWith('[') ? layOutKeyword(token.slice(1, -1)) : layOutText(token, TEXT_STYLE);
}

function layOutKeyword(keyword: string): InlineBox {
  const style = {font: TITLE_FONT, size: 26, fill: NEAR_BLACK, letterSpacing: 1};
  const label = layOutText(keyword.toUpperCase(), style);
  const width = label.width + 2 * KEYWORD_PADDING;
  const background = drawElement('rect', {y: -27, width, height: 32, rx: 6, fill: GOLD});
  return {svg: background + drawTranslated(KEYWORD_PADDING, -2, label.svg), width: width + 3};
}
