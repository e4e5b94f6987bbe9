import type { Interview } from '@spotlit/common/api';
import type { Tone } from '@spotlit/common/tokens';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Divider } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { getAnswerStep, type AnswerStep } from '@/uploads/interviewProgress';
import { useLocalInterview } from '@/uploads/queueHooks';

const STEP_TONES: Record<AnswerStep, Tone> = {
  missing: 'warning',
  queued: 'neutral',
  uploading: 'info',
  transcribing: 'info',
  scoring: 'brand',
  scored: 'success',
};

interface AnswerListProps {
  interview: Interview;
  /** Nothing is in progress after a failure, so unfinished answers are shown as saved. */
  hasFailed: boolean;
}

export function AnswerList({ interview, hasFailed }: AnswerListProps): ReactElement {
  const { t } = useTranslation();
  const local = useLocalInterview(interview.id);
  return (
    <Card variant="secondary">
      {interview.answers.map((answer) => {
        const step = getAnswerStep(answer, local);
        const isHalted = hasFailed && step !== 'missing' && step !== 'scored';
        return (
          <Fragment key={answer.id}>
            {answer.index > 0 && <Divider />}
            <Row gap="sm">
              <Text variant="label" color="muted" tabular style={styles.number}>
                {answer.index + 1}
              </Text>
              <Text variant="small" color="secondary" numberOfLines={2} style={styles.question}>
                {answer.question}
              </Text>
              <StatusChip
                label={t(`interview.processing.steps.${isHalted ? 'saved' : step}`)}
                tone={isHalted ? 'neutral' : STEP_TONES[step]}
              />
            </Row>
          </Fragment>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  number: { minWidth: 18 },
  question: { flex: 1 },
});
