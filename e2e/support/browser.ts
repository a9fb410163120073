import { existsSync } from 'node:fs';
import path from 'node:path';
import type { LaunchOptions, PlaywrightTestConfig, PlaywrightTestOptions } from '@playwright/test';
import { PREVIEW_PORT, PREVIEW_URL, SERVER_PORT, SERVER_URL } from './addresses';

function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => ['chromium', 'chromium-browser'].map((name) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  return executablePath;
}

export const LAUNCH_OPTIONS: LaunchOptions = { executablePath: findChromium(), args: ['--disable-quic'] };

export const PHONE_OPTIONS = {
  baseURL: PREVIEW_URL,
  viewport: { width: 390, height: 844 },
  locale: 'ja-JP',
  timezoneId: 'Asia/Tokyo',
} satisfies Partial<PlaywrightTestOptions>;

export const PREVIEW_WEB_SERVER = {
  command: `npm run export:preview && npx serve --single --no-request-logging --listen tcp://127.0.0.1:${PREVIEW_PORT} dev/dist`,
  cwd: path.resolve(__dirname, '../..'),
  env: { NO_UPDATE_CHECK: '1' },
  url: PREVIEW_URL,
  reuseExistingServer: process.env.PREVIEW_URL !== undefined,
  timeout: 600_000,
} satisfies PlaywrightTestConfig['webServer'];

export const API_WEB_SERVER = {
  command: `poetry -C server run python -m dev --temporary-database --port ${SERVER_PORT}`,
  cwd: PREVIEW_WEB_SERVER.cwd,
  url: `${SERVER_URL}/health`,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
} satisfies PlaywrightTestConfig['webServer'];
