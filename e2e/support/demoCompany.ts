import * as api from '@spotlit/common/api';

import { callDevRoute, loadAccount, type Account } from './accounts';

/** A recruiter of the demo company, and that company's open position. */
export async function joinDemoCompany(
  language: api.Language,
): Promise<{ recruiter: Account; path: string }> {
  const { admin } = await callDevRoute<{ admin: { companyId: string } }>('/fixtures/demo', {});
  const { token } = await callDevRoute<{ token: string }>('/fixtures/account', {
    role: 'recruiter',
    companyId: admin.companyId,
    displayName: language === 'zh' ? '陈伟' : 'Chen Wei',
    language,
  });
  const recruiter = await loadAccount(token);
  const { data } = await api.listOpenings({ client: recruiter.client });
  const opening = data.items.find(({ title }) => title === 'Senior Backend Developer');
  return { recruiter, path: `/openings/${opening?.id}` };
}
