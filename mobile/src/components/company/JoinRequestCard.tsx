import type { TeamJoinRequest } from '@spotlit/common/api';
import { formatPhone } from '@spotlit/common/phone';
import { useApproveJoinRequest, useDeclineJoinRequest } from '@spotlit/common/queries/team';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useConfirm } from '@/components/ui/ConfirmProvider';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toast';
import { useFormatter } from '@/hooks/useFormatter';

export function JoinRequestCard({ request }: { request: TeamJoinRequest }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatter();
  const confirm = useConfirm();
  const approveRequest = useApproveJoinRequest();
  const declineRequest = useDeclineJoinRequest();
  const { name } = request;
  const path = { joinRequestId: request.id };

  async function approve(): Promise<void> {
    await approveRequest.mutateAsync({ path });
    showToast(t('company.team.approved', { name }));
  }

  async function confirmAndDecline(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('company.team.declineTitle', { name }),
      confirmLabel: t('company.team.decline'),
      destructive: true,
    });
    if (isConfirmed) await declineRequest.mutateAsync({ path });
  }

  return (
    <Card tone="brand">
      <Row>
        <Avatar name={name} size={40} />
        <Column gap="none" fill>
          <Row gap="sm" justify="space-between" wrap>
            <Text variant="bodyStrong">{name}</Text>
            <Text variant="caption" color="muted">
              {formatRelativeTime(request.createdAt)}
            </Text>
          </Row>
          <Text variant="small" color="muted">
            {formatPhone(request.phone ?? '')}
          </Text>
        </Column>
      </Row>
      <Row gap="sm" justify="flex-end" wrap>
        <Button
          title={t('company.team.decline')}
          variant="ghost"
          size="small"
          onPress={confirmAndDecline}
        />
        <Button
          title={t('company.team.approve')}
          variant="secondary"
          size="small"
          icon="checkmark"
          onPress={approve}
        />
      </Row>
    </Card>
  );
}
