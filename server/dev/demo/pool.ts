import { randomUUID } from 'node:crypto';
import type { Dependencies } from '../../src/dependencies.ts';
import { downloadCandidate } from '../../src/modules/pool/downloads.ts';
import { joinPool } from '../../src/modules/pool/profile.ts';
import { searchPool } from '../../src/modules/pool/search.ts';
import type { ResumeSections } from '../../src/modules/resumes/schemas.ts';
import { saveResume } from '../../src/modules/resumes/service.ts';
import { createAccount } from '../factories/accounts.ts';
import { getPositionId, takeInterview } from '../factories/interviews.ts';
import type { DemoAccounts } from './accounts.ts';
import { POOL_PROFILES, type DemoProfile } from './pool-profiles.ts';

function buildResume({ headline, skills, experienceYears, job }: DemoProfile): ResumeSections {
  const startMonth = `${new Date().getFullYear() - Math.max(1, experienceYears)}-03`;
  return {
    summary: headline,
    experience: job ? [{ ...job, id: randomUUID(), startMonth, endMonth: null }] : [],
    education: [],
    projects: [],
    skills,
  };
}

async function createMember(dependencies: Dependencies, profile: DemoProfile): Promise<void> {
  const { displayName, interview, cityCode, experienceYears, headline, skills } = profile;
  const candidate = await createAccount(dependencies, 'candidate', { displayName });
  await saveResume(dependencies, candidate.id, { sections: buildResume(profile), baseVersion: 0 });
  const { reportId } = await takeInterview(dependencies, candidate, interview);
  const update = { cityCode, experienceYears, headline, skills, reportId };
  await joinPool(dependencies, candidate.id, update);
}

/** Fills the pool, and gives the demo company two searches and one saved candidate. */
export async function seedPool(dependencies: Dependencies, { admin }: DemoAccounts): Promise<void> {
  await Promise.all(POOL_PROFILES.map((profile) => createMember(dependencies, profile)));

  const search = { positionId: getPositionId('backend-developer'), limit: 1 };
  await searchPool(dependencies, admin, { cityCode: 'shanghai', minScore: 60, limit: 1 });
  const { items } = await searchPool(dependencies, admin, { ...search, cityCode: 'shanghai' });
  for (const card of items) await downloadCandidate(dependencies, admin.companyId, card.id);
}
