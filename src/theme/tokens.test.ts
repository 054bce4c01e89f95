import {FIXED_COLORS, THEME_COLORS} from './tokens';

const MIN_TEXT_CONTRAST = 4.5;

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_TOKENS = ['text', 'textMuted', 'primary', 'success', 'error', 'winner'];
const TOKEN_PAIRS = [
  ...['background', 'surface', 'surfaceRaised'].flatMap(background =>
    TEXT_TOKENS.map(foreground => [foreground, background]),
  ),
  ...['primary', 'success', 'error', 'winner'].flatMap(tone =>
    [tone, 'text', 'textMuted'].map(foreground => [foreground, `${tone}Container`]),
  ),
  ['onPrimary', 'primary'],
  ['onPrimary', 'success'],
  ['onPrimary', 'error'],
];

describe.each(Object.entries(THEME_COLORS))('the %s theme', (_scheme, colors) => {
  it.each(TOKEN_PAIRS)('keeps %s readable on %s', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});

it.each(['conquer', 'hold', 'manual'])('keeps nearBlack readable on %s', background => {
  expect(getContrast(FIXED_COLORS.nearBlack, FIXED_COLORS[background])).toBeGreaterThanOrEqual(
    MIN_TEXT_CONTRAST,
  );
});
