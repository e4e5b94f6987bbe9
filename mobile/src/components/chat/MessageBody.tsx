import { spacing } from '@spotlit/common/tokens';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useLanguage } from '@/i18n/language';

import { AttachmentCard } from './AttachmentCard';
import { FileAttachment, PendingFileAttachment } from './FileAttachment';
import type { DisplayedMessage } from './useThreadMessages';

export function MessageBody({ message }: { message: DisplayedMessage }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDate } = useFormatter();
  const { id, threadId, text, file, report, outboxEntry } = message;

  if (text !== null) {
    return (
      <Text selectable style={styles.text}>
        {text}
      </Text>
    );
  }
  // The keys reset these components' state when FlashList reuses the cell for another message.
  if (file) return <FileAttachment key={id} file={file} />;
  if (outboxEntry?.content.kind === 'file') {
    return (
      <PendingFileAttachment
        key={id}
        entryId={id}
        file={outboxEntry.content.file}
        isSending={outboxEntry.delivery.status === 'sending'}
      />
    );
  }
  if (report) {
    return (
      <AttachmentCard
        icon="stats-chart"
        tone="success"
        title={report.positionTitle[language]}
        subtitle={t('chat.attach.report')}
        onPress={() => router.push(`/reports/${report.id}`)}
      />
    );
  }
  if (message.kind === 'resume') {
    return (
      <AttachmentCard
        icon="document-text"
        tone="info"
        title={t('chat.attach.resume')}
        subtitle={t('chat.message.resumeVersion', { date: formatDate(message.sentAt) })}
        onPress={
          outboxEntry ? undefined : () => router.push(`/threads/${threadId}/resume?messageId=${id}`)
        }
      />
    );
  }
  return (
    <Text color="muted" style={styles.text}>
      {t('chat.message.removed')}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: spacing.md + 2, paddingVertical: spacing.sm + 1 },
});
