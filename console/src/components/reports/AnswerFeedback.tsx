import type { AnswerContent, Language } from '@spotlit/common/api';
import type { Tone } from '@spotlit/common/tokens';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';

import { ScoreBar } from './scores';

function Block({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <div className="min-w-0 break-inside-avoid space-y-2.5 not-last:mb-6 text-secondary">
      <h4 className="font-heading text-body font-bold text-primary">{title}</h4>
      {children}
    </div>
  );
}

function Point({
  tone,
  lead,
  comment,
}: {
  tone: Tone;
  lead: string;
  comment: string;
}): ReactElement {
  return (
    <div data-tone={tone} className="border-l-2 border-tone pl-3">
      <p className="text-tone-text">{lead}</p>
      <p>{comment}</p>
    </div>
  );
}

interface AnswerFeedbackProps {
  content: AnswerContent;
  /** The interview's language, which decides the unit of pace. */
  language: Language;
  /** The advice tells the candidate what to practise, which is of no use to a reviewer. */
  showsAdvice: boolean;
}

export function AnswerFeedback({
  content: { assessment, delivery },
  language,
  showsAdvice,
}: AnswerFeedbackProps): ReactElement | null {
  const { t } = useTranslation();
  if (!assessment) return null;
  const { evidence, gaps, criteria, outline, advice } = assessment;

  return (
    <>
      <div className="gap-6 empty:hidden @lg:columns-2">
        {evidence.length > 0 && (
          <Block title={t('reports.feedback.evidence')}>
            {evidence.map(({ quote, comment }, index) => (
              <Point key={index} tone="success" lead={`“${quote}”`} comment={comment} />
            ))}
          </Block>
        )}
        {gaps.length > 0 && (
          <Block title={t('reports.feedback.gaps')}>
            {gaps.map(({ criterion, comment }, index) => (
              <Point
                key={index}
                tone="warning"
                lead={t(`labels.criterion.${criterion}`)}
                comment={comment}
              />
            ))}
          </Block>
        )}
        {criteria.length > 0 && (
          <Block title={t('reports.feedback.criteria')}>
            {criteria.map(({ criterion, score }) => (
              <ScoreBar key={criterion} label={t(`labels.criterion.${criterion}`)} score={score} />
            ))}
          </Block>
        )}
        {outline.length > 0 && (
          <Block title={t('reports.feedback.outline')}>
            <ol className="list-decimal space-y-1.5 pl-5 marker:text-brand-text">
              {outline.map((step, index) => (
                <li key={index}>{step}</li>
              ))}
            </ol>
          </Block>
        )}
        {delivery && (
          <Block title={t('reports.delivery.title')}>
            <p className="font-semibold">
              {delivery.unitsPerMinute} {t(`reports.delivery.unit.${language}`)} ·{' '}
              {delivery.fillerCount}{' '}
              {t('reports.delivery.fillers', { count: delivery.fillerCount })}
            </p>
            <p>{t(`reports.delivery.pace.${delivery.pace}`)}</p>
            <p className="text-caption text-muted">{t('reports.delivery.disclaimer')}</p>
          </Block>
        )}
      </div>
      {showsAdvice && advice && (
        <Notice tone="brand" title={t('reports.feedback.advice')}>
          {advice}
        </Notice>
      )}
    </>
  );
}
