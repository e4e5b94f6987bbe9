import type { CompetencyScore } from '@spotlit/common/api';
import { MIN_RADAR_AXES } from '@spotlit/common/reports/radar';
import { findExtremes } from '@spotlit/common/reports/summary';
import { getScoreTone } from '@spotlit/common/scores';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ScoreBand } from '@/components/ui/ScoreRing';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

import { RadarChart } from './RadarChart';
import { ScoreBar } from './ScoreBar';

export function CompetencySection({ scores }: { scores: CompetencyScore[] }): ReactElement | null {
  const { t } = useTranslation();
  if (scores.length === 0) return null;

  const hasRadar = scores.length >= MIN_RADAR_AXES;
  const extremes = findExtremes(scores);
  return (
    <Section title={t('reports.competencies')}>
      <Card variant="secondary" style={hasRadar && styles.radarCard}>
        {hasRadar ? (
          <RadarChart scores={scores} />
        ) : (
          scores.map(({ competency, score }) => (
            <ScoreBar key={competency} label={t(`labels.competency.${competency}`)} score={score} />
          ))
        )}
      </Card>
      {hasRadar && extremes && (
        <Row align="stretch">
          <ExtremeCard icon="trophy" title={t('reports.strongest')} {...extremes.strongest} />
          <ExtremeCard icon="barbell" title={t('reports.weakest')} {...extremes.weakest} />
        </Row>
      )}
    </Section>
  );
}

interface ExtremeCardProps extends CompetencyScore {
  icon: IconName;
  title: string;
}

function ExtremeCard({ icon, title, competency, score }: ExtremeCardProps) {
  const { t } = useTranslation();
  return (
    <Card variant="secondary" style={styles.fill}>
      <Row gap="xs">
        <Icon name={icon} size={14} color="muted" />
        <Text variant="captionStrong" color="muted" style={styles.fill}>
          {title}
        </Text>
      </Row>
      <Column gap="xs" justify="space-between" style={styles.grow}>
        <Text variant="button">{t(`labels.competency.${competency}`)}</Text>
        <Row gap="xs" align="baseline" wrap>
          <Text variant="heading" color={getScoreTone(score)} tabular>
            {score}
          </Text>
          <ScoreBand score={score} />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  radarCard: { paddingHorizontal: 0 },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
});
