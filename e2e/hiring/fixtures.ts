import * as api from '@spotlit/common/api';

import { callDevRoute, createCandidate, type Account } from '../support/accounts';

export interface OpeningFixture {
  id: string;
  inviteCode: string;
}

export function createOpeningFixture(employer: Account, title?: string): Promise<OpeningFixture> {
  return callDevRoute('/fixtures/opening', { companyId: employer.user.companyId, title });
}

/** The candidate takes the opening's interview, without the screens. */
export async function applyToOpening(
  candidate: Account,
  { inviteCode }: OpeningFixture,
  qualities = ['strong'],
): Promise<{ applicationId: string; reportId: string }> {
  const { reportId } = await callDevRoute<{ reportId: string }>('/fixtures/report', {
    candidateId: candidate.user.id,
    language: candidate.user.language,
    inviteCode,
    qualities,
  });
  const { data } = await api.getOwnApplication({ client: candidate.client, path: { reportId } });
  return { applicationId: data.id, reportId };
}

export async function addApplicant(
  opening: OpeningFixture,
  displayName: string,
  qualities?: string[],
): Promise<void> {
  await applyToOpening(await createCandidate({ displayName }), opening, qualities);
}
