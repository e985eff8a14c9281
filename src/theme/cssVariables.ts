import { palettes, type ColorScheme } from './tokens';

function toRgbChannels(hexColor: string): string {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16)).join(' ');
}

/** The variables that the Tailwind colours read, as channels so that `bg-danger/10` works. */
export function getCssVariables(scheme: ColorScheme): Record<string, string> {
  return Object.fromEntries(
    Object.entries(palettes[scheme]).map(([name, color]) => [
      `--color-${name}`,
      toRgbChannels(color),
    ]),
  );
}
