const plugin = require('tailwindcss/plugin');

const { darkColors, lightColors } = require('./src/theme/colors.ts');
const { radii } = require('./src/theme/dimensions.ts');

function toKebabCase(tokenName) {
  return tokenName.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

function toCssVariables(colors) {
  return Object.fromEntries(
    Object.entries(colors).map(([name, value]) => [`--color-${toKebabCase(name)}`, value]),
  );
}

const colors = Object.fromEntries(
  Object.keys(lightColors)
    .map(toKebabCase)
    .map((name) => [name, `var(--color-${name})`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  // The variables follow the system's scheme through the media query; no `dark:` class is needed.
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', ...colors },
    extend: {
      textColor: { default: colors.text, muted: colors['text-muted'] },
      borderRadius: Object.fromEntries(
        Object.entries(radii).map(([name, radius]) => [name, `${radius}px`]),
      ),
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': toCssVariables(lightColors),
        '@media (prefers-color-scheme: dark)': { ':root': toCssVariables(darkColors) },
      }),
    ),
  ],
};
