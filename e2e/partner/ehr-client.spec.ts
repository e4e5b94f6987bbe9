import { expect, test } from '@playwright/test';
import { Webhook } from 'standardwebhooks';

import { callDevRoute, createCandidate, createEmployer } from '../support/accounts';
import { openApp } from '../support/app';
import { startWebhookReceiver } from '../support/webhookReceiver';

async function readSecret(page, pattern) {
  const secret = await page.getByText(pattern).innerText();
  await page.getByRole('button', { name: 'I have saved it' }).click();
  return secret;
}

async function setUpIntegration(page, webhookUrl) {
  await openApp(page, await createEmployer(), '/integration');
  await page.getByRole('button', { name: 'Create credential' }).click();
  const secret = await readSecret(page, /^sk_/);
  await page.getByRole('textbox', { name: 'Webhook address' }).fill(webhookUrl);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  return {
    secret,
    signingSecret: await readSecret(page, /^whsec_/),
    apiUrl: await page.getByText(/\/partner\/v1$/).innerText(),
    clientId: await page.getByText(/^client_/).innerText(),
  };
}

// The client uses only what docs/integration.md describes, and no generated code.
test('an EHR system opens a position, invites a candidate and fetches the report', async ({
  page,
}) => {
  const receiver = await startWebhookReceiver();
  const { apiUrl, clientId, secret, signingSecret } = await setUpIntegration(page, receiver.url);

  async function callPartnerApi(path, body?) {
    const response = await fetch(apiUrl + path, {
      method: body ? 'POST' : 'GET',
      headers: {
        authorization: `Basic ${btoa(`${clientId}:${secret}`)}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify(body),
    });
    expect(response.status).toBe(200);
    return response.json();
  }

  const positions = await callPartnerApi('/positions');
  const opening = await callPartnerApi('/openings', {
    positionId: positions.find(({ title }) => title.en === 'Backend Developer').id,
    title: 'Backend Developer, Payments',
    cityCode: 'shanghai',
    language: 'en',
    questionCount: 3,
  });
  const candidate = await createCandidate();
  await callPartnerApi(`/openings/${opening.id}/invitations`, {
    invitees: [{ phone: candidate.phone, name: 'Lin Yue', externalId: 'E-1042' }],
  });

  await callDevRoute('/fixtures/report', {
    candidateId: candidate.user.id,
    inviteCode: opening.inviteCode,
  });

  const findReadyEvent = () =>
    receiver.requests
      .map(({ body, headers }) => new Webhook(signingSecret).verify(body, headers))
      .find(({ type }) => type === 'report.ready');
  await expect.poll(findReadyEvent).toMatchObject({ data: { externalId: 'E-1042' } });
  const report = await callPartnerApi(`/reports/${findReadyEvent().data.reportId}`);
  expect(report.score).toMatchObject({ answerCount: 3, scoredCount: 3 });
  await expect(page.getByText('Report ready')).toBeVisible();
  receiver.close();
});
