import type { Page } from '@playwright/test';
import * as api from '@spotlit/common/api';

import { callDevRoute, createEmployer, loadAccount, type Account } from '../support/accounts';
import { openConsole, test } from '../support/console';
import {
  buildQuestionFile,
  createDueRefund,
  createFailedJob,
  fileDispute,
  pressDialogButton,
  redeemGift,
  VIDEO_PATH,
} from '../support/operator';

const pressButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).first().click();
const openLink = (page: Page, name: string) =>
  page.getByRole('navigation').getByRole('link', { name }).click();

async function loadDemoOperator(language: api.Language): Promise<Account> {
  const { operator } = await callDevRoute<{ operator: { token: string } }>('/fixtures/demo', {});
  const account = await loadAccount(operator.token);
  await api.updateMe({ client: account.client, body: { language } });
  return account;
}

test('positions and questions', async ({ page, language, t, capture }) => {
  await openConsole(page, await loadDemoOperator(language));
  await page.getByRole('table').waitFor();
  await capture('01-positions');

  await page.getByRole('table').getByRole('link').first().click();
  await capture('02-position');
  await pressButton(page, t('common.edit'));
  await capture('03-question-form');
  await page.keyboard.press('Escape');
  await pressButton(page, t('operator.catalog.editPosition'));
  await capture('04-position-form');
  await page.keyboard.press('Escape');

  await openLink(page, t('operator.nav.questions'));
  await capture('05-questions');
});

test('import', async ({ page, language, t, capture }) => {
  const rows = [
    'tea-house-host,Tea House Host,茶馆接待,Hospitality,Teamwork,How do you share the work in a rush?,客人很多时，你如何与同事分工？',
    'tea-house-host,,,,Customer focus,A guest finds the tea too bitter. What do you do?,客人觉得茶太苦，你会怎么做？',
  ];
  const badRows = [
    'tea-house-host,,,,Charm,How do you greet a guest?,你如何迎接客人？',
    'tea-hous-host,,,,Planning,When do you reorder tea?,',
  ];
  await openConsole(page, await loadDemoOperator(language), '/operator/questions/import');
  const fileInput = page.getByLabel(t('operator.imports.file'));
  await fileInput.waitFor();
  await capture('06-import');
  await fileInput.setInputFiles(buildQuestionFile([...rows, ...badRows]));
  await capture('07-import-errors');
  await fileInput.setInputFiles(buildQuestionFile(rows));
  await capture('08-import-preview');

  await openLink(page, t('operator.nav.courses'));
  await page.locator('a[href$="/courses/import"]').click();
  await capture('08-import-courses');
});

test('courses', async ({ page, language, t, capture }) => {
  await openConsole(page, await loadDemoOperator(language), '/operator/courses');
  await page.getByRole('table').waitFor();
  await capture('09-courses');

  await page.getByRole('table').getByRole('link').last().click();
  await capture('10-course');
  await pressButton(page, t('operator.courses.editCourse'));
  await capture('11-course-form');
  await page.keyboard.press('Escape');
  await pressButton(page, t('common.edit'));
  await capture('12-lesson-form');
  await page.keyboard.press('Escape');
  await pressButton(page, t('operator.courses.media'));
  // The upload is held, so that the starter course stays as the other screenshots expect it.
  await page.route('**/operator/courses/**/media/zh?*', () => undefined);
  await page.locator('input[type=file]').last().setInputFiles(VIDEO_PATH);
  await capture('13-lesson-media');
});

test('rewards and gifts', async ({ page, language, t, capture }) => {
  await redeemGift('林悦', '上海市徐汇区漕溪北路 88 号 1204 室');
  await redeemGift('Daniel Wu', 'Room 502, 18 Keyuan Road, Nanshan District, Shenzhen');
  await openConsole(page, await loadDemoOperator(language), '/operator/rewards');
  await page.getByRole('table').waitFor();
  await capture('14-rewards');
  await pressButton(page, t('common.edit'));
  await capture('15-reward-form');
  await page.keyboard.press('Escape');

  await openLink(page, t('operator.nav.gifts'));
  await capture('16-gifts');
  await pressButton(page, t('operator.gifts.ship'));
  await page.getByRole('textbox').fill('SF 1402 8837 6610');
  await capture('17-gift-shipment');
  await pressDialogButton(page, t('operator.gifts.shipped.submit'));
});

test('companies and staff', async ({ page, language, t, capture }) => {
  await createEmployer({ language });
  await fileDispute(
    '上海澄海国际货运代理有限公司',
    '这是我们公司的信用代码，注册人已于去年离职。可以提供营业执照原件。',
  );
  await openConsole(page, await loadDemoOperator(language), '/operator/companies');
  await pressButton(page, t('operator.companies.verify.confirmLabel'));
  await pressDialogButton(page, t('operator.companies.verify.confirmLabel'));
  await capture('18-companies');
  await pressButton(page, t('operator.companies.suspend.submit'));
  await page.getByRole('checkbox').check();
  await capture('19-suspension');
  await page.keyboard.press('Escape');

  await openLink(page, t('operator.nav.disputes'));
  await capture('20-disputes');
  await page.getByRole('table').getByRole('button').first().click();
  await capture('20-dispute-form');
  await page.keyboard.press('Escape');
  await openLink(page, t('operator.nav.staff'));
  await capture('21-staff');
  await pressButton(page, t('operator.staff.add'));
  await pressDialogButton(page, t('common.add'));
  await capture('22-staff-form-errors');
  await page.keyboard.press('Escape');
  await openLink(page, t('operator.nav.audit'));
  await capture('23-audit-log');
});

test('billing and jobs', async ({ page, language, t, capture }) => {
  await createDueRefund('Northwind Logistics');
  await createFailedJob('timeout of 60000ms exceeded');
  await openConsole(page, await loadDemoOperator(language), '/operator/prices');
  await page.getByRole('table').waitFor();
  await capture('24-prices');
  await pressButton(page, t('common.edit'));
  await capture('24-price-form');
  await page.keyboard.press('Escape');
  await openLink(page, t('operator.nav.jobs'));
  await capture('25-failed-jobs');
  await openLink(page, t('operator.nav.refunds'));
  await capture('26-refunds');
  await page.getByRole('radio').last().check();
  await capture('27-refunds-empty');
});
