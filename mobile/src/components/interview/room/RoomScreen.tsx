import type { Interview } from '@spotlit/common/api';
import { colors, radii, sizes, spacing } from '@spotlit/common/tokens';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { goBack } from '@/navigation/goBack';
import { getAnswerStep } from '@/uploads/interviewProgress';
import { useLocalInterview } from '@/uploads/queueHooks';

import { useConfirmedDeletion } from '../useConfirmedDeletion';
import { useInterviewTitle } from '../useInterviewTitle';

interface RoomHeaderProps {
  interview: Interview;
  /** Undefined once every question is answered. */
  questionIndex?: number;
}

interface RoomScreenProps extends RoomHeaderProps {
  scroll?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

function LeaveButton({ interview }: { interview: Interview }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const deleteInterview = useConfirmedDeletion(interview);

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setIsSheetVisible(true);
        return true;
      });
      return () => subscription.remove();
    }, []),
  );

  return (
    <>
      <IconButton
        icon="close"
        label={t('interview.leave.action')}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        visible={isSheetVisible}
        title={t('interview.leave.title')}
        onClose={() => setIsSheetVisible(false)}
      >
        <Text color="secondary">{t('interview.leave.message')}</Text>
        <Column gap="sm">
          <Button title={t('interview.leave.confirm')} variant="secondary" onPress={goBack} />
          <Button
            title={t('interview.deletion.action')}
            variant="destructive"
            onPress={deleteInterview}
          />
        </Column>
      </Sheet>
    </>
  );
}

function RoomHeader({ interview, questionIndex }: RoomHeaderProps) {
  const { t } = useTranslation();
  const local = useLocalInterview(interview.id);
  const title = useInterviewTitle(interview);
  return (
    <Column gap="xs">
      <Row gap="xs" style={styles.titleRow}>
        <LeaveButton interview={interview} />
        <Column gap="none" fill>
          <Text variant="button" role="heading" align="center" numberOfLines={1}>
            {questionIndex === undefined
              ? t('interview.room.allAnswered')
              : t('interview.room.progress', {
                  number: questionIndex + 1,
                  total: interview.answers.length,
                })}
          </Text>
          <Text variant="caption" color="muted" align="center" numberOfLines={1}>
            {title}
          </Text>
        </Column>
      </Row>
      <Row aria-hidden gap="xs" style={styles.segments}>
        {interview.answers.map((answer) => (
          <View
            key={answer.id}
            style={[
              styles.segment,
              getAnswerStep(answer, local) !== 'missing' && styles.answeredSegment,
              answer.index === questionIndex && styles.currentSegment,
            ]}
          />
        ))}
      </Row>
    </Column>
  );
}

/** The frame of every state of the Room: the way out, and question n of N. */
export function RoomScreen({
  scroll = false,
  footer,
  children,
  ...header
}: RoomScreenProps): ReactElement {
  return (
    <Screen
      header={<RoomHeader {...header} />}
      scroll={scroll}
      footer={footer}
      contentStyle={styles.content}
    >
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    minHeight: 48,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md + sizes.touchTarget,
  },
  segments: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xs },
  segment: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: colors.border },
  answeredSegment: { backgroundColor: colors.brand },
  currentSegment: { backgroundColor: colors.text },
  content: { gap: spacing.lg, paddingHorizontal: spacing.screen, paddingTop: spacing.md },
});
