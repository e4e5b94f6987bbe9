import type { MessageRow } from '@spotlit/common/chat';
import { colors, radii, spacing, tones } from '@spotlit/common/tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/i18n/language';
import { useCurrentUser } from '@/stores/session';

import { MessageBody } from './MessageBody';
import { MessageStatus } from './MessageStatus';
import { useDayLabel } from './useDayLabel';
import type { DisplayedMessage } from './useThreadMessages';

interface MessageItemProps {
  row: MessageRow<DisplayedMessage>;
  showsSenderName: boolean;
}

function Bubble({ row, showsSenderName }: MessageItemProps): ReactElement {
  const { t } = useTranslation();
  const { message, isFirstOfGroup, isLastOfGroup } = row;
  const isOwn = message.sender?.id === useCurrentUser().id;
  const deliveryStatus = message.outboxEntry?.delivery.status;
  const isFailed = deliveryStatus === 'failed';

  return (
    <Column
      gap="xs"
      align={isOwn ? 'flex-end' : 'flex-start'}
      style={isFirstOfGroup ? styles.groupStart : styles.groupContinuation}
    >
      {showsSenderName && isFirstOfGroup && !isOwn && (
        <Text variant="captionStrong" color="muted" numberOfLines={1}>
          {message.sender?.displayName ?? t('chat.deletedUser')}
        </Text>
      )}
      <View
        style={[
          styles.bubble,
          isOwn ? styles.own : styles.other,
          deliveryStatus === 'sending' && styles.sending,
          isFailed && styles.failed,
        ]}
      >
        <MessageBody message={message} />
      </View>
      {(isLastOfGroup || isFailed) && <MessageStatus message={message} isOwn={isOwn} />}
    </Column>
  );
}

export function MessageItem({ row, showsSenderName }: MessageItemProps): ReactElement {
  const language = useLanguage();
  const getDayLabel = useDayLabel();
  const { sentAt, systemText } = row.message;

  return (
    <View style={styles.item}>
      {row.isFirstOfDay && (
        <Row style={styles.daySeparator}>
          <View style={styles.line} />
          <Text variant="captionStrong" color="muted" role="heading">
            {getDayLabel(sentAt)}
          </Text>
          <View style={styles.line} />
        </Row>
      )}
      {systemText ? (
        <Text variant="caption" color="muted" align="center" style={styles.systemText}>
          {systemText[language]}
        </Text>
      ) : (
        <Bubble row={row} showsSenderName={showsSenderName} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.screen },
  daySeparator: { paddingTop: spacing.lg },
  line: { flex: 1, height: 1, backgroundColor: colors.surface },
  systemText: { paddingTop: spacing.lg, paddingBottom: spacing.xs, paddingHorizontal: spacing.xl },
  groupStart: { paddingTop: spacing.md },
  groupContinuation: { paddingTop: spacing.xs },
  bubble: { maxWidth: '84%', borderRadius: radii.card + 2, borderWidth: 1, overflow: 'hidden' },
  own: {
    borderBottomRightRadius: spacing.xs,
    borderColor: colors.brandBorder,
    backgroundColor: tones.brand.tint,
  },
  other: {
    borderBottomLeftRadius: spacing.xs,
    borderColor: colors.border,
    backgroundColor: colors.surfaceSecondary,
  },
  sending: { opacity: 0.7 },
  failed: { borderColor: colors.danger },
});
