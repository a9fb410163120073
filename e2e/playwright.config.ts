import { defineConfig } from '@playwright/test';
import { API_WEB_SERVER, LAUNCH_OPTIONS, PHONE_OPTIONS, PREVIEW_WEB_SERVER } from './support/browser';

export default defineConfig({
  testMatch: '*.spec.ts',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  reporter: 'list',
  use: { ...PHONE_OPTIONS, launchOptions: LAUNCH_OPTIONS },
  webServer: [PREVIEW_WEB_SERVER, API_WEB_SERVER],
});
