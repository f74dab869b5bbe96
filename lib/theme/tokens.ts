/** Each colour as `[light, dark]`. The names are also NativeWind classes: `bg-surface`. */
export const COLOR_TOKENS = {
  background: ['#F9FAFB', '#0A131C'],
  surface: ['#FFFFFF', '#13212E'],
  surfaceMuted: ['#F1F4F7', '#1C2E3E'],
  border: ['#E5E7EB', '#263A4C'],
  inputBorder: ['#858F9E', '#6A8096'],
  text: ['#111827', '#F1F5F9'],
  textSecondary: ['#566171', '#A5B5C5'],
  header: ['#0A3D62', '#0C2C45'],
  onHeader: ['#FFFFFF', '#FFFFFF'],
  headerControl: ['#FFFFFF26', '#FFFFFF26'],
  overline: ['#BCD3E5', '#A9C6DD'],
  primary: ['#0A3D62', '#8CC8F5'],
  onPrimary: ['#FFFFFF', '#06233A'],
  primaryTint: ['#E6EFF6', '#173650'],
  link: ['#1668B0', '#8CC8F5'],
  accent: ['#F97316', '#FB923C'],
  accentText: ['#B4440B', '#FDBA74'],
  accentOnHeader: ['#FDBA74', '#FDBA74'],
  onAccent: ['#111827', '#111827'],
  emergency: ['#B91C1C', '#B91C1C'],
  live: ['#4ADE80', '#4ADE80'],
  scrim: ['#00000080', '#00000080'],
  imageLabel: ['#06233ACC', '#06233ACC'],

  green: ['#166534', '#86EFAC'],
  greenTint: ['#DCFCE7', '#12352A'],
  greenBorder: ['#86EFAC', '#1F6344'],
  amber: ['#92400E', '#FCD34D'],
  amberTint: ['#FEF3C7', '#3A2E12'],
  amberBorder: ['#FCD34D', '#7A5C16'],
  red: ['#991B1B', '#FCA5A5'],
  redTint: ['#FEE2E2', '#421C22'],
  redBorder: ['#FCA5A5', '#8A3038'],
  grey: ['#374151', '#CBD5E1'],
  greyTint: ['#F3F4F6', '#22313F'],
  greyBorder: ['#D1D5DB', '#44566A'],

  pink: ['#BE185D', '#F9A8D4'],
  pinkTint: ['#FCE7F3', '#41223A'],
  blue: ['#1D4ED8', '#93C5FD'],
  blueTint: ['#DBEAFE', '#1A3358'],
  indigo: ['#4F46E5', '#A5B4FC'],
  indigoTint: ['#E0E7FF', '#282E5A'],
  purple: ['#9333EA', '#D8B4FE'],
  purpleTint: ['#F3E8FF', '#362857'],
  teal: ['#0F766E', '#5EEAD4'],
  tealTint: ['#CCFBF1', '#113C3E'],
  cyan: ['#0E7490', '#67E8F9'],
  cyanTint: ['#CFFAFE', '#113A4A'],
  slate: ['#475569', '#CBD5E1'],
  slateTint: ['#E2E8F0', '#2B3A4B'],
  orange: ['#C2410C', '#FDBA74'],
  orangeTint: ['#FFEDD5', '#3F2A18'],
} as const;

export const GRADIENTS = {
  centerTab: { colors: ['#2479B8', '#0A3D62'], locations: [0, 1] },
  bowl: { colors: ['#2C8AD6', '#1868B4', '#0E4A8C'], locations: [0, 0.55, 1] },
  deepWater: { colors: ['#0A3D62', '#1868B4'], locations: [0, 1] },
} as const;

export type ColorToken = keyof typeof COLOR_TOKENS;
export type Status = 'green' | 'amber' | 'red' | 'grey';
/** A colour that has a matching `<hue>Tint` background. */
export type Hue = {
  [Token in ColorToken]: `${Token}Tint` extends ColorToken ? Token : never;
}[ColorToken];
export type Palette = Record<ColorToken, string>;

function buildPalette(index: 0 | 1): Palette {
  const entries = Object.entries(COLOR_TOKENS);
  return Object.fromEntries(
    entries.map(([token, values]) => [token, values[index]])
  ) as Palette;
}

export const PALETTES = { light: buildPalette(0), dark: buildPalette(1) };
