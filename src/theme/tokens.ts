const sharedColors = {
  accent: '#EB5F1C',
  'on-accent': '#191919',
  badge: '#C62626',
  'pin-late': '#F5484A',
  'pin-problematic': '#FFA23A',
  'pin-near-deadline': '#FFE04A',
  'pin-on-track': '#4CCB86',
  'pin-completed': '#6FB5FF',
};

const dark = {
  ...sharedColors,
  background: '#191919',
  bar: '#232323',
  card: '#2A2A2A',
  border: '#3C3C3C',
  foreground: '#FFFFFF',
  muted: '#A9A9A9',
  'accent-text': '#FF8A50',
  danger: '#FF8080',
  warning: '#FFA23A',
  caution: '#FFE04A',
  success: '#4CCB86',
  info: '#6FB5FF',
  'map-land': '#262626',
  'map-sea': '#14232E',
};

const light: Palette = {
  ...sharedColors,
  background: '#F5F3F0',
  bar: '#FFFFFF',
  card: '#FFFFFF',
  border: '#DEDAD4',
  foreground: '#1C1C1C',
  muted: '#5F5F5F',
  'accent-text': '#B03E09',
  danger: '#BF2222',
  warning: '#9C4E00',
  caution: '#756000',
  success: '#1A6E3E',
  info: '#145CB5',
  'map-land': '#FBF9F4',
  'map-sea': '#C3DCEA',
};

export type Palette = typeof dark;
export type ColorName = keyof Palette;
export type ColorScheme = 'dark' | 'light';

/** Each key is also a Tailwind colour: `bg-card`, `border-border`, `bg-danger/10`. */
export const palettes: Record<ColorScheme, Palette> = { dark, light };

/** Alpha, as two hex digits, of a colour behind text of the same colour: 14% and 10%. */
export const tintAlphas: Record<ColorScheme, string> = { dark: '24', light: '1A' };

export const fontFamilies = {
  regular: 'PlusJakartaSans_400Regular',
  semibold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
  extrabold: 'PlusJakartaSans_800ExtraBold',
};

export const DESKTOP_MIN_WIDTH = 900;
