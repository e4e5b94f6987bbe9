import type { Page } from '@playwright/test';
import * as api from '@spotlit/common/api';

import { callDevRoute, loadAccount, type Account } from './accounts';

interface MemberOptions extends Partial<api.PoolProfileUpdate> {
  displayName: string;
  positionCode?: string;
  language?: api.Language;
}

async function createFixtureAccount(path: string, options: object): Promise<Account> {
  return loadAccount((await callDevRoute<{ token: string }>(path, options)).token);
}

export function createAdminWithQuota(
  downloadQuota: number,
  { name = 'Farsail Technology', language = 'en', isVerified = false } = {},
): Promise<Account> {
  const options = { company: { name, downloadQuota }, language, isVerified };
  return createFixtureAccount('/fixtures/company-admin', options);
}

export async function createCandidateWithReport({
  displayName,
  positionCode,
  language,
}: MemberOptions): Promise<Account & { reportId: string; interviewId: string }> {
  const accountOptions = { role: 'candidate', displayName, language };
  const account = await createFixtureAccount('/fixtures/account', accountOptions);
  const report = await callDevRoute<{ reportId: string; interviewId: string }>('/fixtures/report', {
    candidateId: account.user.id,
    positionCode,
    language,
  });
  return { ...account, ...report };
}

export async function createPoolMember(
  options: MemberOptions,
): ReturnType<typeof createCandidateWithReport> {
  const member = await createCandidateWithReport(options);
  const { cityCode = 'shanghai', experienceYears = 4, headline = '', skills = [] } = options;
  await api.joinPool({
    client: member.client,
    body: { cityCode, experienceYears, headline, skills, reportId: member.reportId },
  });
  return member;
}

/** Downloads the best match for `keyword`, and returns the download's id. */
export async function downloadByKeyword({ client }: Account, keyword: string): Promise<string> {
  const { data: page } = await api.searchPool({ client, query: { keyword } });
  const { data } = await api.downloadCandidate({ client, path: { cardId: page.items[0]!.id } });
  return data.downloadId;
}

export async function submitKeyword(
  page: Page,
  keyword: string,
  fieldName = 'Position or skill',
): Promise<void> {
  const field = page.getByRole('searchbox', { name: fieldName });
  await field.fill(keyword);
  await field.press('Enter');
}
