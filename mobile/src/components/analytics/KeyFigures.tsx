import type { Analytics } from '@spotlit/common/api';
import { getScoreBand, getScoreTone } from '@spotlit/common/scores';
import { colors, spacing } from '@spotlit/common/tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Text, type TextColor } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';

interface FigureProps {
  label: string;
  value: string;
  detail: string;
  color?: TextColor;
}

function Figure({ label, value, detail, color }: FigureProps) {
  return (
    <Column gap="none" align="center" fill accessible>
      <Text variant="caption" color="secondary" align="center">
        {label}
      </Text>
      <Text variant="display" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="caption" color={color ?? 'muted'} align="center">
        {detail}
      </Text>
    </Column>
  );
}

function AverageFigure({ score }: { score: number | null }) {
  const { t } = useTranslation();
  const label = t('analytics.averageScore');
  if (score === null) return <Figure label={label} value="–" detail={t('common.noScore')} />;
  return (
    <Figure
      label={label}
      value={String(score)}
      detail={t(`labels.scoreBand.${getScoreBand(score)}`)}
      color={getScoreTone(score)}
    />
  );
}

export function KeyFigures({ analytics }: { analytics: Analytics }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatter();
  const { averageScore, completeCount, funnel } = analytics;
  return (
    <Card variant="hero" style={styles.card}>
      <Row gap="none" align="stretch">
        <AverageFigure score={averageScore} />
        <View style={styles.separator} />
        <Figure
          label={t('analytics.completionRate')}
          value={formatPercent(funnel.completed / funnel.invited)}
          detail={t('analytics.ofInvited', { total: formatNumber(funnel.invited) })}
        />
        <View style={styles.separator} />
        <Figure
          label={t('analytics.reports')}
          value={formatNumber(completeCount)}
          detail={t('analytics.reportUnit', { count: completeCount })}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: spacing.screen },
  separator: { width: 1, backgroundColor: colors.surface },
});
