import type { CoachingCompetencyTrend } from '@spotlit/common/api';
import { layOutTrend } from '@spotlit/common/reports/trendLine';
import { getScoreTone } from '@spotlit/common/scores';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { ScoreRing } from '@/components/ui/ScoreRing';
import { Text } from '@/components/ui/Text';

import { ChangeChip } from './ChangeChip';
import { TrendLine } from './TrendLine';

const SPARKLINE = { width: 76, height: 52 };
const FRAME = { left: 5, top: 5, width: SPARKLINE.width - 10, height: SPARKLINE.height - 10 };

export function CompetencyTrendRow({ trend }: { trend: CoachingCompetencyTrend }): ReactElement {
  const { t } = useTranslation();
  const name = t(`labels.competency.${trend.competency}`);
  const scores = trend.points.map(({ score }) => score);
  return (
    <Card variant="secondary">
      <Row gap="sm">
        <Column gap="xs" fill>
          <Text variant="bodyStrong">{name}</Text>
          {trend.change === null ? (
            <Text variant="small" color="muted">
              {t('coaching.progress.singleResult')}
            </Text>
          ) : (
            <>
              <Text variant="small" color="muted">
                {t('coaching.progress.range', { first: scores.at(0), last: scores.at(-1) })}
              </Text>
              <ChangeChip change={trend.change} />
            </>
          )}
        </Column>
        {scores.length > 1 && (
          <View
            accessible
            role="img"
            aria-label={t('coaching.progress.chartLabel', { name, scores: scores.join(', ') })}
          >
            <Svg {...SPARKLINE}>
              <TrendLine
                points={layOutTrend(scores, FRAME)}
                baselineY={SPARKLINE.height}
                tone={getScoreTone(trend.recentScore)}
              />
            </Svg>
          </View>
        )}
        <ScoreRing score={trend.recentScore} />
      </Row>
    </Card>
  );
}
