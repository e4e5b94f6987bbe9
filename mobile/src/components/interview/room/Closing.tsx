import type { Interview } from '@spotlit/common/api';
import { spacing } from '@spotlit/common/tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { useDeviceAdapters } from '@/devices/DeviceAdapters';
import { requestFinish } from '@/uploads/answerActions';

import { InterviewerTile } from './InterviewerTile';
import { RoomScreen } from './RoomScreen';
import { useSpeech } from './useSpeech';

export function Closing({ interview }: { interview: Interview }): ReactElement {
  const { t } = useTranslation();
  const { notifications } = useDeviceAdapters();
  const { company, language } = interview;
  const closingLine = t('interview.room.closingTitle', { lng: language });
  const { isSpeaking } = useSpeech(closingLine, language, true);

  function handleFinish(): void {
    requestFinish(interview.id);
    // The prompt comes at the moment when there is a report to wait for.
    void notifications.requestPermission();
  }

  return (
    <RoomScreen
      interview={interview}
      footer={<Button title={t('interview.room.finish')} onPress={handleFinish} />}
    >
      <InterviewerTile activity={isSpeaking ? 'speaking' : 'idle'} />
      <Column gap="sm" style={styles.text}>
        <Text variant="title">{closingLine}</Text>
        <Text color="muted">
          {company
            ? t('interview.room.closingCompanyMessage', { company: company.name })
            : t('interview.room.closingMessage')}
        </Text>
      </Column>
    </RoomScreen>
  );
}

const styles = StyleSheet.create({
  text: { paddingBottom: spacing.md },
});
