import * as api from '@spotlit/common/api';

import { callDevRoute } from '../support/accounts';
import { openApp } from '../support/app';
import {
  createAdminWithQuota,
  createCandidateWithReport,
  createPoolMember,
  downloadByKeyword,
  submitKeyword,
} from '../support/pool';
import { test } from '../support/screenshots';

const CONTENT = {
  en: {
    displayName: 'Lin Yue',
    headline: 'Order systems that survive a flash sale',
    skills: ['Rust', 'PostgreSQL', 'Observability'],
    companyNames: ['Northwind Logistics', 'Harbor Light International Technology Group'],
    keyword: 'payment',
  },
  zh: {
    displayName: '林悦',
    headline: '做过扛得住秒杀的订单系统',
    skills: ['Rust', '性能调优', '系统监控'],
    companyNames: ['北风物流', '上海港光国际信息科技集团有限公司'],
    keyword: '带教',
  },
};

test('joining the pool', async ({ page, t, language, capture }) => {
  const { displayName, headline, skills } = CONTENT[language];
  const pressButton = (key: string) =>
    page
      .getByRole('button', { name: t(key) })
      .first()
      .click();
  await openApp(page, await createCandidateWithReport({ displayName, language }), '/pool');
  await page.getByText(t('pool.intro.title')).waitFor();
  await capture('intro');

  await pressButton('pool.blocks.title');
  await page.getByText(t('pool.blocks.emptyTitle')).waitFor();
  await capture('blocked-empty');
  await page.goBack();

  await pressButton('pool.intro.action');
  await pressButton('pool.form.join');
  await capture('form-invalid');
  await pressButton('pool.form.city');
  await capture('city-picker');
  await page.getByRole('radio').first().click();
  await page.getByRole('textbox', { name: t('pool.form.headline') }).fill(headline);
  await page.getByRole('textbox', { name: t('pool.form.skills') }).fill(skills.slice(1).join());
  await pressButton('pool.form.addSkill');
  await capture('form', { height: 1500 });
  await pressButton('pool.form.report');
  await capture('report-picker');
});

test('a member', async ({ page, t, language, capture }) => {
  const { companyNames, ...content } = CONTENT[language];
  const member = await createPoolMember({ ...content, language });
  for (const [index, name] of companyNames.entries()) {
    const employer = await createAdminWithQuota(1, { name, isVerified: index === 0 });
    await downloadByKeyword(employer, content.skills.join(' '));
  }
  await openApp(page, member, '/pool');
  await page.getByText(companyNames[0]!).waitFor();
  await capture('member', { height: 1500 });
  await page.getByRole('button', { name: t('common.edit'), exact: true }).click();
  await capture('form-edit');
  await page.goBack();

  await page
    .getByRole('button', { name: t('pool.blocks.blockName', { name: companyNames[0] }) })
    .click();
  await capture('block-confirmation');
  await page.getByRole('button', { name: t('pool.blocks.confirm'), exact: true }).click();
  await page.getByRole('button', { name: t('pool.blocks.title') }).click();
  await capture('blocked');

  await api.deleteInterview({ client: member.client, path: { interviewId: member.interviewId } });
  await openApp(page, member, '/pool');
  await page.getByText(t('pool.status.hidden.title')).waitFor();
  await capture('hidden');
  await openApp(page, member, '/pool/downloads');
  await page.getByText(companyNames[0]!).waitFor();
  await capture('downloaders');
});

test('search and download', async ({ page, context, t, language, capture }) => {
  const getButton = (key: string) =>
    page.getByRole('button', { name: t(key), exact: true }).first();
  const search = (keyword: string) => submitKeyword(page, keyword, t('pool.search.placeholder'));
  await callDevRoute('/fixtures/demo', {});
  const employer = await createAdminWithQuota(1, { language });
  await callDevRoute('/fixtures/opening', { companyId: employer.user.companyId });
  await openApp(page, employer, '/talent/saved');
  await page.getByText(t('pool.saved.emptyTitle')).waitFor();
  await capture('saved-empty');
  await openApp(page, employer, '/employer/talent');
  await getButton('pool.download.action').waitFor();
  await capture('search');

  await getButton('pool.search.filters').click();
  await page.getByRole('checkbox', { name: t('labels.experienceBand.6-9') }).click();
  await page.getByRole('radio', { name: '60+' }).click();
  await capture('filters');
  await getButton('pool.search.apply').click();
  await search('astronaut');
  await page.getByText(t('pool.search.noMatchTitle')).waitFor();
  await capture('search-empty');

  await search(CONTENT[language].keyword);
  await getButton('pool.download.action').click();
  await capture('download-confirmation');
  await getButton('pool.download.confirm').click();
  await getButton('pool.invite.title').waitFor();
  await capture('profile', { height: 1500 });
  await page.getByRole('radio', { name: t('pool.profile.resume') }).click();
  await capture('profile-resume', { height: 1500 });
  await getButton('pool.invite.title').click();
  await capture('invite');

  await openApp(page, employer, '/talent/saved');
  await page.getByRole('img').first().waitFor();
  await capture('saved');
  await openApp(page, employer, '/employer/talent');
  await getButton('pool.download.action').click();
  await capture('no-quota');
  await getButton('common.cancel').click();
  await context.setOffline(true);
  await search('Java');
  await capture('search-offline');
});

test('a saved candidate who left the pool', async ({ page, t, language, capture }) => {
  const { displayName, headline } = CONTENT[language];
  const member = await createPoolMember({ displayName, headline, skills: ['Elixir'], language });
  const employer = await createAdminWithQuota(1, { language });
  await downloadByKeyword(employer, 'Elixir');
  await api.leavePool({ client: member.client });
  await openApp(page, employer, '/talent/saved');
  await page.getByText(displayName).click();
  await page.getByText(t('pool.profile.noVideosTitle')).first().waitFor();
  await capture('profile-no-videos');
  await page.getByRole('button', { name: t('pool.invite.title') }).click();
  await page.getByText(t('pool.invite.emptyTitle')).waitFor();
  await capture('invite-empty');
});

test('recommendations', async ({ page, t, language, capture }) => {
  await callDevRoute('/fixtures/demo', {});
  const employer = await createAdminWithQuota(5, { language });
  await api.searchPool({ client: employer.client, query: { cityCode: 'shanghai', minScore: 50 } });
  await openApp(page, employer, '/employer/home');
  const downloadButton = page.getByRole('button', { name: t('pool.download.action'), exact: true });
  await downloadButton.first().waitFor();
  await capture('recommendations', { height: 1300 });
});

test('the offer on a report', async ({ page, t, language, capture }) => {
  const member = await createPoolMember({ displayName: CONTENT[language].displayName, language });
  const { reportId } = await callDevRoute<{ reportId: string }>('/fixtures/report', {
    candidateId: member.user.id,
    language,
  });
  await openApp(page, member, `/reports/${reportId}`);
  await page.getByRole('button', { name: t('pool.offer.pin') }).scrollIntoViewIfNeeded();
  await capture('report-offer');
});
