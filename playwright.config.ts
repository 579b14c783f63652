import { defineConfig } from '@playwright/test';
import which from 'which';

const PORT = 4173;

/** Set `PREVIEW_URL` to test a preview that is already running instead of a fresh build. */
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: process.env.CI !== undefined,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Tokyo',
    launchOptions: {
      // Undefined selects the browser of `npx playwright install chromium`.
      executablePath:
        process.env.CHROMIUM_PATH ??
        which.sync('chromium-browser', { nothrow: true }) ??
        which.sync('chromium', { nothrow: true }) ??
        undefined,
    },
  },
  webServer:
    previewUrl === undefined
      ? {
          command: `npm run preview -- --port ${PORT} --strictPort`,
          cwd: __dirname,
          port: PORT,
          timeout: 180_000,
        }
      : undefined,
});
