import { test as baseTest, type Page } from '@playwright/test';
import type { Language } from '@spotlit/common/api';
import { createInstance, type Resource } from 'i18next';
import path from 'node:path';

import { resources } from '../../mobile/src/i18n/resources';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const ANIMATION_MS = 900;

interface CaptureOptions {
  /** A taller viewport for this one picture, to show a whole scrolling screen. */
  height?: number;
  page?: Page;
}

interface ScreenshotFixtures {
  language: Language;
  translations: Resource;
  /** The app's text for a translation key, in the project's language. */
  t: (key: string, values?: Record<string, unknown>) => string;
  /** Writes screenshots/<spec name>/<name>.<language>-<width>.png. */
  capture: (name: string, options?: CaptureOptions) => Promise<void>;
}

/** Typing into a sheet that is still rising makes Chromium scroll it out of position. */
export function waitForAnimations(page: Page): Promise<void> {
  return page.waitForTimeout(ANIMATION_MS);
}

export const test = baseTest.extend<ScreenshotFixtures>({
  language: ({ locale }, use) => use(locale?.startsWith('zh') ? 'zh' : 'en'),

  translations: [resources, { option: true }],

  t: async ({ language, translations }, use) => {
    const i18n = createInstance();
    await i18n.init({
      resources: translations,
      lng: language,
      interpolation: { escapeValue: false },
    });
    await use((key, values) => i18n.t(key, values));
  },

  capture: async ({ page: defaultPage, viewport }, use, { file, project }) => {
    const directory = path.join(OUTPUT_DIRECTORY, path.basename(file, '.spec.ts'));
    await use(async (name, { height, page = defaultPage } = {}) => {
      if (height) await page.setViewportSize({ width: viewport!.width, height });
      await waitForAnimations(page);
      await page.screenshot({ path: path.join(directory, `${name}.${project.name}.png`) });
      if (height) await page.setViewportSize(viewport!);
    });
  },
});
