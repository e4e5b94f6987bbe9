import type { Report, ReportAnswer } from '@spotlit/common/api';
import { formatDuration } from '@spotlit/common/format';
import { ANSWER_NOTE_TONES, listAnswerNotes } from '@spotlit/common/reports/summary';
import { spacing, type Tone } from '@spotlit/common/tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Divider } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { ScoreBand, ScoreRing } from '@/components/ui/ScoreRing';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

import { AnswerFeedback } from './AnswerFeedback';

interface AnswerCardProps {
  answer: ReportAnswer;
  report: Pick<Report, 'audience' | 'language'>;
  isExpanded: boolean;
  onToggle: () => void;
}

export function AnswerCard({
  answer,
  report,
  isExpanded,
  onToggle,
}: AnswerCardProps): ReactElement {
  const { t } = useTranslation();
  const { content } = answer;
  const summary = <AnswerSummary answer={answer} showsTakes={report.audience !== 'candidate'} />;
  if (!content) return <Card variant="secondary">{summary}</Card>;

  return (
    <Card variant="secondary" style={styles.card}>
      <Touchable aria-expanded={isExpanded} onPress={onToggle} style={styles.toggle}>
        {summary}
        <Row gap="xs">
          <Text variant="label" color="brand">
            {t(isExpanded ? 'reports.answer.hide' : 'reports.answer.show')}
          </Text>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="brand" />
        </Row>
      </Touchable>
      {isExpanded && (
        <>
          <Divider />
          <Column gap="xl" style={styles.body}>
            {listAnswerNotes(answer).map((note) => (
              <Notice
                key={note}
                tone={ANSWER_NOTE_TONES[note]}
                message={t(`reports.answer.notes.${note}`)}
              />
            ))}
            <AnswerFeedback
              content={content}
              language={report.language}
              showsAdvice={report.audience === 'candidate'}
            />
          </Column>
        </>
      )}
    </Card>
  );
}

function AnswerSummary({ answer, showsTakes }: { answer: ReportAnswer; showsTakes: boolean }) {
  const { t } = useTranslation();
  const { content } = answer;
  const title = [
    t('reports.questionChip', { number: answer.index + 1 }),
    t(`labels.competency.${answer.competency}`),
  ].join(' · ');
  const chips = listAnswerNotes(answer).map((note): { label: string; tone?: Tone } => ({
    label: t(`labels.answerNote.${note}`),
    tone: ANSWER_NOTE_TONES[note],
  }));
  if (answer.isCustom) chips.push({ label: t('reports.answer.custom'), tone: 'brand' });
  if (showsTakes && content?.retakeUsed) chips.push({ label: t('reports.answer.retake') });
  if (showsTakes && content?.interruptionCount) {
    chips.push({ label: t('reports.answer.interruptions', { count: content.interruptionCount }) });
  }

  return (
    <Column>
      <Row>
        <ScoreRing score={answer.score} hideBand />
        <Column gap="none" fill>
          <Text variant="label" color="secondary">
            {title}
          </Text>
          <Row gap="sm">
            <ScoreBand score={answer.score} />
            {content && (
              <Text variant="caption" color="muted" tabular>
                {formatDuration(content.durationSec)}
              </Text>
            )}
          </Row>
        </Column>
      </Row>
      <Column gap="sm">
        {content ? (
          <Text variant="bodyStrong">{content.question}</Text>
        ) : (
          <Text variant="small" color="muted">
            {t('reports.answer.redacted')}
          </Text>
        )}
        {chips.length > 0 && (
          <Row gap="xs" wrap>
            {chips.map((chip) => (
              <StatusChip key={chip.label} {...chip} />
            ))}
          </Row>
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  toggle: { padding: spacing.lg, gap: spacing.sm },
  body: { padding: spacing.lg },
});
