import type { CustomQuestion } from '@spotlit/common/api';
import { spacing } from '@spotlit/common/tokens';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { useConfirm } from '@/components/ui/ConfirmProvider';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

import { QuestionForm } from './QuestionForm';

interface QuestionCardProps {
  questions: CustomQuestion[];
  question: CustomQuestion;
  index: number;
  isAsked: boolean;
  onMove: (newIndex: number) => void;
  onSave: (question: CustomQuestion) => void;
  onDelete: () => void;
}

export function QuestionCard({
  questions,
  question,
  index,
  isAsked,
  onMove,
  onSave,
  onDelete,
}: QuestionCardProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [isEditing, setIsEditing] = useState(false);
  const number = index + 1;

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('openings.questions.removeTitle'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    setIsEditing(false);
    onDelete();
  }

  return (
    <Card variant={isAsked ? 'default' : 'secondary'} style={styles.card}>
      <Touchable
        aria-label={t('openings.questions.edit', { number, text: question.text })}
        onPress={() => setIsEditing(true)}
        style={styles.content}
      >
        <Text variant="heading" color={isAsked ? 'brand' : 'muted'} tabular>
          {number}
        </Text>
        <Column gap="sm" fill>
          <Text color={isAsked ? 'primary' : 'muted'} numberOfLines={4}>
            {question.text}
          </Text>
          <Row gap="xs" wrap>
            <StatusChip label={t(`labels.competency.${question.competency}`)} />
            {!isAsked && <StatusChip label={t('openings.questions.unused')} tone="warning" />}
          </Row>
        </Column>
      </Touchable>
      <Column gap="none">
        <IconButton
          icon="arrow-up"
          color="secondary"
          label={t('openings.questions.moveUp', { number })}
          disabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          icon="arrow-down"
          color="secondary"
          label={t('openings.questions.moveDown', { number })}
          disabled={number === questions.length}
          onPress={() => onMove(index + 1)}
        />
      </Column>
      <Sheet
        visible={isEditing}
        title={t('openings.questions.editTitle')}
        onClose={() => setIsEditing(false)}
      >
        <QuestionForm
          question={question}
          otherQuestions={questions.filter((other) => other !== question)}
          onSave={(editedQuestion) => {
            setIsEditing(false);
            onSave(editedQuestion);
          }}
          onDelete={confirmAndDelete}
        />
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: spacing.xs,
    paddingRight: spacing.xs,
  },
  content: { flex: 1, flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
});
