import { defineConfig } from '@playwright/test';
import path from 'node:path';

import baseConfig, {
  CONSOLE_BUILD_PROJECT,
  CONSOLE_PROJECT_OPTIONS,
} from '../../playwright.config';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const CONSOLE_SPECS = 'console-*.spec.ts';
const LOCALES = { en: 'en-US', zh: 'zh-CN' };
const VIEWPORT_HEIGHTS: Record<string, number> = { 390: 844, 320: 640 };

const widths = (process.env.SCREENSHOT_WIDTHS ?? '390').split(',');

const phoneProjects = widths.flatMap((width) =>
  Object.entries(LOCALES).map(([language, locale]) => ({
    name: `${language}-${width}`,
    testIgnore: CONSOLE_SPECS,
    use: {
      locale,
      viewport: { width: Number(width), height: VIEWPORT_HEIGHTS[width] ?? 844 },
      deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
    },
  })),
);

const consoleProjects = Object.entries(LOCALES).map(([language, locale]) => ({
  ...CONSOLE_PROJECT_OPTIONS,
  name: `${language}-1440`,
  testMatch: CONSOLE_SPECS,
  use: { ...CONSOLE_PROJECT_OPTIONS.use, locale },
}));

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  outputDir: path.join(ROOT_DIRECTORY, 'test-results'),
  webServer: [baseConfig.webServer ?? []]
    .flat()
    .map((server) => ({ ...server, cwd: path.join(ROOT_DIRECTORY, server.cwd ?? '') })),
  projects: [...phoneProjects, CONSOLE_BUILD_PROJECT, ...consoleProjects],
});
