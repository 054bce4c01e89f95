import type {SamplePrinting} from '../printings.js';
import {MAGIC_BACKDROPS, SKY_BACKDROPS} from './backdrops.js';
import type {Layout} from './layout.js';
import {defineSceneGradients, getLighting, pickScenePalettes} from './lighting.js';
import {WHITE} from './palette.js';
import {createRandom, pickRandom, type Random} from './random.js';
import {drawSubject} from './subject.js';
import {drawElement, drawRepeated, drawTranslated} from './svg.js';
import {getTerrains} from './terrains.js';

const TERRAIN_LAYER_SPACING = 52;

/** Draws the card's illustration, from the sky at the back to the nearest terrain layer. */
export function drawScene({card, iconName}: SamplePrinting, layout: Layout): string {
  const {width, namePlateY, subject, horizonY} = layout;
  const random = createRandom(card.id);
  const {primary, secondary} = pickScenePalettes(random, card);
  const lighting = getLighting(card);
  const backdrops =
    card.type === 'Battlefield' ? SKY_BACKDROPS : [...SKY_BACKDROPS, ...MAGIC_BACKDROPS];
  const drawBackdrop = pickRandom(random, lighting === 'day' ? backdrops : MAGIC_BACKDROPS);
  const traceTerrain = pickRandom(random, getTerrains(iconName, card.colors[0]));

  const drawTerrain = (layerIndex: number): string => {
    const y = horizonY + layerIndex * TERRAIN_LAYER_SPACING;
    const bottomY = namePlateY + 40 - y;
    const pathData = `M-400 ${bottomY}V0${traceTerrain(random, width)}V${bottomY}Z`;
    return drawTranslated(
      0,
      y,
      drawElement('path', {d: pathData, fill: `url(#terrain${layerIndex})`}),
    );
  };

  return [
    defineSceneGradients(lighting, primary, secondary),
    drawElement('rect', {width, height: namePlateY + 40, fill: 'url(#sky)'}),
    drawTranslated(
      subject.x,
      subject.y,
      drawElement('circle', {r: 400, fill: 'url(#halo)'}),
      drawBackdrop(random, lighting === 'day' ? primary.light : primary.bright),
    ),
    drawStars(random, layout),
    drawTerrain(0),
    drawTerrain(1),
    lighting === 'day'
      ? drawSubject(iconName, subject, primary.light, primary.light)
      : drawSubject(iconName, subject, primary.bright, WHITE),
    drawTerrain(2),
    drawSparks(random, layout),
  ].join('');
}

function drawStars(random: Random, {width, horizonY}: Layout): string {
  return drawRepeated(60, index => {
    const shape =
      index < 7
        ? `M0 -9Q1 -1 9 0Q1 1 0 9Q-1 1 -9 0Q-1 -1 0 -9Z`
        : 'M-1.5 0a1.5 1.5 0 1 0 3 0a1.5 1.5 0 1 0 -3 0';
    const transform = `translate(${random(0, width)} ${random(0, horizonY - 80)}) scale(${random(0.6, 1.5)})`;
    return drawElement('path', {
      d: shape,
      transform,
      fill: WHITE,
      'fill-opacity': random(0.35, 0.95),
    });
  });
}

function drawSparks(random: Random, {width, horizonY}: Layout): string {
  return drawRepeated(22, () =>
    drawElement('circle', {
      cx: random(0, width),
      cy: horizonY + random(-110, 110),
      r: random(4, 13),
      fill: 'url(#spark)',
    }),
  );
}
