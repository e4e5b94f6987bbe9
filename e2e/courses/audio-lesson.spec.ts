import { expect, test } from '@playwright/test';
import * as api from '@spotlit/common/api';
import { randomUUID } from 'node:crypto';

import { callDevRoute, createCandidate, loadAccount } from '../support/accounts';
import { openApp } from '../support/app';

const SAMPLE_RATE = 8000;

/** Returns a silent WAV file of 16-bit mono samples. */
function createWav(seconds: number): Buffer<ArrayBuffer> {
  const file = Buffer.alloc(44 + seconds * SAMPLE_RATE * 2);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16);
  file.writeUInt16LE(1, 20);
  file.writeUInt16LE(1, 22);
  file.writeUInt32LE(SAMPLE_RATE, 24);
  file.writeUInt32LE(SAMPLE_RATE * 2, 28);
  file.writeUInt16LE(2, 32);
  file.writeUInt16LE(16, 34);
  file.write('data', 36);
  file.writeUInt32LE(file.length - 44, 40);
  return file;
}

/** Publishes a course whose only lesson is 20 seconds of audio, and returns its id. */
async function publishAudioCourse(): Promise<string> {
  const { token } = await callDevRoute<{ token: string }>('/fixtures/account', {
    role: 'operator',
  });
  const { client } = await loadAccount(token);
  const path = { courseId: randomUUID(), lessonId: randomUUID(), language: 'en' as const };
  const text = { en: 'Listening practice', zh: '听力练习' };
  await api.saveOperatorCourse({
    client,
    path,
    body: {
      title: text,
      summary: text,
      category: 'communication',
      competency: null,
      cover: { motif: 'speech', palette: 'teal', backdrop: 'rings' },
      points: 5,
    },
  });
  await api.saveOperatorLesson({ client, path, body: { title: text, body: text } });
  await api.uploadLessonMedia({
    client,
    path,
    query: { name: 'lesson.wav' },
    body: new Blob([createWav(20)]),
  });
  await api.setCoursePublished({ client, path, body: { isPublished: true } });
  return path.courseId;
}

test("an operator's audio lesson plays to its end and completes the course", async ({ page }) => {
  const courseId = await publishAudioCourse();
  await openApp(page, await createCandidate(), `/courses/${courseId}`);
  await page.getByRole('button', { name: 'Start course' }).click();
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();

  await page.getByRole('button', { name: 'Forward 15 seconds' }).click();

  await expect(page.getByRole('alert').filter({ hasText: '+5 points' })).toBeVisible();
});
