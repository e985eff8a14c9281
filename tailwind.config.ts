import type { Config } from 'tailwindcss';

import { fontFamilies, palettes } from './src/theme/tokens';

const colors = Object.fromEntries(
  Object.keys(palettes.dark).map((name) => [name, `rgb(var(--color-${name}) / <alpha-value>)`]),
);

export default {
  content: ['./src/**/*.{ts,tsx}', '!./src/**/*.test.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight is its own font family, so font-bold selects a family instead of a weight.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { ...colors, transparent: 'transparent', black: '#000000', white: '#FFFFFF' },
    fontFamily: fontFamilies,
    fontSize: {
      title: ['25px', '32px'],
      heading: ['19px', '26px'],
      'card-title': ['16px', '22px'],
      body: ['15px', '21px'],
      caption: ['13px', '18px'],
      small: ['12px', '16px'],
      overline: ['11px', '16px'],
    },
    extend: {
      borderRadius: { control: '12px', card: '15px', sheet: '20px' },
      maxWidth: { form: '640px', content: '880px' },
    },
  },
} satisfies Config;
