import type { Dependencies } from '../../dependencies.ts';
import type { Language } from '../../domain/language.ts';
import { measureDelivery } from '../../scoring/delivery.ts';
import { MAX_TRANSCRIPT_LENGTH } from './schemas.ts';
import type { AnswerRow } from './tables.ts';

const MIN_ANSWER_SECONDS = 5;

type TranscriptColumns = Pick<AnswerRow, 'transcript' | 'transcriptSource'>;
type AssessmentColumns = Partial<TranscriptColumns> &
  Pick<AnswerRow, 'score' | 'assessment' | 'flag'>;

async function getTranscript(
  { transcriber, videoStore }: Dependencies,
  { transcript, transcriptSource, videoAssetId }: AnswerRow,
  language: Language,
): Promise<TranscriptColumns> {
  if (transcriptSource !== 'none' || !transcriber || videoAssetId === null) {
    return { transcript, transcriptSource };
  }
  const text = await transcriber.transcribe(videoStore.getPath(videoAssetId), language);
  const storableText = text
    .replaceAll('\0', '')
    .trim()
    .slice(0, MAX_TRANSCRIPT_LENGTH)
    .toWellFormed();
  return { transcript: storableText, transcriptSource: storableText === '' ? 'none' : 'server' };
}

/** Rejects if the transcriber or the scorer does. It stores nothing. */
export async function computeAssessment(
  dependencies: Dependencies,
  answer: AnswerRow,
  language: Language,
): Promise<AssessmentColumns> {
  const durationSec = answer.durationSec ?? 0;
  if (durationSec < MIN_ANSWER_SECONDS) return { score: 0, assessment: null, flag: 'too_short' };

  const { transcript, transcriptSource } = await getTranscript(dependencies, answer, language);
  if (transcriptSource === 'none') return { score: null, assessment: null, flag: null };

  const question = { text: answer.question, language, keyTerms: answer.keyTerms };
  const assessment = await dependencies.scorer.score(transcript, answer.competency, question);
  const { isImplausiblyFast } = measureDelivery(transcript, language, durationSec);
  const flag = isImplausiblyFast ? 'implausible_pace' : null;
  return { transcript, transcriptSource, score: assessment.score, assessment, flag };
}
