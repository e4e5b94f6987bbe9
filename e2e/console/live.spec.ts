import { expect } from '@playwright/test';
import * as api from '@spotlit/common/api';

import { addApplicant, applyToOpening, createOpeningFixture } from '../hiring/fixtures';
import {
  createCandidate,
  createCreditCode,
  createEmployer,
  signInThroughApi,
} from '../support/accounts';
import { openApp } from '../support/app';
import { expectAccessible, openConsole, test, waitForVideo } from '../support/console';
import { getPracticeHref, takeInterviewThroughUi } from '../support/interview';
import { createReport } from '../support/reports';

test('an interview finished on the phone appears with no reload', async ({ page, browser }) => {
  const transcript = 'Last year I rebuilt our refund queue, and failures fell from 4% to 1%.';
  const candidate = await createCandidate();
  await openConsole(page, candidate);
  await expect(page.getByText('No reports yet')).toBeVisible();
  let loadCount = 0;
  page.on('load', () => (loadCount += 1));

  const phonePage = await browser.newPage({ viewport: { width: 390, height: 844 } });
  await openApp(phonePage, candidate, await getPracticeHref(candidate));
  const { questions } = await takeInterviewThroughUi(phonePage, {
    questionCount: 3,
    transcripts: [transcript],
  });
  await phonePage.close();

  await expect(page.getByRole('heading', { name: questions[0] })).toBeVisible();
  await expect(page.getByText(transcript).first()).toBeVisible();
  await waitForVideo(page);
  expect(loadCount).toBe(0);
});

test('a new applicant appears without changing the open report', async ({ page }) => {
  const employer = await createEmployer();
  const opening = await createOpeningFixture(employer);
  await addApplicant(opening, 'Mia Chen', ['weak']);
  await openConsole(page, employer, `/openings/${opening.id}`);
  await expect(page.getByRole('heading', { name: 'Mia Chen' })).toBeVisible();

  await addApplicant(opening, 'Ethan Park');

  await expect(page.getByRole('table').getByRole('link')).toHaveText(['Ethan Park', 'Mia Chen']);
  await expect(page.getByRole('heading', { name: 'Mia Chen' })).toBeVisible();
});

test('analytics fill in as a candidate finishes', async ({ page }) => {
  const employer = await createEmployer();
  const opening = await createOpeningFixture(employer);
  await openConsole(page, employer, `/openings/${opening.id}/analytics`);
  await expect(page.getByText('Nothing to chart yet')).toBeVisible();

  await addApplicant(opening, 'Ethan Park');

  await expect(page.getByRole('heading', { name: 'Score distribution' })).toBeVisible();
});

test('an open report closes when the candidate withdraws', async ({ page }) => {
  const [employer, candidate] = [await createEmployer(), await createCandidate()];
  const opening = await createOpeningFixture(employer);
  const { interviewId } = await createReport(candidate, { inviteCode: opening.inviteCode });
  await openConsole(page, employer, `/openings/${opening.id}`);
  await waitForVideo(page);

  await api.deleteInterview({ client: candidate.client, path: { interviewId } });

  await expect(page.getByText('Application withdrawn')).toBeVisible();
  await expect(page.getByText('Lin Yue')).toHaveCount(0);
});

test('an open shared report closes when the share is revoked', async ({ page }) => {
  const [employer, candidate] = [await createEmployer(), await createCandidate()];
  const { reportId } = await createReport(candidate);
  const share = {
    client: candidate.client,
    path: { reportId, companyId: employer.user.companyId! },
  };
  await api.shareReport(share);
  await openConsole(page, employer, '/shared-reports');
  await waitForVideo(page);

  await api.revokeReportShare(share);

  await expect(page.getByText('This is no longer available.')).toBeVisible();
});

test('a candidate sees the decision on their application', async ({ page }) => {
  const [employer, candidate] = [await createEmployer(), await createCandidate()];
  const { applicationId } = await applyToOpening(candidate, await createOpeningFixture(employer));
  await openConsole(page, candidate);
  await expect(page.getByText('Under review')).toBeVisible();

  const { client } = employer;
  const {
    data: { decisionVersion },
  } = await api.getApplication({ client, path: { applicationId } });
  await api.decideApplications({
    client,
    body: { changes: [{ applicationId, decision: 'shortlisted', decisionVersion }] },
  });

  await expect(page.getByText('Shortlisted')).toBeVisible();
});

test('an employer without a company gets their pages once it is created', async ({ page }) => {
  const employer = await signInThroughApi('employer');
  await openConsole(page, employer, '/new-reports');
  await expect(page.getByText('Set up your company first')).toBeVisible();
  await expectAccessible(page);

  await api.createCompany({
    client: employer.client,
    body: {
      name: 'Farsail',
      industry: 'internet',
      size: '100-499',
      creditCode: createCreditCode(),
    },
  });

  await expect(page.getByText('No open positions')).toBeVisible();
});
