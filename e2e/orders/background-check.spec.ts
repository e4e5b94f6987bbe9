import { expect, test } from '@playwright/test';
import * as api from '@spotlit/common/api';
import { readFile } from 'node:fs/promises';

import { openApp } from '../support/app';
import { createApplicant, createRoleAccount, payThroughUi } from '../support/orders';

const REPORT = {
  name: '背调报告.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.4 verified'),
};

test('a background check runs from consent to the opened report', async ({ page, browser }) => {
  const { admin, candidate } = await createApplicant();
  const expert = await createRoleAccount('expert', { displayName: 'Grace Chen' });

  await test.step('the employer requests consent', async () => {
    await openApp(page, admin, '/services');
    await page.getByRole('button', { name: /Background check/ }).click();
    await page.getByRole('button', { name: 'Candidate', exact: true }).click();
    await page.getByRole('button', { name: /Lin Yue/ }).click();
    await page.getByRole('checkbox', { name: 'Education' }).click();
    await page.getByRole('button', { name: 'Request consent' }).click();
    await expect(page.getByText('Awaiting answer')).toBeVisible();
  });

  await test.step('the candidate agrees', async () => {
    const candidatePage = await browser.newPage();
    await openApp(candidatePage, candidate, '/notifications');
    await candidatePage.getByRole('button', { name: /needs your consent/ }).click();
    await candidatePage.getByRole('button', { name: 'I agree' }).click();
    await expect(candidatePage.getByRole('button', { name: 'Withdraw consent' })).toBeVisible();
    await candidatePage.close();
  });

  await test.step('the employer orders and pays', async () => {
    await expect(page.getByText(/Place the order by/)).toBeVisible();
    await page.getByRole('button', { name: 'Submit order' }).click();
    await payThroughUi(page, 'Confirm payment');
    await page.getByRole('button', { name: 'Track the order' }).click();
  });

  await test.step('the expert claims the order, posts progress and delivers', async () => {
    const expertPage = await browser.newPage();
    const { data: orders } = await api.listOrders({ client: admin.client });
    const orderId = orders.items[0]!.id;
    // Other flows leave items in the shared queue, so this one is claimed by its id.
    const { data: order } = await api.getOrder({ client: admin.client, path: { orderId } });
    await api.claimThread({ client: expert.client, path: { threadId: order.threadId! } });
    await openApp(expertPage, expert, `/expert-orders/${orderId}`);

    await expertPage.getByRole('button', { name: 'Post progress' }).click();
    await expertPage.getByRole('textbox', { name: 'What’s new' }).fill('Identity confirmed.');
    await expertPage.getByRole('button', { name: 'Post', exact: true }).click();
    await expect(page.getByText('Identity confirmed.')).toBeVisible();

    const chooserEvent = expertPage.waitForEvent('filechooser');
    await expertPage.getByRole('button', { name: 'Deliver report' }).click();
    await (await chooserEvent).setFiles(REPORT);
    await expertPage.getByRole('button', { name: 'Deliver', exact: true }).click();
    await expect(expertPage.getByRole('button', { name: 'Open report' })).toBeVisible();
    await expertPage.close();
  });

  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Open report' }).click();
  expect(await readFile(await (await downloadEvent).path())).toEqual(REPORT.buffer);
});
