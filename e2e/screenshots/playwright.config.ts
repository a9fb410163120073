import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS, PHONE_OPTIONS, PREVIEW_WEB_SERVER } from '../support/browser';

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
  { width: 430, height: 932 },
];

export default defineConfig({
  testMatch: '*.screens.ts',
  timeout: 90_000,
  fullyParallel: true,
  reporter: 'dot',
  use: { ...PHONE_OPTIONS, launchOptions: LAUNCH_OPTIONS, deviceScaleFactor: 2, actionTimeout: 20_000 },
  webServer: PREVIEW_WEB_SERVER,
  projects: VIEWPORTS.flatMap((viewport) =>
    (['light', 'dark'] as const).map((colorScheme) => ({
      name: `${colorScheme}-${viewport.width}`,
      use: { viewport, colorScheme },
    })),
  ),
});
