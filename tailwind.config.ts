import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { COLOR_TOKENS, PALETTES, type Palette } from './lib/theme/tokens';

const tokens = Object.keys(COLOR_TOKENS);

function buildVariables(palette: Palette): Record<string, string> {
  return Object.fromEntries(
    Object.entries(palette).map(([token, value]) => [`--${token}`, value])
  );
}

export default {
  content: ['./{app,components}/**/*.tsx', './dev/browser/**/*.tsx'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no type declarations
  presets: [require('nativewind/preset')],
  // Components build colour classes from a token name.
  safelist: tokens.flatMap((token) => [
    `bg-${token}`,
    `text-${token}`,
    `border-${token}`,
  ]),
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(tokens.map((token) => [token, `var(--${token})`])),
    },
    fontSize: {
      display: ['32px', '38px'],
      title: ['24px', '28px'],
      heading: ['18px', '24px'],
      body: ['16px', '22px'],
      small: ['14px', '18px'],
      caption: ['12px', '16px'],
      // A line height misplaces the text of an iOS TextInput.
      input: '16px',
      inputLarge: '18px',
    },
    extend: {
      borderRadius: {
        sheet: '24px',
        bubble: '18px',
        card: '16px',
        control: '14px',
        field: '11px',
      },
      letterSpacing: { overline: '1.1px' },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': buildVariables(PALETTES.light),
        '@media (prefers-color-scheme: dark)': {
          ':root': buildVariables(PALETTES.dark),
        },
      })
    ),
  ],
} satisfies Config;
