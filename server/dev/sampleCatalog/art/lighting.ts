import type {Card} from '../../../src/cards/card.js';
import {getPalette, GOLD, NEAR_BLACK, WHITE, type Palette} from './palette.js';
import {pickRandom, type Random} from './random.js';
import {defineLinearGradient, defineRadialGradient, type GradientStop} from './svg.js';

/** `day` is a dark subject on a bright sky. The others are a bright subject on a dark sky. */
type Lighting = 'day' | 'night' | 'steel' | 'gold';

// Warm tones turn brown when darkened, so the warmer domain lights the horizon, not the sky.
const DOMAINS_WARM_TO_COOL = ['Order', 'Body', 'Fury', 'Calm', 'Chaos', 'Mind'];
const SKY_DOMAINS: Record<string, string[]> = {
  Fury: ['Fury', 'Chaos'],
  Calm: ['Calm', 'Mind'],
  Mind: ['Mind', 'Chaos'],
  Body: ['Body', 'Fury'],
  Chaos: ['Chaos', 'Mind'],
  Order: ['Order', 'Mind'],
};

/** `primary` colors the horizon and the subject's halo, `secondary` the sky and the foreground. */
export function pickScenePalettes(
  random: Random,
  {type, colors}: Card,
): {primary: Palette; secondary: Palette} {
  const [domain, secondDomain] =
    type === 'Battlefield'
      ? [pickRandom(random, DOMAINS_WARM_TO_COOL)]
      : DOMAINS_WARM_TO_COOL.filter(name => colors.includes(name));
  const skyDomain = secondDomain ?? (domain && pickRandom(random, SKY_DOMAINS[domain]));
  return {primary: getPalette(domain), secondary: getPalette(skyDomain)};
}

export function getLighting({rarity, type}: Card): Lighting {
  if (rarity === 'Showcase') {
    return 'gold';
  }
  if (type === 'Gear') {
    return 'steel';
  }
  return type === 'Spell' || type === 'Rune' ? 'night' : 'day';
}

/** Defines `#sky`, `#halo`, `#subject`, `#spark` and `#terrain0` (far) to `#terrain2` (near). */
export function defineSceneGradients(
  lighting: Lighting,
  primary: Palette,
  secondary: Palette,
): string {
  const isDay = lighting === 'day';
  const skyColors = isDay
    ? [secondary.deep, secondary.shade, primary.base, primary.bright, primary.base]
    : [NEAR_BLACK, secondary.deep, primary.deep, primary.shade, primary.base];
  const terrainColors = isDay
    ? [
        [primary.shade, primary.base],
        [secondary.deep, secondary.shade],
        [NEAR_BLACK, secondary.deep],
      ]
    : [
        [primary.deep, primary.shade],
        [NEAR_BLACK, secondary.deep],
        [NEAR_BLACK, NEAR_BLACK],
      ];
  const haloStops: GradientStop[] = isDay
    ? [
        [0, primary.light],
        [0.3, primary.bright, 0.9],
        [0.62, primary.base, 0.5],
        [1, secondary.base, 0],
      ]
    : [
        [0, primary.base, 0.75],
        [0.5, secondary.shade, 0.6],
        [1, secondary.shade, 0],
      ];
  return [
    defineLinearGradient('sky', createEvenStops(skyColors), {x1: 0.62, x2: 0.45}),
    defineRadialGradient('halo', haloStops),
    defineLinearGradient(
      'subject',
      createEvenStops(getSubjectColors(lighting, primary, secondary)),
      {
        x2: 0.3,
      },
    ),
    defineRadialGradient('spark', [
      [0.12, primary.light],
      [0.3, primary.bright, 0.45],
      [1, primary.bright, 0],
    ]),
    ...terrainColors.map((colors, index) =>
      defineLinearGradient(`terrain${index}`, createEvenStops(colors)),
    ),
  ].join('');
}

function getSubjectColors(lighting: Lighting, primary: Palette, secondary: Palette): string[] {
  switch (lighting) {
    case 'day':
      return [secondary.deep, NEAR_BLACK, NEAR_BLACK];
    case 'night':
      return [WHITE, primary.light, primary.bright, secondary.base];
    case 'steel':
      return [WHITE, '#C9D2E0', '#F2F5FA', '#8592AB', primary.bright];
    case 'gold':
      return ['#FFF8DC', GOLD, '#FFEDB0', '#C9922F', '#8F5D1A'];
  }
}

function createEvenStops(colors: string[]): GradientStop[] {
  return colors.map((color, index) => [index / (colors.length - 1), color]);
}
