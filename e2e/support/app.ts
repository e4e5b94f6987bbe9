import { expect, type Page } from '@playwright/test';
import type { AccountType } from '@spotlit/common/api';

import { getSignInCode, type Account } from './accounts';

const ROLE_BUTTON_NAMES = { candidate: /looking for a job/, employer: /hiring/, staff: /Staff/ };

/** Opens the preview at href, already signed in as account. */
export async function openApp(page: Page, account: Account, href = '/'): Promise<void> {
  // Any document of the preview's origin gives access to its storage, without starting the app.
  await page.goto('/metadata.json');
  await page.evaluate(
    (session) => {
      localStorage.removeItem('queryCache');
      localStorage.setItem('secure.session', JSON.stringify(session));
    },
    { token: account.token, user: account.user },
  );
  await page.goto(href);
}

/** Starts on Welcome, in English, and ends once the code is accepted. */
export async function signInThroughUi(page: Page, role: AccountType, phone: string): Promise<void> {
  await page.getByRole('button', { name: ROLE_BUTTON_NAMES[role] }).click();
  await page.getByRole('textbox', { name: 'Phone number' }).fill(phone);
  await page.getByRole('button', { name: 'Send code' }).click();
  const codeInput = page.getByRole('textbox', { name: 'Verification code' });
  await expect(codeInput).toBeVisible();
  await codeInput.fill(await getSignInCode(phone));
  await expect(codeInput).toBeHidden();
}

export async function completeProfile(page: Page, displayName: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Full name' }).fill(displayName);
  await page.getByRole('button', { name: 'Continue' }).click();
}
