import { getPositionId } from '../../dev/factories/interviews.ts';
import { waitForJobs } from '../../dev/jobs.ts';
import { getBody, request } from './client.ts';
import { server } from './server.ts';

export function buildOpeningRequest(overrides = {}) {
  return {
    positionId: getPositionId(),
    title: 'Payments Engineer',
    cityCode: 'shanghai',
    language: 'en',
    questionCount: 5,
    ...overrides,
  };
}

export function postOpening(employer, overrides = {}) {
  return request(employer).post('/openings').send(buildOpeningRequest(overrides));
}

export function createOpening(employer, overrides = {}) {
  return getBody(postOpening(employer, overrides));
}

export function setStatus(employer, opening, status) {
  return request(employer).put(`/openings/${opening.id}/status`).send({ status });
}

export function postInvitations(employer, opening, phones) {
  const invitees = phones.map((phone) => ({ phone }));
  return request(employer).post(`/openings/${opening.id}/invitations`).send({ invitees });
}

export function startInvitedInterview(candidate, { inviteCode }) {
  return request(candidate).post(`/invites/${inviteCode}/interview`).send({});
}

/** The texts sent to `phone` once every job has run, newest first. */
export async function listSmsTexts(phone) {
  await waitForJobs(server.dependencies);
  return server.smsSender.listMessages(phone).map(({ text }) => text);
}
