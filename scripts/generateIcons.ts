// Renders the app, splash and notification icons from assets/logo.svg.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { LIGHT_COLORS } from '../src/constants/theme';
import { CHROMIUM_LAUNCH_OPTIONS } from './chromium';

const ICONS = [
  {
    name: 'icon',
    size: 1024,
    logoPercent: 72,
    background: LIGHT_COLORS.background,
    filter: 'none',
  },
  // Android masks an adaptive icon down to its central 61%.
  { name: 'adaptive-icon', size: 1024, logoPercent: 56, background: 'transparent', filter: 'none' },
  // Android draws a notification icon from its alpha channel, in white.
  {
    name: 'notification-icon',
    size: 96,
    logoPercent: 100,
    background: 'transparent',
    filter: 'brightness(0) invert(1)',
  },
];

async function generateIcons(): Promise<void> {
  const logo = readFileSync('assets/logo.svg', 'utf8');
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  for (const { name, size, logoPercent, background, filter } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
      <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
        <div style="display: grid; width: ${logoPercent}%; filter: ${filter}">${logo}</div>
      </body>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
