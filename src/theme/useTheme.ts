import { createContext, useContext } from 'react';

import { palettes, tintAlphas, type ColorName, type ColorScheme } from './tokens';

export const ColorSchemeContext = createContext<ColorScheme>('dark');

/** Colour values for places that take no class: SVG, maps and native controls. */
export function useTheme() {
  const scheme = useContext(ColorSchemeContext);
  const colors = palettes[scheme];
  return { scheme, colors, getTint: (name: ColorName) => `${colors[name]}${tintAlphas[scheme]}` };
}
