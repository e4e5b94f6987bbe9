import { expect, type Page } from '@playwright/test';
import * as api from '@spotlit/common/api';

import {
  callDevRoute,
  createCandidate,
  createEmployer,
  createPhoneNumber,
} from '../support/accounts';
import { openApp } from '../support/app';
import { API_URL } from '../support/environment';
import { createBackendOpening } from '../support/openings';
import { test } from '../support/screenshots';

const CONTENT = {
  en: {
    title: 'Senior Payments Engineer',
    otherTitle: 'Graduate Backend Developer, Logistics Platform (2027 intake)',
    description: 'You will build the ledger behind two million orders a day, in a team of six.',
    questions: [
      'Tell me about a payment bug that you traced in production.',
      'How would you make a refund endpoint safe to retry?',
      'Describe a time when you disagreed with a product manager.',
      'What did you teach yourself in the last year?',
    ],
    names: ['Lin Yue', 'Wang Fang', 'Zhou Jie', 'Sun Li'],
  },
  zh: {
    title: '高级支付工程师',
    otherTitle: '物流平台后端开发工程师（2027 届校园招聘）',
    description: '你将在六人团队中负责支撑每天两百万订单的账务系统。',
    questions: [
      '请讲一次你在线上排查支付故障的经历。',
      '如何让退款接口可以安全地重试？',
      '请讲一次你和产品经理意见不一致的经历。',
      '过去一年你自学了什么？',
    ],
    names: ['林悦', '王芳', '周杰', '孙丽'],
  },
};
const COMPETENCIES = [
  'problem_solving',
  'professional_knowledge',
  'communication',
  'learning',
] as const;
const DAY_MS = 86_400_000;

const pressButton = (page: Page, name: string) => page.getByRole('button', { name }).last().click();

async function createHiring(language: api.Language) {
  const { title, description, questions } = CONTENT[language];
  const employer = await createEmployer({ language });
  const opening = await createBackendOpening(employer, {
    title,
    description,
    language,
    questionCount: 3,
    deadline: new Date(Date.now() + 12 * DAY_MS).toISOString(),
    customQuestions: questions.map((text, index) => ({ text, competency: COMPETENCIES[index]! })),
  });
  const invite = (phones: string[]) =>
    api.inviteCandidates({
      client: employer.client,
      path: { openingId: opening.id },
      body: { invitees: phones.map((phone) => ({ phone })) },
    });
  return { employer, opening, invite };
}

test('new employer', async ({ page, language, t, capture }) => {
  await openApp(page, await createEmployer({ language }));
  await expect(page.getByText(t('openings.home.emptyTitle'))).toBeVisible();
  await capture('home-empty');
  await pressButton(page, t('openings.create'));
  await capture('editor-new');
  await pressButton(page, t('openings.editor.submitNew'));
  await capture('editor-errors');

  await page.goto('/openings');
  await expect(page.getByText(t('openings.list.open.emptyTitle'))).toBeVisible();
  await capture('list-empty');
});

test('home and positions', async ({ page, language, t, capture }) => {
  const { employer, opening, invite } = await createHiring(language);
  await createBackendOpening(employer, {
    title: CONTENT[language].otherTitle,
    cityCode: 'shenzhen',
  });
  await invite(Array.from({ length: 5 }, createPhoneNumber));
  for (const displayName of CONTENT[language].names.slice(0, 2)) {
    const { user } = await createCandidate({ displayName, language });
    await callDevRoute('/fixtures/report', {
      candidateId: user.id,
      inviteCode: opening.inviteCode,
    });
  }
  await openApp(page, employer);
  await expect(page.getByText(t('openings.home.openPositions'))).toBeVisible();
  await capture('home');
  await capture('home-full', { height: 1400 });
  await page.goto('/openings');
  await expect(page.getByText(opening.title)).toBeVisible();
  await capture('list');
  await pressButton(page, t('openings.actions.more', { title: opening.title }));
  await capture('menu');
  await pressButton(page, t('openings.actions.close'));
  await expect(page.getByText(t('openings.actions.closeMessage'))).toBeVisible();
  await pressButton(page, t('openings.actions.close'));
  await page.getByRole('radio', { name: t('labels.openingState.closed') }).click();
  await capture('list-closed');
  await page.goto(`/openings/${opening.id}/share`);
  await expect(page.getByText(t('openings.closedMessage'))).toBeVisible();
  await capture('share-closed');
});

test('editor and sharing', async ({ page, language, t, capture }) => {
  const { employer, opening } = await createHiring(language);
  await openApp(page, employer, `/openings/${opening.id}/edit`);
  await expect(page.getByText(t('openings.editor.positionFixed'))).toBeVisible();
  await capture('editor', { height: 1700 });
  await page.getByText(CONTENT[language].questions[0]!).click();
  await capture('editor-question');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('openings.questions.pick'));
  await page.getByRole('checkbox').nth(1).click();
  await capture('editor-bank');
  await page.goto(`/openings/${opening.id}/share?isNew=true`);
  await expect(page.getByText(t('openings.share.scan'))).toBeVisible();
  await capture('share');

  await page.goto(`/openings/${opening.id}/duplicate`);
  await expect(page.getByText(t('openings.editor.submitNew'))).toBeVisible();
  await capture('duplicate');

  await page.goto('/employer/home');
  await expect(page.getByText(t('applications.newReports.emptyTitle'))).toBeVisible();
  await capture('home-reviewed');
});

test('invitations', async ({ page, language, t, capture }) => {
  const { employer, opening, invite } = await createHiring(language);
  const [first, second, third, fourth] = CONTENT[language].names;
  await invite(['13700137000']);
  await openApp(page, employer, `/openings/${opening.id}/invite`);
  await expect(page.getByText(t('invitations.reminders.rule'))).toBeVisible();
  await capture('invite');
  await page
    .getByRole('textbox', { name: t('invitations.compose.label') })
    .fill(
      `${first} 13800138000\n${second} 139 0013 9000\n15012345678\n${first} 13800138000\n13700137000\n${third} 1.38E+10\n1380013\n${fourth}`,
    );
  await pressButton(page, t('invitations.compose.submit'));
  await expect(page.getByText('+86 139 0013 9000')).toBeVisible();
  await capture('preview');
  await page.getByRole('radio').nth(1).click();
  await capture('preview-duplicates');
  await page.getByRole('radio').nth(2).click();
  await capture('preview-problems');
});

test('the candidate’s side', async ({ page, language, t, capture }) => {
  const { opening, invite } = await createHiring(language);
  const candidate = await createCandidate({ language });
  await invite([candidate.phone]);
  await page.goto(`${API_URL}/invite/${opening.inviteCode}`);
  await capture('page');
  await page.goto(`${API_URL}/invite/AAAAAAAA`);
  await capture('page-not-found');
  await openApp(page, candidate);
  await expect(page.getByText(opening.title).first()).toBeVisible();
  await capture('candidate-home');
  await page.goto('/invite');
  await page.getByRole('textbox').fill('K7M2 XQ4P');
  await pressButton(page, t('common.continue'));
  await expect(page.getByText(t('errors.invite_not_found'))).toBeVisible();
  await capture('enter-code');
  await page.goto(`/invite/${opening.inviteCode}`);
  await expect(page.getByText(t('invitations.invite.attempt'))).toBeVisible();
  await capture('candidate-invite');
});
