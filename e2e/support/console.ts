import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import type { Language } from '@spotlit/common/api';

import { resources } from '../../console/src/i18n/resources';
import { callDevRoute, loadAccount, type Account } from './accounts';
import { API_URL } from './environment';
import { test as screenshotTest } from './screenshots';

export const CONSOLE_URL = `${API_URL}/console`;

/** Fails a test whose page throws an error or violates the Content-Security-Policy. */
export const test = screenshotTest.extend({
  translations: resources,
  page: async ({ page }, use) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await page.exposeFunction('reportViolation', (message: string) => errors.push(message));
    await page.addInitScript(`addEventListener('securitypolicyviolation', (event) =>
      reportViolation(event.violatedDirective + ' refused ' + event.blockedURI))`);
    await use(page);
    expect(errors).toEqual([]);
  },
});

/** Opens the console at path, already signed in as account. */
export async function openConsole(page: Page, account: Account, path = '/'): Promise<void> {
  // Any document of the server's origin gives access to its storage, without starting the console.
  await page.goto(`${API_URL}/healthz`);
  await page.evaluate((token) => {
    localStorage.setItem('console.session', JSON.stringify({ state: { token }, version: 0 }));
  }, account.token);
  await page.goto(CONSOLE_URL + path);
}

export async function createStaff(
  role: 'expert' | 'operator',
  language: Language = 'en',
): Promise<Account> {
  const displayName = language === 'zh' ? '周宁' : 'Zhou Ning';
  const body = { role, language, displayName };
  return loadAccount((await callDevRoute<{ token: string }>('/fixtures/account', body)).token);
}

/** Waits for the page's data, then expects no serious or critical axe violation. */
export async function expectAccessible(page: Page): Promise<void> {
  await expect(page.locator('[role=status].animate-pulse')).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page }).options({ preload: false }).analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => ({ id, elements: nodes.map(({ html }) => html) }));
  expect(seriousViolations).toEqual([]);
}

/** Waits until the open answer's video has loaded its metadata. */
export async function waitForVideo(page: Page): Promise<void> {
  await expect(page.locator('video')).not.toHaveJSProperty('readyState', 0);
}
