import type { ApplicationNewReport } from '@spotlit/common/api';
import { router } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScoreSummaryLabel } from '@/components/reports/ScoreSummaryLabel';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { ScoreRing } from '@/components/ui/ScoreRing';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

import { getNewReportHref } from './applicationHref';

const PREVIEW_COUNT = 2;

interface ReviewQueueCardProps {
  reports: ApplicationNewReport[];
  /** True if `reports` is only the first page of the queue. */
  hasMore: boolean;
}

function ReportRow({ report }: { report: ApplicationNewReport }) {
  const { t } = useTranslation();
  const { id, name, opening, score, isReviewPending } = report;
  return (
    <Touchable onPress={() => router.push(getNewReportHref(id))}>
      <Row gap="sm">
        <Column gap="none" fill>
          <Text variant="bodyStrong" numberOfLines={1}>
            {name ?? t('applications.anonymous')}
          </Text>
          <Text variant="small" color="secondary" numberOfLines={2}>
            {opening.title}
          </Text>
          {score && <ScoreSummaryLabel score={score} variant="text" />}
          {isReviewPending && (
            <Text variant="captionStrong" color="info">
              {t('applications.reviewRequested')}
            </Text>
          )}
        </Column>
        <ScoreRing score={score?.overall ?? null} />
      </Row>
    </Touchable>
  );
}

/** Counts the reports that await a decision, and previews the latest. */
export function ReviewQueueCard({ reports, hasMore }: ReviewQueueCardProps): ReactElement {
  const { t } = useTranslation();
  const count = reports.length;
  return (
    <Card variant="hero">
      <Column gap="xs">
        <Text variant="label" color="brand">
          {t('applications.newReports.subtitle')}
        </Text>
        <Text variant="title" role="heading">
          {hasMore
            ? t('applications.newReports.overflow', { minCount: count })
            : t('applications.newReports.count', { count })}
        </Text>
      </Column>
      <Column gap="sm">
        {reports.slice(0, PREVIEW_COUNT).map((report) => (
          <Fragment key={report.id}>
            <Divider />
            <ReportRow report={report} />
          </Fragment>
        ))}
      </Column>
      <Button
        title={t('applications.newReports.action')}
        onPress={() => router.push('/new-reports')}
      />
    </Card>
  );
}
