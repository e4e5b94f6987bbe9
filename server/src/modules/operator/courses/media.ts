import { eq } from 'drizzle-orm';
import type { Dependencies } from '../../../dependencies.ts';
import { BadRequestError, ConflictError } from '../../../http/errors.ts';
import { lessonMedia } from '../../courses/tables.ts';
import { deleteFileIfUnreferenced, storeFile } from '../../files/service.ts';
import { storedFiles, type StoredFile } from '../../files/tables.ts';
import { getLesson, updateLesson } from './lessons.ts';
import { inspectMedia } from './media-inspection.ts';
import type { MediaParams } from './schemas.ts';
import { changeCourse, getCourseDefinition } from './storage.ts';

export const MAX_MEDIA_BYTES = 500 * 2 ** 20;

async function attachFile(
  dependencies: Dependencies,
  operatorId: string,
  { courseId, lessonId, language }: MediaParams,
  file: StoredFile,
): Promise<void> {
  const info = await inspectMedia(dependencies.videoStore.getPath(file.id));
  if (!info) {
    throw new BadRequestError(
      'unplayable_media',
      'file is not a complete MP4, MOV, M4A, MP3 or WAV',
    );
  }
  const { kind, contentType, durationSeconds } = info;
  await dependencies.db.update(storedFiles).set({ contentType }).where(eq(storedFiles.id, file.id));

  const entry = { action: 'media_uploaded', details: { note: file.name } } as const;
  await changeCourse(dependencies, operatorId, courseId, entry, (course) => {
    const lesson = getLesson(course, lessonId);
    const otherMedia = lesson.media.filter((item) => item.language !== language);
    if (otherMedia.length > 0 && lesson.kind !== kind) {
      throw new ConflictError('media_kind_mismatch', `kind ${kind} != lesson.kind ${lesson.kind}`);
    }
    const media = [...otherMedia, { language, fileId: file.id, durationSeconds }];
    return { lessons: updateLesson(course, lessonId, { kind, media }) };
  });
}

/** The file's content decides whether the lesson becomes a video or an audio lesson. */
export async function uploadLessonMedia(
  dependencies: Dependencies,
  operatorId: string,
  params: MediaParams,
  name: string,
  content: AsyncIterable<Uint8Array>,
): Promise<void> {
  // Answers 404 before the body is read.
  getLesson(await getCourseDefinition(dependencies, params.courseId), params.lessonId);
  const upload = { name, contentType: 'application/octet-stream' };
  const file = await storeFile(dependencies, operatorId, upload, content);
  try {
    await attachFile(dependencies, operatorId, params, file);
  } catch (error) {
    await deleteFileIfUnreferenced(dependencies, file.id, lessonMedia.fileId);
    throw error;
  }
}

/** A lesson that loses its last file becomes an article. */
export function removeLessonMedia(
  dependencies: Dependencies,
  operatorId: string,
  { courseId, lessonId, language }: MediaParams,
): Promise<void> {
  return changeCourse(dependencies, operatorId, courseId, { action: 'media_removed' }, (course) => {
    const lesson = getLesson(course, lessonId);
    const media = lesson.media.filter((item) => item.language !== language);
    const kind = media.length > 0 ? lesson.kind : 'article';
    return { lessons: updateLesson(course, lessonId, { kind, media }) };
  });
}
