import { expect, test } from '@playwright/test';
import * as api from '@spotlit/common/api';

import { openApp } from '../support/app';
import { createApplicant } from '../support/orders';

test('blocks a background-check order until the candidate has consented', async ({ page }) => {
  const { admin, candidate } = await createApplicant();
  await openApp(page, admin, `/services/background-check?candidateId=${candidate.user.id}`);
  await expect(page.getByRole('button', { name: 'Candidate, Lin Yue' })).toBeVisible();
  await page.getByRole('button', { name: 'Request consent' }).click();

  await page.getByRole('button', { name: 'Submit order' }).click();

  await expect(page.getByRole('alert').getByText(/consent is needed/)).toBeVisible();
  expect((await api.listOrders({ client: admin.client })).data.items).toEqual([]);
});
