import * as api from '@spotlit/common/api';
import { randomUUID } from 'node:crypto';

import { applyToOpening, createOpeningFixture } from '../hiring/fixtures';
import { createCandidate, createEmployer } from '../support/accounts';
import { openConsole, test, waitForVideo } from '../support/console';
import { joinDemoCompany } from '../support/demoCompany';
import { createPoolMember, createAdminWithQuota, downloadByKeyword } from '../support/pool';
import { createReport } from '../support/reports';

test('candidate', async ({ page, language, t, capture }) => {
  const candidate = await createCandidate({ language });
  await openConsole(page, candidate);
  await page.getByText(t('reports.list.emptyTitle')).waitFor();
  await capture('reports-empty');

  await createReport(candidate, { transcripts: [null] });
  await page.getByText(t('reports.noOverallTitle')).waitFor();
  await capture('report-unscored');

  const opening = await createOpeningFixture(await createEmployer({ language }));
  await applyToOpening(candidate, opening, ['strong', 'strong', 'weak']);
  await createReport(candidate, { questionCount: 6, qualities: ['strong', 'weak', 'strong'] });
  await openConsole(page, candidate);
  await waitForVideo(page);
  await capture('report');
  await capture('report-whole', { height: 1600 });

  await page.emulateMedia({ media: 'print' });
  await page.setViewportSize({ width: 673, height: 2000 });
  await capture('report-print');
});

test('opening', async ({ page, context, language, t, capture }) => {
  const { recruiter, path } = await joinDemoCompany(language);
  const openTab = (key: string) => page.getByRole('link', { name: t(key), exact: true }).click();
  await openConsole(page, recruiter);
  await page.getByRole('table').waitFor();
  await capture('openings');

  await page.getByRole('link', { name: t('applications.newReports.title') }).click();
  await waitForVideo(page);
  await capture('new-reports');

  await openConsole(page, recruiter, path);
  await waitForVideo(page);
  await capture('candidates');

  await page.getByLabel(t('applications.table.humanReview')).check();
  await page.getByRole('link', { name: 'Hannah Lindqvist' }).click();
  await capture('candidates-human-review', { height: 1900 });

  await page.getByLabel(t('applications.table.humanReview')).uncheck();
  await page
    .getByRole('combobox', { name: t('applications.table.status') })
    .selectOption('invited');
  await page.getByRole('link', { name: 'Noah Fischer' }).click();
  await capture('candidates-invited');

  await page.getByRole('searchbox').fill('zzz');
  await page.getByText(t('applications.table.noMatchTitle')).waitFor();
  await capture('candidates-no-match');

  await openTab('analytics.title');
  await page.getByText(t('analytics.histogram')).waitFor();
  await capture('analytics');

  await openTab('applications.table.invite');
  await page
    .getByLabel(t('results.invite.pasted'))
    .fill('Lin Yue 138 0013 8101\n陈思远 13800138102\n138 0013 8101\nMia 12345');
  await capture('invite');
  await page.getByRole('button', { name: t('invitations.compose.submit') }).click();
  await page.getByRole('dialog').waitFor();
  await capture('invite-preview');
  await page.keyboard.press('Escape');

  await context.setOffline(true);
  await openTab('pool.saved.title');
  await capture('offline');
});

test('shared and saved', async ({ page, language, t, capture }) => {
  const admin = await createAdminWithQuota(1, { language });
  const isChinese = language === 'zh';
  const member = await createPoolMember({
    language,
    displayName: isChinese ? '许嘉宁' : 'Priya Raman',
    headline: isChinese
      ? '六年支付系统经验，擅长排查线上故障'
      : 'Six years keeping payment systems running',
    skills: ['Go', 'PostgreSQL', 'Erlang'],
  });
  const summary = isChinese
    ? '后端工程师，专注支付与清结算。'
    : 'Backend engineer focused on payments.';
  const job = {
    id: randomUUID(),
    title: isChinese ? '高级后端工程师' : 'Senior Backend Engineer',
    organization: isChinese ? '北辰支付' : 'Northstar Pay',
    startMonth: '2021-03',
    endMonth: null,
    details: isChinese ? '将退款失败率从 4% 降至 0.5%' : 'Cut failed refunds from 4% to 0.5%',
  };
  const sections = { summary, experience: [job], education: [], projects: [], skills: ['Go'] };
  await api.saveResume({ client: member.client, body: { sections, baseVersion: 0 } });
  await downloadByKeyword(admin, 'Erlang');
  await api.shareReport({
    client: member.client,
    path: { reportId: member.reportId, companyId: admin.user.companyId! },
  });

  await openConsole(page, admin, '/shared-reports');
  await waitForVideo(page);
  await capture('shared-reports');

  await openConsole(page, admin, '/saved-candidates');
  await waitForVideo(page);
  await capture('saved-candidates');

  await api.leavePool({ client: member.client });
  await page.getByText(t('pool.profile.noVideosTitle')).waitFor();
  await capture('saved-without-videos');

  await page.getByRole('radio', { name: t('pool.profile.resume') }).check();
  await capture('saved-resume');
});

test('new employer', async ({ page, language, capture }) => {
  const employer = await createEmployer({ language });
  await openConsole(page, employer);
  await capture('openings-empty');

  const { id } = await createOpeningFixture(employer);
  for (const tab of ['candidates', 'analytics']) {
    await openConsole(page, employer, `/openings/${id}/${tab}`);
    await capture(`${tab}-empty`);
  }

  await page.route('**/analytics?*', (route) =>
    route.fulfill({ status: 429, json: { code: 'rate_limited' } }),
  );
  await page.reload();
  await capture('error');
});
