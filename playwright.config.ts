import { defineConfig } from '@playwright/test';

import { findChromium } from './tools/findChromium';

const PORT = 4173;
/** The address of a preview that is already running. Without it, a production preview is built. */
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'test/e2e',
  timeout: 240_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://localhost:${PORT}`,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [{ name: 'e2e' }, { name: 'screenshots', use: { deviceScaleFactor: 2 } }],
  webServer: previewUrl
    ? undefined
    : {
        command: `npm run build:preview && sirv dev/dist --single --quiet --port ${PORT}`,
        env: { EXPO_OFFLINE: '1' },
        port: PORT,
        timeout: 600_000,
      },
});
