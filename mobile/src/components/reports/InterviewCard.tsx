import type { InterviewStatus, InterviewSummary } from '@spotlit/common/api';
import type { Tone } from '@spotlit/common/tokens';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { IconCircle, type IconName } from '@/components/ui/Icon';
import { ScoreRing } from '@/components/ui/ScoreRing';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useLanguage } from '@/i18n/language';
import { getFailureReason } from '@/uploads/interviewProgress';
import { useLocalInterview, useLocalInterviewStatus } from '@/uploads/queueHooks';

import { ScoreSummaryLabel } from './ScoreSummaryLabel';

const STATUS_STYLES: Record<Exclude<InterviewStatus, 'done'>, { name: IconName; tone: Tone }> = {
  created: { name: 'play', tone: 'brand' },
  in_progress: { name: 'play', tone: 'brand' },
  uploading: { name: 'cloud-upload', tone: 'info' },
  scoring: { name: 'sparkles', tone: 'info' },
  failed: { name: 'refresh', tone: 'danger' },
};

/** Opens the report, or else resumes the interview. */
export function InterviewCard({ interview }: { interview: InterviewSummary }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatRelativeTime } = useFormatter();
  const { id, reportId, score } = interview;
  const status = useLocalInterviewStatus(interview);
  const failureReason = getFailureReason(interview, useLocalInterview(id));
  const source = interview.company?.name ?? t('reports.practice');

  return (
    <Card
      variant="secondary"
      onPress={() => router.push(reportId ? `/reports/${reportId}` : `/interviews/${id}`)}
    >
      <Row>
        <Column gap="sm" fill>
          <Column gap="xs">
            <Text variant="bodyStrong" numberOfLines={2}>
              {interview.opening?.title ?? interview.position.title[language]}
            </Text>
            <Text variant="small" color="muted" numberOfLines={2}>
              {`${source} · ${formatRelativeTime(interview.finishedAt ?? interview.startedAt)}`}
            </Text>
          </Column>
          {score && <ScoreSummaryLabel score={score} />}
          {status !== 'done' && (
            <StatusChip
              tone={STATUS_STYLES[status].tone}
              label={
                failureReason
                  ? t(`reports.list.failure.${failureReason}`)
                  : t(`labels.interviewStatus.${status}`)
              }
            />
          )}
        </Column>
        {status === 'done' ? (
          <ScoreRing score={score?.overall ?? null} />
        ) : (
          <IconCircle {...STATUS_STYLES[status]} size={48} />
        )}
      </Row>
    </Card>
  );
}
