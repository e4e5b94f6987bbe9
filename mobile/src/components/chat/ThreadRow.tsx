import type { Thread } from '@spotlit/common/api';
import { colors, spacing } from '@spotlit/common/tokens';
import { isToday } from 'date-fns/isToday';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Column, Row } from '@/components/ui/Flex';
import { IconCircle } from '@/components/ui/Icon';
import { Text, type TextColor } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/useFormatter';
import { useLanguage } from '@/i18n/language';
import { useUnsentMessageCount } from '@/outbox/outboxStore';
import { useCurrentUser } from '@/stores/session';

import { THREAD_APPEARANCE } from './threadAppearance';
import { useDayLabel } from './useDayLabel';
import { useThreadDraft } from './useThreadDraft';

function usePreview({ id, subject, lastMessage, unreadCount }: Thread): {
  text: string;
  color: TextColor;
} {
  const { t } = useTranslation();
  const language = useLanguage();
  const user = useCurrentUser();
  const { draft } = useThreadDraft(id);
  const unsentCount = useUnsentMessageCount(id);

  if (unsentCount > 0)
    return { text: t('chat.list.unsent', { count: unsentCount }), color: 'warning' };
  if (draft && unreadCount === 0)
    return { text: t('chat.list.draft', { text: draft }), color: 'brand' };

  const color = unreadCount > 0 ? 'primary' : 'muted';
  // The first message of a question is also the subject.
  if (!lastMessage || lastMessage.excerpt === subject[language]) return { text: '', color };
  const { kind, excerpt, systemText, senderId } = lastMessage;
  const text =
    kind === 'report' || kind === 'resume'
      ? t(`chat.attach.${kind}`)
      : (systemText?.[language] ?? excerpt ?? t('chat.message.removed'));
  return { text: senderId === user.id ? t('chat.list.you', { text }) : text, color };
}

export function ThreadRow({ thread }: { thread: Thread }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { role } = useCurrentUser();
  const { formatTime } = useFormatter();
  const getDayLabel = useDayLabel();
  const preview = usePreview(thread);

  const { icon, tone } = THREAD_APPEARANCE[thread.type];
  const { owner, expert, closedAt, lastMessageAt, unreadCount } = thread;
  const expertName = expert
    ? (expert.displayName ?? t('chat.hrExpert'))
    : !closedAt && t('chat.status.waiting');
  const details = [
    closedAt && t('chat.status.closed'),
    ...(role === 'expert' ? [owner.displayName, thread.companyName] : [expertName]),
  ]
    .filter(Boolean)
    .join(' · ');
  const unreadLabel = unreadCount > 0 && t('chat.list.unread', { count: unreadCount });

  return (
    <Touchable
      aria-label={[thread.subject[language], details, preview.text, unreadLabel]
        .filter(Boolean)
        .join(', ')}
      onPress={() => router.push(`/threads/${thread.id}`)}
      style={styles.row}
    >
      <IconCircle name={icon} tone={closedAt ? 'neutral' : tone} size={44} />
      <Column gap="xs" fill style={styles.body}>
        <Row gap="sm">
          <Text
            variant="captionStrong"
            color={expert || closedAt ? 'muted' : 'warning'}
            numberOfLines={1}
            style={styles.fill}
          >
            {details}
          </Text>
          <Text variant="caption" color="muted" tabular>
            {isToday(lastMessageAt) ? formatTime(lastMessageAt) : getDayLabel(lastMessageAt)}
          </Text>
        </Row>
        <Row gap="sm" align="flex-end">
          <Column gap="xs" fill>
            <Text variant="bodyStrong" numberOfLines={2}>
              {thread.subject[language]}
            </Text>
            {preview.text !== '' && (
              <Text variant="small" color={preview.color} numberOfLines={1}>
                {preview.text}
              </Text>
            )}
          </Column>
          <Badge count={unreadCount} />
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  body: {
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.surfaceSecondary,
  },
  fill: { flex: 1 },
});
