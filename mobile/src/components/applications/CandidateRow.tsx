import type { ApplicationSummary } from '@spotlit/common/api';
import { listScoreNotes } from '@spotlit/common/reports/summary';
import { getScoreBand, getScoreTone } from '@spotlit/common/scores';
import { colors, spacing } from '@spotlit/common/tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Row as TableRow } from 'react-native-table-component';

import { ScoreSummaryLabel } from '@/components/reports/ScoreSummaryLabel';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/useFormatter';

import { ApplicationStatusChip } from './ApplicationStatusChip';
import { useApplicantName } from './useApplicantName';

const SCORE_WIDTH = 72;
const STATUS_WIDTH = 88;
const MAX_STATUS_SCALE = 1.3;
const CHECK_SIZE = 24;

interface CandidateRowProps {
  application: ApplicationSummary;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  onPress: () => void;
  onLongPress: () => void;
}

/** The status chip cannot wrap, so its column grows with the text size. The name takes the rest. */
function useColumnWidths(): number[] {
  const { width, fontScale } = useWindowDimensions();
  const statusWidth = STATUS_WIDTH * Math.min(Math.max(fontScale, 1), MAX_STATUS_SCALE);
  return [width - 2 * spacing.screen - SCORE_WIDTH - statusWidth, SCORE_WIDTH, statusWidth];
}

export function CandidateTableHeader(): ReactElement {
  const { t } = useTranslation();
  const columnWidths = useColumnWidths();
  const columns = [
    ['candidate', 'left'],
    ['score', 'center'],
    ['status', 'right'],
  ] as const;
  return (
    <TableRow
      widthArr={columnWidths}
      style={styles.header}
      data={columns.map(([name, align]) => (
        <Text key={name} variant="captionStrong" color="muted" align={align}>
          {t(`applications.table.${name}`)}
        </Text>
      ))}
    />
  );
}

function NameCell({
  application,
  isSelected,
}: Pick<CandidateRowProps, 'application' | 'isSelected'>) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const name = useApplicantName(application);
  const rating = application.humanRating?.toFixed(1);
  return (
    <Row gap="sm">
      {isSelected !== undefined && (
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={CHECK_SIZE}
          color={isSelected ? 'brand' : 'muted'}
        />
      )}
      <Column gap="none" fill>
        <Text variant={application.name ? 'bodyStrong' : 'small'} numberOfLines={2}>
          {name}
        </Text>
        <Row gap="xs" wrap>
          <Text variant="caption" color="muted" tabular>
            {formatDate(application.activityAt)}
          </Text>
          {!!rating && (
            <>
              <Icon name="star" size={11} color="warning" />
              <Text
                variant="caption"
                color="secondary"
                aria-label={t('applications.teamRating', { rating })}
              >
                {rating}
              </Text>
            </>
          )}
        </Row>
      </Column>
    </Row>
  );
}

function ScoreCell({ score }: { score: number | null }) {
  const { t } = useTranslation();
  return (
    <Column gap="none" align="center">
      <Text variant="heading" color={score === null ? 'muted' : getScoreTone(score)} tabular>
        {score ?? '–'}
      </Text>
      {score !== null && (
        <Text variant="caption" color="muted" align="center">
          {t(`labels.scoreBand.${getScoreBand(score)}`)}
        </Text>
      )}
    </Column>
  );
}

export function CandidateRow({
  application,
  isSelected,
  onPress,
  onLongPress,
}: CandidateRowProps): ReactElement {
  const { t } = useTranslation();
  const columnWidths = useColumnWidths();
  const { score, status, reportId, isReviewPending } = application;
  const isSelecting = isSelected !== undefined;
  const hasNotes = isReviewPending || (score !== null && listScoreNotes(score).length > 0);
  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      disabled={isSelecting && reportId === null}
      onPress={onPress}
      onLongPress={onLongPress}
      style={styles.row}
    >
      <TableRow
        widthArr={columnWidths}
        data={[
          <NameCell key="name" application={application} isSelected={isSelected} />,
          <ScoreCell key="score" score={score?.overall ?? null} />,
          <Row key="status" justify="flex-end">
            <ApplicationStatusChip status={status} />
          </Row>,
        ]}
      />
      {hasNotes && (
        <Column gap="xs" style={isSelecting && styles.indented}>
          {score && <ScoreSummaryLabel score={score} variant="text" />}
          {isReviewPending && (
            <Row gap="xs">
              <Icon name="hand-left" size={13} color="info" />
              <Text variant="captionStrong" color="info">
                {t('applications.reviewRequested')}
              </Text>
            </Row>
          )}
        </Column>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indented: { paddingLeft: CHECK_SIZE + spacing.sm },
  header: { paddingBottom: spacing.sm, borderBottomWidth: 1, borderColor: colors.border },
  row: {
    minHeight: 64,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderColor: colors.surface,
  },
});
