import { type ColorScheme, palettes } from '@/theme/tokens';

function createMapColors(scheme: ColorScheme) {
  const palette = palettes[scheme];
  return {
    land: palette['map-land'],
    sea: palette['map-sea'],
    label: palette.muted,
    outside: scheme === 'dark' ? '#202020' : '#F2EFE9',
    minorLine: scheme === 'dark' ? '#383838' : '#E4E0D8',
    majorLine: scheme === 'dark' ? '#585858' : '#B9B3A9',
  };
}

export const mapColors = { dark: createMapColors('dark'), light: createMapColors('light') };
export const USER_LOCATION_COLOR = '#2F80ED';
