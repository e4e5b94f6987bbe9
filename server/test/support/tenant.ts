import { randomUUID } from 'node:crypto';
import { generatePhone } from '../../dev/factories/accounts.ts';
import { getPositionId, takeInterview } from '../../dev/factories/interviews.ts';
import { insertOpening } from '../../dev/factories/openings.ts';
import { waitForJobs } from '../../dev/jobs.ts';
import { buildRequestPath } from '../../dev/openapi-operations.ts';
import { webhookDeliveries } from '../../src/modules/integration/tables.ts';
import { createAdmin, createCandidate, createOperator, createRecruiter } from './accounts.ts';
import { sendFile } from './chat.ts';
import { getBody, request } from './client.ts';
import { createCredential, requestAsPartner } from './integration.ts';
import {
  payAndClaim,
  sendAnswer,
  sendCheckOrder,
  sendConsentRequest,
  sendReport,
} from './orders.ts';
import { downloadProfile, joinPool, searchCards } from './pool.ts';
import { server } from './server.ts';

/** The callers that each access rule admits. */
export const CALLERS_BY_ACCESS = {
  authenticated: ['candidate', 'admin', 'recruiter', 'newEmployer', 'expert', 'operator'],
  candidate: ['candidate'],
  employer: ['newEmployer', 'admin', 'recruiter'],
  companyMember: ['admin', 'recruiter'],
  companyAdmin: ['admin'],
  expert: ['expert'],
  operator: ['operator'],
  partner: ['partner'],
};

const getJson = (account, path) => getBody(request(account).get(path));
const postJson = (account, path, body) => getBody(request(account).post(path).send(body));

async function createHiringRecords({ admin, candidate }, marker) {
  const customQuestions = [{ text: marker, competency: 'teamwork' }];
  const opening = await insertOpening(server.dependencies, admin.companyId, { customQuestions });
  const { inviteCode } = opening;
  const { interviewId, reportId } = await takeInterview(server.dependencies, candidate, {
    inviteCode,
    transcripts: [marker],
  });
  const { id: applicationId } = await getJson(candidate, `/reports/${reportId}/application`);
  const noteId = randomUUID();
  await postJson(admin, `/applications/${applicationId}/notes`, { id: noteId, text: marker });
  const answerId = (await getJson(candidate, `/reports/${reportId}`)).answers[1].id;
  return {
    openingId: opening.id,
    inviteCode,
    interviewId,
    reportId,
    applicationId,
    noteId,
    answerId,
  };
}

async function createTeamRecords({ admin, recruiter, newEmployer }, marker) {
  await postJson(admin, '/team/seats', { phone: generatePhone(), role: 'recruiter' });
  const { creditCode } = await getJson(admin, '/company');
  await getBody(request(newEmployer).put('/join-request').send({ creditCode, name: marker }));
  const { seats, joinRequests } = await getJson(admin, '/team');
  const [{ id: deliveryId }] = await server.dependencies.db
    .insert(webhookDeliveries)
    .values({ companyId: admin.companyId, type: 'test', data: {}, status: 'failed' })
    .returning();
  return {
    userId: recruiter.id,
    seatId: seats[0].id,
    joinRequestId: joinRequests[0].id,
    deliveryId,
  };
}

async function createServiceRecords({ admin, candidate }) {
  const consentRequest = await getBody(sendConsentRequest(admin, candidate));
  await getBody(sendAnswer({ candidate, consentRequest }, 'granted'));
  const order = await getBody(sendCheckOrder({ admin, consentRequest }));
  const expert = await payAndClaim(admin, order);
  const [thread] = (await getJson(admin, '/threads')).items;
  const messageId = randomUUID();
  await getBody(sendFile(admin, thread, { messageId }));
  await getBody(sendReport({ expert, order }));
  return {
    expert,
    ids: { requestId: consentRequest.id, orderId: order.id, threadId: thread.id, messageId },
  };
}

/**
 * A company, a candidate and an expert with one record of each type. `marker` is in every private
 * text. `ownedIds` holds the records' ids under the names that routes give them.
 */
export async function createTenant(marker) {
  const named = { displayName: marker };
  const admin = await createAdmin({ downloadQuota: 1 }, named);
  const accounts = {
    admin,
    recruiter: await createRecruiter(admin, named),
    newEmployer: await createRecruiter(undefined, named),
    candidate: await createCandidate(named),
    operator: await createOperator(),
    partner: await createCredential(admin),
  };
  const hiringIds = await createHiringRecords(accounts, marker);
  const teamIds = await createTeamRecords(accounts, marker);
  const { expert, ids: serviceIds } = await createServiceRecords(accounts);

  const sections = { summary: marker, experience: [], education: [], projects: [], skills: [] };
  await getBody(request(accounts.candidate).put('/resume').send({ sections, baseVersion: 0 }));
  const skill = `skill${randomUUID().slice(0, 8)}`;
  await getBody(joinPool(accounts.candidate, { reportId: hiringIds.reportId, skills: [skill] }));
  const [{ id: cardId }] = await searchCards(admin, { keyword: skill });
  await downloadProfile(admin, { cardId });
  const [{ id: downloadId }] = (await getJson(admin, '/pool/downloads')).items;

  const [{ id: courseId }] = (await getJson(admin, '/courses')).items;
  await waitForJobs(server.dependencies);
  return {
    accounts: { ...accounts, expert },
    ownedIds: {
      ...hiringIds,
      ...teamIds,
      ...serviceIds,
      downloadId,
      candidateId: accounts.candidate.id,
    },
    /** Values that name nothing private. */
    sharedValues: {
      cardId,
      courseId,
      lessonId: (await getJson(admin, `/courses/${courseId}`)).lessons[0].id,
      rewardId: (await getJson(accounts.candidate, '/rewards')).items[0].id,
      companyId: admin.companyId,
      positionId: getPositionId(),
      updateId: randomUUID(),
      language: 'en',
      cityCode: 'shanghai',
      phone: generatePhone(),
    },
  };
}

/** Without an account, the request is signed out. */
export function sendExample(operation, account, example) {
  const agent = account?.clientId ? requestAsPartner(account) : request(account);
  const pending = agent[operation.method](buildRequestPath(operation, example)).buffer();
  if (example.body === undefined) return pending;
  if (Buffer.isBuffer(example.body))
    return pending.type('application/octet-stream').send(example.body);
  return pending.type('json').send(example.rawBody ?? JSON.stringify(example.body));
}
