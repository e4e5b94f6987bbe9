import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { Dependencies } from '../../src/dependencies.ts';
import type { Competency } from '../../src/domain/competency.ts';
import type { Language } from '../../src/domain/language.ts';
import type { User } from '../../src/modules/accounts/schemas.ts';
import { deriveStableId } from '../../src/modules/catalog/stable-id.ts';
import { startPracticeInterview } from '../../src/modules/interviews/creation.ts';
import type { Answer, TranscriptRequest } from '../../src/modules/interviews/schemas.ts';
import { getInterview } from '../../src/modules/interviews/service.ts';
import {
  saveChunk,
  saveTake,
  saveThumbnail,
  saveTranscript,
} from '../../src/modules/interviews/uploads.ts';
import { changeAnswer, finishInterview } from '../../src/workflows/interview-progress.ts';
import { startOpeningInterview } from '../../src/workflows/start-opening-interview.ts';
import { waitUntil } from '../jobs.ts';
import { composeSampleTranscript, type SampleQuality } from '../sample-transcripts.ts';

export function readSampleMedia(
  name: 'answer-4s.mp4' | 'answer-45s.mp4' | 'answer-200s.mp4' | 'thumbnail.jpg',
): Buffer {
  return readFileSync(new URL(`../media/${name}`, import.meta.url));
}

export function getPositionId(code = 'backend-developer'): string {
  return deriveStableId(`position ${code}`);
}

export interface InterviewOptions {
  /** Takes the interview of this opening, in place of a practice one. */
  inviteCode?: string;
  positionCode?: string;
  language?: Language;
  questionCount?: number;
  focusCompetency?: Competency;
  /** By question index, repeating. Null is an answer with no transcript. */
  transcripts?: (string | null)[];
  /** Without `transcripts`: the sample answers to use, by question index, repeating. */
  qualities?: SampleQuality[];
  source?: TranscriptRequest['source'];
}

export function startInterview(
  dependencies: Dependencies,
  candidate: User,
  { inviteCode, positionCode, language, questionCount = 3, focusCompetency }: InterviewOptions = {},
): Promise<string> {
  if (inviteCode) return startOpeningInterview(dependencies, candidate, inviteCode, language);
  return startPracticeInterview(dependencies, candidate.id, {
    positionId: getPositionId(positionCode),
    language: language ?? 'en',
    questionCount,
    focusCompetency,
  });
}

async function recordAnswer(
  dependencies: Dependencies,
  candidateId: string,
  answerId: string,
  transcript: Omit<TranscriptRequest, 'takeId'>,
): Promise<void> {
  const takeId = randomUUID();
  const video = readSampleMedia('answer-45s.mp4');
  const take = { takeId, videoBytes: video.length, retakeUsed: false, interruptionCount: 0 };
  await changeAnswer(dependencies, candidateId, answerId, async (transaction, emptyAnswer) => {
    let { answer } = await saveTake(transaction, emptyAnswer, take);
    ({ answer } = await saveChunk(transaction, answer, { takeId, offset: 0 }, [video]));
    ({ answer } = await saveThumbnail(
      transaction,
      answer,
      takeId,
      readSampleMedia('thumbnail.jpg'),
    ));
    return saveTranscript(transaction, answer, { takeId, ...transcript });
  });
}

function chooseTranscript(answer: Answer, language: Language, options: InterviewOptions): string {
  const { transcripts, qualities = ['strong', 'fair', 'strong'] } = options;
  if (transcripts) return transcripts[answer.index % transcripts.length] ?? '';
  const quality = qualities[answer.index % qualities.length] ?? 'fair';
  return composeSampleTranscript(answer, language, quality);
}

/** Takes a whole interview through the real services and the configured scorer. */
export async function takeInterview(
  dependencies: Dependencies,
  candidate: User,
  options: InterviewOptions = {},
): Promise<{ interviewId: string; reportId: string }> {
  const interviewId = await startInterview(dependencies, candidate, options);
  const { answers, language } = await getInterview(dependencies, candidate.id, interviewId);
  for (const answer of answers) {
    await recordAnswer(dependencies, candidate.id, answer.id, {
      source: options.source ?? 'device',
      text: chooseTranscript(answer, language, options),
    });
  }
  await finishInterview(dependencies, candidate.id, interviewId);

  let reportId = '';
  await waitUntil(`interview ${interviewId} has a report`, async () => {
    reportId = (await getInterview(dependencies, candidate.id, interviewId)).reportId ?? '';
    return reportId !== '';
  });
  return { interviewId, reportId };
}
