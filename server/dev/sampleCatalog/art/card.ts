import type {Card, CardRarity} from '../../../src/cards/card.js';
import type {SamplePrinting} from '../printings.js';
import {LANDSCAPE_LAYOUT, PORTRAIT_LAYOUT, type Layout} from './layout.js';
import {getPalette, GOLD, NEAR_BLACK, WHITE} from './palette.js';
import {drawRulesText} from './rulesText.js';
import {drawScene} from './scene.js';
import {defineLinearGradient, drawElement, drawTranslated} from './svg.js';
import {drawSymbol} from './symbols.js';
import {BODY_FONT, drawCenteredText, layOutText, TITLE_FONT} from './text.js';

const BORDER_INSET = 22;
const PLATE_MARGIN = 46;
const PLATE_HEIGHT = 82;
const TEXT_MARGIN = 66;
const NAME_FONT_SIZE = 54;
const MIGHT_WIDTH = 124;
const BADGE_X = 88;

const RARITY_COLORS: Record<CardRarity, string> = {
  Common: '#B98A5E',
  Uncommon: '#C5CEDB',
  Rare: GOLD,
  Epic: '#FF9B54',
  Showcase: '#FFF0B8',
};

/** Returns the card's face as an SVG document. */
export function drawCard(printing: SamplePrinting): string {
  const {card} = printing;
  const layout = card.type === 'Battlefield' ? LANDSCAPE_LAYOUT : PORTRAIT_LAYOUT;
  const {width, height, namePlateY, maxLineCount} = layout;
  return drawElement(
    'svg',
    {xmlns: 'http://www.w3.org/2000/svg', width, height},
    drawScene(printing, layout),
    drawFrame(card, layout),
    drawBadges(card),
    drawTranslated(TEXT_MARGIN, namePlateY - 16, drawTypeLine(card)),
    drawTranslated(PLATE_MARGIN, namePlateY, drawNamePlate(card, width - 2 * PLATE_MARGIN)),
    drawTranslated(
      TEXT_MARGIN,
      namePlateY + PLATE_HEIGHT + 48,
      drawRulesText(card.text, width - 2 * TEXT_MARGIN, maxLineCount),
    ),
    card.type === 'Rune' ? drawRuneEmblem(card, layout) : '',
    drawFooter(card, layout),
  );
}

function drawFrame(card: Card, {width, height, namePlateY}: Layout): string {
  const scrimHeight = 90;
  return [
    defineLinearGradient('scrim', [
      [0, NEAR_BLACK, 0],
      [1, NEAR_BLACK],
    ]),
    drawElement('rect', {
      y: namePlateY - scrimHeight,
      width,
      height: scrimHeight + 1,
      fill: 'url(#scrim)',
    }),
    drawElement('rect', {y: namePlateY, width, height: height - namePlateY, fill: NEAR_BLACK}),
    drawElement('rect', {
      x: BORDER_INSET,
      y: BORDER_INSET,
      width: width - 2 * BORDER_INSET,
      height: height - 2 * BORDER_INSET,
      rx: 24,
      fill: 'none',
      stroke: RARITY_COLORS[card.rarity],
      'stroke-width': card.rarity === 'Showcase' ? 7 : 4,
    }),
  ].join('');
}

/** The energy cost above one rune per point of power, or the domains of a card without a cost. */
function drawBadges({cost, power, colors}: Card): string {
  if (cost === null) {
    return colors
      .map((color, index) => drawBadge(88 + index * 88, 76, drawSymbol(`rune:${color}`, 76)))
      .join('');
  }
  const powerSymbol = `rune:${colors.length === 1 ? colors[0] : 'any'}`;
  return [
    drawBadge(92, 96, drawCenteredText(String(cost), {font: TITLE_FONT, size: 72, fill: WHITE})),
    ...Array.from({length: power ?? 0}, (_, index) =>
      drawBadge(176 + index * 58, 48, drawSymbol(powerSymbol, 48)),
    ),
  ].join('');
}

function drawBadge(y: number, diameter: number, content: string): string {
  const disc = drawElement('circle', {
    r: diameter / 2 + 1,
    fill: NEAR_BLACK,
    stroke: GOLD,
    'stroke-width': 4,
  });
  return drawTranslated(BADGE_X, y, disc, content);
}

function drawTypeLine({type, tags = [], isSignature}: Card): string {
  const label = [isSignature ? `Signature ${type}` : type, ...tags].join('  ·  ').toUpperCase();
  return layOutText(label, {font: TITLE_FONT, size: 30, fill: '#FFD766', letterSpacing: 2}).svg;
}

function drawNamePlate({name, colors, might = null}: Card, width: number): string {
  const padding = TEXT_MARGIN - PLATE_MARGIN;
  const maxNameWidth = width - 2 * padding - (might === null ? 0 : MIGHT_WIDTH);
  const style = {font: TITLE_FONT, size: NAME_FONT_SIZE, fill: WHITE};
  const size = NAME_FONT_SIZE * Math.min(1, maxNameWidth / layOutText(name, style).width);
  const endPalette = getPalette(colors.at(-1));
  const endColor = colors.length > 1 ? endPalette.shade : endPalette.base;
  return [
    defineLinearGradient(
      'plate',
      [
        [0.25, getPalette(colors[0]).shade],
        [1, endColor],
      ],
      {x2: 1, y2: 0},
    ),
    drawElement('rect', {
      width,
      height: PLATE_HEIGHT,
      rx: 12,
      fill: 'url(#plate)',
      stroke: WHITE,
      'stroke-opacity': 0.25,
      'stroke-width': 2,
    }),
    drawTranslated(padding, PLATE_HEIGHT / 2 + size * 0.34, layOutText(name, {...style, size}).svg),
    might === null ? '' : drawTranslated(width - MIGHT_WIDTH, PLATE_HEIGHT / 2, drawMight(might)),
  ].join('');
}

function drawMight(might: number): string {
  return [
    drawElement('rect', {y: -33, width: MIGHT_WIDTH - 8, height: 66, rx: 8, fill: NEAR_BLACK}),
    drawTranslated(33, 0, drawSymbol('might', 40)),
    drawTranslated(
      82,
      0,
      drawCenteredText(String(might), {font: TITLE_FONT, size: 54, fill: WHITE}),
    ),
  ].join('');
}

/** Fills the text box of a Rune, which has no rules text. */
function drawRuneEmblem({colors}: Card, {width, namePlateY}: Layout): string {
  const divider = drawElement('path', {d: 'M-260 0h180M80 0h180', stroke: GOLD, 'stroke-width': 2});
  const y = namePlateY + PLATE_HEIGHT + 100;
  return drawTranslated(width / 2, y, divider, drawSymbol(`rune:${colors[0]}`, 112));
}

function drawFooter(card: Card, {width, height}: Layout): string {
  const style = {font: BODY_FONT, size: 22, fill: '#ABABB0'};
  const code = layOutText(`${card.setCode} · ${card.collectorNo} · Sample card`, style);
  const credit = layOutText(`${card.artist} · CC BY 3.0`, style);
  const baselineY = height - 44;
  return (
    drawTranslated(TEXT_MARGIN, baselineY, code.svg) +
    drawTranslated(width - TEXT_MARGIN - credit.width, baselineY, credit.svg)
  );
}
