import type { InvitationStatus } from '@spotlit/common/api';
import { useRemindCandidates } from '@spotlit/common/queries/invitations';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { requestConfirmation } from '@/components/ui/confirm';
import { showToast } from '@/components/ui/toast';

export function ReminderCard({
  openingId,
  status,
}: {
  openingId: string;
  status: InvitationStatus;
}): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending } = useRemindCandidates();
  const count = status.remindableCount;

  async function sendReminders(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('invitations.reminders.confirmTitle'),
      message: t('invitations.reminders.rule'),
      confirmLabel: t('invitations.reminders.confirm'),
    });
    if (!isConfirmed) return;
    mutate(
      { path: { openingId } },
      {
        onSuccess: ({ sentCount }) =>
          showToast(t('invitations.reminders.sent', { count: sentCount })),
      },
    );
  }

  return (
    <Card
      title={t('invitations.reminders.title', { count: status.unfinishedCount })}
      description={t('invitations.reminders.rule')}
    >
      <Button disabled={count === 0} loading={isPending} onClick={sendReminders}>
        {count > 0
          ? t('invitations.reminders.action', { count })
          : t('invitations.reminders.nobody')}
      </Button>
    </Card>
  );
}
