import type { City, PositionReference, ScoreSummary } from '@spotlit/common/api';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScoreSummaryLabel } from '@/components/reports/ScoreSummaryLabel';
import { Column, Row } from '@/components/ui/Flex';
import { ScoreRing } from '@/components/ui/ScoreRing';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/i18n/language';

/** A preview may lack the parts that the candidate has not chosen yet. */
export interface CandidateDetails {
  /** Known only after Download. */
  displayName?: string | null;
  position?: PositionReference;
  city?: City;
  score?: ScoreSummary;
  experienceYears: number;
  headline: string;
  skills: string[];
}

interface CandidateSummaryProps {
  details: CandidateDetails;
  picture: ReactNode;
  /** Leaves out the skills and shortens the headline. */
  compact?: boolean;
}

/** The content of a talent card. Place it in a Card. */
export function CandidateSummary({
  details,
  picture,
  compact,
}: CandidateSummaryProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { displayName, position, city, score, experienceYears, headline, skills } = details;
  const positionTitle = position?.title[language] ?? t('pool.card.noReport');
  const experience =
    experienceYears === 0
      ? t('pool.card.noYears')
      : t('pool.card.years', { count: experienceYears });

  return (
    <>
      <Row gap="sm">
        <Row fill>
          {picture}
          <Column gap="none" fill>
            <Text variant="bodyStrong" color={position ? 'primary' : 'muted'} numberOfLines={3}>
              {displayName ?? positionTitle}
            </Text>
            {!!displayName && (
              <Text variant="small" color="secondary">
                {positionTitle}
              </Text>
            )}
            <Text variant="small" color="muted">
              {city ? `${city.name[language]} · ${experience}` : experience}
            </Text>
          </Column>
        </Row>
        {score && <ScoreRing score={score.overall} />}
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
