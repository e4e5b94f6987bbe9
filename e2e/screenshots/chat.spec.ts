import { expect } from '@playwright/test';
import * as api from '@spotlit/common/api';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { callDevRoute, createCandidate, createEmployer, type Account } from '../support/accounts';
import { openApp } from '../support/app';
import { askQuestion, createExpert, sendContent, sendText } from '../support/chat';
import { settleOrder } from '../support/orders';
import { test } from '../support/screenshots';

const CONTENT = {
  en: {
    expertName: 'Grace Chen',
    colleagueName: 'Marcus Li',
    question: 'How long can probation last on a three-year contract?',
    secondQuestion: 'A new hire has not signed their contract after three weeks. What is our risk?',
    candidateQuestion: 'Why do I score low on communication?',
    answer: 'Up to six months, and only once for the same employee.',
    followUp: 'Send me the draft and I’ll check the clause.',
    thanks: 'Thank you, here it is.',
    orderQuestion: 'Could we see the first candidates by Friday?',
    fileName: 'Employment contract (draft).pdf',
    summary: 'Backend developer with five years in payments.',
  },
  zh: {
    expertName: '陈静',
    colleagueName: '李明轩',
    question: '三年期合同的试用期最长多久？',
    secondQuestion: '新员工入职三周还没签劳动合同，公司有什么风险？',
    candidateQuestion: '为什么我的沟通表达得分偏低？',
    answer: '最长六个月，同一员工只能约定一次试用期。',
    followUp: '把合同草稿发给我，我帮你看看条款。',
    thanks: '谢谢，这就发给你。',
    orderQuestion: '周五前能看到第一批候选人吗？',
    fileName: '劳动合同（草稿）.pdf',
    summary: '五年支付系统经验的后端工程师。',
  },
};

async function sendFile({ client }: Account, threadId: string, name: string, body: Blob) {
  const path = { threadId, messageId: randomUUID() };
  await api.sendFileMessage({ client, path, query: { name, contentType: body.type }, body });
}

test('an employer asks an expert', async ({ page, context, language, t, capture }) => {
  const content = CONTENT[language];
  const employer = await createEmployer({ language });
  const expert = await createExpert(content.expertName, language);
  const pressButton = (key: string) =>
    page
      .getByRole('button', { name: t(key), exact: true })
      .last()
      .click();

  await openApp(page, employer, '/employer/chat');
  await expect(page.getByText(t('chat.list.emptyTitle'))).toBeVisible();
  await capture('list-empty');
  await pressButton('chat.askExpert');
  await capture('ask');
  await page.getByRole('textbox', { name: t('chat.ask.label') }).fill(content.secondQuestion);
  await pressButton('chat.ask.submit');
  await expect(page.getByText(t('chat.status.queuedAway'))).toBeVisible();
  await capture('thread-queued');

  const threadId = await askQuestion(employer, content.question, expert);
  await sendText(expert, threadId, content.answer);
  await sendText(expert, threadId, content.followUp);
  await openApp(page, employer, '/employer/chat');
  await expect(page.getByText(content.followUp)).toBeVisible();
  await capture('list');

  const expertPage = await context.browser()!.newPage();
  await openApp(expertPage, expert, '/expert/queue');
  await expect(expertPage.getByText(t('expert.queue.subtitle'))).toBeVisible();
  await sendFile(
    employer,
    threadId,
    content.fileName,
    new Blob([new Uint8Array(240_000)], { type: 'application/pdf' }),
  );
  await page.getByRole('button', { name: content.question }).click();
  await expect(page.getByText(t('chat.status.online'), { exact: true })).toBeVisible();
  await capture('thread');
  await expertPage.close();

  await page.route('**/messages/*', (route) => route.abort());
  await page.getByRole('textbox', { name: t('chat.composer.label') }).fill(content.thanks);
  await pressButton('chat.composer.send');
  await expect(page.getByText(t('chat.message.failed'))).toBeVisible();
  await capture('thread-failed');

  await context.setOffline(true);
  await pressButton('chat.composer.attach');
  const fileChooser = page.waitForEvent('filechooser');
  await page
    .getByRole('button', { name: t('chat.attach.document') })
    .last()
    .click();
  await (
    await fileChooser
  ).setFiles({ name: content.fileName, mimeType: 'application/pdf', buffer: Buffer.alloc(90_000) });
  await expect(page.getByText(t('chat.message.waiting'))).toBeVisible();
  await capture('thread-offline');
});

test('a candidate attaches a report, a resume and a photo', async ({
  page,
  language,
  t,
  capture,
}) => {
  const content = CONTENT[language];
  const candidate = await createCandidate({ language });
  const expert = await createExpert(content.expertName, language);
  await callDevRoute('/fixtures/report', { candidateId: candidate.user.id });
  const sections = {
    summary: content.summary,
    experience: [],
    education: [],
    projects: [],
    skills: ['Go', 'PostgreSQL'],
  };
  await api.saveResume({ client: candidate.client, body: { sections, baseVersion: 0 } });
  const threadId = await askQuestion(candidate, content.candidateQuestion, expert);
  await sendContent(candidate, threadId, { kind: 'resume' });
  const image = new Blob([await readFile('server/dev/media/thumbnail.jpg')], {
    type: 'image/jpeg',
  });
  await sendFile(expert, threadId, 'example.jpg', image);

  await openApp(page, candidate, `/threads/${threadId}`);
  await page.getByRole('button', { name: t('chat.composer.attach') }).click();
  await capture('attach');
  await page.getByRole('button', { name: t('chat.attach.report') }).click();
  await capture('attach-report');
  await page
    .getByRole('dialog', { name: t('chat.attach.report') })
    .getByRole('img')
    .first()
    .click();
  await capture('thread-attachments');
  await page.getByRole('button', { name: 'example.jpg' }).click();
  await capture('image');

  await api.closeThread({ client: expert.client, path: { threadId } });
  await openApp(page, candidate, '/threads');
  await expect(page.getByText(content.candidateQuestion)).toBeVisible();
  await capture('list-candidate');
  await page.getByText(content.candidateQuestion).click();
  await capture('thread-closed');
  await page.getByRole('button', { name: new RegExp(`^${t('chat.attach.resume')},`) }).click();
  await expect(page.getByText(content.summary)).toBeVisible();
  await capture('resume');
});

test('an expert works through the queue', async ({ page, language, t, capture }) => {
  const content = CONTENT[language];
  const expert = await createExpert(content.expertName, language);
  await createExpert(content.colleagueName, language);
  const employer = await createEmployer({ language });
  await askQuestion(await createCandidate({ language }), content.candidateQuestion);
  const threadId = await askQuestion(employer, content.question, expert);
  await sendText(expert, threadId, content.answer);
  await sendText(employer, threadId, content.thanks);

  await openApp(page, expert, '/expert/queue');
  await expect(page.getByText(t('expert.queue.claim'), { exact: true }).first()).toBeVisible();
  await capture('expert-queue');
  await page.getByRole('checkbox', { name: t('chat.filters.coaching') }).click();
  await capture('expert-queue-filtered');
  await openApp(page, expert, '/expert/chat');
  await expect(page.getByText(content.thanks)).toBeVisible();
  await capture('expert-list');
  await page.getByText(content.thanks).click();
  await page.getByRole('button', { name: t('expert.actions.title') }).click();
  await capture('expert-actions');
  await page.getByRole('button', { name: t('expert.actions.handOverHint') }).click();
  await capture('expert-handover');

  await api.closeThread({ client: expert.client, path: { threadId } });
  await openApp(page, expert, `/threads/${threadId}`);
  await expect(page.getByText(t('chat.thread.closed'))).toBeVisible();
  await capture('expert-thread-closed');
});

test('a paid order gets a thread', async ({ page, language, t, capture }) => {
  const content = CONTENT[language];
  const expert = await createExpert(content.expertName, language);
  const admin = await createEmployer({ language });
  const { positionId } = await callDevRoute<{ positionId: string }>('/fixtures/opening', {
    companyId: admin.user.companyId,
  });
  const orderId = randomUUID();
  await api.placeOutsourcing({
    client: admin.client,
    body: {
      orderId,
      positionId,
      headcount: 1,
      amountFen: 200_000,
      channels: ['liepin'],
      requirements: '',
    },
  });
  await settleOrder(admin, orderId, 'confirm');

  await openApp(page, expert, '/expert/queue');
  await expect(page.getByText(t('expert.priority'), { exact: true }).first()).toBeVisible();
  await capture('expert-queue-priority');

  const { data } = await api.listThreads({ client: admin.client });
  const threadId = data.items[0]!.id;
  await api.claimThread({ client: expert.client, path: { threadId } });
  await sendText(admin, threadId, content.orderQuestion);
  await openApp(page, expert, `/threads/${threadId}`);
  await expect(page.getByText(content.orderQuestion)).toBeVisible();
  await capture('thread-order');
});
