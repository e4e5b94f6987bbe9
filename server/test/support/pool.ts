import { beforeEach } from 'vitest';
import { takeInterview } from '../../dev/factories/interviews.ts';
import { poolCards } from '../../src/modules/pool/tables.ts';
import { createCandidate } from './accounts.ts';
import { getBody, request } from './client.ts';
import { server } from './server.ts';

export const PROFILE = {
  cityCode: 'shanghai',
  experienceYears: 4,
  headline: 'Builds payment systems',
  skills: ['Kafka'],
  reportId: null,
};

/** Each test starts with no card, as the tests of one file share a database. */
export function useEmptyPool() {
  beforeEach(async () => {
    await server.dependencies.db.delete(poolCards);
  });
}

/** The test scorer gives one point per character. */
export function createReport(candidate, { score = 80, ...options } = {}) {
  const transcripts = ['a'.repeat(score)];
  return takeInterview(server.dependencies, candidate, { transcripts, ...options });
}

export function joinPool(candidate, profile = {}) {
  return request(candidate)
    .put('/pool/membership')
    .send({ ...PROFILE, ...profile });
}

export function leavePool(candidate) {
  return getBody(request(candidate).delete('/pool/membership'));
}

export function blockCompany(candidate, employer) {
  return getBody(request(candidate).put(`/pool/blocks/${employer.companyId}`));
}

/** A candidate with a published card. `options` holds profile fields and report options. */
export async function createPoolCandidate({ displayName = 'Lin Yue', ...options } = {}) {
  const candidate = await createCandidate({ displayName });
  const report = await createReport(candidate, options);
  await getBody(joinPool(candidate, { ...options, reportId: report.reportId }));
  const cards = await server.dependencies.db.select().from(poolCards);
  const cardId = cards.find(({ candidateId }) => candidateId === candidate.id)?.id;
  return { ...candidate, ...report, cardId };
}

export function getPoolProfile(candidate) {
  return getBody(request(candidate).get('/pool/profile'));
}

export function searchPage(employer, query = {}) {
  return getBody(request(employer).get('/pool/cards').query(query));
}

export async function searchCards(employer, query = {}) {
  return (await searchPage(employer, query)).items;
}

export async function searchCardIds(employer, query = {}) {
  return (await searchCards(employer, query)).map(({ id }) => id);
}

export function listRecommendations(employer) {
  return getBody(request(employer).get('/pool/recommendations'));
}

export function sendDownload(employer, candidate) {
  return request(employer).post(`/pool/cards/${candidate.cardId}/download`);
}

export function getDownloadedProfile(employer, downloadId) {
  return getBody(request(employer).get(`/pool/downloads/${downloadId}`));
}

export async function downloadProfile(employer, candidate) {
  const { downloadId } = await getBody(sendDownload(employer, candidate));
  return getDownloadedProfile(employer, downloadId);
}
