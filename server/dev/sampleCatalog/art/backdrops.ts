import type {Random} from './random.js';
import {drawElement, drawRepeated} from './svg.js';

/** Draws a pattern in `color`, centered on the origin, behind the subject. */
type Backdrop = (random: Random, color: string) => string;

function drawRing(
  r: number,
  stroke: string,
  width: number,
  opacity: number,
  dashes = 'none',
): string {
  return drawElement('circle', {
    r,
    fill: 'none',
    stroke,
    'stroke-width': width,
    'stroke-opacity': opacity,
    'stroke-dasharray': dashes,
  });
}

function drawRotated(d: string, angle: number, fill: string, opacity: number): string {
  return drawElement('path', {d, fill, 'fill-opacity': opacity, transform: `rotate(${angle})`});
}

const drawSunburst: Backdrop = (random, color) =>
  drawRepeated(24, index => {
    const halfWidth = random(18, 70);
    const ray = `M0 0L800 ${-halfWidth}V${halfWidth}Z`;
    return drawRotated(ray, index * 15 + random(-3, 3), color, random(0.06, 0.2));
  }) +
  drawRing(238, color, 3, 0.7) +
  drawRing(250, color, 1.5, 0.4);

const drawMoon: Backdrop = (random, color) =>
  drawRepeated(5, index =>
    drawElement('circle', {
      r: 232 + index ** 1.4 * 34,
      fill: color,
      'fill-opacity': index ? 0.07 : 0.5,
    }),
  ) +
  drawRepeated(10, () =>
    drawElement('rect', {
      x: random(-560, 260),
      y: random(-260, 200),
      width: random(160, 340),
      height: random(14, 24),
      rx: 12,
      fill: color,
      'fill-opacity': random(0.1, 0.26),
    }),
  );

const drawSigil: Backdrop = (random, color) => {
  const pointCount = 4 * Math.floor(random(2, 5));
  return (
    drawRing(252, color, 34, 0.12) +
    drawRing(234, color, 3, 0.7) +
    drawRing(252, color, 12, 0.45, '2 10.37') +
    drawRing(270, color, 2, 0.6) +
    drawRing(345, color, 2, 0.25, '60 12 4 12') +
    drawRing(430, color, 44, 0.05) +
    drawRepeated(pointCount, index =>
      drawRotated(
        `M270 0l14 -11L${index % 2 ? 310 : 390} 0L284 11Z`,
        (index * 360) / pointCount,
        color,
        0.55,
      ),
    )
  );
};

const drawVortex: Backdrop = (random, color) =>
  drawRepeated(18, index => {
    const arm = `M60 0C220 -130 520 -60 640 ${random(280, 340)}C${random(420, 500)} 0 230 -90 60 0Z`;
    return drawRotated(arm, index * 20 + random(-6, 6), color, random(0.08, 0.26));
  }) + drawRing(240, color, 2.5, 0.5, '220 30 6 30');

const drawShards: Backdrop = (random, color) =>
  drawRepeated(44, index => {
    const shard = `M${random(170, 280)} 0l${random(40, 90)} ${random(-26, -8)}L${random(400, 640)} 0Z`;
    return drawRotated(shard, index * 8.2, color, random(0.1, 0.42));
  }) + drawRotated('M-190 -190H190V190H-190Z', 45, color, 0.16);

const drawAurora: Backdrop = (random, color) =>
  drawRepeated(9, index => {
    const y = index * 52 - 300;
    const crestY = y - random(120, 220);
    const ribbon = `M-640 ${y}C-260 ${crestY} 120 ${y + 190} 640 ${y - 110}C120 ${y + random(240, 340)} -260 ${crestY + 50} -640 ${y}Z`;
    return drawRotated(ribbon, -14, color, random(0.08, 0.24));
  }) + drawElement('circle', {r: 226, fill: color, 'fill-opacity': 0.22});

export const SKY_BACKDROPS = [drawSunburst, drawMoon, drawAurora];
export const MAGIC_BACKDROPS = [drawSigil, drawVortex, drawShards];
