import { isApiError } from '@spotlit/common/api/errors';
import { useInvite } from '@spotlit/common/queries/invitations';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InviteActions } from '@/components/invitations/InviteActions';
import { InviteDetails } from '@/components/invitations/InviteDetails';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/Skeleton';

export default function InviteScreen(): ReactElement {
  const { t } = useTranslation();
  const { code } = useLocalSearchParams<{ code: string }>();
  const query = useInvite(code);
  const header = <Header title={t('invitations.invite.title')} />;

  if (isApiError(query.error, 'invite_not_found')) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="ticket-outline"
          title={t('invitations.invite.notFoundTitle')}
          message={t('invitations.invite.notFoundMessage')}
          action={{ label: t('invitations.code.title'), onPress: () => router.replace('/invite') }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      glow
      header={header}
      footer={query.data && <InviteActions invite={query.data} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={<SkeletonList count={2} height={200} />}>
        {(invite) => <InviteDetails invite={invite} />}
      </QueryState>
    </Screen>
  );
}
