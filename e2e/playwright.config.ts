import { defineConfig } from '@playwright/test';
import { SERVER_PORT, SERVER_URL } from './support/addresses';
import { LAUNCH_OPTIONS, PHONE_OPTIONS, PREVIEW_WEB_SERVER } from './support/browser';

export default defineConfig({
  testMatch: '*.spec.ts',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  reporter: 'list',
  use: { ...PHONE_OPTIONS, launchOptions: LAUNCH_OPTIONS },
  webServer: [
    PREVIEW_WEB_SERVER,
    {
      command: `poetry -C server run python -m dev --temporary-database --port ${SERVER_PORT}`,
      cwd: PREVIEW_WEB_SERVER.cwd,
      url: `${SERVER_URL}/health`,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
    },
  ],
});
