import type { AnswerContent, Language } from '@spotlit/common/api';
import { highlightQuotes } from '@spotlit/common/reports/highlights';
import { colors, radii, spacing, tones, type Tone } from '@spotlit/common/tokens';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/ui/Flex';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

import { DeliveryStats } from './DeliveryStats';
import { NumberedList } from './NumberedList';
import { ScoreBar } from './ScoreBar';

interface AnswerFeedbackProps {
  content: AnswerContent;
  language: Language;
  /** The advice tells the candidate what to practise, which is of no use to a reviewer. */
  showsAdvice: boolean;
}

export function AnswerFeedback({
  content,
  language,
  showsAdvice,
}: AnswerFeedbackProps): ReactElement {
  const { t } = useTranslation();
  const { transcript, assessment, delivery } = content;
  const { evidence = [], gaps = [], criteria = [], outline = [], advice } = assessment ?? {};
  const quotes = evidence.map(({ quote }) => quote);

  return (
    <>
      {evidence.length > 0 && (
        <Block icon="checkmark-circle" tone="success" title={t('reports.feedback.evidence')}>
          {evidence.map(({ quote, comment }, index) => (
            <Column key={index} gap="xs" style={[styles.point, styles.evidence]}>
              <Text variant="small" color="success">{`“${quote}”`}</Text>
              <Text variant="small" color="secondary">
                {comment}
              </Text>
            </Column>
          ))}
        </Block>
      )}
      {gaps.length > 0 && (
        <Block icon="alert-circle" tone="warning" title={t('reports.feedback.gaps')}>
          {gaps.map(({ criterion, comment }, index) => (
            <Column key={index} gap="xs" style={[styles.point, styles.gap]}>
              <Text variant="captionStrong" color="warning">
                {t(`labels.criterion.${criterion}`)}
              </Text>
              <Text variant="small" color="secondary">
                {comment}
              </Text>
            </Column>
          ))}
        </Block>
      )}
      {showsAdvice && !!advice && (
        <View style={styles.advice}>
          <Block icon="arrow-forward-circle" tone="brand" title={t('reports.feedback.advice')}>
            <Text variant="small">{advice}</Text>
          </Block>
        </View>
      )}
      {!!transcript && (
        <Block icon="document-text" title={t('reports.feedback.transcript')}>
          <Text variant="small" color="muted" selectable style={styles.transcript}>
            {highlightQuotes(transcript, quotes).map(({ text, isHighlighted }, index) =>
              isHighlighted ? (
                <Text key={index} variant="small" style={[styles.transcript, styles.highlight]}>
                  {text}
                </Text>
              ) : (
                text
              ),
            )}
          </Text>
        </Block>
      )}
      {criteria.length > 0 && (
        <Block icon="stats-chart" title={t('reports.feedback.criteria')}>
          {criteria.map(({ criterion, score }) => (
            <ScoreBar key={criterion} label={t(`labels.criterion.${criterion}`)} score={score} />
          ))}
        </Block>
      )}
      {outline.length > 0 && (
        <Block icon="bulb" title={t('reports.feedback.outline')}>
          <NumberedList items={outline} />
        </Block>
      )}
      {delivery && (
        <Block icon="mic" title={t('reports.delivery.title')}>
          <DeliveryStats delivery={delivery} language={language} />
        </Block>
      )}
    </>
  );
}

interface BlockProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  children: ReactNode;
}

function Block({ icon, tone = 'neutral', title, children }: BlockProps) {
  return (
    <Column>
      <Row gap="sm">
        <Icon name={icon} size={18} color={tone} />
        <Text variant="button" role="heading" style={styles.title}>
          {title}
        </Text>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  point: { marginLeft: spacing.sm, paddingLeft: spacing.lg, borderLeftWidth: 2 },
  evidence: { borderLeftColor: colors.success },
  gap: { borderLeftColor: colors.warning },
  advice: { padding: spacing.lg, borderRadius: radii.input, backgroundColor: tones.brand.tint },
  transcript: { lineHeight: 23 },
  highlight: { color: tones.success.text, backgroundColor: tones.success.tint },
});
