import { useDownloadedProfile } from '@spotlit/common/queries/pool';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DownloadedProfileView } from '@/components/pool/DownloadedProfileView';
import { InviteButton } from '@/components/pool/InviteButton';
import { Header } from '@/components/ui/Header';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useFormatter } from '@/hooks/useFormatter';

export default function DownloadedProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { downloadId } = useLocalSearchParams<{ downloadId: string }>();
  const query = useDownloadedProfile(downloadId);
  const { phone, displayName, savedAt } = query.data ?? {};

  return (
    <Screen
      header={
        <Header
          title={t('pool.profile.title')}
          subtitle={savedAt && t('pool.saved.savedAt', { date: formatDate(savedAt) })}
        />
      }
      onRefresh={query.refetch}
      footer={phone && <InviteButton invitee={{ phone, name: displayName }} />}
    >
      <QueryState query={query}>
        {(profile) => <DownloadedProfileView profile={profile} />}
      </QueryState>
    </Screen>
  );
}
