import type { CoachingPreviousAttempt } from '@spotlit/common/api';
import { sizes } from '@spotlit/common/tokens';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ScoreSummaryLabel } from '@/components/reports/ScoreSummaryLabel';
import { Card, Divider } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/useFormatter';

import { ChangeChip } from './ChangeChip';

/** The overall change since the last attempt. It expands to the change of each competency. */
export function AttemptComparison({
  previousAttempt,
}: {
  previousAttempt: CoachingPreviousAttempt;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const { score, createdAt, overallChange, competencyChanges } = previousAttempt;
  if (overallChange === null && competencyChanges.length === 0) return null;

  const summary = (
    <Row gap="sm" style={styles.summary}>
      <Column gap="none" fill>
        <Text variant="label">{t('coaching.comparison.title')}</Text>
        <Text variant="small" color="muted">
          {overallChange === null
            ? t('coaching.comparison.partial')
            : t('coaching.comparison.previous', {
                score: score?.overall,
                date: formatDate(createdAt),
              })}
        </Text>
        {overallChange !== null && <ScoreSummaryLabel score={score} variant="text" />}
      </Column>
      {overallChange !== null && <ChangeChip change={overallChange} />}
      {competencyChanges.length > 0 && (
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />
      )}
    </Row>
  );
  if (competencyChanges.length === 0) return <Card variant="secondary">{summary}</Card>;

  return (
    <Card variant="secondary">
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        {summary}
      </Touchable>
      {isExpanded && <Divider />}
      {isExpanded &&
        competencyChanges.map(({ competency, change }) => (
          <Row key={competency} justify="space-between" accessible>
            <Text variant="small" color="secondary">
              {t(`labels.competency.${competency}`)}
            </Text>
            <ChangeChip change={change} />
          </Row>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({ summary: { minHeight: sizes.touchTarget } });
