import type { Report } from '@spotlit/common/api';
import { countInterruptions } from '@spotlit/common/reports/summary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { ScoreRing } from '@/components/ui/ScoreRing';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useLanguage } from '@/i18n/language';

import { ScoreSummaryLabel } from './ScoreSummaryLabel';

export function ReportHero({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDate } = useFormatter();
  const { score, opening, answers } = report;
  const overall = score?.overall ?? null;
  const unscoredCount = answers.filter((answer) => answer.score === null).length;
  const isCandidate = report.audience === 'candidate';
  const interruptionCount = countInterruptions(answers);
  const details = [
    isCandidate && (opening?.company?.name ?? t('reports.practice')),
    t('positions.questionCount', { count: answers.length }),
    formatDate(report.createdAt),
  ];

  return (
    <Column gap="lg">
      <ScoreRing score={overall} size="large" />
      <Column gap="xs">
        <Text variant="title" role="heading" align="center">
          {opening?.title ?? report.position.title[language]}
        </Text>
        <Text variant="small" color="muted" align="center">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Column>
      <ScoreSummaryLabel score={score} align="center" />
      {!isCandidate && interruptionCount > 0 && (
        <Row justify="center">
          <StatusChip
            icon="pause-circle-outline"
            label={t('reports.totalInterruptions', { count: interruptionCount })}
          />
        </Row>
      )}
      {overall === null && (
        <Notice title={t('reports.noOverallTitle')} message={t('reports.noOverallMessage')} />
      )}
      {overall !== null && unscoredCount > 0 && (
        <Notice tone="neutral" message={t('reports.partial', { count: unscoredCount })} />
      )}
    </Column>
  );
}
