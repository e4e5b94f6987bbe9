import * as api from '@spotlit/common/api';

import { applyToOpening, createOpeningFixture } from '../hiring/fixtures';
import { createCandidate, createEmployer } from '../support/accounts';
import { openApp } from '../support/app';
import { joinDemoCompany } from '../support/demoCompany';
import { test } from '../support/screenshots';

test('candidates', async ({ page, t, language, capture }) => {
  const { recruiter, path } = await joinDemoCompany(language);
  const getButton = (key: string) => page.getByRole('button', { name: t(key), exact: true });
  await openApp(page, recruiter, path);
  await page.getByText('Ethan Park').waitFor();
  await capture('candidates');
  await capture('candidates-all', { height: 1900 });

  await getButton('applications.table.sortAndFilter').click();
  await capture('candidates-filter');
  await getButton('common.done').click();

  await page
    .getByRole('button', {
      name: t('openings.actions.more', { title: 'Senior Backend Developer' }),
    })
    .click();
  await capture('candidates-menu');
  await getButton('common.close').click();

  await getButton('applications.table.select').click();
  await page.getByRole('checkbox', { name: /Ethan Park/ }).click();
  await capture('candidates-selection');
  await getButton('common.back').click();

  await page.getByRole('searchbox').fill('zzz');
  await getButton('applications.table.clearFilters').waitFor();
  await capture('candidates-no-match');

  await getButton('applications.table.analytics').click();
  await page.getByText(t('analytics.histogram')).waitFor();
  await capture('analytics', { height: 1400 });
});

test("the employer's report", async ({ page, t, language, capture }) => {
  const { recruiter, path } = await joinDemoCompany(language);
  await openApp(page, recruiter, path);
  await page.getByRole('searchbox').fill('Hannah');
  await page.getByRole('button', { name: /Hannah/ }).click();
  await page.getByText(t('applications.detail.yourRating'), { exact: true }).waitFor();
  await capture('application-review-requested');

  await page.goto(path);
  await page.getByRole('searchbox').fill('陈思远');
  await page.getByRole('button', { name: /陈思远/ }).click();
  await page.getByText(t('applications.detail.yourRating'), { exact: true }).waitFor();
  await capture('application-shortlisted');
  await page.getByText(t('applications.detail.backgroundCheck')).scrollIntoViewIfNeeded();
  await capture('application-notes');
  await page.getByRole('button', { name: t('applications.notes.add') }).click();
  await capture('application-note-form');

  await page.goto(path);
  await page.getByRole('searchbox').fill('Noah');
  await page.getByRole('button', { name: /Noah/ }).click();
  await page.getByText(t('applications.detail.invited.title')).waitFor();
  await capture('application-invited');

  await page.goto(path);
  await page.getByRole('checkbox', { name: t('labels.applicationStatus.withdrawn') }).click();
  await page.getByRole('button', { name: t('applications.anonymous') }).click();
  await page.getByText(t('applications.detail.withdrawn.title')).waitFor();
  await capture('application-withdrawn');
});

test('report lists', async ({ page, language, capture }) => {
  const { recruiter } = await joinDemoCompany(language);
  await openApp(page, recruiter, '/new-reports');
  await page.getByText('Ethan Park').waitFor();
  await capture('new-reports');

  await page.goto('/shared-reports');
  await page.getByText('唐若曦').waitFor();
  await capture('shared-reports');
});

test('an opening without candidates', async ({ page, t, language, capture }) => {
  const employer = await createEmployer({ language });
  const { id } = await createOpeningFixture(employer);
  await openApp(page, employer, `/openings/${id}`);
  await page.getByText(t('applications.table.emptyTitle')).waitFor();
  await capture('candidates-empty');

  await page.getByRole('button', { name: t('applications.table.analytics') }).click();
  await page.getByText(t('analytics.emptyTitle')).waitFor();
  await capture('analytics-empty');

  await page.goto('/shared-reports');
  await page.getByText(t('applications.sharedReports.emptyTitle')).waitFor();
  await capture('shared-reports-empty');
  await page.goto('/new-reports');
  await page.getByText(t('applications.newReports.emptyTitle')).waitFor();
  await capture('new-reports-empty');
});

test("the candidate's applications", async ({ page, t, language, capture }) => {
  const candidate = await createCandidate({ language });
  await openApp(page, candidate, '/my-applications');
  await page.getByText(t('applications.own.emptyTitle')).waitFor();
  await capture('my-applications-empty');

  const employer = await createEmployer({ language });
  const { applicationId } = await applyToOpening(candidate, await createOpeningFixture(employer));
  const changes = [{ applicationId, decision: 'shortlisted' as const, decisionVersion: 0 }];
  await api.decideApplications({ client: employer.client, body: { changes } });
  await applyToOpening(candidate, await createOpeningFixture(employer, 'Platform Engineer'));
  await page.getByText(t('labels.ownApplicationStatus.completed')).waitFor();
  await capture('my-applications');

  await page.getByRole('button', { name: /Platform Engineer/ }).click();
  await page.getByRole('button', { name: t('applications.own.requestReview') }).click();
  await capture('review-request');
  await page.getByRole('button', { name: t('common.close'), exact: true }).click();

  const companyName = `Harbor ${candidate.phone.slice(-4)} Logistics`;
  await createEmployer({ companyName });
  await page.getByRole('button', { name: t('applications.share.title') }).click();
  await capture('share-suggestions');
  await page.getByRole('searchbox').fill('Harbor');
  await page.getByText(companyName).waitFor();
  await capture('share-picker');
  await page.getByText(companyName).click();
  await capture('share-confirmation');
  await page.getByRole('button', { name: t('common.share'), exact: true }).click();
  await page.getByRole('button', { name: companyName }).scrollIntoViewIfNeeded();
  await capture('report-actions');
});
