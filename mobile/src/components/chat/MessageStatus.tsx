import { useIsOnline } from '@spotlit/common/hooks/useIsOnline';
import { sizes, spacing } from '@spotlit/common/tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useConfirm } from '@/components/ui/ConfirmProvider';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useDeviceAdapters } from '@/devices/DeviceAdapters';
import { useFormatter } from '@/hooks/useFormatter';
import { removeEntries, resendEntry } from '@/outbox/outboxStore';

import type { DisplayedMessage } from './useThreadMessages';

function FailedStatus({
  entryId,
  rejection,
}: {
  entryId: string;
  rejection?: string;
}): ReactElement {
  const { t } = useTranslation();
  const { files } = useDeviceAdapters();
  const confirm = useConfirm();

  async function discardEntry(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('chat.message.discardTitle'),
      message: t('chat.message.discardMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) await removeEntries(files, ({ id }) => id === entryId);
  }

  return (
    <Row gap="none" justify="flex-end" style={styles.failedRow}>
      <IconButton
        icon="trash-outline"
        color="muted"
        label={t('chat.message.discard')}
        onPress={discardEntry}
      />
      <Touchable onPress={() => resendEntry(entryId)} style={styles.resendButton}>
        <Text variant="captionStrong" color="danger" align="right">
          {t('chat.message.failed')}
        </Text>
        {!!rejection && (
          <Text variant="caption" color="muted" align="right">
            {rejection}
          </Text>
        )}
      </Touchable>
    </Row>
  );
}

export function MessageStatus({
  message,
  isOwn,
}: {
  message: DisplayedMessage;
  isOwn: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const isOnline = useIsOnline();
  const delivery = message.outboxEntry?.delivery;

  if (delivery?.status === 'failed')
    return <FailedStatus entryId={message.id} rejection={delivery.rejection} />;

  const isSending = delivery?.status === 'sending';
  const time = formatTime(message.sentAt);
  const ownLabel = isSending
    ? t(isOnline ? 'chat.message.sending' : 'chat.message.waiting')
    : `${time} · ${t('chat.message.sent')}`;
  return (
    <Row gap="xs">
      <Text variant="caption" color="muted">
        {isOwn ? ownLabel : time}
      </Text>
      {isOwn && (
        <Icon
          name={isSending ? 'time-outline' : 'checkmark'}
          size={14}
          color={isSending ? 'muted' : 'brand'}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  failedRow: { alignSelf: 'stretch', marginTop: -spacing.xs },
  resendButton: { minHeight: sizes.touchTarget, flexShrink: 1, justifyContent: 'center' },
});
