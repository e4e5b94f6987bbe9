import type { CoachingTrend } from '@spotlit/common/api';
import { layOutTrend } from '@spotlit/common/reports/trendLine';
import { getScoreBand, getScoreTone } from '@spotlit/common/scores';
import { colors, fontSizes } from '@spotlit/common/tokens';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Text as SvgText } from 'react-native-svg';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { fontFamilies } from '@/components/ui/fonts';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';

import { ChangeChip } from './ChangeChip';
import { TrendLine } from './TrendLine';

const CHART_HEIGHT = 150;
const INITIAL_WIDTH = 300;
const AXIS_WIDTH = 32;
const INSET = 8;
/** The limits of the score bands. */
const GRID_SCORES = [0, 40, 70, 100];

export function OverallTrendCard({ trend }: { trend: CoachingTrend }): ReactElement {
  const { t } = useTranslation();
  const latestScore = trend.points.at(-1)?.score ?? trend.recentScore;
  return (
    <Card variant="secondary">
      <Column gap="none">
        <Text variant="label" color="muted">
          {t('coaching.progress.latest')}
        </Text>
        <Row gap="sm" align="baseline">
          <Text variant="display">{latestScore}</Text>
          <Text variant="label" color={getScoreTone(latestScore)}>
            {t(`labels.scoreBand.${getScoreBand(latestScore)}`)}
          </Text>
        </Row>
      </Column>
      {trend.points.length > 1 && <OverallChart points={trend.points} />}
      <Row gap="sm">
        {trend.change !== null && <ChangeChip change={trend.change} />}
        <Text variant="small" color="muted" style={styles.hint}>
          {trend.points.length > 1
            ? t('coaching.progress.overallHint', { total: trend.points.length })
            : t('coaching.progress.noTrend')}
        </Text>
      </Row>
    </Card>
  );
}

function OverallChart({ points }: Pick<CoachingTrend, 'points'>) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const scores = points.map(({ score }) => score);
  const frame = {
    left: AXIS_WIDTH,
    top: INSET,
    width: width - AXIS_WIDTH - INSET,
    height: CHART_HEIGHT - 2 * INSET,
  };

  return (
    <View
      accessible
      role="img"
      aria-label={t('coaching.progress.chartLabel', {
        name: t('coaching.progress.overall'),
        scores: scores.join(', '),
      })}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || INITIAL_WIDTH)}
    >
      <Svg width={width} height={CHART_HEIGHT}>
        {layOutTrend(GRID_SCORES, frame).map(({ y }, index) => (
          <Fragment key={y}>
            <Line x1={AXIS_WIDTH} x2={width} y1={y} y2={y} stroke={colors.surface} />
            <SvgText
              x={AXIS_WIDTH - INSET}
              y={y + fontSizes.caption / 3}
              textAnchor="end"
              fill={colors.textMuted}
              fontFamily={fontFamilies.body}
              fontSize={fontSizes.caption}
            >
              {GRID_SCORES[index]}
            </SvgText>
          </Fragment>
        ))}
        <TrendLine
          points={layOutTrend(scores, frame)}
          baselineY={CHART_HEIGHT - INSET}
          tone="brand"
          marksEveryPoint
        />
      </Svg>
      <Row justify="space-between" style={styles.dates}>
        {[...points.slice(0, 1), ...points.slice(-1)].map(({ reportId, createdAt }) => (
          <Text key={reportId} variant="caption" color="muted">
            {formatDate(createdAt)}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ hint: { flex: 1 }, dates: { paddingLeft: AXIS_WIDTH } });
