const { kebabCase, mapKeys, mapValues } = require('lodash-es');

const { COLOR_SCHEMES, FONT_FAMILIES, getColorVariable } = require('./src/theme/tokens');

const roleColors = mapValues(COLOR_SCHEMES.light, (_, role) => `var(${getColorVariable(role)})`);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', ...mapKeys(roleColors, (_, role) => kebabCase(role)) },
    fontSize: {
      'metric-large': ['52px', '62px'],
      metric: ['28px', '34px'],
      'screen-title': ['19px', '26px'],
      'row-title': ['16px', '22px'],
      paragraph: ['15px', '22px'],
      label: ['14px', '19px'],
      footnote: ['13px', '18px'],
      caption: ['12px', '16px'],
    },
    extend: {
      // NativeWind's preset extends `sans` on phones, which would override a top-level value.
      fontFamily: mapKeys(FONT_FAMILIES, (_, name) => kebabCase(name)),
      borderRadius: { input: '8px', button: '12px', panel: '16px', sheet: '24px' },
      maxWidth: { content: '640px' },
      spacing: { gutter: '20px' },
    },
  },
};
