import type { Invite } from '@spotlit/common/api';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';

export function InviteActions({ invite }: { invite: Invite }): ReactElement {
  const { t } = useTranslation();
  const { progress, reportId, interviewId } = invite;
  const startPractice = () => router.push(`/interviews/new?positionId=${invite.position.id}`);

  if (reportId) {
    return (
      <Button
        title={t('invitations.invite.report')}
        onPress={() => router.push(`/reports/${reportId}`)}
      />
    );
  }
  if (progress === 'started') {
    return (
      <Button
        title={t('invitations.invite.resume')}
        onPress={() => router.push(`/interviews/${interviewId}`)}
      />
    );
  }
  if (progress === 'withdrawn' || !invite.isAccepting) {
    return (
      <Button
        title={t('invitations.invite.practiseInstead')}
        variant="secondary"
        onPress={startPractice}
      />
    );
  }
  return (
    <Column gap="none">
      <Button
        title={t('invitations.invite.start')}
        onPress={() => router.push(`/interviews/new?inviteCode=${invite.inviteCode}`)}
      />
      <Button
        title={t('invitations.invite.practise')}
        variant="ghost"
        size="small"
        onPress={startPractice}
      />
    </Column>
  );
}
