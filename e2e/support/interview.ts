import { expect, type Page } from '@playwright/test';
import * as api from '@spotlit/common/api';

import type { Account } from './accounts';

/** Long enough to be scored: an answer under 5 s gets 0. */
const RECORDING_MS = 6000;

interface InterviewOptions {
  /** Sets the number of questions of a practice interview. The default is 5, and the minimum 3. */
  questionCount?: number;
  /** By question index, repeating. Without them the preview chooses a sample answer. */
  transcripts?: string[];
}

/** The address of Interview Prep for a position of the sample catalog. */
export async function getPracticeHref(
  account: Account,
  title = 'Backend Developer',
): Promise<string> {
  const { data } = await api.listPositions({ client: account.client });
  const position = data.find((candidate) => candidate.title.en === title);
  if (!position) throw new Error(`the catalog has no position titled ${title}`);
  return `/interviews/new?positionId=${position.id}`;
}

export function getInterviewId(page: Page): string {
  return new URL(page.url()).pathname.replace('/interviews/', '');
}

/** Starts on Interview Prep, and ends in the Room. */
export async function startInterview(page: Page, questionCount = 5): Promise<void> {
  const stepName = questionCount < 5 ? 'Decrease Questions' : 'Increase Questions';
  for (let step = 0; step < Math.abs(questionCount - 5); step += 1) {
    await page.getByRole('button', { name: stepName }).click();
  }
  await page.getByRole('button', { name: 'Start interview' }).click();
  await expect(page.getByRole('button', { name: 'Start recording' })).toBeEnabled();
}

/** Records the question on screen with the fake camera, and ends on its review. */
export async function recordTake(page: Page, durationMs = RECORDING_MS): Promise<void> {
  await page.getByRole('button', { name: 'Start recording' }).click();
  const stopButton = page.getByRole('button', { name: 'Stop recording' });
  await expect(stopButton).toBeVisible();
  await page.waitForTimeout(durationMs);
  await stopButton.click();
  await expect(page.getByRole('button', { name: 'Submit answer' })).toBeVisible();
}

/** Records and submits each remaining question, and returns their texts. Ends before Finish. */
export async function answerQuestions(page: Page, transcripts: string[] = []): Promise<string[]> {
  const finishButton = page.getByRole('button', { name: 'Finish', exact: true });
  const recordButton = page.getByRole('button', { name: 'Start recording' });
  const questions: string[] = [];
  for (;;) {
    await expect(finishButton.or(recordButton)).toBeVisible();
    if (await finishButton.isVisible()) return questions;

    const transcript = transcripts[questions.length % transcripts.length] ?? '';
    questions.push(await page.getByTestId('question').innerText());
    await recordTake(page);
    await page.evaluate((text) => localStorage.setItem('preview.transcript', text), transcript);
    await page.getByRole('button', { name: 'Submit answer' }).click();
  }
}

/** Starts on Interview Prep, in English, and ends on the Report. It takes about 8 s a question. */
export async function takeInterviewThroughUi(
  page: Page,
  { questionCount, transcripts }: InterviewOptions = {},
): Promise<{ interviewId: string; reportId: string; questions: string[] }> {
  await startInterview(page, questionCount);
  const interviewId = getInterviewId(page);
  const questions = await answerQuestions(page, transcripts);
  await page.getByRole('button', { name: 'Finish', exact: true }).click();
  await page.getByRole('button', { name: 'View report' }).click({ timeout: 60_000 });
  await page.waitForURL(/\/reports\/.+/);
  const reportId = new URL(page.url()).pathname.replace('/reports/', '');
  return { interviewId, reportId, questions };
}
