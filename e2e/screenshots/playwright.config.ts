import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.screens.ts',
  outputDir: '../../test-results',
  projects: [
    { name: 'fr-light-360', use: { language: 'fr', viewport: { width: 360, height: 780 } } },
    {
      name: 'fr-dark-320',
      use: { language: 'fr', colorScheme: 'dark', viewport: { width: 320, height: 640 } },
    },
    {
      name: 'en-light-412-large-text',
      use: { language: 'en', fontScale: 1.3, viewport: { width: 412, height: 860 } },
    },
  ],
});
