import { defineConfig } from '@playwright/test';
import path from 'node:path';

import baseConfig from '../../playwright.config';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const LOCALES = { en: 'en-US', zh: 'zh-CN' };
const VIEWPORT_HEIGHTS: Record<string, number> = { 390: 844, 320: 640 };

const widths = (process.env.SCREENSHOT_WIDTHS ?? '390').split(',');

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testIgnore: [],
  outputDir: path.join(ROOT_DIRECTORY, 'test-results'),
  webServer: [baseConfig.webServer ?? []]
    .flat()
    .map((server) => ({ ...server, cwd: path.join(ROOT_DIRECTORY, server.cwd ?? '') })),
  projects: widths.flatMap((width) =>
    Object.entries(LOCALES).map(([language, locale]) => ({
      name: `${language}-${width}`,
      use: {
        locale,
        viewport: { width: Number(width), height: VIEWPORT_HEIGHTS[width] ?? 844 },
        deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
      },
    })),
  ),
});
