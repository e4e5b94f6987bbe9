import { expect, test } from '@playwright/test';
import * as api from '@spotlit/common/api';

import { createCandidate } from '../support/accounts';
import { openApp } from '../support/app';
import {
  answerQuestions,
  getInterviewId,
  getPracticeHref,
  startInterview,
} from '../support/interview';

test('an interview finished offline uploads and is scored on reconnect', async ({
  page,
  context,
}) => {
  const candidate = await createCandidate();
  await openApp(page, candidate, await getPracticeHref(candidate));
  await startInterview(page, 3);
  const request = { client: candidate.client, path: { interviewId: getInterviewId(page) } };
  await context.setOffline(true);
  await answerQuestions(page);

  await page.getByRole('button', { name: 'Finish', exact: true }).click();

  await expect(page.getByText('Waiting to reconnect')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Step 2 of 4: Uploading' })).toBeVisible();
  const { data: offlineInterview } = await api.getInterview(request);
  expect(offlineInterview.answers.map(({ hasVideo }) => hasVideo)).toEqual([false, false, false]);

  await context.setOffline(false);

  await expect(page.getByRole('button', { name: 'View report' })).toBeVisible({ timeout: 60_000 });
  const { data: interview } = await api.getInterview(request);
  expect(interview).toMatchObject({ status: 'done', score: { scoredCount: 3 } });
});
