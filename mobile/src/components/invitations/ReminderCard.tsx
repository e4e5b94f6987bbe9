import type { InvitationStatus } from '@spotlit/common/api';
import { useRemindCandidates } from '@spotlit/common/queries/invitations';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useConfirm } from '@/components/ui/ConfirmProvider';
import { Column, Row } from '@/components/ui/Flex';
import { IconCircle } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toast';

interface ReminderCardProps {
  openingId: string;
  status: InvitationStatus;
}

export function ReminderCard({ openingId, status }: ReminderCardProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const remindCandidates = useRemindCandidates();
  const { unfinishedCount, remindableCount } = status;

  async function confirmAndRemind(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('invitations.reminders.confirmTitle'),
      message: t('invitations.reminders.rule'),
      confirmLabel: t('invitations.reminders.confirm'),
    });
    if (!isConfirmed) return;
    const { sentCount } = await remindCandidates.mutateAsync({ path: { openingId } });
    showToast(t('invitations.reminders.sent', { count: sentCount }));
  }

  return (
    <Card variant="secondary">
      <Row align="flex-start">
        <IconCircle name="notifications" tone="warning" />
        <Column gap="none" fill>
          <Text variant="bodyStrong">
            {t('invitations.reminders.title', { count: unfinishedCount })}
          </Text>
          <Text variant="small" color="muted">
            {t('invitations.reminders.rule')}
          </Text>
        </Column>
      </Row>
      <Button
        title={
          remindableCount > 0
            ? t('invitations.reminders.action', { count: remindableCount })
            : t('invitations.reminders.nobody')
        }
        variant="secondary"
        size="small"
        disabled={remindableCount === 0}
        onPress={confirmAndRemind}
      />
    </Card>
  );
}
