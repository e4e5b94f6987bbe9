import { getScoreBand, getScoreTone } from '@spotlit/common/scores';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Flex';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';

export function ScoreBar({ label, score }: { label: string; score: number }): ReactElement {
  const { t } = useTranslation();
  const tone = getScoreTone(score);
  return (
    <Column gap="xs">
      <Row gap="sm">
        <Text variant="small" color="secondary" style={styles.label}>
          {label}
        </Text>
        <Text variant="caption" color="muted">
          {t(`labels.scoreBand.${getScoreBand(score)}`)}
        </Text>
        <Text variant="label" color={tone} align="right" tabular style={styles.score}>
          {score}
        </Text>
      </Row>
      <ProgressBar progress={score / 100} label={label} tone={tone} />
    </Column>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 }, score: { minWidth: 22 } });
