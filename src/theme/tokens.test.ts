import { palettes, tintAlphas } from './tokens';

const WCAG_MIN_CONTRAST = 4.5;

function toChannels(hexColor) {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255);
}

function calculateLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['dark', 'light'])('the %s theme', (scheme) => {
  const palette = palettes[scheme];
  const alpha = parseInt(tintAlphas[scheme], 16) / 255;

  test.each(['muted', 'accent-text', 'danger', 'warning', 'caution', 'success', 'info'])(
    '%s text is readable on its own tint over any surface',
    (name) => {
      const text = toChannels(palette[name]);

      for (const surface of [palette.background, palette.bar, palette.card]) {
        const tint = toChannels(surface).map(
          (value, index) => value + (text[index] - value) * alpha,
        );
        expect(calculateContrast(text, tint)).toBeGreaterThanOrEqual(WCAG_MIN_CONTRAST);
      }
    },
  );
});
