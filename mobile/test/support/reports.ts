import type { InterviewSummary, PositionSummary, Report, ReportAnswer } from '@spotlit/common/api';

export const nursePosition: PositionSummary = {
  id: 'nurse-id',
  title: { en: 'ICU Nurse', zh: '重症护士' },
  industry: 'healthcare',
  aliases: ['critical care nurse'],
  questionCount: 96,
};

export const completeScore = {
  overall: 72,
  answerCount: 3,
  scoredCount: 3,
  typedCount: 0,
  flaggedCount: 0,
};

export const answerContent: NonNullable<ReportAnswer['content']> = {
  question: 'Tell me about a difficult handover.',
  transcript: 'Last March I wrote a checklist and errors fell.',
  durationSec: 45,
  retakeUsed: false,
  interruptionCount: 0,
  assessment: {
    score: 80,
    criteria: [{ criterion: 'specifics', score: 65 }],
    evidence: [{ criterion: 'ownership', quote: 'I wrote a checklist', comment: 'Your own step.' }],
    gaps: [{ criterion: 'structure', comment: 'The situation is missing.' }],
    advice: 'Give the result as a number.',
    outline: ['Set the scene.'],
  },
  delivery: { unitsPerMinute: 132, pace: 'steady', fillerCount: 2 },
  videoUrl: '/video/0',
  thumbnailUrl: null,
};

export function buildAnswer(index: number, overrides: Partial<ReportAnswer> = {}): ReportAnswer {
  return {
    id: `answer-${index}`,
    index,
    competency: 'teamwork',
    isCustom: false,
    score: 80,
    flag: null,
    transcriptSource: 'device',
    content: { ...answerContent, videoUrl: `/video/${index}` },
    ...overrides,
  };
}

export function buildReport(overrides: Partial<Report> = {}): Report {
  return {
    id: 'report-id',
    interviewId: 'interview-id',
    audience: 'candidate',
    language: 'en',
    candidate: { id: 'candidate-id', displayName: 'Lin Yue' },
    position: nursePosition,
    opening: null,
    score: completeScore,
    competencyScores: [
      { competency: 'teamwork', score: 80 },
      { competency: 'planning', score: 46 },
      { competency: 'integrity', score: 90 },
    ],
    answers: [buildAnswer(0), buildAnswer(1), buildAnswer(2)],
    scorerName: 'rubric',
    scorerVersion: '1',
    createdAt: '2026-03-02T08:00:00.000Z',
    ...overrides,
  };
}

export function buildInterviewSummary(overrides: Partial<InterviewSummary> = {}): InterviewSummary {
  return {
    id: 'interview-id',
    status: 'done',
    failureReason: null,
    language: 'en',
    position: nursePosition,
    opening: null,
    company: null,
    questionCount: 3,
    reportId: 'report-id',
    score: completeScore,
    startedAt: '2026-03-02T07:50:00.000Z',
    finishedAt: '2026-03-02T08:00:00.000Z',
    expiresAt: '2026-03-03T07:50:00.000Z',
    ...overrides,
  };
}
