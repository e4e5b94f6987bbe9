import type { ScoreSummary } from '@spotlit/common/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScoreSummaryLabel } from '@/components/reports/ScoreSummaryLabel';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { ScoreRing } from '@/components/ui/ScoreRing';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';

interface ApplicantCardProps {
  name: string | null;
  positionTitle: string;
  date: string;
  score: ScoreSummary | null;
  isReviewPending?: boolean;
  onPress: () => void;
}

/** A report in a list that spans positions. */
export function ApplicantCard({
  name,
  positionTitle,
  date,
  score,
  isReviewPending,
  onPress,
}: ApplicantCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatter();
  return (
    <Card variant="secondary" onPress={onPress}>
      <Row>
        <Column gap="xs" fill>
          <Text variant="bodyStrong" numberOfLines={1}>
            {name ?? t('applications.anonymous')}
          </Text>
          <Text variant="small" color="secondary" numberOfLines={2}>
            {positionTitle}
          </Text>
          <Text variant="caption" color="muted">
            {formatRelativeTime(date)}
          </Text>
        </Column>
        <ScoreRing score={score?.overall ?? null} />
      </Row>
      {score && <ScoreSummaryLabel score={score} />}
      {isReviewPending && (
        <StatusChip icon="hand-left" tone="info" label={t('applications.reviewRequested')} />
      )}
    </Card>
  );
}
