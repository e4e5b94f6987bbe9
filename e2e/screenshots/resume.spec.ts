import * as api from '@spotlit/common/api';

import { createCandidate } from '../support/accounts';
import { openApp } from '../support/app';
import { test } from '../support/screenshots';

const createEntry = ([title, organization, startMonth, endMonth, details = '']) => ({
  id: crypto.randomUUID(),
  title,
  organization,
  startMonth,
  endMonth,
  details,
});

const RESUMES = {
  en: {
    summary: 'Backend developer with four years in payments. I like making slow systems fast.',
    experience: [
      [
        'Backend Developer',
        'Northwind Pay',
        '2023-03',
        null,
        'Cut checkout time from 900 ms to 240 ms\nResponsible for the refund service',
      ],
      ['Intern', 'Lakeside Software', '2022-06', '2022-12', 'Wrote 60 tests for the billing API'],
    ],
    education: [['BSc Computer Science', 'Zhejiang University', '2018-09', '2022-06']],
    skills: ['Go', 'PostgreSQL', 'Redis', 'Kubernetes'],
  },
  zh: {
    summary: '四年支付领域后端开发经验，擅长排查和解决性能问题。',
    experience: [
      [
        '后端开发工程师',
        '北风支付',
        '2023-03',
        null,
        '把下单耗时从 900 毫秒降到 240 毫秒\n负责退款服务',
      ],
      ['实习生', '湖畔软件', '2022-06', '2022-12', '为计费接口补充了 60 个测试'],
    ],
    education: [['计算机科学与技术 本科', '浙江大学', '2018-09', '2022-06']],
    skills: ['Go', 'PostgreSQL', 'Redis', 'Kubernetes'],
  },
};

test('resume', async ({ page, t, language, capture }) => {
  const candidate = await createCandidate({ language });
  await openApp(page, candidate, '/resume');
  await page.getByRole('button', { name: t('resume.add.experience') }).waitFor();
  await capture('new');

  const resume = RESUMES[language];
  const sections = {
    ...resume,
    experience: resume.experience.map(createEntry),
    education: resume.education.map(createEntry),
    projects: [],
  };
  await api.saveResume({ client: candidate.client, body: { sections, baseVersion: 0 } });
  await page.getByText(sections.experience[0].title, { exact: true }).waitFor();
  await capture('edit', { height: 1450 });
  await page.getByRole('button', { name: t('resume.reorder') }).click();
  await capture('reorder');

  await page.getByRole('radio', { name: t('resume.views.preview') }).click();
  await capture('preview');

  await page.getByRole('radio', { name: t('resume.views.suggestions') }).click();
  const tip = page.getByText(t('resume.suggestions.types.weak_verb'));
  await tip.waitFor();
  await capture('tips');

  await tip.click();
  await capture('entry');
  await page.getByRole('button', { name: t('resume.entry.start') }).click();
  await capture('month');
});
