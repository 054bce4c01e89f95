import type {Random} from './random.js';
import {drawRepeated} from './svg.js';

/** Returns the path segments of a skyline that runs rightward near y = 0, past `width`. */
type Terrain = (random: Random, width: number) => string;

function traceSegments(width: number, step: number, traceSegment: (x: number) => string): string {
  return drawRepeated(Math.ceil(width / step) + 2, index => traceSegment((index - 1) * step));
}

const traceMountains: Terrain = (random, width) =>
  traceSegments(width, 150, x => {
    const peakX = x + random(55, 95);
    const peakY = random(-105, -25);
    return `L${x} ${random(0, 25)}L${peakX - 30} ${peakY * 0.55}l9 4L${peakX} ${peakY}l26 ${-peakY * 0.4}l11 -3`;
  });

const traceForest: Terrain = (random, width) =>
  traceSegments(width, 38, x => {
    const tierHeight = random(8, 26);
    const leftSide = `l13 ${-tierHeight}h-7`.repeat(3);
    const rightSide = `h-7l13 ${tierHeight}`.repeat(3);
    return `L${x} ${random(5, 25)}${leftSide}l10 ${-tierHeight * 1.3}l10 ${tierHeight * 1.3}${rightSide}`;
  });

const traceWaves: Terrain = (random, width) => {
  const phase = random(0, 110);
  return traceSegments(width, 110, x => {
    const height = random(28, 52);
    return `L${x + phase} 10c40 0 45 ${-height} 88 ${-height}c-22 14 -12 ${height} 22 ${height}`;
  });
};

const traceDunes: Terrain = (random, width) =>
  traceSegments(width, 300, x => {
    const y = random(-25, 25);
    return `S${x + random(120, 200)} ${y - random(20, 80)} ${x + 300} ${y}`;
  });

const traceCitadel: Terrain = (random, width) =>
  traceSegments(width, 230, x => {
    const battlements = 'v-9h9v9h8'.repeat(Math.floor(random(1, 6)));
    const towerHeights = [random(5, 30), random(35, 85), random(5, 45)];
    return `L${x} ${random(10, 30)}${battlements}${towerHeights.map(traceTower).join('')}`;
  });

function traceTower(height: number): string {
  const halfWidth = 12 + height / 7;
  const roofHeight = halfWidth * 1.9;
  return `v${-height}h-4l${halfWidth} ${-roofHeight}l${halfWidth} ${roofHeight}h-4v${height}`;
}

const traceCrags: Terrain = (random, width) =>
  traceSegments(width, 62, x => {
    const height = random(15, 115);
    return `L${x} 20l${random(4, 22)} ${-height * 0.7}l${random(4, 18)} ${-height * 0.3}l12 ${height * 0.5}`;
  });

const DOMAIN_TERRAINS: Record<string, Terrain[]> = {
  Fury: [traceCrags, traceMountains, traceDunes],
  Calm: [traceForest, traceMountains, traceDunes],
  Mind: [traceWaves, traceMountains, traceCitadel],
  Body: [traceMountains, traceDunes, traceForest],
  Chaos: [traceCrags, traceWaves, traceCitadel],
  Order: [traceCitadel, traceDunes, traceMountains],
};

/** Subjects that look wrong on a terrain chosen by domain. */
const ICON_TERRAINS: [iconPattern: RegExp, terrain: Terrain][] = [
  [
    /mermaid|witch|squid|kraken|octopus|fish|serpent|wave|ship|galleon|lighthouse|pirate/,
    traceWaves,
  ],
  [/oasis|sphinx|scorpion|windmill|bison/, traceDunes],
  [/forest|wolf|stag|deer|fox|tiger|pyramid/, traceForest],
];

export function getTerrains(iconName: string, domain: string): Terrain[] {
  const match = ICON_TERRAINS.find(([iconPattern]) => iconPattern.test(iconName));
  return match ? [match[1]] : (DOMAIN_TERRAINS[domain] ?? [traceMountains]);
}
