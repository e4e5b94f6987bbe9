import { defineConfig } from '@playwright/test';
import path from 'node:path';

import {
  API_PORT,
  API_URL,
  findChromium,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './e2e/support/environment';

const SERVE_PREVIEW = `serve mobile/dev/dist --single --no-clipboard --no-port-switching --no-request-logging --listen tcp://127.0.0.1:${PREVIEW_PORT}`;

const API_SERVER = {
  name: 'API',
  command: 'node --import tsx dev/e2e-main.ts',
  cwd: 'server',
  env: { PORT: String(API_PORT) },
  url: `${API_URL}/healthz`,
  timeout: 300_000,
  // The server drops its temporary database on SIGTERM.
  gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
} as const;

const PREVIEW_SERVER = {
  name: 'Preview',
  command: process.env.E2E_REUSE_EXPORT
    ? SERVE_PREVIEW
    : `npm run export --workspace mobile/dev && ${SERVE_PREVIEW}`,
  env: { NO_UPDATE_CHECK: '1' },
  url: PREVIEW_URL,
  timeout: 900_000,
};

export const CONSOLE_BUILD_PROJECT = {
  name: 'console-build',
  testDir: path.join(__dirname, 'e2e/support'),
  testMatch: 'console-build.setup.ts',
};

export const CONSOLE_PROJECT_OPTIONS = {
  dependencies: [CONSOLE_BUILD_PROJECT.name],
  use: { viewport: { width: 1440, height: 900 } },
};

export default defineConfig({
  testDir: 'e2e',
  // Flows share one server, and some of them advance its clock.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  // A flow that passes only on its retry is reported as flaky. Acceptance flows get no retry.
  retries: process.env.CI ? 1 : 0,
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Shanghai',
    actionTimeout: 20_000,
    permissions: ['camera', 'microphone', 'clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--use-fake-device-for-media-stream', '--autoplay-policy=no-user-gesture-required'],
    },
    storageState: {
      cookies: [],
      origins: [
        {
          origin: PREVIEW_URL,
          localStorage: [
            { name: 'preview.apiUrl', value: API_URL },
            { name: 'preview.hidePanel', value: 'true' },
          ],
        },
      ],
    },
  },
  projects: [
    { name: 'acceptance', testDir: 'e2e/acceptance', retries: 0 },
    { name: 'phone', testIgnore: ['e2e/acceptance/**', 'e2e/screenshots/**', 'e2e/console/**'] },
    CONSOLE_BUILD_PROJECT,
    { name: 'console', testDir: 'e2e/console', ...CONSOLE_PROJECT_OPTIONS },
  ],
  webServer: process.env.E2E_SKIP_PREVIEW ? [API_SERVER] : [API_SERVER, PREVIEW_SERVER],
});
