import { isDeepStrictEqual } from 'node:util';
import { eq } from 'drizzle-orm';
import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ConflictError } from '../../http/errors.ts';
import { publishChange } from '../../realtime/changes.ts';
import { lockUser } from '../accounts/service.ts';
import type { Resume, ResumeSections, ResumeUpdate } from './schemas.ts';
import { resumes } from './tables.ts';

const EMPTY_RESUME: Resume = {
  sections: { summary: '', experience: [], education: [], projects: [], skills: [] },
  version: 0,
  updatedAt: null,
};

export async function getResume({ db }: Dependencies, candidateId: string): Promise<Resume> {
  const [resume] = await db.select().from(resumes).where(eq(resumes.candidateId, candidateId));
  return resume ?? EMPTY_RESUME;
}

/** Returns undefined if the candidate has no resume, or an empty one. */
export async function findResumeSections(
  dependencies: Dependencies,
  candidateId: string,
): Promise<ResumeSections | undefined> {
  const { sections } = await getResume(dependencies, candidateId);
  return isDeepStrictEqual(sections, EMPTY_RESUME.sections) ? undefined : sections;
}

/** Refuses an edit of an older version, so that one device never overwrites another's work. */
export function saveResume(
  dependencies: Dependencies,
  candidateId: string,
  { sections, baseVersion }: ResumeUpdate,
): Promise<Resume> {
  return runInTransaction(dependencies, async (transaction) => {
    await lockUser(transaction, candidateId);
    const stored = await getResume(transaction, candidateId);
    if (isDeepStrictEqual(stored.sections, sections)) return stored;
    if (stored.version !== baseVersion) {
      const message = `baseVersion ${baseVersion} != version ${stored.version}`;
      throw new ConflictError('resume_version_conflict', message, { version: stored.version });
    }

    const resume = { sections, version: stored.version + 1, updatedAt: transaction.clock.now() };
    await transaction.db
      .insert(resumes)
      .values({ candidateId, ...resume })
      .onConflictDoUpdate({ target: resumes.candidateId, set: resume });
    publishChange(transaction, { userId: candidateId }, 'resume');
    return resume;
  });
}
