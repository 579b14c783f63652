import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';
import { VARIANTS } from './variants';

export default defineConfig({
  ...baseConfig,
  testDir: 'scenes',
  testMatch: '*.ts',
  projects: Object.entries(VARIANTS).map(([name, { language, colorScheme, width, height }]) => ({
    name,
    use: {
      locale: language,
      colorScheme,
      viewport: { width, height },
      deviceScaleFactor: 2,
      isMobile: true,
      reducedMotion: 'reduce',
    },
  })),
});
