import { randomUUID } from 'node:crypto';
import type { Dependencies } from '../../src/dependencies.ts';
import { claimThread } from '../../src/modules/experts/assignment.ts';
import { receivePaymentNotification } from '../../src/modules/orders/payments.ts';
import { getPriceList } from '../../src/modules/orders/prices.ts';
import { getOrder } from '../../src/modules/orders/reading.ts';
import { listCheckCandidates } from '../../src/modules/services/candidates.ts';
import { answerConsentRequest } from '../../src/modules/services/consent-answers.ts';
import { requestConsent } from '../../src/modules/services/consent-requests.ts';
import { deliverReport, postOrderUpdate } from '../../src/modules/services/fulfilment.ts';
import { placeBackgroundCheck, placeOutsourcing } from '../../src/modules/services/ordering.ts';
import type { CheckCandidate, NewOrderUpdate } from '../../src/modules/services/schemas.ts';
import { getPositionId } from '../factories/interviews.ts';
import type { DemoAccounts } from './accounts.ts';

const OUTSOURCING_UPDATES: NewOrderUpdate[] = [
  { kind: 'posting', channel: 'boss_zhipin', text: 'Featured in Shanghai and Hangzhou.' },
  { kind: 'posting', channel: 'liepin', text: '' },
  {
    kind: 'candidate',
    candidateName: 'Xu Jiaming',
    text: 'Six years on payment systems. Available in four weeks.',
  },
  { kind: 'note', text: 'Screened 34 resumes this week. Three phone interviews are booked.' },
];

const CHECK_REPORT = `Background check report (demo)

Identity: name and ID number match.
Education: degree and dates confirmed by the university.
Employment: titles and dates confirmed by both former employers.
Court records: none found.
`;

async function payAndClaim(
  dependencies: Dependencies,
  { admin, expert }: DemoAccounts,
  orderId: string,
  amountFen: number,
): Promise<void> {
  await receivePaymentNotification(dependencies, {
    transactionId: randomUUID(),
    orderId,
    amountFen,
    outcome: 'paid',
  });
  const { threadId } = await getOrder(dependencies, admin, orderId);
  if (threadId !== null) await claimThread(dependencies, expert, threadId);
}

async function seedOutsourcing(dependencies: Dependencies, accounts: DemoAccounts): Promise<void> {
  const orderId = randomUUID();
  const headcount = 2;
  const amountFen = headcount * (await getPriceList(dependencies)).outsourcingHireFen;
  await placeOutsourcing(dependencies, accounts.admin, {
    orderId,
    amountFen,
    headcount,
    positionId: getPositionId(),
    channels: ['boss_zhipin', 'liepin', 'headhunting'],
    requirements: 'Five years or more with high-traffic services. Based in Shanghai.',
  });
  await payAndClaim(dependencies, accounts, orderId, amountFen);
  for (const update of OUTSOURCING_UPDATES) {
    await postOrderUpdate(
      dependencies,
      accounts.expert.id,
      { orderId, updateId: randomUUID() },
      update,
    );
  }
}

async function seedDeliveredCheck(
  dependencies: Dependencies,
  accounts: DemoAccounts,
  candidate: CheckCandidate,
): Promise<void> {
  const { checks } = await getPriceList(dependencies);
  const amountFen = checks.reduce((total, check) => total + check.amountFen, 0);
  const scope = {
    candidateId: candidate.id,
    positionId: candidate.positionId,
    checkTypes: checks.map(({ code }) => code),
  };
  const { id, orderId } = await requestConsent(dependencies, accounts.admin, {
    ...scope,
    requestId: randomUUID(),
  });
  await answerConsentRequest(dependencies, candidate.id, id, 'granted');
  await placeBackgroundCheck(dependencies, accounts.admin, { ...scope, orderId, amountFen });
  await payAndClaim(dependencies, accounts, orderId, amountFen);
  const upload = { name: 'background-check.txt', contentType: 'text/plain' };
  await deliverReport(dependencies, accounts.expert.id, orderId, upload, Buffer.from(CHECK_REPORT));
}

/** Runs after the hiring and pool data, whose candidates it checks. */
export async function seedOrders(
  dependencies: Dependencies,
  accounts: DemoAccounts,
): Promise<void> {
  const { admin } = accounts;
  await seedOutsourcing(dependencies, accounts);

  const [checkedCandidate, askedCandidate] = await listCheckCandidates(
    dependencies,
    admin.companyId,
    {},
  );
  if (!checkedCandidate || !askedCandidate) throw new Error('the demo company needs 2 applicants');
  await seedDeliveredCheck(dependencies, accounts, checkedCandidate);
  await requestConsent(dependencies, admin, {
    requestId: randomUUID(),
    candidateId: askedCandidate.id,
    positionId: askedCandidate.positionId,
    checkTypes: ['identity', 'education'],
  });
}
