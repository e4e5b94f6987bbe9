import type { Analytics } from '@spotlit/common/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { ScoreRing } from '@/components/ui/ScoreRing';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';

function Figure({ label, children }: { label: string; children: ReactElement }) {
  return (
    <Column gap="xs" align="center" fill accessible>
      <Text variant="caption" color="secondary" align="center">
        {label}
      </Text>
      <Column justify="center" style={styles.value}>
        {children}
      </Column>
    </Column>
  );
}

export function KeyFigures({ analytics }: { analytics: Analytics }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatter();
  const { averageScore, completeCount, funnel } = analytics;
  return (
    <Card variant="hero">
      <Row gap="xs" align="stretch">
        <Figure label={t('analytics.averageScore')}>
          <ScoreRing score={averageScore} />
        </Figure>
        <Figure label={t('analytics.completionRate')}>
          <Text variant="display">{formatPercent(funnel.completed / funnel.invited)}</Text>
        </Figure>
        <Figure label={t('analytics.reports')}>
          <Text variant="display">{formatNumber(completeCount)}</Text>
        </Figure>
      </Row>
    </Card>
  );
}

// The height of a small ScoreRing, so that the three numbers share a line.
const styles = StyleSheet.create({ value: { minHeight: 48 } });
