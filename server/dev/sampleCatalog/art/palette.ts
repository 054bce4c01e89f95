import {
  mdiArmFlex,
  mdiCircleMultiple,
  mdiFire,
  mdiLeaf,
  mdiMoonWaningCrescent,
  mdiShieldSun,
  mdiWeatherHurricane,
} from '@mdi/js';

export const NEAR_BLACK = '#0A0912';
export const GOLD = '#E2BE62';
export const WHITE = '#FFFFFF';

/** `base` and `iconPath` match the app's theme. The other tones run from lightest to darkest. */
export interface Palette {
  base: string;
  iconPath: string;
  light: string;
  bright: string;
  shade: string;
  deep: string;
}

// prettier-ignore
const DOMAIN_PALETTES: Record<string, Palette> = {
  fury: {base: '#E5484D', iconPath: mdiFire, light: '#FFE7BD', bright: '#FF8E5E', shade: '#9C1C3D', deep: '#33091F'},
  calm: {base: '#30A46C', iconPath: mdiLeaf, light: '#F1FFD0', bright: '#86DE8F', shade: '#12685B', deep: '#05262B'},
  mind: {base: '#3E8EDE', iconPath: mdiMoonWaningCrescent, light: '#E2FCFF', bright: '#78D2F7', shade: '#244BA6', deep: '#0B1240'},
  body: {base: '#F0812B', iconPath: mdiArmFlex, light: '#FFF3CC', bright: '#FFBB57', shade: '#A8401A', deep: '#35130F'},
  chaos: {base: '#9A5CD0', iconPath: mdiWeatherHurricane, light: '#FFE3FA', bright: '#E58BE6', shade: '#562B9B', deep: '#1A0C3A'},
  order: {base: '#D9B32C', iconPath: mdiShieldSun, light: '#FFFDE8', bright: '#FBE07A', shade: '#94611A', deep: '#2E1C12'},
};

const NEUTRAL_PALETTE: Palette = {
  base: '#8492A6',
  iconPath: mdiCircleMultiple,
  light: '#F7F9FC',
  bright: '#C3CEDC',
  shade: '#465069',
  deep: '#151927',
};

/** Any other `domain`, such as the "any" of `{rune:any}`, gets the neutral palette. */
export function getPalette(domain = ''): Palette {
  return DOMAIN_PALETTES[domain.toLowerCase()] ?? NEUTRAL_PALETTE;
}
