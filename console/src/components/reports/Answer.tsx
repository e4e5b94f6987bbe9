import type { AnswerContent, Report, ReportAnswer } from '@spotlit/common/api';
import { formatDuration } from '@spotlit/common/format';
import { highlightQuotes } from '@spotlit/common/reports/highlights';
import { ANSWER_NOTE_TONES, listAnswerNotes } from '@spotlit/common/reports/summary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { StatusChip } from '@/components/ui/StatusChip';

import { AnswerFeedback } from './AnswerFeedback';
import { AnswerVideo } from './AnswerVideo';
import { ScoreText } from './scores';

function Transcript({ content }: { content: AnswerContent }): ReactElement {
  const { t } = useTranslation();
  const quotes = content.assessment?.evidence.map(({ quote }) => quote) ?? [];
  return (
    <div>
      <h4 className="mb-1 text-caption font-semibold text-muted">
        {t('reports.feedback.transcript')}
      </h4>
      <p data-tone="success" className="leading-relaxed whitespace-pre-line text-secondary">
        {highlightQuotes(content.transcript, quotes).map(({ text, isHighlighted }, index) =>
          isHighlighted ? (
            <mark key={index} className="bg-tone-tint text-primary">
              {text}
            </mark>
          ) : (
            text
          ),
        )}
      </p>
    </div>
  );
}

interface AnswerProps {
  answer: ReportAnswer;
  report: Pick<Report, 'audience' | 'language'>;
  /** The other answers are rendered for print only. */
  isCurrent: boolean;
}

export function Answer({ answer, report, isCurrent }: AnswerProps): ReactElement {
  const { t } = useTranslation();
  const { content } = answer;
  const number = answer.index + 1;
  const takes = report.audience === 'candidate' ? null : content;
  const details = [
    t('reports.questionChip', { number }),
    t(`labels.competency.${answer.competency}`),
    content && formatDuration(content.durationSec),
    takes?.retakeUsed && t('reports.answer.retake'),
    takes?.interruptionCount &&
      t('reports.answer.interruptions', { count: takes.interruptionCount }),
  ];

  return (
    <section
      className={`space-y-5 border-line print:block print:border-t print:pt-5 ${isCurrent ? '' : 'hidden'}`}
    >
      <div className="flex break-inside-avoid items-start gap-5">
        {isCurrent && content?.videoUrl && (
          <AnswerVideo
            label={t('reports.player.label', { number })}
            videoUrl={content.videoUrl}
            thumbnailUrl={content.thumbnailUrl}
          />
        )}
        <div className="min-w-0 flex-1 space-y-2.5">
          <div className="flex items-baseline justify-between gap-3">
            <p className="text-caption font-semibold text-muted">
              {details.filter(Boolean).join(' · ')}
            </p>
            <ScoreText score={answer.score} />
          </div>
          {content ? (
            <h3 className="font-sans text-body font-semibold">{content.question}</h3>
          ) : (
            <p className="text-muted">{t('reports.answer.redacted')}</p>
          )}
          {answer.isCustom && <StatusChip tone="brand" label={t('reports.answer.custom')} />}
          {listAnswerNotes(answer).map((note) => (
            <Notice
              key={note}
              tone={ANSWER_NOTE_TONES[note]}
              title={t(`labels.answerNote.${note}`)}
            >
              {t(`reports.answer.notes.${note}`)}
            </Notice>
          ))}
          {content?.transcript && <Transcript content={content} />}
        </div>
      </div>
      {content && (
        <AnswerFeedback
          content={content}
          language={report.language}
          showsAdvice={report.audience === 'candidate'}
        />
      )}
    </section>
  );
}
