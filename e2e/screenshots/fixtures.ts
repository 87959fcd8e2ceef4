import path from 'node:path';

import type { Locator } from '@playwright/test';

import { ROOT_DIRECTORY } from '../support/exportPreview';
import { test as base, expect } from '../support/fixtures';

const LAYOUT_SETTLE_MS = 200;
const MAX_EXTRA_HEIGHT = 900;

/** The browser has no system text size, so this scales each text as the phone would. */
function applyFontScale(scale: number) {
  const elements = [...document.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea')];
  for (const element of elements.filter(
    (candidate) => !/feather/i.test(candidate.style.fontFamily),
  )) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}

function measureHiddenHeight() {
  const scrollers = [...document.querySelectorAll('div:not([aria-hidden="true"] *)')].filter(
    (element) => /auto|scroll/.test(getComputedStyle(element).overflowY),
  );
  return Math.max(0, ...scrollers.map((element) => element.scrollHeight - element.clientHeight));
}

interface ScreenshotFixtures {
  fontScale: number;
  /** Waits for `landmark`, then saves its page as `screenshots/<variant>/<name>.png`, tall enough to show what scrolls. */
  captureScreen(name: string, landmark: Locator): Promise<void>;
}

export const test = base.extend<ScreenshotFixtures>({
  fontScale: [1, { option: true }],

  captureScreen: async ({ fontScale, viewport }, provide, testInfo) =>
    provide(async (name, landmark) => {
      const page = landmark.page();
      await expect(landmark.first()).toBeVisible();
      await page.waitForTimeout(LAYOUT_SETTLE_MS);
      await page.evaluate(applyFontScale, fontScale);
      const extraHeight = Math.min(MAX_EXTRA_HEIGHT, await page.evaluate(measureHiddenHeight));
      await page.setViewportSize({ width: viewport.width, height: viewport.height + extraHeight });
      await page.waitForTimeout(LAYOUT_SETTLE_MS);

      await page.screenshot({
        path: path.join(ROOT_DIRECTORY, 'screenshots', testInfo.project.name, `${name}.png`),
        animations: 'disabled',
      });

      await page.evaluate(applyFontScale, 1 / fontScale);
      await page.setViewportSize(viewport);
    }),
});
