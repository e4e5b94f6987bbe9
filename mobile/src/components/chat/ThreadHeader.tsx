import type { Thread } from '@spotlit/common/api';
import { colors, radii, spacing } from '@spotlit/common/tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ThreadActions } from '@/components/expert/ThreadActions';
import { Avatar } from '@/components/ui/Avatar';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { goBack } from '@/navigation/goBack';
import { useCurrentUser } from '@/stores/session';

interface ThreadHeaderProps {
  thread: Thread;
  /** Undefined while unknown. */
  isExpertOnline: boolean | undefined;
}

function getStatusKey({ thread, isExpertOnline }: ThreadHeaderProps) {
  if (thread.closedAt) return 'closed';
  if (!thread.expert) return 'waiting';
  if (isExpertOnline === undefined) return 'assigned';
  return isExpertOnline ? 'online' : 'away';
}

/** Shows the other party: the owner to an expert, and the expert to everyone else. */
export function ThreadHeader(props: ThreadHeaderProps): ReactElement {
  const { t } = useTranslation();
  const isExpert = useCurrentUser().role === 'expert';
  const { thread } = props;
  const statusKey = getStatusKey(props);
  const isOnline = statusKey === 'online';
  const name = (isExpert ? thread.owner : thread.expert)?.displayName;

  return (
    <Row gap="xs" style={styles.header}>
      <IconButton icon="chevron-back" label={t('common.back')} onPress={goBack} />
      <View style={styles.avatar}>
        <Avatar name={name} size={40} />
        {isOnline && <View style={styles.onlineDot} />}
      </View>
      <Column gap="none" fill>
        <Text variant="heading" role="heading" numberOfLines={1}>
          {name ?? t(isExpert ? 'chat.deletedUser' : 'chat.hrExpert')}
        </Text>
        <Text
          variant="caption"
          color={isOnline ? 'success' : 'muted'}
          numberOfLines={1}
          aria-live="polite"
        >
          {isExpert ? (thread.companyName ?? t('expert.candidate')) : t(`chat.status.${statusKey}`)}
        </Text>
      </Column>
      {isExpert && !thread.closedAt && <ThreadActions thread={thread} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.surface,
  },
  avatar: { marginRight: spacing.sm },
  onlineDot: {
    position: 'absolute',
    right: -1,
    bottom: -1,
    width: 14,
    height: 14,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.success,
  },
});
