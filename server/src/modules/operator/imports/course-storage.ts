import { randomUUID } from 'node:crypto';
import type { Dependencies } from '../../../dependencies.ts';
import { deriveStableId } from '../../catalog/stable-id.ts';
import type { LessonDefinition } from '../../courses/authoring.ts';
import type { CourseCategory, CourseCover } from '../../courses/schemas.ts';
import type { CourseInput, LessonInput } from '../courses/schemas.ts';
import { findCourseDefinition, storeCourse } from '../courses/storage.ts';

export interface ImportedCourse {
  code: string;
  details: Omit<CourseInput, 'cover'> & { isPublished: boolean };
  lessons: LessonInput[];
}

const DEFAULT_COVERS: Record<CourseCategory, CourseCover> = {
  interviewing: { motif: 'star', palette: 'violet', backdrop: 'beam' },
  resumes: { motif: 'document', palette: 'ocean', backdrop: 'dots' },
  onboarding: { motif: 'flag', palette: 'forest', backdrop: 'hills' },
  communication: { motif: 'speech', palette: 'rose', backdrop: 'rings' },
  time_management: { motif: 'clock', palette: 'amber', backdrop: 'rings' },
  workplace_rights: { motif: 'scales', palette: 'slate', backdrop: 'steps' },
  working_with_people: { motif: 'people', palette: 'sunset', backdrop: 'hills' },
  professional_skills: { motif: 'briefcase', palette: 'teal', backdrop: 'steps' },
};

/** The prefix differs from the starter library's, so an import never replaces a starter course. */
export function deriveCourseId(code: string): string {
  return deriveStableId(`imported course ${code}`);
}

/** A lesson keeps its id, and so its media and progress, while one of its titles is unchanged. */
function matchLessons(inputs: LessonInput[], stored: LessonDefinition[]): LessonDefinition[] {
  const unmatched = new Set(stored);
  return inputs.map((input) => {
    const match = [...unmatched].find(
      ({ title }) => title.en === input.title.en || title.zh === input.title.zh,
    );
    if (!match) return { ...input, id: randomUUID(), kind: 'article', media: [] };
    unmatched.delete(match);
    return { ...match, ...input };
  });
}

export async function storeImportedCourse(
  transaction: Dependencies,
  { code, details, lessons }: ImportedCourse,
): Promise<void> {
  const id = deriveCourseId(code);
  const previous = await findCourseDefinition(transaction, id);
  const course = {
    ...details,
    id,
    editedAt: null,
    cover: previous?.cover ?? DEFAULT_COVERS[details.category],
    lessons: matchLessons(lessons, previous?.lessons ?? []),
  };
  await storeCourse(transaction, course, previous);
}
