// Draws the phone map's marker images into src/features/map/assets.
import fs from 'node:fs';
import path from 'node:path';

import glyphMap from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { chromium } from '@playwright/test';

import { findChromium } from '../e2e/support/chromium';
import {
  PIN_HALO_ALPHA,
  PIN_ICON_COLOR,
  PIN_SIZES,
  type PinStatus,
  pinStyles,
} from '../src/features/map/pinStyles';

const OUTPUT_DIRECTORY = path.join(__dirname, '../src/features/map/assets');
const FONT_PATH =
  require.resolve('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf');

function renderPin(status: PinStatus, variant: keyof typeof PIN_SIZES): string {
  const { color, icon } = pinStyles[status];
  const size = PIN_SIZES[variant];
  const halo = variant === 'selected' ? color + PIN_HALO_ALPHA : 'transparent';
  return `
    <div id="${status}-${variant}" style="width: ${size.box}px; height: ${size.box}px; background: ${halo}">
      <div style="width: ${size.disc}px; height: ${size.disc}px; background: ${color};
        border: 2px solid white; box-shadow: 0 1px 3px #0006;
        color: ${PIN_ICON_COLOR}; font: ${size.icon}px/1 Ionicons">&#${glyphMap[icon]};</div>
    </div>`;
}

async function buildMapPins(): Promise<void> {
  const pins = (Object.keys(pinStyles) as PinStatus[]).flatMap((status) =>
    (['regular', 'selected'] as const).map((variant) => ({ status, variant })),
  );
  const html = `
    <style>
      @font-face { font-family: Ionicons; src: url(data:font/ttf;base64,${fs.readFileSync(FONT_PATH, 'base64')}) }
      div { display: grid; place-items: center; box-sizing: border-box; border-radius: 50% }
    </style>
    ${pins.map(({ status, variant }) => renderPin(status, variant)).join('')}`;

  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const scale of [1, 2, 3]) {
    const page = await browser.newPage({ deviceScaleFactor: scale });
    await page.setContent(html);
    for (const { status, variant } of pins) {
      const fileName = `${status}-${variant}${scale === 1 ? '' : `@${scale}x`}.png`;
      await page
        .locator(`#${status}-${variant}`)
        .screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
    }
  }
  await browser.close();
}

void buildMapPins();
