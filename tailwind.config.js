const { getColorVariableName, toKebabCase } = require('./src/theme/colorVariables');
const { fontFamilies, lightColors, radii } = require('./src/theme/tokens');

const colors = Object.fromEntries(
  Object.keys(lightColors).map((name) => [
    toKebabCase(name),
    `rgb(var(${getColorVariableName(name)}) / <alpha-value>)`,
  ]),
);

const borderRadius = Object.fromEntries(
  Object.entries(radii).map(([name, radius]) => [name, `${radius}px`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.{ts,tsx}', './dev/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // `font-bold` selects a family: Android drops a custom font when a weight is set too.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { transparent: 'transparent', ...colors },
    fontFamily: fontFamilies,
    extend: { borderRadius },
  },
};
