import { MAX_MESSAGE_LENGTH } from '@spotlit/common/chat';
import { colors, sizes, spacing } from '@spotlit/common/tokens';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { enqueueMessage } from '@/outbox/outboxStore';

import { AttachSheet } from './AttachSheet';
import { useThreadDraft } from './useThreadDraft';

const COUNTER_THRESHOLD = MAX_MESSAGE_LENGTH * 0.9;

export function Composer({ threadId }: { threadId: string }): ReactElement {
  const { t } = useTranslation();
  const { draft = '', saveDraft, clearDraft } = useThreadDraft(threadId);
  const [isAttaching, setIsAttaching] = useState(false);
  const text = draft.trim();

  function sendText(): void {
    enqueueMessage(threadId, { kind: 'text', text });
    clearDraft();
  }

  return (
    <>
      {draft.length > COUNTER_THRESHOLD && (
        <Text variant="caption" color="warning" align="right" tabular>
          {`${draft.length}/${MAX_MESSAGE_LENGTH}`}
        </Text>
      )}
      <Row gap="sm" align="flex-end">
        <IconButton
          icon="add"
          variant="glass"
          label={t('chat.composer.attach')}
          onPress={() => setIsAttaching(true)}
        />
        <View style={styles.box}>
          <Input
            multiline
            aria-label={t('chat.composer.label')}
            placeholder={t('chat.composer.label')}
            maxLength={MAX_MESSAGE_LENGTH}
            value={draft}
            onChangeText={saveDraft}
            // A multiline input does not shrink by itself when it is cleared.
            style={[styles.input, draft === '' && styles.emptyInput]}
          />
        </View>
        <IconButton
          icon="arrow-up"
          variant="brand"
          label={t('chat.composer.send')}
          disabled={text === ''}
          onPress={sendText}
        />
      </Row>
      <AttachSheet
        threadId={threadId}
        visible={isAttaching}
        onClose={() => setIsAttaching(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    flexDirection: 'row',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceSecondary,
  },
  input: { maxHeight: 132, paddingVertical: 10, lineHeight: 22 },
  emptyInput: { height: sizes.touchTarget - 2 },
});
