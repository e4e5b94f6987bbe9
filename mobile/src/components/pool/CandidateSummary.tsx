import type { City, PositionReference, ScoreSummary } from '@spotlit/common/api';
import { getScoreBand, getScoreTone } from '@spotlit/common/scores';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScoreSummaryLabel } from '@/components/reports/ScoreSummaryLabel';
import { Column, Row } from '@/components/ui/Flex';
import { ScoreRing } from '@/components/ui/ScoreRing';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/i18n/language';

import { useIsNarrowCard } from './useIsNarrowCard';

/** A preview may lack the parts that the candidate has not chosen yet. */
export interface CandidateDetails {
  /** Known only after Download. */
  displayName?: string | null;
  position?: PositionReference;
  city?: City;
  score?: ScoreSummary;
  experienceYears?: number;
  headline: string;
  skills: string[];
}

interface CandidateSummaryProps {
  details: CandidateDetails;
  picture: ReactNode;
  /** Leaves out the skills and shortens the headline. */
  compact?: boolean;
}

function ScoreChip({ score }: { score: number | null }) {
  const { t } = useTranslation();
  if (score === null) return <StatusChip label={t('common.noScore')} />;
  const band = t(`labels.scoreBand.${getScoreBand(score)}`);
  return (
    <Row accessible role="img" aria-label={t('common.score', { score, band })}>
      <StatusChip tone={getScoreTone(score)} label={`${score} · ${band}`} />
    </Row>
  );
}

/** The content of a talent card. Place it in a Card. */
export function CandidateSummary({
  details,
  picture,
  compact,
}: CandidateSummaryProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isNarrow = useIsNarrowCard();
  const { displayName, position, city, score, experienceYears, headline, skills } = details;
  const positionTitle = position?.title[language] ?? t('pool.card.noReport');
  const experience =
    experienceYears !== undefined &&
    (experienceYears === 0
      ? t('pool.card.noYears')
      : t('pool.card.years', { count: experienceYears }));
  const facts = [city?.name[language], experience].filter(Boolean).join(' · ');

  return (
    <>
      <Row gap="xs">
        <Row fill>
          {picture}
          <Column gap="xs" fill>
            <Column gap="none">
              <Text variant="bodyStrong" color={position ? 'primary' : 'muted'} numberOfLines={3}>
                {displayName ?? positionTitle}
              </Text>
              {!!displayName && (
                <Text variant="small" color="secondary">
                  {positionTitle}
                </Text>
              )}
              {facts !== '' && (
                <Text variant="small" color="muted">
                  {facts}
                </Text>
              )}
            </Column>
            {score && isNarrow && <ScoreChip score={score.overall} />}
          </Column>
        </Row>
        {score && !isNarrow && <ScoreRing score={score.overall} />}
      </Row>
      {score && <ScoreSummaryLabel score={score} />}
      {headline !== '' && (
        <Text variant="small" color="secondary" numberOfLines={compact ? 2 : undefined}>
          {headline}
        </Text>
      )}
      {!compact && skills.length > 0 && (
        <Row gap="xs" wrap>
          {skills.map((skill) => (
            <StatusChip key={skill} label={skill} />
          ))}
        </Row>
      )}
    </>
  );
}
