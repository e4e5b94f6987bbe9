import { expect, type Page } from '@playwright/test';
import * as api from '@spotlit/common/api';
import { randomUUID } from 'node:crypto';

import { createEmployer, type Account } from '../support/accounts';
import { openApp } from '../support/app';
import {
  createApplicant,
  createRoleAccount,
  placeQuotaOrder,
  requestConsent,
  settleOrder,
} from '../support/orders';
import { test } from '../support/screenshots';

const CONTENT = {
  en: {
    expertName: 'Grace Chen',
    requirements: 'Five years or more with high-traffic services. Based in Shanghai.',
    posting: 'Featured in Shanghai and Hangzhou.',
    candidateName: 'Xu Jiaming',
    recommendation: 'Six years on payment systems. Available in four weeks.',
    note: 'Screened 34 resumes this week. Three phone interviews are booked.',
    reportName: 'Background check report.pdf',
  },
  zh: {
    expertName: '陈嘉',
    requirements: '五年以上高并发服务经验，工作地点上海。',
    posting: '已在上海、杭州置顶展示。',
    candidateName: '徐嘉明',
    recommendation: '六年支付系统经验，四周内可到岗。',
    note: '本周筛选简历 34 份，已约 3 场电话面试。',
    reportName: '背景调查报告.pdf',
  },
};

function waitForText(page: Page, text: string): Promise<void> {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

async function payAndClaim(
  admin: Account,
  orderId: string,
  language: api.Language,
): Promise<Account> {
  await settleOrder(admin, orderId, 'confirm');
  const expert = await createRoleAccount('expert', {
    language,
    displayName: CONTENT[language].expertName,
  });
  const { data: order } = await api.getOrder({ client: admin.client, path: { orderId } });
  await api.claimThread({ client: expert.client, path: { threadId: order.threadId! } });
  return expert;
}

test('quota and payment', async ({ page, language, t, capture }) => {
  const admin = await createEmployer({ language });
  await openApp(page, admin, '/orders');
  await waitForText(page, t('orders.emptyTitle'));
  await capture('orders-empty');
  await page.getByRole('button', { name: t('orders.browse') }).click();
  await waitForText(page, t('services.outsourcing.summary'));
  await capture('services');
  await page.goto('/quota');
  await waitForText(page, t('orders.quota.choose'));
  await capture('quota');
  await page.getByRole('button', { name: t('orders.continueToPayment') }).click();
  await waitForText(page, t('orders.payment.ready.title'));
  await capture('payment-ready');

  const orderId = new URL(page.url()).pathname.split('/')[2]!;
  await settleOrder(admin, orderId, 'refuse');
  await waitForText(page, t('orders.payment.refused.title'));
  await capture('payment-refused');
  const { data: charge } = await api.startPayment({ client: admin.client, path: { orderId } });
  await waitForText(page, t('orders.payment.started.title'));
  await capture('payment-started');
  await settleOrder(admin, orderId, 'confirm');
  await waitForText(page, t('orders.payment.paid.title'));
  await capture('payment-paid');
  await page.goto(charge.paymentUrl);
  await capture('payment-page');

  const recruiter = await createRoleAccount('recruiter', {
    language,
    companyId: admin.user.companyId,
  });
  const order = await placeQuotaOrder(recruiter);
  await openApp(page, recruiter, `/orders/${order.id}/payment`);
  await waitForText(page, t('orders.payment.waiting_for_admin.title'));
  await capture('payment-waiting-for-admin');
  await api.cancelOrder({ client: admin.client, path: { orderId: order.id } });
  await waitForText(page, t('orders.payment.cancelled.title'));
  await capture('payment-cancelled');
});

test('background check', async ({ page, language, t, capture }) => {
  const applicant = await createApplicant(language);
  const { admin, candidate } = applicant;
  await openApp(page, admin, '/services/background-check');
  await page.getByRole('button', { name: t('orders.facts.candidate'), exact: true }).click();
  await waitForText(page, candidate.user.displayName!);
  await capture('check-candidates');
  await page.getByRole('button', { name: candidate.user.displayName! }).click();
  await capture('check-form');

  const request = await requestConsent(applicant);
  const { orderId } = request;
  await openApp(page, admin, `/consents/${request.id}`);
  await page.getByRole('button', { name: t('services.sent.submit') }).click();
  await waitForText(page, t('errors.consent_required'));
  await capture('consent-blocked');

  await openApp(page, candidate, '/consents');
  await waitForText(page, request.company.name);
  await capture('consents');
  await page.getByRole('button', { name: request.company.name }).click();
  await waitForText(page, t('services.consent.termsTitle'));
  await capture('consent-pending', { height: 1100 });
  await page.getByRole('button', { name: t('services.consent.grant') }).click();
  await waitForText(page, t('services.consent.revoke'));
  await capture('consent-granted');

  await openApp(page, admin, '/consents');
  await waitForText(page, t('labels.consentStatus.granted'));
  await capture('consents-sent');
  await page.getByRole('button', { name: candidate.user.displayName! }).click();
  await waitForText(page, t('services.sent.submit'));
  await capture('consent-ready-to-order');

  await api.placeBackgroundCheck({ client: admin.client, body: { ...request, amountFen: 7000 } });
  const expert = await payAndClaim(admin, orderId, language);
  await openApp(page, expert, `/expert-orders/${orderId}`);
  await waitForText(page, t('orders.expert.call'));
  await capture('expert-check');

  await api.deliverOrderReport({
    client: expert.client,
    path: { orderId },
    query: { name: CONTENT[language].reportName, contentType: 'application/pdf' },
    body: new Blob([new Uint8Array(240_000)]),
  });
  await openApp(page, admin, `/orders/${orderId}`);
  await waitForText(page, t('orders.report.open'));
  await capture('check-delivered', { height: 1100 });
  await api.answerConsentRequest({
    client: candidate.client,
    path: { requestId: request.id },
    body: { answer: 'revoked' },
  });
  await waitForText(page, t('orders.report.withheldTitle'));
  await capture('check-withheld');
});

test('a check whose consent is withdrawn after payment', async ({ page, language, t, capture }) => {
  const applicant = await createApplicant(language);
  const { admin, candidate } = applicant;
  const request = await requestConsent(applicant);
  const answerRequest = (answer: 'granted' | 'revoked') =>
    api.answerConsentRequest({
      client: candidate.client,
      path: { requestId: request.id },
      body: { answer },
    });
  await answerRequest('granted');
  await api.placeBackgroundCheck({ client: admin.client, body: { ...request, amountFen: 7000 } });
  await openApp(page, admin, `/orders/${request.orderId}`);
  await waitForText(page, t('orders.continueToPayment'));
  await capture('order-unpaid');

  await settleOrder(admin, request.orderId, 'confirm');
  await page.getByRole('button', { name: t('orders.openThread') }).click();
  await waitForText(page, t('chat.thread.viewOrder'));
  await capture('order-thread');

  await answerRequest('revoked');
  await openApp(page, admin, `/orders/${request.orderId}`);
  await waitForText(page, t('orders.refundDueMessage'));
  await capture('order-refund');
  await openApp(page, candidate, `/consents/${request.id}`);
  await waitForText(page, t('services.received.revoked'));
  await capture('consent-revoked');
});

test('outsourcing', async ({ page, language, t, capture }) => {
  const content = CONTENT[language];
  const { admin, positionId } = await createApplicant(language);
  await openApp(page, admin, '/services/outsourcing');
  await page.getByRole('checkbox', { name: t('labels.recruitingChannel.liepin') }).click();
  await page.getByRole('button', { name: t('orders.continueToPayment') }).click();
  await capture('outsourcing-form');

  const orderId = randomUUID();
  await api.placeOutsourcing({
    client: admin.client,
    body: {
      orderId,
      positionId,
      headcount: 2,
      amountFen: 400_000,
      channels: ['boss_zhipin', 'liepin'],
      requirements: content.requirements,
    },
  });
  const expert = await payAndClaim(admin, orderId, language);
  const updates: api.NewOrderUpdate[] = [
    {
      kind: 'posting',
      channel: 'boss_zhipin',
      url: 'https://jobs.example/1',
      text: content.posting,
    },
    { kind: 'candidate', candidateName: content.candidateName, text: content.recommendation },
    { kind: 'note', text: content.note },
  ];
  for (const body of updates) {
    await api.postOrderUpdate({
      client: expert.client,
      path: { orderId, updateId: randomUUID() },
      body,
    });
  }
  await placeQuotaOrder(admin);
  await openApp(page, admin, '/orders');
  await waitForText(page, t('labels.orderStatus.in_progress'));
  await capture('orders');
  await page.getByRole('button', { name: t('labels.orderType.outsourcing') }).click();
  await waitForText(page, content.candidateName);
  await capture('outsourcing-tracking', { height: 1500 });

  await openApp(page, expert, `/expert-orders/${orderId}`);
  await page.getByRole('button', { name: t('orders.expert.post') }).click();
  await page.getByRole('radio', { name: t('orders.expert.kinds.posting') }).click();
  await capture('expert-update');
});
