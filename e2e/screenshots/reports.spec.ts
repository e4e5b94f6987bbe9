import * as api from '@spotlit/common/api';

import { callDevRoute, createCandidate, createEmployer, type Account } from '../support/accounts';
import { openApp } from '../support/app';
import { createReport } from '../support/reports';
import { test, waitForAnimations } from '../support/screenshots';

async function createHistory(candidate: Account): Promise<string> {
  const questionCount = 6;
  await createReport(candidate, { questionCount, qualities: ['weak', 'weak', 'fair'] });
  await createReport(candidate, { positionCode: 'java-developer', qualities: ['fair'] });
  await createReport(candidate, { questionCount, qualities: ['fair', 'weak', 'strong'] });
  const qualities = ['fair', 'strong', 'strong', 'strong'];
  return (await createReport(candidate, { questionCount, qualities })).reportId;
}

test('new candidate', async ({ page, language, t, capture }) => {
  await openApp(page, await createCandidate({ language }), '/home');
  await page.getByText(t('home.hero.first.title')).waitFor();
  await capture('home-new');
  for (const [name, titleKey] of [
    ['reports', 'reports.list.emptyTitle'],
    ['progress', 'coaching.progress.emptyTitle'],
    ['notifications', 'notifications.emptyTitle'],
  ] as const) {
    await page.goto(`/${name}`);
    await page.getByText(t(titleKey)).waitFor();
    await capture(`${name}-empty`);
  }
});

test('returning candidate', async ({ page, language, t, capture }) => {
  const candidate = await createCandidate({ language });
  const reportId = await createHistory(candidate);
  await openApp(page, candidate, '/home');
  await page.getByText(t('coaching.focus.eyebrow')).waitFor();
  await capture('home-top');
  await capture('home', { height: 1500 });

  await page.goto(`/reports/${reportId}`);
  await page.getByText(t('coaching.comparison.title')).waitFor();
  await capture('report-top');
  await capture('report', { height: 5600 });

  await page.goto('/progress');
  await page.getByText(t('coaching.progress.latest')).waitFor();
  await capture('progress', { height: 1600 });

  await page.goto('/notifications');
  await page.getByText(t('notifications.markAllRead')).waitFor();
  await capture('notifications');

  const { client } = candidate;
  const { data: report } = await api.getReport({ client, path: { reportId } });
  await createReport(candidate, { source: 'typed', transcripts: ['I asked my team.', null] });
  await api.startPracticeInterview({ client, body: { positionId: report.position.id, language } });
  await page.goto('/reports');
  await page.getByText(t('labels.interviewStatus.created')).waitFor();
  await capture('reports');

  await page.goto('/home');
  await page.getByText(t('home.hero.resume.action')).waitFor();
  await capture('home-resume');

  await page.goto('/positions');
  await page.getByText(t('positions.recent')).first().waitFor();
  await capture('positions');
  await page.mouse.move(150, 500);
  await page.mouse.wheel(0, 900);
  await capture('positions-scrolled');
  await page.getByRole('searchbox').fill(language === 'zh' ? '护士' : 'nusre');
  await capture('positions-search');
  await page.getByRole('searchbox').fill('zzzz');
  await capture('positions-empty');
});

test('incomplete reports', async ({ page, language, t, capture }) => {
  const candidate = await createCandidate({ language });
  const transcript = language === 'zh' ? '我先查了日志。' : 'I checked the logs first.';
  const partial = await createReport(candidate, {
    source: 'typed',
    transcripts: [transcript, null],
  });
  await openApp(page, candidate, `/reports/${partial.reportId}`);
  await page.getByText(t('reports.answers')).waitFor();
  await capture('report-partial', { height: 2400 });

  const unscored = await createReport(candidate, { transcripts: [null] });
  await page.goto(`/reports/${unscored.reportId}`);
  await page.getByText(t('reports.noOverallTitle')).waitFor();
  await capture('report-unscored', { height: 2400 });
  await page.getByRole('button', { name: t('reports.delete.action') }).click();
  await capture('report-delete');
});

test('report shared with another company', async ({ page, language, t, capture }) => {
  const candidate = await createCandidate({ language });
  const [owner, viewer] = [await createEmployer({ language }), await createEmployer({ language })];
  const { inviteCode } = await callDevRoute<{ inviteCode: string }>('/fixtures/opening', {
    companyId: owner.user.companyId,
    questionCount: 4,
    customQuestions: [{ text: 'Why do you want to join us?', competency: 'communication' }],
  });
  const { reportId } = await createReport(candidate, { inviteCode });
  const path = { reportId, companyId: viewer.user.companyId ?? '' };
  await api.shareReport({ client: candidate.client, path });

  await openApp(page, viewer, `/reports/${reportId}`);
  await page.getByText(t('reports.answer.redacted')).waitFor();
  await capture('report-external', { height: 2400 });
});

test('how scoring works', async ({ page, language, t, capture }) => {
  await openApp(page, await createCandidate({ language }), '/scoring');
  const competency = page.getByText(t('labels.competency.communication'), { exact: true });
  await competency.waitFor();
  await capture('scoring');
  await competency.click();
  await capture('scoring-levels');
});

test('position field', async ({ page, language, t, capture }) => {
  await openApp(page, await createEmployer({ language }), '/openings/new');
  await page
    .getByRole('button', { name: t('openings.editor.position') })
    .first()
    .click();
  await waitForAnimations(page);
  await page.getByRole('searchbox').fill(language === 'zh' ? '工程师' : 'engineer');
  await capture('position-field');
});
