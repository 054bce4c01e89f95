const {FIXED_COLORS, FONT_FAMILIES, THEME_COLORS} = require('./src/theme/tokens');

// `ThemeScope` sets the variables, so that a class such as bg-surfaceRaised follows the theme.
const themeColors = Object.fromEntries(
  Object.keys(THEME_COLORS.dark).map(token => [token, `var(--${token})`]),
);

module.exports = {
  content: {relative: true, files: ['./App.tsx', './src/**/*.{ts,tsx}']},
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // `font-medium` selects a family here; a numeric weight would replace the font on Android.
  corePlugins: {fontWeight: false},
  theme: {
    colors: {transparent: 'transparent', ...FIXED_COLORS, ...themeColors},
    fontFamily: FONT_FAMILIES,
  },
};
