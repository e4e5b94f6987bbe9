import path from 'node:path';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Response } from 'express';
import type { Dependencies } from '../../dependencies.ts';
import type { Language } from '../../domain/language.ts';
import { NotFoundError } from '../../http/errors.ts';
import { sendFile } from '../../http/send-file.ts';
import { signPath } from '../../http/signed-path.ts';
import type { User } from '../accounts/schemas.ts';
import { sendStoredFile } from '../files/service.ts';
import { storedFiles } from '../files/tables.ts';
import { parseLessonText } from './lesson-text.ts';
import { getCourseSummary, IS_PUBLISHED } from './listing.ts';
import type { Course, Lesson } from './schemas.ts';
import { MEDIA_DIRECTORY } from './starter-library.ts';
import { courses, lessonMedia, lessonProgress, lessons } from './tables.ts';

async function listLessons(
  dependencies: Dependencies,
  user: User,
  courseId: string,
): Promise<Lesson[]> {
  const { language } = user;
  const rows = await dependencies.db
    .select({ lesson: lessons, progress: lessonProgress })
    .from(lessons)
    .leftJoin(
      lessonProgress,
      and(eq(lessonProgress.lessonId, lessons.id), eq(lessonProgress.userId, user.id)),
    )
    .where(eq(lessons.courseId, courseId))
    .orderBy(lessons.index);
  return rows.map(({ lesson, progress }) => ({
    id: lesson.id,
    kind: lesson.kind,
    title: lesson.title[language],
    blocks: parseLessonText(lesson.body[language]),
    mediaUrl:
      lesson.kind === 'article'
        ? null
        : signPath(dependencies, `/lessons/${lesson.id}/media/${language}`, user.id),
    durationSeconds: lesson.durationSeconds[language],
    position: progress?.position ?? 0,
    isCompleted: Boolean(progress?.completedAt),
  }));
}

export async function getCourse(
  dependencies: Dependencies,
  user: User,
  courseId: string,
): Promise<Course> {
  const summary = await getCourseSummary(dependencies, user, courseId);
  return { ...summary, lessons: await listLessons(dependencies, user, courseId) };
}

/** Falls back to the file in the other language. Operators can also play an unpublished course. */
export async function sendLessonMedia(
  dependencies: Dependencies,
  user: User,
  { lessonId, language }: { lessonId: string; language: Language },
  response: Response,
): Promise<void> {
  const [media] = await dependencies.db
    .select({ bundledName: lessonMedia.bundledName, file: storedFiles })
    .from(lessonMedia)
    .innerJoin(lessons, eq(lessons.id, lessonMedia.lessonId))
    .innerJoin(courses, eq(courses.id, lessons.courseId))
    .leftJoin(storedFiles, eq(storedFiles.id, lessonMedia.fileId))
    .where(and(eq(lessons.id, lessonId), user.role === 'operator' ? undefined : IS_PUBLISHED))
    .orderBy(desc(sql`${lessonMedia.language} = ${language}`))
    .limit(1);
  if (media?.file) return sendStoredFile(dependencies, response, media.file);
  if (!media?.bundledName) throw new NotFoundError(`media of lesson ${lessonId}`);
  const filePath = path.join(MEDIA_DIRECTORY, path.basename(media.bundledName));
  return sendFile(response, { path: filePath, contentType: 'video/mp4' });
}
