import type { CoachingCompetencyTrend } from '@spotlit/common/api';
import { layOutTrend } from '@spotlit/common/reports/trendLine';
import { getScoreTone } from '@spotlit/common/scores';
import type { Tone } from '@spotlit/common/tokens';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { ScoreRing } from '@/components/ui/ScoreRing';
import { Text } from '@/components/ui/Text';

import { ChangeChip } from './ChangeChip';
import { TrendLine } from './TrendLine';

const INITIAL_WIDTH = 160;
const HEIGHT = 48;
/** Keeps the last point's dot inside the drawing. */
const INSET = 5;

function Sparkline({ scores, tone, label }: { scores: number[]; tone: Tone; label: string }) {
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const frame = { left: INSET, top: INSET, width: width - 2 * INSET, height: HEIGHT - 2 * INSET };
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || INITIAL_WIDTH)}
    >
      <Svg width={width} height={HEIGHT}>
        <TrendLine points={layOutTrend(scores, frame)} baselineY={HEIGHT} tone={tone} />
      </Svg>
    </View>
  );
}

export function CompetencyTrendRow({ trend }: { trend: CoachingCompetencyTrend }): ReactElement {
  const { t } = useTranslation();
  const name = t(`labels.competency.${trend.competency}`);
  const scores = trend.points.map(({ score }) => score);
  return (
    <Card variant="secondary">
      <Row gap="lg">
        <Column gap="xs" fill>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="small" color="muted">
            {trend.change === null
              ? t('coaching.progress.singleResult')
              : t('coaching.progress.range', { first: scores.at(0), last: scores.at(-1) })}
          </Text>
          {scores.length > 1 && (
            <Sparkline
              scores={scores}
              tone={getScoreTone(trend.recentScore)}
              label={t('coaching.progress.chartLabel', { name, scores: scores.join(', ') })}
            />
          )}
        </Column>
        <Column gap="sm" align="center" style={styles.score}>
          <ScoreRing score={trend.recentScore} />
          {trend.change !== null && <ChangeChip change={trend.change} />}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Fits the widest change, so that the rings of the list line up.
  score: { minWidth: 88 },
});
