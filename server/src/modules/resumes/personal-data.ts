import { eq } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.ts';
import { resumes } from './tables.ts';

export async function eraseResumeData({ db }: Dependencies, userId: string): Promise<void> {
  await db.delete(resumes).where(eq(resumes.candidateId, userId));
}
