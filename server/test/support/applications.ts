import { takeInterview } from '../../dev/factories/interviews.ts';
import { insertOpening } from '../../dev/factories/openings.ts';
import { createAdmin, createCandidate } from './accounts.ts';
import { getBody, request } from './client.ts';
import { server } from './server.ts';

/** A company's admin and one opening. */
export async function createHiring(openingOptions?) {
  const admin = await createAdmin();
  const opening = await insertOpening(server.dependencies, admin.companyId, openingOptions);
  return { admin, opening };
}

export async function listApplications({ admin, opening }, query = {}) {
  const path = `/openings/${opening.id}/applications`;
  return (await getBody(request(admin).get(path).query(query))).items;
}

export async function listNames(hiring, query?) {
  return (await listApplications(hiring, query)).map(({ name }) => name);
}

/** A new candidate takes the interview. Every answer gets `score`; a partial one skips the last. */
export async function addApplicant(hiring, options = {}) {
  const { score = 50, isPartial = false, source, ...accountOptions } = options;
  const candidate = await createCandidate(accountOptions);
  const transcript = 'x'.repeat(score);
  const { interviewId, reportId } = await takeInterview(server.dependencies, candidate, {
    inviteCode: hiring.opening.inviteCode,
    transcripts: [transcript, transcript, isPartial ? null : transcript],
    source,
  });
  const { id } = await getBody(request(candidate).get(`/reports/${reportId}/application`));
  return { id, candidate, interviewId, reportId };
}

export function postDecision(account, application, decision, decisionVersion = 0) {
  const changes = [{ applicationId: application.id, decision, decisionVersion }];
  return request(account).post('/decisions').send({ changes });
}

export function getApplication(account, application) {
  return getBody(request(account).get(`/applications/${application.id}`));
}

export function putRating(account, application, rating) {
  return request(account).put(`/applications/${application.id}/rating`).send({ rating });
}

export function requestReview({ id, candidate }, reason?) {
  return request(candidate).post(`/applications/${id}/review-request`).send({ reason });
}

export function withdrawApplication({ candidate, interviewId }) {
  return getBody(request(candidate).delete(`/interviews/${interviewId}`));
}
