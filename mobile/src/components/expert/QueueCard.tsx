import type { ExpertQueueItem } from '@spotlit/common/api';
import { useClaimThread } from '@spotlit/common/queries/experts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { THREAD_APPEARANCE } from '@/components/chat/threadAppearance';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useLanguage } from '@/i18n/language';

export function QueueCard({ item }: { item: ExpertQueueItem }): ReactElement {
  const { t } = useTranslation();
  const subject = item.subject[useLanguage()];
  const { formatRelativeTime } = useFormatter();
  const claimThread = useClaimThread();

  async function claimAndOpen(): Promise<void> {
    await claimThread.mutateAsync({ path: { threadId: item.id } });
    router.push(`/threads/${item.id}`);
  }

  return (
    <Card variant="secondary">
      <Row gap="sm">
        <Row gap="xs" wrap fill>
          <StatusChip
            {...THREAD_APPEARANCE[item.type]}
            label={t(`labels.threadType.${item.type}`)}
          />
          {item.isPriority && (
            <StatusChip tone="warning" icon="flash" label={t('expert.priority')} />
          )}
          {item.isHandedOver && <StatusChip label={t('expert.queue.handedOver')} />}
        </Row>
        <Text variant="caption" color="muted">
          {formatRelativeTime(item.createdAt)}
        </Text>
      </Row>
      <Text variant="bodyStrong" numberOfLines={4}>
        {subject}
      </Text>
      <Row gap="sm">
        <Avatar name={item.owner.displayName} size={36} />
        <Column gap="none" fill>
          <Text variant="label" color="secondary" numberOfLines={1}>
            {item.owner.displayName ?? t('chat.deletedUser')}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {item.companyName ?? t('expert.candidate')}
          </Text>
        </Column>
        <Button
          // FlashList reuses the cell, and the button's spinner must not move to another item.
          key={item.id}
          variant="secondary"
          size="small"
          title={t('expert.queue.claim')}
          accessibilityLabel={t('expert.queue.claimItem', { subject })}
          onPress={claimAndOpen}
        />
      </Row>
    </Card>
  );
}
